import {Image, View} from "react-native";
import Typography from "./Typography";

const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0] ?? "")
    .join("")
    .toUpperCase();

/** A photo, or the initials when there is none. */
export default function Avatar({name, source, size = 40}) {
  const round = {width: size, height: size, borderRadius: size / 2};
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-accent-soft"
      style={round}
    >
      {source ? (
        <Image source={source} style={round} accessibilityIgnoresInvertColors />
      ) : (
        <Typography
          variant="heading"
          tone="accent"
          allowFontScaling={false}
          style={{fontSize: size * 0.36, lineHeight: size * 0.5}}
        >
          {initialsOf(name)}
        </Typography>
      )}
    </View>
  );
}
