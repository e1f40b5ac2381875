// From a source and the choices made for its columns to a plan.
import {memoizeLast} from "../../../shared/domain/memoize";
import {t} from "../../../shared/i18n/i18n";
import {guessColumns} from "./columns";
import {withOrders} from "./dateOrder";
import {planImport} from "./planImport";
import {planMerge} from "./planMerge";
import {readEntries} from "./readEntries";

/** Each table of the source with the columns that it seems to have. */
export const guessSheets = ({tables = []}, country) =>
  withOrders(
    tables.map((table) => ({table, columns: guessColumns(table)})),
    country,
  );

/** The sheets with the user's `changes` to one column, which is then no longer open. */
export function withColumnChange(sheets, column, changes, country) {
  const change = (one) => (one === column ? {...one, ...changes, isOpen: false} : one);
  const changed = sheets.map(({table, columns}) => ({table, columns: columns.map(change)}));
  return withOrders(changed, country);
}

/**
 * Resolves to a function from the app's records to the plan. The preview and the save both call it,
 * so a change made between the two is not lost. A save after midnight also gives it the new day.
 */
export async function createPlanner({dataFile}, sheets, {today, now, onProgress}) {
  const content = dataFile?.records ?? (await readEntries(sheets, {today, onProgress}));
  const plan = dataFile ? planMerge : planImport;
  const planOn = memoizeLast((records, epochDay) => plan(records, content, {today: epochDay, now}));
  return (records, epochDay = today) => planOn(records, epochDay);
}

export const faultText = ({reason, values}) => t(`transfer.failures.${reason}`, values);

export const placeText = ({sheet, row}) =>
  [sheet, t("transfer.row", {number: row})].filter(Boolean).join(" · ");
