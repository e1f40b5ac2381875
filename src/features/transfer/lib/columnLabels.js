import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {t} from "../../../shared/i18n/i18n";

export const columnName = ({header, index}) =>
  header.slice(0, 60) || t("transfer.column", {number: index + 1});

// Columns with any other role, such as the keys in this app's own export, offer no choice.
export const ROLE_LABELS = new Map([
  [null, "transfer.roles.ignored"],
  ["name", "person.name"],
  ["firstName", "transfer.roles.firstName"],
  ["middleName", "transfer.roles.middleName"],
  ["lastName", "transfer.roles.lastName"],
  ["otherName", "transfer.roles.otherName"],
  ...EVENT_TYPES.map((type) => [type, `types.${type}`]),
  ["death", "transfer.roles.death"],
  ["date", "event.date"],
  ["type", "filter.type"],
  ["title", "event.title"],
  ["repeat", "event.repeat"],
  ["day", "dateField.parts.day"],
  ["month", "dateField.parts.month"],
  ["year", "dateField.parts.year"],
  ["nickname", "person.nickname"],
  ["phone", "person.phone"],
  ["group", "filter.group"],
  ["labels", "person.labels"],
  ["note", "person.note"],
  ["deceased", "person.deceased"],
  ["reminder", "event.ownRule"],
]);
