import {View} from "react-native";
import {useTranslation} from "../i18n/useTranslation";
import Pill from "./Pill";

// It sits on an icon's corner, so it cannot grow with the text size.
const FIXED_SIZE = {fontSize: 11, lineHeight: 12};
const CORNER = {position: "absolute", top: -4, right: -4, pointerEvents: "none"};

/** Tags the icon button inside it as "Pro" while `shown`. */
export default function ProMark({shown, children}) {
  const {t} = useTranslation();
  if (!shown) return children;
  return (
    <View>
      {children}
      <View style={CORNER}>
        <Pill
          small
          kind="soft"
          label={t("common.pro")}
          allowFontScaling={false}
          style={FIXED_SIZE}
        />
      </View>
    </View>
  );
}
