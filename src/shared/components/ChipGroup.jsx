import {View} from "react-native";
import Chip from "./Chip";

/** One choice among wrapping pills. An option is `{value, label, icon, color}`. */
export default function ChipGroup({label, options, value, onChange}) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map(({value: option, ...look}) => (
        <Chip
          key={`${option}`}
          {...look}
          checked={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
