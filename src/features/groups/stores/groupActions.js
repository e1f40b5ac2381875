import {t} from "../../../shared/i18n/i18n";
import {timestamp} from "../../../shared/lib/clock";
import {confirm} from "../../../shared/stores/dialogStore";
import {changeRecords} from "../../../shared/stores/recordStore";

/** Asks, then deletes the groups and leaves their people without one. Resolves to whether it did. */
export async function confirmGroupRemoval(ids) {
  const agreed = await confirm({
    title: t("groups.deleteTitle", {count: ids.length}),
    message: t("groups.peopleStay"),
    confirmLabel: t("common.delete"),
    danger: true,
  });
  if (!agreed) return false;
  const gone = new Set(ids);
  const updatedAt = timestamp();
  changeRecords(({groups, people}) => ({
    groups: groups.filter(({id}) => !gone.has(id)),
    people: people.map((person) =>
      gone.has(person.groupId) ? {...person, groupId: null, updatedAt} : person,
    ),
  }));
  return true;
}
