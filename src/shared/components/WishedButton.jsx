import {useTranslation} from "react-i18next";
import {wishLogOf} from "../domain/wishLogs";
import {useRecords} from "../stores/recordStore";
import {markWished, undoWished} from "../stores/wishActions";
import RowAction from "./RowAction";
import Tick from "./Tick";

/** A box to tick once an occurrence is wished; a second tap undoes it. `name` is for screen readers. */
export default function WishedButton({occurrence, name, ...props}) {
  const {t} = useTranslation();
  const wished = useRecords(({wishLogs}) => Boolean(wishLogOf(wishLogs, occurrence)));
  return (
    <RowAction
      role="checkbox"
      label={t("common.wished")}
      aria-label={`${t("common.wished")}: ${name}`}
      aria-checked={wished}
      onPress={() => (wished ? undoWished : markWished)(occurrence)}
      {...props}
    >
      <Tick checked={wished} />
    </RowAction>
  );
}
