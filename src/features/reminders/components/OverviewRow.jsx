import CalendarRange from "@lucide/icons/icons/calendar-range";
import {useState} from "react";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import {formatWeekday} from "../../../shared/i18n/format";
import {formatTimeOfDay} from "../../../shared/i18n/rulePhrase";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import OverviewSheet from "./OverviewSheet";

export default function OverviewRow({overview}) {
  const {t} = useTranslation();
  const [editing, setEditing] = useState(false);
  const detail = overview
    ? `${formatWeekday(overview.weekday)}, ${formatTimeOfDay(overview.timeOfDay)}`
    : t("rule.off");
  return (
    <RowGroup>
      <Row
        icon={CalendarRange}
        label={t("reminders.overview.title")}
        detail={detail}
        onPress={() => setEditing(true)}
      />
      {editing && <OverviewSheet overview={overview} onClose={() => setEditing(false)} />}
    </RowGroup>
  );
}
