import {createBottomTabNavigator} from "@react-navigation/bottom-tabs";
import TabBar from "./components/TabBar";

const Tab = createBottomTabNavigator();
const SCREENS = {
  Upcoming: () => require("../../features/upcoming/screens/UpcomingScreen"),
  Calendar: () => require("../../features/calendar/screens/YearScreen"),
  Stats: () => require("../../features/stats/screens/StatsScreen"),
  Settings: () => require("../../features/settings/screens/SettingsScreen"),
};
const renderTabBar = (props) => <TabBar {...props} />;

export default function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {Object.entries(SCREENS).map(([name, load]) => (
        <Tab.Screen key={name} name={name} getComponent={() => load().default} />
      ))}
    </Tab.Navigator>
  );
}
