import {useRef} from "react";
import {useTranslation} from "react-i18next";
import DateField from "../../../shared/components/DateField";
import Page from "../../../shared/components/Page";
import RowGroup from "../../../shared/components/RowGroup";
import SwitchRow from "../../../shared/components/SwitchRow";
import TextField from "../../../shared/components/TextField";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {BLANK_DATE} from "../../../shared/domain/dateInput";
import GroupField from "../components/GroupField";
import NameDayField from "../components/NameDayField";
import PhotoField from "../components/PhotoField";
import SaveButton from "../components/SaveButton";
import {usePersonEditor} from "../hooks/usePersonEditor";

export default function PersonEditScreen({route}) {
  const {t} = useTranslation();
  const editor = usePersonEditor(route.params);
  const {draft, edit, bind, errorOf, isNew} = editor;
  const birthdayField = useRef(null);
  const nameProps = {maxLength: MAX_LENGTH.name, autoCapitalize: "words", autoCorrect: false};
  return (
    <Page
      title={t(isNew ? "person.new" : "person.edit")}
      footer={<SaveButton warned={editor.warned} submit={editor.submit} />}
    >
      <TextField
        label={t("person.name")}
        autoFocus={isNew}
        error={errorOf("name")}
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={() => birthdayField.current.focus()}
        {...nameProps}
        {...bind("name")}
      />
      <DateField
        ref={birthdayField}
        label={t("types.birthday")}
        hint={t("dateField.yearOptional")}
        error={errorOf("birthday")}
        warning={editor.warningOf("birthday")}
        value={draft.birthday}
        onChange={(birthday) => edit({birthday})}
        onClear={() => edit({birthday: BLANK_DATE})}
      />
      <NameDayField
        name={draft.name}
        nickname={draft.nickname}
        birthday={draft.birthday}
        error={errorOf("nameDay")}
        filledIn={editor.isNameDayFilledIn}
        renamed={editor.renamed}
        value={draft.nameDay}
        onChange={(nameDay) => edit({nameDay})}
      />
      <TextField
        label={t("person.phone")}
        inputMode="tel"
        maxLength={MAX_LENGTH.phone}
        {...bind("phone")}
      />
      <TextField label={t("person.nickname")} {...nameProps} {...bind("nickname")} />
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
    </Page>
  );
}
