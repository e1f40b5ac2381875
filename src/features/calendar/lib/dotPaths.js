// A month's dots are one SVG path for each event type, however many days have them.

export function circlePath(x, y, radius) {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
}

/** `{[type]: path}`. `drawDot(cell, at)` gives the path of a cell's nth dot. */
export function dotPaths(cells, drawDot) {
  const paths = {};
  for (const cell of cells) {
    cell.types.forEach((type, at) => (paths[type] = (paths[type] ?? "") + drawDot(cell, at)));
  }
  return paths;
}
