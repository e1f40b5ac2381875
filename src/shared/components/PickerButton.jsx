import ChevronDown from "@lucide/icons/icons/chevron-down";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** Looks like an input and opens a chooser. `expanded` is for a chooser that opens in place. */
export default function PickerButton({label, value, invalid, expanded, onPress, ...props}) {
  const border = invalid ? "border-danger" : expanded ? "border-ink" : "border-line";
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      aria-expanded={expanded}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-1 rounded-card border bg-card py-2 pl-4 pr-3 ${border}`}
      {...props}
    >
      <Typography tone={value ? "ink" : "caption"} className="flex-1">
        {value || label}
      </Typography>
      <Icon as={ChevronDown} tone="caption" size={18} />
    </Touchable>
  );
}
