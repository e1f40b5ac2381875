import {openURL} from "expo-linking";

/** Opens the dialler. Only what a keypad has goes into the link. */
export const dial = (phone) =>
  openURL(`tel:${phone.replace(/[^\d+*#,;]/g, "").replace(/#/g, "%23")}`);
