import Check from "lucide-react-native/icons/check";
import {useTranslation} from "react-i18next";
import {wishLogOf} from "../domain/wishLogs";
import {useRecords} from "../stores/recordStore";
import {markWished, undoWished} from "../stores/wishActions";
import Chip from "./Chip";

/** Marks an occurrence as wished; a second tap undoes it. `name` is for screen readers. */
export default function WishedButton({occurrence, name}) {
  const {t} = useTranslation();
  const wished = useRecords(({wishLogs}) => Boolean(wishLogOf(wishLogs, occurrence)));
  return (
    <Chip
      role="checkbox"
      label={t("common.wished")}
      aria-label={`${t("common.wished")}: ${name}`}
      icon={wished ? Check : undefined}
      checked={wished}
      onPress={() => (wished ? undoWished : markWished)(occurrence)}
    />
  );
}
