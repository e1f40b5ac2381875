// Every height is fixed, with room for text at 200%, so where a month lies is known without drawing it.
import {MONTHS, rowCountOf} from "./yearGrid";

export const TITLE_HEIGHT = 52;
export const ROW_HEIGHT = 48;
/** The upper part of a row. The dots go under it. */
export const NUMBER_HEIGHT = 33;

/** The months one under another, as `{month, rows, top, bottom}`. */
export function monthLayout(year, firstWeekday) {
  let bottom = 0;
  return MONTHS.map((month) => {
    const top = bottom;
    const rows = rowCountOf({year, month, firstWeekday});
    bottom += TITLE_HEIGHT + rows * ROW_HEIGHT;
    return {month, rows, top, bottom};
  });
}

/** The months that reach between two heights, the last with only its rows above `to`. */
export const monthsBetween = (layout, from, to) =>
  layout
    .filter(({top, bottom}) => bottom > from && top < to)
    .map(({month, rows, top}) => ({
      month,
      top,
      rows: Math.max(0, Math.min(rows, Math.ceil((to - top - TITLE_HEIGHT) / ROW_HEIGHT))),
    }));
