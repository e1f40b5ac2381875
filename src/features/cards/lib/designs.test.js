import {estimateFontSize, MAX_CARD_TEXT, tidyText} from "./cardText";
import {DESIGNS} from "./designs";

function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const share = parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(DESIGNS))("%s", (_name, {type, gradient, panel, textBox}) => {
  test("the text has a contrast of 4.5 on all of its ground", () => {
    for (const ground of panel ? [panel] : gradient) {
      const pair = [ground, type.color].map((color) => luminance(color) + 0.05);
      expect(Math.max(...pair) / Math.min(...pair)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each([
    ["Χρόνια πολλά και ευτυχισμένα! ", 12],
    ["W", 10],
    ["a\n", 8],
  ])("the longest text of %p stays at size %i or more", (piece, size) => {
    const text = tidyText(piece.repeat(MAX_CARD_TEXT).slice(0, MAX_CARD_TEXT));
    expect(estimateFontSize(text, textBox)).toBeGreaterThanOrEqual(size);
  });
});
