import Lock from "lucide-react-native/icons/lock";
import Trash from "lucide-react-native/icons/trash-2";
import {useTranslation} from "react-i18next";
import Button from "../../../shared/components/Button";
import ChipGroup from "../../../shared/components/ChipGroup";
import DateField from "../../../shared/components/DateField";
import Field from "../../../shared/components/Field";
import IconButton from "../../../shared/components/IconButton";
import Page from "../../../shared/components/Page";
import TextField from "../../../shared/components/TextField";
import Typography from "../../../shared/components/Typography";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {EVENT_STYLES} from "../../../shared/styles/eventStyles";
import {useTheme} from "../../../shared/styles/theme";
import NameDayField from "../components/NameDayField";
import OwnRuleRows from "../components/OwnRuleRows";
import {useEventEditor} from "../hooks/useEventEditor";

export default function EventEditScreen({route}) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  const editor = useEventEditor(route.params);
  const {draft, edit, errorOf, event, person} = editor;
  // Birthdays and name days belong to a person, which is also what the free limit counts.
  const offered = (type) =>
    person || type === event?.type || !["birthday", "nameday"].includes(type);
  const types = EVENT_TYPES.filter(offered).map((type) => ({
    value: type,
    label: t(`types.${type}`),
    icon: editor.isLocked(type) ? Lock : EVENT_STYLES[type].icon,
    color: hues[EVENT_STYLES[type].hue],
  }));
  const repeats = ["yearly", "once"].map((value) => ({value, label: t(`event.repeats.${value}`)}));
  const isOnce = draft.type === "other" && draft.repeat === "once";
  const dateProps = {value: draft.date, error: errorOf("date")};

  return (
    <Page
      title={t(event ? "event.edit" : "event.new")}
      actions={
        event && <IconButton icon={Trash} label={t("event.delete")} onPress={editor.remove} />
      }
      footer={<Button label={t("common.save")} onPress={editor.submit} />}
    >
      {person && <Typography variant="heading">{person.name}</Typography>}
      <Field label={t("filter.type")}>
        <ChipGroup
          label={t("filter.type")}
          options={types}
          value={draft.type}
          onChange={editor.chooseType}
        />
      </Field>
      <TextField
        label={t(draft.type === "pet" ? "event.petName" : "event.title")}
        error={errorOf("title")}
        maxLength={MAX_LENGTH.name}
        {...editor.bind("title")}
      />
      {draft.type === "other" && (
        <Field label={t("event.repeat")}>
          <ChipGroup
            label={t("event.repeat")}
            options={repeats}
            value={draft.repeat}
            onChange={(repeat) => edit({repeat})}
          />
        </Field>
      )}
      {draft.type === "nameday" ? (
        <NameDayField
          name={person?.name ?? draft.title}
          nickname={person?.nickname}
          onChange={(date) => edit({date})}
          {...dateProps}
        />
      ) : (
        <DateField
          label={t("event.date")}
          hint={isOnce ? null : t("dateField.yearOptional")}
          onChange={(date) => edit({date: {...date, key: null}})}
          {...dateProps}
        />
      )}
      <OwnRuleRows
        type={draft.type}
        value={draft.reminderOverride}
        onChange={(reminderOverride) => edit({reminderOverride})}
      />
    </Page>
  );
}
