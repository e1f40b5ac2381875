import {vars} from "nativewind";
import {View} from "react-native";
import {THEME_BY_SCHEME, useTheme} from "../styles/theme";

const VARIABLES = Object.fromEntries(
  Object.values(THEME_BY_SCHEME).map(({scheme, colors}) => [
    scheme,
    vars(Object.fromEntries(Object.entries(colors).map(([role, color]) => [`--${role}`, color]))),
  ]),
);

/** Gives the colour classes their values. A Modal needs its own, as the web moves it out of the root. */
export default function ThemeScope({children}) {
  return (
    <View className="flex-1" style={VARIABLES[useTheme().scheme]}>
      {children}
    </View>
  );
}
