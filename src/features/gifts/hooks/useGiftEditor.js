import {useState} from "react";
import {byId} from "../../../shared/domain/lookups";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {useToday} from "../../../shared/lib/clock";
import {newId} from "../../../shared/lib/newId";
import {useRecords} from "../../../shared/stores/recordStore";
import {giftDraftOf, isoDateInputOf, readGiftDraft} from "../lib/giftForm";
import {withStatus, yearGivenBefore} from "../lib/giftRules";
import {confirmGiftRemoval, saveGift} from "../stores/giftActions";

/** `gift` is a stored gift, or without an id the values that a new one starts from. */
export function useGiftEditor(gift, close) {
  const today = useToday();
  const form = useDraft(() => giftDraftOf(gift));
  const {draft, edit} = form;
  const [id] = useState(() => gift.id ?? newId());
  const people = useRecords((records) => records.people);
  const read = (values) => readGiftDraft(values, {people, today});
  const {errors, fields} = read(draft);
  const repeatYear = useRecords(({gifts}) =>
    // A year that is still being typed must not hide the warning.
    yearGivenBefore(gifts, {...fields, id, year: fields.year ?? Infinity}),
  );

  function chooseStatus(status) {
    const after = (chosen) => withStatus({...gift, occasion: draft.occasion}, chosen, today);
    // A stored gift's year and date follow its status, unless the user has typed another year.
    const isYearKept = [gift.year, after(draft.status).year].includes(fields.year);
    if (!gift.id || status === draft.status || !isYearKept) return edit({status});
    const {year, givenAt} = after(status);
    return edit({status, year: `${year}`, givenOn: isoDateInputOf(givenAt)});
  }

  function save() {
    if (form.changed) {
      const stored = byId(useRecords.getState().gifts).get(id);
      const changes = form.changes((values) => read(values).fields);
      const saved = stored ? {...stored, ...changes} : {...fields, id};
      saveGift(saved.status === "given" ? saved : {...saved, givenAt: null});
    }
    close();
  }

  return {
    ...form,
    ...useSubmit({errors, save, toastErrors: true}),
    repeatYear,
    chooseStatus,
    remove: async () => (await confirmGiftRemoval([id])) && close(),
  };
}
