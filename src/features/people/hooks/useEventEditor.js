import {useNavigation} from "@react-navigation/native";
import {useState} from "react";
import {useTranslation} from "react-i18next";
import {byId} from "../../../shared/domain/lookups";
import {allowsType} from "../../../shared/domain/tiers";
import {useDiscardGuard} from "../../../shared/hooks/useDiscardGuard";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {useToday} from "../../../shared/lib/clock";
import {useTier} from "../../../shared/stores/deviceStore";
import {confirm} from "../../../shared/stores/dialogStore";
import {useRecords} from "../../../shared/stores/recordStore";
import {confirmRemoval} from "../../../shared/stores/removalActions";
import {eventDraftOf, readEventDraft} from "../lib/eventForm";
import {saveEvent} from "../stores/peopleActions";

/** Edits `eventId`, or adds an event of `type` to `personId` or to no one. */
export function useEventEditor({eventId, personId, type = "other"} = {}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tier = useTier();
  const [event] = useState(() => byId(useRecords.getState().events).get(eventId));
  const person = useRecords(({people}) => byId(people).get(event?.personId ?? personId));
  const form = useDraft(() => eventDraftOf(event, type));
  const {errors, fields} = readEventDraft(form.draft, {
    today: useToday(),
    hasPerson: Boolean(person),
  });
  const isLocked = (other) => other !== event?.type && !allowsType(tier, other);
  const openPaywall = () => navigation.navigate("Paywall", {feature: "allTypes"});

  const askIfDeceased = () =>
    confirm({
      title: t("event.deceasedTitle", {name: person.name}),
      message: t("person.deceasedHelp"),
      confirmLabel: t("event.deceasedYes"),
      cancelLabel: t("event.deceasedNo"),
    });

  const release = useDiscardGuard(form.changed);

  async function save() {
    if (isLocked(fields.type)) {
      openPaywall();
      return false;
    }
    const isNewMemorial = fields.type === "memorial" && event?.type !== "memorial";
    const markDeceased = isNewMemorial && person && !person.deceased && (await askIfDeceased());
    saveEvent(event, {...fields, personId: person?.id ?? null}, {markDeceased});
    release();
    navigation.goBack();
  }

  const saving = useSubmit({errors, save, toastErrors: true});

  async function remove() {
    if (!(await confirmRemoval({eventIds: [event.id]}))) return;
    release();
    navigation.goBack();
  }

  const chooseType = (chosen) => (isLocked(chosen) ? openPaywall() : form.edit({type: chosen}));
  return {...form, ...saving, event, person, isLocked, chooseType, remove};
}
