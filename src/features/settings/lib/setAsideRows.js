// Words for records that failed validation, so any of their fields may hold anything.
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {byId} from "../../../shared/domain/lookups";
import {eventSchema} from "../../../shared/domain/schemas";
import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {formatDate} from "../../../shared/i18n/format";
import {t} from "../../../shared/i18n/i18n";

const NAMED_KINDS = ["people", "events", "gifts"];

const readableText = (value) => typeof value === "string" && value.trim().slice(0, MAX_LENGTH.name);

function kindOf(collection, value) {
  if (collection === "events" && EVENT_TYPES.includes(value?.type)) return t(`types.${value.type}`);
  return t(`storage.kinds.${NAMED_KINDS.includes(collection) ? collection : "other"}`);
}

/** One `{label, detail}` for each record and each damaged part. */
export function setAsideRows({setAside, damagedKeys}, people) {
  const owners = byId([
    ...setAside
      .filter((item) => item.collection === "people" && item.value)
      .map(({value}) => value),
    ...people,
  ]);
  const recordRows = setAside.map(({collection, value}) => {
    const [label, ...details] = [
      readableText(value?.name ?? owners.get(value?.personId ?? "")?.name),
      readableText(value?.title),
      kindOf(collection, value),
      eventSchema.safeParse(value).success && formatDate(value),
    ].filter(Boolean);
    return {label, detail: details.join(" · ")};
  });
  return [...recordRows, ...damagedKeys.map(() => ({label: t("storage.damagedPart")}))];
}
