import {useState} from "react";
import ChoiceSheet from "./ChoiceSheet";
import PickerButton from "./PickerButton";

/** One of a short list of `{value, label}` options, chosen in a sheet. */
export default function Select({label, options, value, onChange, invalid}) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton
        label={label}
        value={chosen?.label}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
