import {File, Paths} from "expo-file-system";
import {Platform} from "react-native";
import Share from "react-native-share";
import {writeOrNoRoom} from "./storage/noRoom";

async function openShareSheet(content) {
  const {dismissedAction} = await Share.open({...content, failOnCancel: false});
  // Android reports many a finished share as dismissed: most apps answer RESULT_CANCELED.
  return dismissedAction && Platform.OS !== "android" ? "cancelled" : "shared";
}

/** Resolves to "shared" or "cancelled". "Shared" does not prove that anything was sent. */
export const shareText = (message) => openShareSheet({message});

/** `content` is text or bytes. Android shares only from the cache folder. */
export async function shareFile({name, type, content}) {
  const file = new File(Paths.cache, name);
  await writeOrNoRoom(() => file.write(content));
  return openShareSheet({url: file.uri, type, filename: name});
}
