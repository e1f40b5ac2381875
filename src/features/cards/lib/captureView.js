import {captureRef} from "react-native-view-shot";

/** A view as a base64 JPEG, at the screen's pixel density. */
export const captureView = (view) =>
  captureRef(view, {format: "jpg", quality: 0.95, result: "base64"});
