import {Dimensions, PixelRatio, Platform} from "react-native";

const NARROW_WIDTH = 360;
const LARGE_SCALE = 1.3;
const BROWSER_FONT_SIZE = 16;
let browserScale;

// Reading a computed style makes the browser lay the page out, so it is read once.
const readBrowserScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_FONT_SIZE;

/** Whether the user's text size leaves no room for two columns of text. */
export const hasLargeText = () =>
  (Platform.OS === "web" ? (browserScale ??= readBrowserScale()) : PixelRatio.getFontScale()) >
  LARGE_SCALE;

export const isNarrowScreen = () => Dimensions.get("window").width < NARROW_WIDTH;
