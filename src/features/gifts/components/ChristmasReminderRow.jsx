import Bell from "@lucide/icons/icons/bell";
import {useState} from "react";
import Obstacles from "../../../notifications/components/Obstacles";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {epochDayOfIso} from "../../../shared/domain/days";
import {rulesByType} from "../../../shared/domain/reminderRules";
import {minutesOf} from "../../../shared/domain/zones";
import {useFeature} from "../../../shared/hooks/useFeature";
import {formatDay, formatTime} from "../../../shared/i18n/format";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import ChristmasReminderSheet from "./ChristmasReminderSheet";

export default function ChristmasReminderRow({records: {christmasSettings, reminderRules}, year}) {
  const {t} = useTranslation();
  const {locked, guard} = useFeature("christmas");
  const [open, setOpen] = useState(false);
  const saved = christmasSettings.find((entry) => entry.year === year);
  const isOn = Boolean(saved?.enabled && saved.reminderDate);
  const minutes = minutesOf(rulesByType(reminderRules).christmas.timeOfDay);
  const detail = isOn
    ? `${formatDay(epochDayOfIso(saved.reminderDate), "full")} · ${formatTime(minutes)}`
    : t("rule.off");
  return (
    <>
      <RowGroup note={isOn && locked ? t("common.paused") : null}>
        <Row
          icon={Bell}
          label={t("christmas.reminder", {year})}
          detail={detail}
          locked={locked}
          onPress={guard(() => setOpen(true))}
        />
        {open && (
          <ChristmasReminderSheet
            year={year}
            minutes={minutes}
            saved={saved}
            onClose={() => setOpen(false)}
          />
        )}
      </RowGroup>
      {isOn && <Obstacles />}
    </>
  );
}
