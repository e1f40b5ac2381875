import {Pressable} from "react-native";
import {ignoringDoubleTap} from "../lib/doubleTap";
import {hideToastWithAction} from "../stores/toastStore";

/**
 * Every tappable thing: at least 44 points high, with a role, and dimmed while pressed. A double tap
 * counts once, unless the control is `repeatable`, as a stepper is. Any press dismisses a toast that
 * has a button, a press on that button included.
 */
export default function Touchable({
  role = "button",
  disabled,
  repeatable,
  onPress,
  className = "",
  ...props
}) {
  function press(event) {
    hideToastWithAction();
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={ignoringDoubleTap(press, repeatable)}
      className={`min-h-11 active:opacity-60 ${disabled ? "opacity-40" : "opacity-100"} ${className}`}
      {...props}
    />
  );
}
