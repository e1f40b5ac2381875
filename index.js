import "./src/notifications/background/register";
import {registerRootComponent} from "expo";
import "./global.css";
import App from "./src/app/App";

registerRootComponent(App);
