import ChevronDown from "lucide-react-native/icons/chevron-down";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

/** Looks like an input and opens a chooser. */
export default function PickerButton({label, value, invalid, onPress}) {
  return (
    <Touchable
      aria-label={value ? `${label}: ${value}` : label}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-1 rounded-card border bg-card py-2 pl-4 pr-3 ${invalid ? "border-danger" : "border-line"}`}
    >
      <Typography tone={value ? "ink" : "caption"} className="flex-1">
        {value || label}
      </Typography>
      <Icon as={ChevronDown} tone="caption" size={18} />
    </Touchable>
  );
}
