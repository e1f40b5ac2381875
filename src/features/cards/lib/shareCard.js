import {shareFile} from "../../../shared/lib/sharing";

/** Shares a base64 JPEG. Resolves to "shared" or "cancelled". */
export function shareCard(picture) {
  const content = Uint8Array.from(atob(picture), (byte) => byte.charCodeAt(0));
  return shareFile({name: "card.jpg", type: "image/jpeg", content});
}
