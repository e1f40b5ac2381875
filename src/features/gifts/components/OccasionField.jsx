import ChipGroup from "../../../shared/components/ChipGroup";
import Field from "../../../shared/components/Field";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {byPerson} from "../../../shared/domain/lookups";
import {kindOf} from "../../../shared/i18n/phrases";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {useRecords} from "../../../shared/stores/recordStore";

/** No occasion in particular, one of the person's celebrations, or Christmas. */
export default function OccasionField({draft: {personId, occasion, eventId}, edit}) {
  const {t} = useTranslation();
  const events = useRecords((records) => personId && byPerson(records.events).get(personId)) ?? [];
  const choices = [
    {label: t("gifts.anyOccasion"), occasion: "event", eventId: null},
    ...events
      .filter(({id, type}) => id === eventId || TRAITS[type].celebration)
      .map((event) => ({label: kindOf(event), occasion: "event", eventId: event.id})),
    {label: t("gifts.christmas"), occasion: "christmas", eventId: null},
  ];
  return (
    <Field label={t("gifts.occasion")}>
      <ChipGroup
        label={t("gifts.occasion")}
        options={choices.map(({label}, value) => ({value, label}))}
        value={choices.findIndex((one) => one.occasion === occasion && one.eventId === eventId)}
        onChange={(at) => edit({occasion: choices[at].occasion, eventId: choices[at].eventId})}
      />
    </Field>
  );
}
