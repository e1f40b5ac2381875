import {useState} from "react";
import {useTranslation} from "react-i18next";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useToday} from "../../../shared/lib/clock";
import {newId} from "../../../shared/lib/newId";
import {useRecords} from "../../../shared/stores/recordStore";
import {showToast} from "../../../shared/stores/toastStore";
import {dayMonthInputOf, giftDraftOf, readGiftDraft} from "../lib/giftForm";
import {withStatus, yearGivenBefore} from "../lib/giftRules";
import {confirmGiftRemoval, saveGift} from "../stores/giftActions";

/** `gift` is a stored gift, or without an id the values that a new one starts from. */
export function useGiftEditor(gift, close) {
  const {t} = useTranslation();
  const today = useToday();
  const form = useDraft(() => giftDraftOf(gift));
  const {draft, edit} = form;
  const [id] = useState(() => gift.id ?? newId());
  const [tried, setTried] = useState(false);
  const {errors, fields} = readGiftDraft(draft, {stored: gift, today});
  const repeatYear = useRecords(({gifts}) => yearGivenBefore(gifts, {...draft, id}));

  function chooseStatus(status) {
    const expected = withStatus(gift, draft.status, today);
    // A stored gift's year and date follow its status, unless the user has typed another year.
    const follows = gift.id && status !== draft.status && draft.year === `${expected.year}`;
    if (!follows) return edit({status});
    const {year, givenAt} = withStatus(gift, status, today);
    return edit({status, year: `${year}`, givenOn: dayMonthInputOf(givenAt)});
  }

  function submit() {
    setTried(true);
    if (errors) return showToast(t(Object.values(errors).find(Boolean)));
    if (form.changed) saveGift({...fields, id});
    return close();
  }

  return {
    ...form,
    repeatYear,
    chooseStatus,
    submit,
    remove: async () => (await confirmGiftRemoval([id])) && close(),
    errorOf: (field) => (tried && errors?.[field] ? t(errors[field]) : null),
  };
}
