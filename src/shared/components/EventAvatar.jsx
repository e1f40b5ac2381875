import {memo} from "react";
import {View} from "react-native";
import {photoSource} from "../lib/photos/photoFiles";
import {EVENT_STYLES} from "../styles/eventStyles";
import {useTheme} from "../styles/theme";
import Avatar from "./Avatar";
import Icon from "./Icon";
import TypeBadge from "./TypeBadge";

/** A person's photo or initials with the type's icon in a corner; without `name`, the icon alone. */
export default memo(function EventAvatar({type, name, photoUri, size = 40}) {
  const {colors, hues} = useTheme();
  if (!name) return <TypeBadge type={type} size={size} />;
  const {icon, hue} = EVENT_STYLES[type];
  const corner = {
    position: "absolute",
    right: -5,
    bottom: -3,
    padding: 2,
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
      <View style={corner}>
        <Icon as={icon} color={hues[hue]} size={Math.round(6 + size / 4.5)} />
      </View>
    </Avatar>
  );
});
