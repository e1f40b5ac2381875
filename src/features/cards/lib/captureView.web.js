import {captureRef} from "react-native-view-shot";

const PIXELS_WIDE = 1080;

/** A view as a base64 JPEG. A desktop screen has too few pixels, so an enlarged copy is captured. */
export async function captureView(view) {
  const {width, height} = view.getBoundingClientRect();
  const scale = PIXELS_WIDE / devicePixelRatio / width;
  const copy = view.cloneNode(true);
  Object.assign(copy.style, {transform: `scale(${scale})`, transformOrigin: "0 0"});
  const stage = document.createElement("div");
  stage.inert = true;
  Object.assign(stage.style, {
    position: "fixed",
    top: 0,
    left: "100vw",
    width: `${Math.round(width * scale)}px`,
    height: `${Math.round(height * scale)}px`,
  });
  // The capture finds the text's baseline with an inline image, which Tailwind's reset makes a block.
  const baselineFix = document.createElement("style");
  baselineFix.textContent = "body > div > img {display: inline}";
  stage.append(baselineFix, copy);
  document.body.append(stage);
  try {
    return await captureRef(stage, {format: "jpg", quality: 0.95, result: "base64"});
  } finally {
    stage.remove();
  }
}
