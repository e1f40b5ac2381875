import {t} from "../../../shared/i18n/i18n";
import {timestamp} from "../../../shared/lib/clock";
import {confirm} from "../../../shared/stores/dialogStore";
import {changeRecords, putRecord} from "../../../shared/stores/recordStore";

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

/** Gives the group its own rule, or with undefined takes it away. */
export const setGroupRule = (group, reminder) => putRecord("groups", {...group, reminder});

/** `changes` maps a person's id to whether they are now in the group. */
export function changeMembers(groupId, changes) {
  const updatedAt = timestamp();
  return changeRecords(({people}) => ({
    people: people.map((person) => {
      const joins = changes.get(person.id);
      if (joins === undefined || joins === (person.groupId === groupId)) return person;
      return {...person, groupId: joins ? groupId : null, updatedAt};
    }),
  }));
}
