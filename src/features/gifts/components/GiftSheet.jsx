import Repeat from "@lucide/icons/icons/repeat";
import Trash from "@lucide/icons/icons/trash";
import Button from "../../../shared/components/Button";
import ChipGroup from "../../../shared/components/ChipGroup";
import DateField from "../../../shared/components/DateField";
import Field from "../../../shared/components/Field";
import Notice from "../../../shared/components/Notice";
import Sheet from "../../../shared/components/Sheet";
import TextField from "../../../shared/components/TextField";
import {MAX_LENGTH} from "../../../shared/domain/constants";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useGiftEditor} from "../hooks/useGiftEditor";
import {STATUSES} from "../lib/giftRules";
import MoneyField from "./MoneyField";
import OccasionField from "./OccasionField";
import RecipientField from "./RecipientField";

export default function GiftSheet({gift, onClose}) {
  const {t} = useTranslation();
  const editor = useGiftEditor(gift, onClose);
  const {draft, edit, bind, errorOf, repeatYear} = editor;
  return (
    <Sheet
      title={t(gift.id ? "gifts.edit" : "gifts.add")}
      changed={editor.changed}
      onSubmit={editor.submit}
      onClose={onClose}
    >
      <RecipientField
        personId={draft.personId}
        error={errorOf("personId")}
        onChange={(personId) => edit({personId, eventId: null})}
      />
      <TextField
        label={t("gifts.title")}
        error={errorOf("title")}
        maxLength={MAX_LENGTH.name}
        {...bind("title")}
      />
      {repeatYear !== null && (
        <Notice
          icon={Repeat}
          title={t("gifts.repeatTitle")}
          message={t("gifts.repeat", {year: repeatYear})}
        />
      )}
      <MoneyField
        label={t("gifts.price")}
        error={errorOf("price")}
        currency={draft.currency}
        onCurrency={(currency) => edit({currency})}
        {...bind("price")}
      />
      <Field label={t("gifts.status")}>
        <ChipGroup
          label={t("gifts.status")}
          options={STATUSES.map((value) => ({value, label: t(`gifts.statuses.${value}`)}))}
          value={draft.status}
          onChange={editor.chooseStatus}
        />
      </Field>
      <OccasionField draft={draft} edit={edit} />
      <TextField
        label={t("dateField.parts.year")}
        hint={t("gifts.yearHint")}
        error={errorOf("year")}
        inputMode="numeric"
        maxLength={4}
        {...bind("year")}
      />
      {draft.status === "given" && (
        <DateField
          label={t("gifts.givenOn")}
          error={errorOf("givenOn")}
          value={draft.givenOn}
          onChange={(givenOn) => edit({givenOn})}
        />
      )}
      {gift.id && (
        <Button
          compact
          kind="quiet"
          icon={Trash}
          label={t("gifts.delete")}
          onPress={editor.remove}
        />
      )}
    </Sheet>
  );
}
