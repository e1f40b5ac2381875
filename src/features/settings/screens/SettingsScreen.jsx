import Bell from "@lucide/icons/icons/bell";
import CloudUpload from "@lucide/icons/icons/cloud-upload";
import FileUp from "@lucide/icons/icons/file-up";
import Flower from "@lucide/icons/icons/flower-2";
import Gift from "@lucide/icons/icons/gift";
import Info from "@lucide/icons/icons/info";
import PenLine from "@lucide/icons/icons/pen-line";
import Star from "@lucide/icons/icons/star";
import Tags from "@lucide/icons/icons/tags";
import TreePine from "@lucide/icons/icons/tree-pine";
import TriangleAlert from "@lucide/icons/icons/triangle-exclamation-point";
import FeatureRow from "../../../shared/components/FeatureRow";
import RegionRows from "../../../shared/components/RegionRows";
import Row from "../../../shared/components/Row";
import RowGroup from "../../../shared/components/RowGroup";
import ScrollArea from "../../../shared/components/ScrollArea";
import SwitchRow from "../../../shared/components/SwitchRow";
import TabPage from "../../../shared/components/TabPage";
import {NAME_DAY_COUNTRIES} from "../../../shared/domain/constants";
import {useVisibleRecords} from "../../../shared/hooks/useVisibleRecords";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {changeSettings, useStorageStatus} from "../../../shared/stores/recordStore";
import ProRows from "../components/ProRows";
import {reminderSummaryOf} from "../lib/reminderSummary";

export default function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const {records, tier} = useVisibleRecords();
  const {settings, gifts, budgets, groups, wishTemplates, christmasSettings} = records;
  const hasSetAside = useStorageStatus(
    ({setAside, damagedKeys}) => setAside.length + damagedKeys.length > 0,
  );
  const link = (route, icon, detail) => (
    <Row
      detail={detail}
      icon={icon}
      label={t(`settings.rows.${route}`)}
      onPress={() => navigation.navigate(route)}
    />
  );
  const proLink = (route, icon, feature, ...kept) => (
    <FeatureRow
      icon={icon}
      label={t(`settings.rows.${route}`)}
      route={route}
      feature={feature}
      hasData={kept.some(({length}) => length > 0)}
    />
  );

  return (
    <TabPage caption={t("app.name")} title={t("tabs.Settings")} ground="bg-form">
      <ScrollArea>
        <RowGroup>
          {link("Reminders", Bell, reminderSummaryOf(records, tier))}
          {link("NotableDays", Star)}
          {NAME_DAY_COUNTRIES.includes(settings.country) && (
            <SwitchRow
              icon={Flower}
              label={t("settings.todayCard")}
              value={settings.todayCard}
              onChange={(todayCard) => changeSettings({todayCard})}
            />
          )}
        </RowGroup>
        <ProRows />
        <RowGroup>
          <RegionRows />
        </RowGroup>
        <RowGroup>
          {proLink("Gifts", Gift, "gifts", gifts, budgets)}
          {proLink("Christmas", TreePine, "christmas", christmasSettings, gifts)}
          {proLink("Templates", PenLine, "wishes", wishTemplates)}
          {proLink("Groups", Tags, "groups", groups)}
        </RowGroup>
        <RowGroup>
          {proLink("Transfer", FileUp, "transfer")}
          {proLink("Backup", CloudUpload, "backup")}
          {hasSetAside && link("SetAside", TriangleAlert)}
          {link("About", Info)}
        </RowGroup>
      </ScrollArea>
    </TabPage>
  );
}
