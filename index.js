import "./src/notifications/background/register";
import "./src/shared/lib/crashReports";
import {registerRootComponent} from "expo";
import "./global.css";
import "./src/app/browser.css";
import App from "./src/app/App";

registerRootComponent(App);
