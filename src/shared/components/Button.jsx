import Icon from "./Icon";
import Touchable from "./Touchable";
import Typography from "./Typography";

const KINDS = {
  primary: {box: "bg-ink", text: "onSolid", icon: "on-solid"},
  accent: {box: "bg-accent-ink", text: "onSolid", icon: "on-solid"},
  danger: {box: "bg-danger", text: "onSolid", icon: "on-solid"},
  outline: {box: "border border-muted", text: "ink", icon: "ink"},
  quiet: {box: "", text: "accent", icon: "accent-ink"},
};

export default function Button({label, icon, kind = "primary", compact, className = "", ...props}) {
  const {box, text, icon: iconTone} = KINDS[kind];
  const padding = compact ? "px-3 py-2" : "px-4 py-3";
  return (
    <Touchable
      className={`flex-row items-center justify-center gap-2 rounded-card ${padding} ${box} ${className}`}
      {...props}
    >
      {icon && <Icon as={icon} tone={iconTone} size={20} />}
      <Typography
        variant={compact ? "label" : "heading"}
        tone={text}
        className="shrink text-center"
      >
        {label}
      </Typography>
    </Touchable>
  );
}
