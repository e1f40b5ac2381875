import {useState} from "react";
import {greetingNameOf} from "../../../shared/domain/greetingName";
import {byPerson} from "../../../shared/domain/lookups";
import {wishableOccurrenceOf, wishLogOf} from "../../../shared/domain/wishLogs";
import {useDiscardGuard} from "../../../shared/hooks/useDiscardGuard";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {currentDay} from "../../../shared/lib/clock";
import {shareText} from "../../../shared/lib/sharing";
import {showError} from "../../../shared/lib/showError";
import {confirm, confirmDiscard} from "../../../shared/stores/dialogStore";
import {useRecords} from "../../../shared/stores/recordStore";
import {showToast} from "../../../shared/stores/toastStore";
import {markWished} from "../../../shared/stores/wishActions";
import {occasionsOf, subjectOf} from "../lib/occasions";
import {allTemplates, fillTemplate, templatesFor} from "../lib/templates";

/** The message follows the chosen occasion and template until the user types in it. */
export function useWishEditor(person) {
  const {t} = useTranslation();
  const {records, today} = useVisibleRecords();
  const [choice, setChoice] = useState({});
  const [typed, setTyped] = useState(null);
  const [lastShared, setLastShared] = useState(null);

  const events = byPerson(records.events).get(person.id) ?? [];
  const occasions = occasionsOf(person, events, today);
  const occasion = occasions.find(({event}) => event.id === choice.eventId) ?? occasions[0];
  const subject = subjectOf(greetingNameOf(person, records), occasion);
  const templates = templatesFor(allTemplates(records.wishTemplates), subject);
  const template = templates.find(({id}) => id === choice.templateId) ?? templates[0];
  const text = typed ?? template?.text ?? "";
  const message = fillTemplate(text, subject);
  const unsent = message !== "" && message !== template?.text && message !== lastShared;
  useDiscardGuard(unsent);

  async function choose(changes) {
    if (unsent && !(await confirmDiscard())) return;
    setChoice({eventId: occasion?.event.id, ...changes});
    setTyped(null);
  }

  async function offerWished() {
    const due = occasion && wishableOccurrenceOf(occasion.event, currentDay());
    if (!due || wishLogOf(useRecords.getState().wishLogs, due)) return;
    const question = {title: t("wishes.markTitle"), confirmLabel: t("common.wished")};
    if (await confirm({...question, cancelLabel: t("wishes.notYet")})) await markWished(due);
    // Android cannot tell a cancelled share, so "Not yet" is what keeps the message guarded.
    else setLastShared(null);
  }

  async function share() {
    const result = await shareText(message);
    if (result === "cancelled") return;
    setLastShared(message);
    if (result === "copied") showToast(t("contact.copied"));
    await offerWished();
  }

  return {
    occasions,
    eventId: occasion?.event.id,
    templates,
    templateId: template?.id,
    text,
    canShare: message !== "",
    setText: setTyped,
    choose,
    share: () => share().catch(showError),
  };
}
