import {useTheme} from "../styles/theme";
import Field from "./Field";

export default function TimeField({label, value, onChange}) {
  const {colors, scheme} = useTheme();
  return (
    <Field label={label}>
      <input
        type="time"
        required
        aria-label={label}
        defaultValue={value}
        onChange={({target}) => target.value && onChange(target.value)}
        style={{
          minHeight: 48,
          padding: "0 16px",
          borderRadius: 16,
          border: `1px solid ${colors.line}`,
          background: colors.card,
          color: colors.ink,
          colorScheme: scheme,
          font: "1rem PretendardRegular",
        }}
      />
    </Field>
  );
}
