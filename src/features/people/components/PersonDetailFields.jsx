import RowGroup from "../../../shared/components/RowGroup";
import SwitchRow from "../../../shared/components/SwitchRow";
import TextField from "../../../shared/components/TextField";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import GroupField from "./GroupField";
import PhotoField from "./PhotoField";

/** The part of Person edit that a reminder can do without. `editor` is from `usePersonEditor`. */
export default function PersonDetailFields({editor: {draft, edit, bind, errorOf, isNew}}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        label={t("person.nickname")}
        maxLength={MAX_LENGTH.name}
        autoCapitalize="words"
        autoCorrect={false}
        {...bind("nickname")}
      />
      <TextField
        label={t("person.labels")}
        hint={t("person.labelsHint")}
        error={errorOf("labels")}
        {...bind("labels")}
      />
      <GroupField value={draft.groupId} onChange={(groupId) => edit({groupId})} />
      <PhotoField draft={draft} edit={edit} />
      <TextField label={t("person.note")} multiline maxLength={MAX_LENGTH.text} {...bind("note")} />
      {!isNew && (
        <RowGroup note={t("person.deceasedHelp")}>
          <SwitchRow
            label={t("person.deceased")}
            value={draft.deceased}
            onChange={(deceased) => edit({deceased})}
          />
        </RowGroup>
      )}
    </>
  );
}
