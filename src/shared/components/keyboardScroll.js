import {Platform} from "react-native";

/** Props for whatever scrolls: in a browser, a keyboard can scroll only what takes focus. */
export const KEYBOARD_SCROLL = Platform.OS === "web" ? {tabIndex: 0} : null;
