import {t} from "../../../shared/i18n/i18n";
import {confirm} from "../../../shared/stores/dialogStore";
import {changeRecords} from "../../../shared/stores/recordStore";
import {builtInTemplates} from "../lib/templates";

/** Asks, then deletes. A built-in template leaves a mark behind. Resolves to whether it did. */
export async function confirmTemplateRemoval(ids) {
  const title = t("wishes.deleteTitle", {count: ids.length});
  if (!(await confirm({title, confirmLabel: t("common.delete"), danger: true}))) return false;
  const gone = new Set(ids);
  const marks = builtInTemplates()
    .filter(({id}) => gone.has(id))
    .map(({id}) => ({id, text: "", builtIn: true, removed: true}));
  changeRecords(({wishTemplates}) => ({
    wishTemplates: [...wishTemplates.filter(({id}) => !gone.has(id)), ...marks],
  }));
  return true;
}

export const bringBackBuiltIn = () =>
  changeRecords(({wishTemplates}) => ({
    wishTemplates: wishTemplates.filter(({removed}) => !removed),
  }));
