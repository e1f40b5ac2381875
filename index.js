import {registerRootComponent} from "expo";
import {preventAutoHideAsync} from "expo-splash-screen";
import "./global.css";
import "./src/app/browser.css";
import App from "./src/app/App";
import {startNotificationHandlers} from "./src/notifications/background/startNotificationHandlers";
import {startCrashReports} from "./src/shared/lib/crashReports";

startCrashReports();
startNotificationHandlers();
preventAutoHideAsync();
registerRootComponent(App);
