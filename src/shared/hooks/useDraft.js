import {useState} from "react";

/** The state of a form: its values, and whether they differ from those it opened with. */
export function useDraft(createInitial) {
  const [initial] = useState(createInitial);
  const [draft, setDraft] = useState(initial);
  const edit = (changes) => setDraft((old) => ({...old, ...changes}));
  const differs = (name) =>
    draft[name] !== initial[name] && JSON.stringify(draft[name]) !== JSON.stringify(initial[name]);
  return {
    draft,
    edit,
    changed: Object.keys(draft).some(differs),
    /** The props that tie a TextField to one value. */
    bind: (name) => ({value: draft[name], onChangeText: (text) => edit({[name]: text})}),
  };
}
