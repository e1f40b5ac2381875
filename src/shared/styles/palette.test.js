import {EVENT_TYPES, TRAITS} from "../domain/eventTypes";
import palette from "./palette.json";

// Full colour blindness of each kind, in linear RGB (Machado, Oliveira and Fernandes, 2009).
const SIGHT = {
  typical: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  protan: [0.152, 1.053, -0.205, 0.115, 0.786, 0.099, -0.004, -0.048, 1.052],
  deutan: [0.367, 0.861, -0.228, 0.28, 0.673, 0.047, -0.012, 0.043, 0.969],
  tritan: [1.256, -0.077, -0.179, -0.078, 0.931, 0.148, 0.005, 0.691, 0.304],
};
// To XYZ, relative to white.
const TO_XYZ = [0.434, 0.376, 0.19, 0.213, 0.715, 0.072, 0.018, 0.109, 0.873];

const multiply = (matrix, color) =>
  [0, 3, 6].map((row) => color.reduce((sum, value, at) => sum + value * matrix[row + at], 0));
const linear = (hex) =>
  [1, 3, 5].map((at) => ((parseInt(hex.slice(at, at + 2), 16) / 255 + 0.055) / 1.055) ** 2.4);

function labOf(hex, sight) {
  const seen = multiply(sight, linear(hex)).map((value) => Math.min(1, Math.max(0, value)));
  const [x, y, z] = multiply(TO_XYZ, seen).map(Math.cbrt);
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

describe.each(["light", "dark"])("in the %s theme", (scheme) => {
  const colorOf = (type) => palette.hues[scheme][TRAITS[type].hue];

  test.each(Object.keys(SIGHT))("%s sight tells the event types' colours apart", (sight) => {
    const distance = (...types) => {
      const [a, b] = types.map((type) => labOf(colorOf(type), SIGHT[sight]));
      return Math.hypot(...a.map((value, at) => value - b[at]));
    };
    const pairs = EVENT_TYPES.flatMap((a, at) => EVENT_TYPES.slice(0, at).map((b) => [a, b]));
    expect(pairs.filter((pair) => distance(...pair) < 15)).toEqual([]);
  });
});
