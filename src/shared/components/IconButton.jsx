import Icon from "./Icon";
import Touchable from "./Touchable";

/** `filled` is the round orange button of a screen's or sheet's main action. */
export default function IconButton({icon, label, filled, tone = "ink", ...props}) {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${filled ? "bg-accent" : ""}`}
      {...props}
    >
      <Icon as={icon} tone={filled ? "on-solid" : tone} />
    </Touchable>
  );
}
