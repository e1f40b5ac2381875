import {useState} from "react";
import {useTranslation} from "react-i18next";
import Button from "../../../shared/components/Button";
import ChipGroup from "../../../shared/components/ChipGroup";
import Field from "../../../shared/components/Field";
import Sheet from "../../../shared/components/Sheet";
import TextField from "../../../shared/components/TextField";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {fold} from "../../../shared/domain/text";
import {useDraft} from "../../../shared/hooks/useDraft";
import {newId} from "../../../shared/lib/newId";
import {putRecord, useRecords} from "../../../shared/stores/recordStore";
import {HUES, useTheme} from "../../../shared/styles/theme";
import {confirmGroupRemoval} from "../stores/groupActions";

function newGroup(groups) {
  const unused = HUES.find((hue) => groups.every(({color}) => color !== hue));
  return {id: newId(), name: "", color: unused ?? HUES[0]};
}

function nameErrorOf(draft, groups) {
  const name = fold(draft.name);
  if (!name) return "person.nameMissing";
  const taken = groups.some((other) => other.id !== draft.id && fold(other.name) === name);
  return taken ? "groups.nameTaken" : null;
}

export default function GroupSheet({item: group, onClose}) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  const groups = useRecords((records) => records.groups);
  const {draft, edit, bind, changed} = useDraft(() => group ?? newGroup(groups));
  const [tried, setTried] = useState(false);
  const error = nameErrorOf(draft, groups);

  function save() {
    setTried(true);
    if (error) return;
    putRecord("groups", {...draft, name: draft.name.trim()});
    onClose();
  }

  return (
    <Sheet
      title={t(group ? "groups.edit" : "groups.add")}
      changed={changed}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        label={t("groups.name")}
        maxLength={MAX_LENGTH.name}
        error={tried && error && t(error)}
        onSubmitEditing={save}
        {...bind("name")}
      />
      <Field label={t("groups.color")}>
        <ChipGroup
          label={t("groups.color")}
          options={HUES.map((hue) => ({
            value: hue,
            label: t(`groups.hues.${hue}`),
            color: hues[hue],
          }))}
          value={draft.color}
          onChange={(color) => edit({color})}
        />
      </Field>
      {group && (
        <Button
          kind="quiet"
          label={t("common.delete")}
          onPress={async () => (await confirmGroupRemoval([group.id])) && onClose()}
        />
      )}
    </Sheet>
  );
}
