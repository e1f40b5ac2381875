import {useState} from "react";
import {useTranslation} from "react-i18next";
import Button from "../../../shared/components/Button";
import ChipGroup from "../../../shared/components/ChipGroup";
import ChoiceRow from "../../../shared/components/ChoiceRow";
import Field from "../../../shared/components/Field";
import RowGroup from "../../../shared/components/RowGroup";
import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {DATE_ROLES} from "../lib/columns";
import {ORDERS} from "../lib/dateText";

const SHOWN_AT_FIRST = 6;
// Columns with any other role, such as the keys in this app's own export, offer no choice.
const ROLE_LABELS = new Map([
  [null, "transfer.roles.ignored"],
  ["name", "person.name"],
  ["firstName", "transfer.roles.firstName"],
  ["middleName", "transfer.roles.middleName"],
  ["lastName", "transfer.roles.lastName"],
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

export default function ColumnChoices({sheet: {table, columns}, onChange}) {
  const {t} = useTranslation();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const roles = [...ROLE_LABELS].map(([value, key]) => ({value, label: t(key)}));
  const orders = ORDERS.map((value) => ({value, label: t(`transfer.orders.${value}`)}));
  const nameOf = ({header, index}) => header || t("transfer.column", {number: index + 1});
  const open = columns.filter(({role}) => ROLE_LABELS.has(role));
  const ordered = columns.filter(({role, order}) => order && DATE_ROLES.has(role));

  return (
    <>
      {ordered.map((column) => {
        const label = t("transfer.order", {column: nameOf(column)});
        return (
          <Field
            key={column.index}
            label={label}
            hint={column.guessed && t("transfer.orderGuessed")}
          >
            <ChipGroup
              label={label}
              options={orders}
              value={column.order}
              onChange={(order) => onChange(column, {order})}
            />
          </Field>
        );
      })}
      <RowGroup title={[t("transfer.columns"), table.name].filter(Boolean).join(" · ")}>
        {open.slice(0, limit).map((column) => (
          <ChoiceRow
            key={column.index}
            label={nameOf(column)}
            options={roles}
            value={column.role}
            onChange={(role) => onChange(column, {role})}
          />
        ))}
        {open.length > limit && (
          <Button
            compact
            kind="quiet"
            label={t("common.showMore", {number: open.length - limit})}
            onPress={() => setLimit(Infinity)}
          />
        )}
      </RowGroup>
    </>
  );
}
