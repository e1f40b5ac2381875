import ChipGroup from "../../../shared/components/ChipGroup";
import Field from "../../../shared/components/Field";
import GroupChips from "../../../shared/components/GroupChips";
import Sheet from "../../../shared/components/Sheet";
import {RULE_TYPES} from "../../../shared/domain/eventTypes";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {EVENT_STYLES} from "../../../shared/styles/eventStyles";
import {useTheme} from "../../../shared/styles/theme";

export default function FilterSheet({filter, onChange, onClose}) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  const types = RULE_TYPES.map((type) => {
    const {icon, hue} = EVENT_STYLES[type];
    return {value: type, label: t(`types.${type}`), icon, color: hues[hue]};
  });
  return (
    <Sheet title={t("filter.title")} onClose={onClose}>
      <Field label={t("filter.group")}>
        <GroupChips value={filter.groupId} onChange={(groupId) => onChange({...filter, groupId})} />
      </Field>
      <Field label={t("filter.type")}>
        <ChipGroup
          label={t("filter.type")}
          options={[{value: null, label: t("filter.allTypes")}, ...types]}
          value={filter.type}
          onChange={(type) => onChange({...filter, type})}
        />
      </Field>
    </Sheet>
  );
}
