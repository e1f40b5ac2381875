import Cake from "@lucide/icons/icons/cake";
import CalendarDays from "@lucide/icons/icons/calendar-days";
import ChartColumn from "@lucide/icons/icons/chart-no-axes-column";
import Settings from "@lucide/icons/icons/settings";
import {memo} from "react";
import {Platform, View} from "react-native";
import Icon from "../../../shared/components/Icon";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";

const ICONS = {Upcoming: Cake, Calendar: CalendarDays, Stats: ChartColumn, Settings};
// Four labels share one line, so they do not grow with the text size, as in the system's tab bars.
const LABEL_SIZE = {fontSize: 12, lineHeight: 16};

const TabButton = memo(function TabButton({routeKey, name, selected, navigation}) {
  const {t} = useTranslation();
  function open() {
    navigation.emit({type: "tabPress", target: routeKey, canPreventDefault: true});
    navigation.navigate(name);
  }
  return (
    <Touchable
      // VoiceOver does not announce the tab role as something to press.
      role={Platform.OS === "ios" ? "button" : "tab"}
      testID={`tab-${name}`}
      aria-selected={selected}
      onPress={open}
      className="grow items-center gap-1 py-2"
    >
      <Icon as={ICONS[name]} tone={selected ? "ink" : "muted"} />
      <Typography
        variant="caption"
        tone={selected ? "ink" : "caption"}
        allowFontScaling={false}
        style={LABEL_SIZE}
      >
        {t(`tabs.${name}`)}
      </Typography>
    </Touchable>
  );
});

export default function TabBar({state, navigation, insets}) {
  const ground = state.routes[state.index].name === "Settings" ? "bg-form" : "bg-page";
  return (
    <View
      role="tablist"
      className={`flex-row px-1 ${ground}`}
      style={{paddingBottom: insets.bottom}}
    >
      {state.routes.map(({key, name}, index) => (
        <TabButton
          key={key}
          routeKey={key}
          name={name}
          selected={index === state.index}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
