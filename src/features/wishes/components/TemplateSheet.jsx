import Button from "../../../shared/components/Button";
import ChipGroup from "../../../shared/components/ChipGroup";
import Field from "../../../shared/components/Field";
import Sheet from "../../../shared/components/Sheet";
import TextField from "../../../shared/components/TextField";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {byId} from "../../../shared/domain/lookups";
import {useDraft} from "../../../shared/hooks/useDraft";
import {useSubmit} from "../../../shared/hooks/useSubmit";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {newId} from "../../../shared/lib/newId";
import {putRecord, useRecords} from "../../../shared/stores/recordStore";
import {allTemplates} from "../lib/templates";
import {confirmTemplateRemoval} from "../stores/templateActions";

export default function TemplateSheet({item: template, onClose}) {
  const {t} = useTranslation();
  const form = useDraft(() => ({id: newId(), text: "", eventType: null, ...template}));
  const types = EVENT_TYPES.map((type) => ({value: type, label: t(`types.${type}`)}));

  function save() {
    const stored = byId(allTemplates(useRecords.getState().wishTemplates)).get(form.draft.id);
    const saved = {...(stored ?? form.draft), ...form.changes()};
    // A built-in text that was not changed goes on following the app's language.
    if (form.changed) putRecord("wishTemplates", {...saved, text: saved.text.trim()});
    onClose();
  }
  const errors = {text: !form.draft.text.trim() && "wishes.textMissing"};
  const {submit, errorOf} = useSubmit({errors, save});

  const remove = async () => (await confirmTemplateRemoval([template.id])) && onClose();
  const title = t(template ? "wishes.editTemplate" : "wishes.addTemplate");
  return (
    <Sheet title={title} changed={form.changed} onSubmit={submit} onClose={onClose}>
      <TextField
        multiline
        rows={4}
        label={t("wishes.text")}
        maxLength={MAX_LENGTH.text}
        hint={t("wishes.placeholders")}
        error={errorOf("text")}
        {...form.bind("text")}
      />
      <Field label={t("wishes.occasion")}>
        <ChipGroup
          label={t("wishes.occasion")}
          options={[{value: null, label: t("wishes.anyOccasion")}, ...types]}
          value={form.draft.eventType ?? null}
          onChange={(eventType) => form.edit({eventType})}
        />
      </Field>
      {template && <Button kind="quiet" label={t("common.delete")} onPress={remove} />}
    </Sheet>
  );
}
