import {useState} from "react";
import {byId} from "../../../shared/domain/lookups";
import {useFeature} from "../../../shared/hooks/useFeature";

const NO_FILTER = {groupId: null, type: null};

/** The group and type filter. It lapses with Pro, and a deleted group drops out of it. */
export function useListFilter(groups) {
  const {locked, guard} = useFeature("groups");
  const [chosen, setChosen] = useState(NO_FILTER);
  const [editing, setEditing] = useState(false);
  const group = locked ? undefined : byId(groups).get(chosen.groupId);
  const type = locked ? null : chosen.type;
  return {
    group,
    type,
    groupId: group?.id ?? null,
    active: Boolean(group || type),
    editing,
    open: guard(() => setEditing(true)),
    close: () => setEditing(false),
    change: setChosen,
    clear: () => setChosen(NO_FILTER),
  };
}
