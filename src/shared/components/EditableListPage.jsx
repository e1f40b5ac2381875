import Plus from "@lucide/icons/icons/plus";
import {useState} from "react";
import {View} from "react-native";
import {useFeature} from "../hooks/useFeature";
import {useSelection} from "../hooks/useSelection";
import {useTranslation} from "../i18n/useTranslation";
import BlankSlate from "./BlankSlate";
import Button from "./Button";
import IconButton from "./IconButton";
import List from "./List";
import Notice from "./Notice";
import Page from "./Page";
import SelectionBar from "./SelectionBar";
import Tick from "./Tick";
import Touchable from "./Touchable";

/**
 * A Pro feature's list of records that are edited in a sheet and deleted by multi-select. On Free
 * they can still be read and deleted. `editor` is the sheet, and gets `{item, onClose}` with no
 * `item` for a new one. With `onOpen(item)`, a tap on a record calls that instead. `onDelete(ids)`
 * resolves to whether it deleted.
 */
export default function EditableListPage({
  title,
  feature,
  addLabel,
  blank,
  items,
  renderRow,
  ending,
  editor: Editor,
  onOpen,
  onDelete,
}) {
  const {t} = useTranslation();
  const {locked, guard} = useFeature(feature);
  const selection = useSelection();
  const [editing, setEditing] = useState(null);
  const open = (item) => (item && onOpen ? () => onOpen(item) : guard(() => setEditing({item})));
  const selecting = selection.active;

  const renderItem = ({item}) => (
    <Touchable
      role={selecting ? "checkbox" : "button"}
      aria-checked={selection.chosen?.has(item.id)}
      onPress={selecting ? () => selection.toggle(item) : open(item)}
      onLongPress={() => selection.toggle(item)}
      className="mb-2 flex-row items-center gap-3 rounded-card border border-line bg-card px-4 py-3"
    >
      {renderRow(item)}
      {selecting && <Tick checked={selection.chosen.has(item.id)} />}
    </Touchable>
  );
  const readOnly = (
    <View className="pb-3">
      <Notice quiet message={t("lapse.readOnly")} />
    </View>
  );
  return (
    <Page
      title={title}
      scroll={false}
      actions={<IconButton filled icon={Plus} label={addLabel} onPress={open()} />}
    >
      <List
        data={items}
        keyExtractor={({id}) => id}
        renderItem={renderItem}
        ListHeaderComponent={locked ? readOnly : null}
        ListEmptyComponent={
          <BlankSlate {...blank}>
            <Button label={addLabel} onPress={open()} />
          </BlankSlate>
        }
        ListFooterComponent={ending}
      />
      {selecting && (
        <SelectionBar selection={selection} allIds={items.map(({id}) => id)} onDelete={onDelete} />
      )}
      {editing && <Editor item={editing.item} onClose={() => setEditing(null)} />}
    </Page>
  );
}
