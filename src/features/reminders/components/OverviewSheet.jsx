import {View} from "react-native";
import Field from "../../../shared/components/Field";
import RoundToggle from "../../../shared/components/RoundToggle";
import RowGroup from "../../../shared/components/RowGroup";
import Sheet from "../../../shared/components/Sheet";
import SwitchRow from "../../../shared/components/SwitchRow";
import TimeField from "../../../shared/components/TimeField";
import {useDraft} from "../../../shared/hooks/useDraft";
import {firstWeekday, formatWeekday} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {changeSettings} from "../../../shared/stores/recordStore";
import OverviewPreview from "./OverviewPreview";

const SUGGESTED = {weekday: 1, timeOfDay: "08:00"};

/** In the language's order. Monday is 1 and Sunday 7. */
const weekdaysInOrder = () => Array.from({length: 7}, (_, at) => (firstWeekday() + at) % 7 || 7);

export default function OverviewSheet({overview, onClose}) {
  const {t} = useTranslation();
  const {draft, edit, changed} = useDraft({enabled: Boolean(overview), ...(overview ?? SUGGESTED)});
  const {enabled, ...chosen} = draft;

  function save() {
    changeSettings({weeklyOverview: enabled ? chosen : undefined});
    onClose();
  }

  return (
    <Sheet
      title={t("reminders.overview.title")}
      changed={changed}
      onSubmit={save}
      onClose={onClose}
    >
      <SwitchRow
        label={t("reminders.overview.enabled")}
        detail={t("reminders.overview.help")}
        value={enabled}
        onChange={(on) => edit({enabled: on})}
      />
      {enabled && (
        <>
          <Field label={t("reminders.overview.weekday")}>
            <View
              role="radiogroup"
              aria-label={t("reminders.overview.weekday")}
              className="flex-row flex-wrap gap-1"
            >
              {weekdaysInOrder().map((weekday) => (
                <RoundToggle
                  key={weekday}
                  role="radio"
                  label={formatWeekday(weekday, "weekdayShort")}
                  aria-label={formatWeekday(weekday)}
                  checked={weekday === chosen.weekday}
                  onPress={() => edit({weekday})}
                />
              ))}
            </View>
          </Field>
          <RowGroup>
            <TimeField
              label={t("rule.time")}
              value={chosen.timeOfDay}
              onChange={(timeOfDay) => edit({timeOfDay})}
            />
          </RowGroup>
          <OverviewPreview {...chosen} />
        </>
      )}
    </Sheet>
  );
}
