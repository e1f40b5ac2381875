import Check from "@lucide/icons/icons/check";
import {View} from "react-native";
import Icon from "./Icon";
import Sheet from "./Sheet";
import Touchable from "./Touchable";
import Typography from "./Typography";

export default function ChoiceSheet({title, options, value, onChange, onClose}) {
  function choose(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Touchable
              key={`${option.value}`}
              role="radio"
              aria-checked={checked}
              onPress={() => choose(option)}
              className="flex-row items-center gap-3 py-2"
            >
              <Typography variant={checked ? "heading" : "body"} className="flex-1">
                {option.label}
              </Typography>
              {checked && <Icon as={Check} tone="accent-ink" size={20} />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
