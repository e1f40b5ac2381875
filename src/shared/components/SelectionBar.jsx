import Trash from "lucide-react-native/icons/trash-2";
import X from "lucide-react-native/icons/x";
import {useTranslation} from "react-i18next";
import {View} from "react-native";
import Button from "./Button";
import IconButton from "./IconButton";
import Typography from "./Typography";

/** The bar of a multi-select from `useSelection`. `onDelete(ids)` resolves to whether it deleted. */
export default function SelectionBar({selection, allIds, onDelete}) {
  const {t} = useTranslation();
  const {chosen, choose, stop} = selection;
  // What a search has since hidden stays ticked.
  const ids = [...chosen];
  const hasAll = ids.length > 0 && allIds.every((id) => chosen.has(id));
  return (
    <View className="flex-row flex-wrap items-center gap-1 border-t border-line bg-card py-2 pl-2 pr-4">
      <IconButton icon={X} label={t("selection.stop")} onPress={stop} />
      <Typography variant="label" aria-live="polite" className="grow">
        {t("selection.chosen", {number: ids.length})}
      </Typography>
      <Button
        compact
        kind="quiet"
        label={t(hasAll ? "selection.none" : "selection.all")}
        onPress={() => choose(hasAll ? [] : [...ids, ...allIds])}
      />
      <IconButton
        icon={Trash}
        tone="danger"
        label={t("selection.delete")}
        disabled={ids.length === 0}
        onPress={async () => (await onDelete(ids)) && stop()}
      />
    </View>
  );
}
