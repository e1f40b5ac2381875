import {typesOf} from "./typesOf";

const CELL = 10;
const MOST_DOTS = 4;

export const TILE_WIDTH = 7 * CELL;
export const TILE_HEIGHT = 6 * CELL;

const circle = (x, y, radius) => {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
};

/** One type fills the day; several stand around its centre. */
function dotOf(x, y, at, count) {
  if (count === 1) return circle(x, y, 3.2);
  const angle = 2 * Math.PI * (at / count + 0.625);
  return circle(x + 2.2 * Math.cos(angle), y + 2.2 * Math.sin(angle), count === 2 ? 2 : 1.5);
}

/** A month's dots as one SVG path for each type, one for the empty days, and a ring for today. */
export function dotPaths(weeks, byDay, today) {
  const paths = {empty: "", ring: "", byType: {}};
  weeks.flat().forEach((day, place) => {
    if (day === null) return;
    const [x, y] = [((place % 7) + 0.5) * CELL, (Math.floor(place / 7) + 0.5) * CELL];
    const types = typesOf(byDay.get(day) ?? []).slice(0, MOST_DOTS);
    if (day === today) paths.ring = circle(x, y, 4.5);
    if (types.length === 0) paths.empty += circle(x, y, 1.2);
    types.forEach((type, at) => {
      paths.byType[type] = (paths.byType[type] ?? "") + dotOf(x, y, at, types.length);
    });
  });
  return paths;
}
