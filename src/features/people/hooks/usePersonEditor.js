import {useNavigation} from "@react-navigation/native";
import {useState} from "react";
import {byId, byPerson} from "../../../shared/domain/lookups";
import {soleNameDayFor} from "../../../shared/domain/nameDays";
import {isAtPeopleLimit, useAddPerson} from "../../../shared/hooks/useAddPerson";
import {useDiscardGuard} from "../../../shared/hooks/useDiscardGuard";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useToday} from "../../../shared/lib/clock";
import {newId} from "../../../shared/lib/newId";
import {useRecords} from "../../../shared/stores/recordStore";
import {showToast} from "../../../shared/stores/toastStore";
import {nameDayInputOf} from "../lib/nameDayInput";
import {birthdayWarningOf, personDraftOf, personErrorsOf, personFieldsOf} from "../lib/personForm";
import {savedMessage} from "../lib/savedMessage";
import {savePerson} from "../stores/peopleActions";
import {useNameDayCalendar} from "./useNameDayCalendar";

/** Edits `personId`, or adds a person, whom `{name, nameDay}` can prefill. */
export function usePersonEditor({personId, ...prefill} = {}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const addPerson = useAddPerson();
  const today = useToday();
  const [country] = useNameDayCalendar();
  const [id] = useState(() => personId ?? newId());
  const form = useDraft(() => {
    const {people, events} = useRecords.getState();
    return personDraftOf(byId(people).get(id), byPerson(events).get(id) ?? [], prefill);
  });
  const release = useDiscardGuard(form.changed);

  const {name, nickname, birthday} = form.draft;
  const filledIn = form.draft.nameDay ? null : soleNameDayFor({country, name, nickname, today});
  const draft = {...form.draft, nameDay: form.draft.nameDay ?? nameDayInputOf(filledIn)};
  const renamed = Boolean(personId) && name !== form.initial.name;
  const warning =
    (renamed || birthday !== form.initial.birthday) &&
    birthdayWarningOf(draft, {personId: id, records: useRecords.getState(), today});

  function announce() {
    const message = savedMessage((event) => event.personId === id);
    showToast(message, {label: t("saved.addAnother"), onPress: addPerson});
  }

  async function save() {
    // Someone whom a sync deleted while the form was open is saved anew.
    const isStored = byId(useRecords.getState().people).has(id);
    if (!isStored && isAtPeopleLimit()) {
      navigation.navigate("Paywall", {feature: "unlimited"});
      return false;
    }
    if (!isStored || form.changed) {
      const changes = isStored ? form.changes(personFieldsOf) : personFieldsOf(draft);
      const {stored} = await savePerson(id, changes, draft.newPhoto);
      if (!personId) stored.then((ok) => ok && announce());
    }
    release();
    navigation.goBack();
    return true;
  }

  const errors = personErrorsOf(draft, today);
  return {
    ...form,
    ...useSubmit({errors, warnings: {birthday: warning}, save, toastErrors: true}),
    draft,
    renamed,
    isNameDayFilledIn: Boolean(filledIn),
    isNew: !personId,
  };
}
