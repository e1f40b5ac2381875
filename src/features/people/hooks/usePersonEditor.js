import {useNavigation} from "@react-navigation/native";
import {byId, byPerson} from "../../../shared/domain/lookups";
import {isAtPeopleLimit} from "../../../shared/hooks/useAddPerson";
import {useDiscardGuard} from "../../../shared/hooks/useDiscardGuard";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {useToday} from "../../../shared/lib/clock";
import {useRecords} from "../../../shared/stores/recordStore";
import {personDraftOf, readPersonDraft} from "../lib/personForm";
import {savePerson} from "../stores/peopleActions";

export function usePersonEditor({personId, ...prefill} = {}) {
  const navigation = useNavigation();
  const form = useDraft(() => {
    const {people, events} = useRecords.getState();
    const own = (personId && byPerson(events).get(personId)) || [];
    return personDraftOf(byId(people).get(personId), own, prefill);
  });
  const {errors, ...values} = readPersonDraft(form.draft, useToday());

  const release = useDiscardGuard(form.changed);

  async function save() {
    if (!personId && isAtPeopleLimit()) {
      navigation.navigate("Paywall", {feature: "unlimited"});
      return false;
    }
    await savePerson(personId, values, form.draft.newPhoto);
    release();
    navigation.goBack();
  }

  return {...form, ...useSubmit({errors, save, toastErrors: true}), isNew: !personId};
}
