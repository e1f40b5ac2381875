import Lock from "@lucide/icons/icons/lock";
import Trash from "@lucide/icons/icons/trash";
import ChipGroup from "../../../shared/components/ChipGroup";
import DateField from "../../../shared/components/DateField";
import Field from "../../../shared/components/Field";
import IconButton from "../../../shared/components/IconButton";
import NextReminderRow from "../../../shared/components/NextReminderRow";
import Page from "../../../shared/components/Page";
import RowGroup from "../../../shared/components/RowGroup";
import SwitchRow from "../../../shared/components/SwitchRow";
import TextField from "../../../shared/components/TextField";
import Typography from "../../../shared/components/Typography";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {EVENT_TYPES, TRAITS} from "../../../shared/domain/eventTypes";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {EVENT_STYLES} from "../../../shared/styles/eventStyles";
import {useTheme} from "../../../shared/styles/theme";
import NameDayField from "../components/NameDayField";
import SaveButton from "../components/SaveButton";
import {useEventEditor} from "../hooks/useEventEditor";
import {isOnce} from "../lib/eventForm";

export default function EventEditScreen({route}) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  const editor = useEventEditor(route.params);
  const {draft, edit, errorOf, event, person} = editor;
  // Birthdays and name days belong to a person, which is also what the free limit counts.
  const offered = (type) => person || type === event?.type || !TRAITS[type].personal;
  const types = EVENT_TYPES.filter(offered).map((type) => ({
    value: type,
    label: t(`types.${type}`),
    icon: editor.isLocked(type) ? Lock : EVENT_STYLES[type].icon,
    color: hues[EVENT_STYLES[type].hue],
  }));
  const repeats = ["yearly", "once"].map((value) => ({value, label: t(`event.repeats.${value}`)}));
  const traits = TRAITS[draft.type];
  const dateProps = {value: draft.date, error: errorOf("date")};

  return (
    <Page
      title={t(event ? "event.edit" : "event.new")}
      actions={
        event && <IconButton icon={Trash} label={t("event.delete")} onPress={editor.remove} />
      }
      footer={<SaveButton warned={editor.warned} submit={editor.submit} />}
    >
      {person && <Typography variant="heading">{person.name}</Typography>}
      <Field label={t("filter.type")} error={errorOf("type")}>
        <ChipGroup
          label={t("filter.type")}
          options={types}
          value={draft.type}
          onChange={editor.chooseType}
        />
      </Field>
      <TextField
        label={t(traits.titleCelebrates ? "event.petName" : "event.title")}
        error={errorOf("title")}
        maxLength={MAX_LENGTH.name}
        {...editor.bind("title")}
      />
      {traits.canBeOnce && (
        <Field label={t("event.repeat")}>
          <ChipGroup
            label={t("event.repeat")}
            options={repeats}
            value={draft.repeat}
            onChange={(repeat) => edit({repeat})}
          />
        </Field>
      )}
      {traits.fromCalendar ? (
        <NameDayField
          name={person?.name ?? draft.title}
          nickname={person?.nickname}
          onChange={(date) => edit({date: {...date, year: draft.date.year}})}
          {...dateProps}
        />
      ) : (
        <DateField
          label={t("event.date")}
          warning={editor.warningOf("date")}
          hint={isOnce(draft) ? null : t("dateField.yearOptional")}
          onChange={(date) => edit({date: {...date, key: null}})}
          {...dateProps}
        />
      )}
      <RowGroup title={t("event.reminder")}>
        <NextReminderRow
          event={editor.preview}
          onChangeRule={(reminderOverride) => edit({reminderOverride})}
        />
      </RowGroup>
      {editor.canMarkDeceased && (
        <RowGroup note={`${t("event.deceasedHelp")} ${t("person.deceasedHelp")}`}>
          <SwitchRow
            label={t("event.markDeceased", {name: person.name})}
            value={draft.markDeceased}
            onChange={(markDeceased) => edit({markDeceased})}
          />
        </RowGroup>
      )}
    </Page>
  );
}
