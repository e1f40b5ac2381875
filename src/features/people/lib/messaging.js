import {canOpenURL, openURL} from "expo-linking";
import {Platform} from "react-native";
import {UserError} from "../../../shared/lib/userError";

export const openSms = (phone) => openURL(`sms:${phone.split(/[,;]/)[0].replace(/[^\d+]/g, "")}`);

/** A national number is completed from `country`. */
export async function openWhatsApp(phone, country) {
  // Any browser opens a wa.me link, so only the app's own scheme shows that it is there.
  const installed = await canOpenURL("whatsapp://send").catch(() => false);
  if (!installed) throw new UserError("contact.noWhatsApp");
  // The world's numbering plans are large, and only this tap needs them.
  const digits = require("./internationalDigits").internationalDigits(phone, country);
  if (!digits) throw new UserError("contact.incomplete");
  const url = `https://wa.me/${digits}`;
  // In a browser, `openURL` would replace the page that shows the reminders.
  if (Platform.OS === "web") window.open(url, "_blank", "noopener");
  else await openURL(url);
}
