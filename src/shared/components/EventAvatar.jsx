import {memo} from "react";
import Svg, {Path} from "react-native-svg";
import {photoSource} from "../lib/photos/photoFiles";
import {EVENT_STYLES} from "../styles/eventStyles";
import {iconPath} from "../styles/iconPath";
import {useTheme} from "../styles/theme";
import Avatar from "./Avatar";
import TypeBadge from "./TypeBadge";

/** A person's photo or initials with the type's icon in a corner; without `name`, the icon alone. */
export default memo(function EventAvatar({type, name, photoUri, size = 40}) {
  const {colors, hues} = useTheme();
  if (!name) return <TypeBadge type={type} size={size} />;
  const {icon, hue} = EVENT_STYLES[type];
  const side = Math.round(10 + size / 4);
  const corner = {
    position: "absolute",
    right: -5,
    bottom: -3,
    borderRadius: size,
    backgroundColor: colors.card,
  };
  return (
    <Avatar
      name={name}
      source={photoUri && photoSource(photoUri)}
      size={size}
      tint={`${hues[hue]}29`}
    >
      <Svg width={side} height={side} viewBox="-4 -4 32 32" style={corner}>
        <Path
          d={iconPath(icon)}
          fill="none"
          stroke={hues[hue]}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
      </Svg>
    </Avatar>
  );
});
