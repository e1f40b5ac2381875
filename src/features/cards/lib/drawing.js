// Geometry for the cards' art, which is drawn on a sheet of this size.
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 450;

export const times = (count, make) => Array.from({length: count}, (_, at) => make(at));

/** Points spread evenly but not in rows over a box, the same every time. */
export const scatter = (count, [left, top, width, height]) =>
  times(count, (at) => ({
    x: left + width * ((0.5 + at * 0.754878) % 1),
    y: top + height * ((0.5 + at * 0.56984) % 1),
  }));

export const sparklePath = (x, y, size) =>
  `M${x} ${y - size}Q${x} ${y} ${x + size} ${y}Q${x} ${y} ${x} ${y + size}Q${x} ${y} ${x - size} ${y}Q${x} ${y} ${x} ${y - size}z`;
