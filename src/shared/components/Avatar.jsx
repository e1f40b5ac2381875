import {Image, View} from "react-native";
import {initialsOf} from "../domain/text";
import Typography from "./Typography";

/** A photo, or the initials when there is none. `tint` colours their ground; children lie on top. */
export default function Avatar({name, source, size = 40, tint, children}) {
  const round = {width: size, height: size, borderRadius: size / 2};
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${tint ? "" : "bg-accent-soft"}`}
      style={tint ? {...round, backgroundColor: tint} : round}
    >
      {source ? (
        <Image source={source} style={round} accessibilityIgnoresInvertColors />
      ) : (
        <Typography
          variant="heading"
          tone={tint ? "ink" : "accent"}
          allowFontScaling={false}
          style={{fontSize: size * 0.36, lineHeight: size * 0.5}}
        >
          {initialsOf(name)}
        </Typography>
      )}
      {children}
    </View>
  );
}
