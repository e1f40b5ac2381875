import {useTranslation} from "../i18n/useTranslation";
import {useRecords} from "../stores/recordStore";
import {useTheme} from "../styles/theme";
import ChipGroup from "./ChipGroup";

/** Picks a group's id, or null for the first pill. A group's `color` is a key of the theme's hues. */
export default function GroupChips({value, onChange, nullLabel}) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  const groups = useRecords((records) => records.groups);
  const options = [
    {value: null, label: nullLabel ?? t("filter.everyone")},
    ...groups.map(({id, name, color}) => ({
      value: id,
      label: name,
      color: hues[color] ?? hues.blue,
    })),
  ];
  return (
    <ChipGroup
      label={t("filter.group")}
      options={options}
      value={value ?? null}
      onChange={onChange}
    />
  );
}
