import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import {createNativeStackNavigator} from "@react-navigation/native-stack";
import {useMemo, useState} from "react";
import SheetHost from "../../shared/components/SheetHost";
import {useTranslation} from "../../shared/i18n/useTranslation";
import {useDevice} from "../../shared/stores/deviceStore";
import {useRecords} from "../../shared/stores/recordStore";
import {useTheme} from "../../shared/styles/theme";
import SaveFailedBar from "../components/SaveFailedBar";
import {INNER_SCREENS} from "./stacks/innerScreens";
import Tabs from "./Tabs";
import {useOpenTap} from "./useOpenTap";

const Stack = createNativeStackNavigator();
const loadOnboarding = () => require("../../features/onboarding/screens/OnboardingScreen").default;

export default function Navigation() {
  const {t} = useTranslation();
  const {scheme, colors} = useTheme();
  const navigation = useNavigationContainerRef();
  const onboarded = useDevice((device) => device.onboarded);
  const hasPeople = useRecords(({people}) => people.length > 0);
  const inApp = onboarded || hasPeople;
  const [ready, setReady] = useState(false);
  useOpenTap(navigation, ready && inApp);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: {...DefaultTheme.colors, background: colors.page},
    }),
    [scheme, colors],
  );

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setReady(true)}
      theme={theme}
      documentTitle={{formatter: () => t("app.name")}}
    >
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {inApp ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {Object.entries(INNER_SCREENS).map(([name, load]) => (
              <Stack.Screen key={name} name={name} getComponent={() => load().default} />
            ))}
          </>
        ) : (
          <Stack.Screen name="Onboarding" getComponent={loadOnboarding} />
        )}
      </Stack.Navigator>
      <SaveFailedBar />
      <SheetHost />
    </NavigationContainer>
  );
}
