import {PixelRatio, Platform} from "react-native";

/** A flex basis that grows with the user's text size, so that a row wraps before its text is squeezed. */
export const textBasis = (rem) => ({
  flexBasis: Platform.OS === "web" ? `${rem}rem` : rem * 16 * PixelRatio.getFontScale(),
});
