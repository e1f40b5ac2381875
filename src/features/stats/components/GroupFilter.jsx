import ChevronDown from "@lucide/icons/icons/chevron-down";
import {useState} from "react";
import ChoiceSheet from "../../../shared/components/ChoiceSheet";
import Icon from "../../../shared/components/Icon";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";

/** Sits in the header, so that no number of groups pushes the figures down. */
export default function GroupFilter({groups, value, onChange}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const options = [
    {value: null, label: t("filter.everyone")},
    ...groups.map(({id, name}) => ({value: id, label: name})),
  ];
  const {label} = options.find((option) => option.value === value);

  return (
    <>
      <Touchable
        aria-label={`${t("filter.group")}: ${label}`}
        onPress={() => setOpen(true)}
        className={`max-w-36 flex-row items-center gap-1 rounded-card border pl-3 pr-2 ${value ? "border-ink bg-ink" : "border-line bg-card"}`}
      >
        <Typography
          variant="caption"
          tone={value ? "onSolid" : "ink"}
          inHeader
          numberOfLines={2}
          className="shrink"
        >
          {label}
        </Typography>
        <Icon as={ChevronDown} tone={value ? "on-solid" : "secondary"} size={16} />
      </Touchable>
      {open && (
        <ChoiceSheet
          title={t("filter.group")}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
