import {Pressable} from "react-native";

/** Every tappable thing: at least 44 points high, with a role, and dimmed while pressed. */
export default function Touchable({role = "button", disabled, className = "", ...props}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`min-h-11 active:opacity-60 ${disabled ? "opacity-40" : "opacity-100"} ${className}`}
      {...props}
    />
  );
}
