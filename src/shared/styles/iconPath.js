// Each SVG shape is a native view, and the cake alone has nine. One path is the same picture.
import {memoizeWeak} from "../domain/memoize";
import {circlePath} from "./circlePath";

const ellipse = ({cx, cy, r, rx = r, ry = r}) => circlePath(cx, cy, rx, ry);

function rect({x = 0, y = 0, width, height, ry, rx: radius = ry ?? 0}) {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx, dy) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return (
    `M${x} ${y}m${radius} 0h${across}${corner(1, 1)}v${down}${corner(-1, 1)}` +
    `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`
  );
}

const PATH_OF_SHAPE = {
  // A path may begin with a relative move, which counts from the origin.
  path: ({d}) => (d.startsWith("m") ? `M0 0${d}` : d),
  line: ({x1, y1, x2, y2}) => `M${x1} ${y1}L${x2} ${y2}`,
  polyline: ({points}) => `M${points}`,
  polygon: ({points}) => `M${points}z`,
  circle: ellipse,
  ellipse,
  rect,
};

/** All the strokes of an icon from `@lucide/icons`, as the `d` of one path. */
export const iconPath = memoizeWeak(({node}) =>
  node.map(([name, shape]) => PATH_OF_SHAPE[name](shape)).join(""),
);
