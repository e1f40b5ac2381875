import {useTheme} from "../styles/theme";

/** `as` is a lucide icon; `tone` is a colour role of the palette. */
export default function Icon({as: Shape, tone = "ink", color, size = 24}) {
  const {colors} = useTheme();
  return <Shape color={color ?? colors[tone]} size={size} strokeWidth={1.8} aria-hidden />;
}
