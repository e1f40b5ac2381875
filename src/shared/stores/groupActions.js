import {fold} from "../domain/text";
import {timestamp} from "../lib/clock";
import {newId} from "../lib/newId";
import {HUES} from "../styles/theme";
import {changeRecords, withRecord} from "./recordStore";

/** An unsaved group, in a colour that no other has while one is left. */
export function newGroup(groups, name = "") {
  const unused = HUES.find((hue) => groups.every(({color}) => color !== hue));
  return {id: newId(), name, color: unused ?? HUES[0]};
}

export const groupNamed = (groups, name) => groups.find((group) => fold(group.name) === fold(name));

/** Puts people in a group, which may be a new one, or with null in none. */
export function moveToGroup(personIds, group) {
  const moved = new Set(personIds);
  const change = {groupId: group?.id ?? null, updatedAt: timestamp()};
  return changeRecords(({people, groups}) => ({
    groups: group ? withRecord(groups, "groups", group) : groups,
    people: people.map((person) => (moved.has(person.id) ? {...person, ...change} : person)),
  }));
}
