import Plus from "@lucide/icons/icons/plus";
import {useRef, useState} from "react";
import Button from "../../../shared/components/Button";
import DateField from "../../../shared/components/DateField";
import Page from "../../../shared/components/Page";
import TextField from "../../../shared/components/TextField";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {BLANK_DATE} from "../../../shared/domain/dateInput";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import NameDayField from "../components/NameDayField";
import PersonDetailFields from "../components/PersonDetailFields";
import SaveButton from "../components/SaveButton";
import {usePersonEditor} from "../hooks/usePersonEditor";

export default function PersonEditScreen({route}) {
  const {t} = useTranslation();
  const editor = usePersonEditor(route.params);
  const {draft, edit, bind, errorOf, isNew} = editor;
  const birthdayField = useRef(null);
  const [detailsShown, setDetailsShown] = useState(!isNew);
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
        maxLength={MAX_LENGTH.name}
        autoCapitalize="words"
        autoCorrect={false}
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
      {detailsShown ? (
        <PersonDetailFields editor={editor} />
      ) : (
        <Button
          compact
          kind="outline"
          icon={Plus}
          label={t("person.moreDetails")}
          onPress={() => setDetailsShown(true)}
        />
      )}
    </Page>
  );
}
