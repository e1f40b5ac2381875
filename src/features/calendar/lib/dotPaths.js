// A month's dots are one SVG path for each event type, however many days have them.

/** `{[type]: path}`. `drawDot(cell, at)` gives the path of a cell's nth dot. */
export function dotPaths(cells, drawDot) {
  const paths = {};
  for (const cell of cells) {
    cell.types.forEach((type, at) => (paths[type] = (paths[type] ?? "") + drawDot(cell, at)));
  }
  return paths;
}
