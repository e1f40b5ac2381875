import SwitchRow from "../../../shared/components/SwitchRow";
import {fold} from "../../../shared/domain/text";
import {formatDay} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";

const lettersOf = (text) => fold(text).replace(/[\s.']/g, "");

/** A catalog entry with its next date. A day of another country says which. */
export default function NotableRow({occurrence, abroad, chosen, paused, onChange}) {
  const {t} = useTranslation();
  const {key, country, localName} = occurrence.event;
  const name = t(`notableNames.${key}`);
  const origin = [
    !lettersOf(localName).includes(lettersOf(name)) && localName,
    abroad && t(`countries.${country}`),
  ];
  const lines = [
    origin.filter(Boolean).join(" · "),
    formatDay(occurrence.epochDay, "full"),
    paused && t("common.paused"),
  ];
  return (
    <SwitchRow
      label={name}
      detail={lines.filter(Boolean).join("\n")}
      value={chosen}
      onChange={onChange}
    />
  );
}
