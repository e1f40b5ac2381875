import "./src/notifications/background/register";
import {registerRootComponent} from "expo";
import "./global.css";
import "./src/app/browser.css";
import App from "./src/app/App";

registerRootComponent(App);
