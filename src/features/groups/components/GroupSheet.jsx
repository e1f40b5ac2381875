import ChipGroup from "../../../shared/components/ChipGroup";
import Field from "../../../shared/components/Field";
import Sheet from "../../../shared/components/Sheet";
import TextField from "../../../shared/components/TextField";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {groupNamed, newGroup} from "../../../shared/stores/groupActions";
import {putRecord, useRecords} from "../../../shared/stores/recordStore";
import {HUES, useTheme} from "../../../shared/styles/theme";

function nameErrorOf({id, name}, groups) {
  if (!name.trim()) return "person.nameMissing";
  const others = groups.filter((other) => other.id !== id);
  return groupNamed(others, name) ? "groups.nameTaken" : null;
}

export default function GroupSheet({item: group, onClose}) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  const groups = useRecords((records) => records.groups);
  const {initial, draft, edit, bind, changed, changes} = useDraft(() => group ?? newGroup(groups));
  const {submit, errorOf} = useSubmit({
    errors: {name: nameErrorOf(draft, groups)},
    save() {
      const edited = {...(group ?? initial), ...changes()};
      putRecord("groups", {...edited, name: edited.name.trim()});
      onClose();
    },
  });

  return (
    <Sheet
      title={t(group ? "groups.edit" : "groups.add")}
      changed={changed}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        label={t("groups.name")}
        maxLength={MAX_LENGTH.name}
        error={errorOf("name")}
        onSubmitEditing={submit}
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
    </Sheet>
  );
}
