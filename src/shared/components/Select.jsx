import {useState} from "react";
import ChoiceSheet from "./ChoiceSheet";
import PickerButton from "./PickerButton";

/** One of a short list of `{value, label}` options, chosen in a sheet. `as` is what opens it. */
export default function Select({
  as: Opener = PickerButton,
  label,
  options,
  value,
  onChange,
  ...look
}) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Opener label={label} value={chosen?.label} onPress={() => setOpen(true)} {...look} />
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
