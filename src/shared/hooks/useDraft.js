import {useCallback, useState} from "react";

const differ = (a, b) => a !== b && JSON.stringify(a) !== JSON.stringify(b);

const changesBetween = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !before || differ(before[name], value)),
  );

/** The state of a form: its values, and how they differ from those it opened with. */
export function useDraft(createInitial) {
  const [initial] = useState(createInitial);
  const [draft, setDraft] = useState(initial);
  const edit = useCallback((changes) => setDraft((old) => ({...old, ...changes})), []);
  return {
    initial,
    draft,
    edit,
    changed: Object.keys(draft).some((name) => differ(initial[name], draft[name])),
    /**
     * Only the fields that the user changed. Save them over the record as it is stored by then,
     * since a sync can change it while the form is open. `toFields` turns a draft into its fields.
     */
    changes: (toFields = (values) => values) => changesBetween(toFields(initial), toFields(draft)),
    /** The props that tie a TextField to one value. */
    bind: (name) => ({value: draft[name], onChangeText: (text) => edit({[name]: text})}),
  };
}
