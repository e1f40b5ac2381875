import {useTheme} from "../styles/theme";
import InlineField from "./InlineField";

export default function TimeField({label, value, error, onChange}) {
  const {colors, scheme} = useTheme();
  return (
    <InlineField label={label} error={error}>
      <input
        type="time"
        required
        aria-label={label}
        defaultValue={value}
        onChange={({target}) => target.value && onChange(target.value)}
        // A half-cleared time would look saved, while the last whole one is what counts.
        onBlur={({target}) => (target.value = value)}
        aria-invalid={Boolean(error)}
        style={{
          minHeight: 44,
          maxWidth: "100%",
          padding: "0 12px",
          borderRadius: 16,
          border: `1px solid ${error ? colors.danger : colors.muted}`,
          background: colors.card,
          color: colors.ink,
          colorScheme: scheme,
          font: "1rem PretendardRegular",
        }}
      />
    </InlineField>
  );
}
