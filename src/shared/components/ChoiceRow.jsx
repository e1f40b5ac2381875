import {useState} from "react";
import ChoiceSheet from "./ChoiceSheet";
import Row from "./Row";

/** A settings row that shows the chosen option and opens the others in a sheet. */
export default function ChoiceRow({icon, label, options, value, onChange}) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Row icon={icon} label={label} detail={chosen?.label} onPress={() => setOpen(true)} />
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
