import {StatusBar} from "expo-status-bar";
import {setBackgroundColorAsync} from "expo-system-ui";
import {useEffect} from "react";
import {Appearance, Platform, useColorScheme, View} from "react-native";
import {SafeAreaProvider} from "react-native-safe-area-context";
import ThemeScope from "../shared/components/ThemeScope";
import {LocaleContext} from "../shared/i18n/useTranslation";
import {useSetting} from "../shared/stores/recordStore";
import {THEME_BY_SCHEME, ThemeContext} from "../shared/styles/theme";

// Tablets and browsers show the phone's layout in a column.
const COLUMN = {
  flex: 1,
  width: "100%",
  maxWidth: 640,
  marginHorizontal: "auto",
  overflow: "hidden",
};

export default function Providers({children}) {
  const chosen = useSetting("theme");
  const locale = useSetting("locale");
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEME_BY_SCHEME[chosen === "system" ? system : chosen];

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  useEffect(() => {
    // The keyboard and the system's pickers follow this. A browser has no such setting.
    Appearance.setColorScheme?.(chosen === "system" ? "unspecified" : chosen);
  }, [chosen]);

  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.setAttribute("lang", locale);
  }, [locale]);

  return (
    <View style={COLUMN}>
      <SafeAreaProvider>
        <LocaleContext value={locale}>
          <ThemeContext value={theme}>
            <ThemeScope>
              <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
              {children}
            </ThemeScope>
          </ThemeContext>
        </LocaleContext>
      </SafeAreaProvider>
    </View>
  );
}
