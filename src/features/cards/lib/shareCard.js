import {shareFile} from "../../../shared/lib/sharing";
import {captureView} from "./captureView";

/** Resolves to "shared" or "cancelled". */
export async function shareCard(view) {
  const content = Uint8Array.from(atob(await captureView(view)), (byte) => byte.charCodeAt(0));
  return shareFile({name: "card.jpg", type: "image/jpeg", content});
}
