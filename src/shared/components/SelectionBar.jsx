import FolderInput from "@lucide/icons/icons/folder-input";
import Trash from "@lucide/icons/icons/trash";
import X from "@lucide/icons/icons/x";
import {useState} from "react";
import {View} from "react-native";
import {useFeature} from "../hooks/useFeature";
import {useTranslation} from "../i18n/useTranslation";
import {textBasis} from "../styles/textBasis";
import Button from "./Button";
import GroupPickerSheet from "./GroupPickerSheet";
import IconButton from "./IconButton";
import ProMark from "./ProMark";
import Typography from "./Typography";

function GroupButton({personIds, onDone}) {
  const {t} = useTranslation();
  const {locked, guard} = useFeature("groups");
  const [picking, setPicking] = useState(false);
  return (
    <ProMark shown={locked}>
      <IconButton
        icon={FolderInput}
        label={t("groups.pick")}
        disabled={personIds.length === 0}
        onPress={guard(() => setPicking(true))}
      />
      {picking && (
        <GroupPickerSheet personIds={personIds} onClose={() => setPicking(false)} onDone={onDone} />
      )}
    </ProMark>
  );
}

/**
 * The bar of a multi-select from `useSelection`. `allIds` are those that the list shows.
 * `onDelete(ids)` resolves to whether it deleted. With `personIds`, it can put those in a group.
 */
export default function SelectionBar({selection, allIds, personIds, onDelete}) {
  const {t} = useTranslation();
  const {chosen, choose, stop} = selection;
  // What a search has since hidden stays ticked.
  const ids = [...chosen];
  const hasAll = ids.length > 0 && allIds.every((id) => chosen.has(id));
  return (
    <View className="flex-row flex-wrap items-center justify-end border-t border-line bg-card py-2 pl-2 pr-3">
      <IconButton icon={X} label={t("selection.stop")} onPress={stop} />
      <Typography
        variant="label"
        aria-live="polite"
        style={textBasis(4.75)}
        className="shrink grow"
      >
        {t("selection.chosen", {number: ids.length})}
      </Typography>
      <Button
        compact
        kind="quiet"
        label={t(hasAll ? "selection.none" : "selection.all")}
        onPress={() => choose(hasAll ? [] : [...ids, ...allIds])}
        className="max-w-full"
      />
      <View className="flex-row">
        {personIds && <GroupButton personIds={personIds} onDone={stop} />}
        <IconButton
          icon={Trash}
          tone="danger"
          label={t("selection.delete")}
          disabled={ids.length === 0}
          onPress={async () => (await onDelete(ids)) && stop()}
        />
      </View>
    </View>
  );
}
