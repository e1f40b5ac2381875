import {useNavigation} from "@react-navigation/native";
import {useState} from "react";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {byId, byPerson} from "../../../shared/domain/lookups";
import {allowsType} from "../../../shared/domain/tiers";
import {useDiscardGuard} from "../../../shared/hooks/useDiscardGuard";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {useToday} from "../../../shared/lib/clock";
import {newId} from "../../../shared/lib/newId";
import {useTier} from "../../../shared/stores/deviceStore";
import {useRecords} from "../../../shared/stores/recordStore";
import {confirmRemoval} from "../../../shared/stores/removalActions";
import {showToast} from "../../../shared/stores/toastStore";
import {dateWarningOf, eventDraftOf, eventErrorsOf, eventFieldsOf} from "../lib/eventForm";
import {savedMessage} from "../lib/savedMessage";
import {saveEvent} from "../stores/peopleActions";

/** Edits `eventId`, or adds an event of `type` to `personId` or to no one. */
export function useEventEditor({eventId, personId, type = "other"} = {}) {
  const navigation = useNavigation();
  const tier = useTier();
  const today = useToday();
  const [event] = useState(() => byId(useRecords.getState().events).get(eventId));
  const [id] = useState(() => event?.id ?? newId());
  const person = useRecords(({people}) => byId(people).get(event?.personId ?? personId));
  const ownEvents = useRecords(({events}) => person && byPerson(events).get(person.id));
  const form = useDraft(() => eventDraftOf(event, type));
  const {draft, initial} = form;
  // Looking through the types of a new event is nothing worth keeping.
  const release = useDiscardGuard(
    Object.keys(form.changes()).some((name) => event || name !== "type"),
  );

  const isNewType = (other) => other !== event?.type;
  const isLocked = (other) => isNewType(other) && !allowsType(tier, other);
  const existingOf = (other) =>
    isNewType(other) &&
    TRAITS[other].personal &&
    ownEvents?.find((own) => own.type === other && own.id !== id);
  const canMarkDeceased =
    draft.type === "memorial" && isNewType("memorial") && Boolean(person) && !person.deceased;
  const fields = {...eventFieldsOf(draft), personId: person?.id ?? null};
  const openPaywall = () => navigation.navigate("Paywall", {feature: "allTypes"});

  function chooseType(chosen) {
    const existing = !event && existingOf(chosen);
    if (isLocked(chosen)) openPaywall();
    else if (existing) navigation.replace("EventEdit", {eventId: existing.id});
    else form.edit({type: chosen});
  }

  function save() {
    if (isLocked(draft.type)) {
      openPaywall();
      return false;
    }
    const isStored = byId(useRecords.getState().events).has(id);
    if (!isStored || form.changed) {
      const changes = isStored ? form.changes(eventFieldsOf) : fields;
      const stored = saveEvent(id, changes, canMarkDeceased && draft.markDeceased && person.id);
      if (!event) stored.then((ok) => ok && showToast(savedMessage((other) => other.id === id)));
    }
    release();
    navigation.goBack();
    return true;
  }

  async function remove() {
    if (!(await confirmRemoval({eventIds: [id]}))) return;
    release();
    const cameFromItsPage = navigation.getState().routes.at(-2)?.name === "Event";
    navigation.pop(cameFromItsPage ? 2 : 1);
  }

  const errors = {
    type: existingOf(draft.type) && "event.onlyOne",
    ...eventErrorsOf(draft, {today, hasPerson: Boolean(person)}),
  };
  const dateChanged = draft.date !== initial.date || draft.repeat !== initial.repeat;
  const warnings = {date: dateChanged && dateWarningOf(draft, today)};
  const {date, ...undated} = fields;
  return {
    ...form,
    ...useSubmit({errors, warnings, save, toastErrors: true}),
    event,
    /** The event as it would be saved, without a date until one is entered. */
    preview: {id, ...undated, ...date},
    person,
    canMarkDeceased,
    isLocked,
    chooseType,
    remove,
  };
}
