import {wishLogOf} from "../domain/wishLogs";
import {useTranslation} from "../i18n/useTranslation";
import {currentDay} from "../lib/clock";
import {useRecords} from "../stores/recordStore";
import {showToast} from "../stores/toastStore";
import {markWished, undoWished} from "../stores/wishActions";
import RowAction from "./RowAction";
import Tick from "./Tick";

/** A box to tick once an occurrence is wished; a second tap undoes it. `name` is for screen readers. */
export default function WishedButton({occurrence, name, ...props}) {
  const {t} = useTranslation();
  const wished = useRecords(({wishLogs}) => Boolean(wishLogOf(wishLogs, occurrence)));
  const label = `${t("common.wished")}: ${name}`;

  function tick() {
    markWished(occurrence);
    // A late one leaves "Not wished yet" at once, and takes its box along.
    if (occurrence.epochDay < currentDay())
      showToast(label, {label: t("upcoming.undo"), onPress: () => undoWished(occurrence)});
  }

  return (
    <RowAction
      role="checkbox"
      label={t("common.wished")}
      aria-label={label}
      aria-checked={wished}
      onPress={wished ? () => undoWished(occurrence) : tick}
      {...props}
    >
      <Tick checked={wished} />
    </RowAction>
  );
}
