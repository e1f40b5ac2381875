import {circlePath} from "../../../../shared/styles/circlePath";
import PhotoShape from "./PhotoShape";

export default function RoundPhoto({x, y, radius, ...props}) {
  const bounds = [x - radius, y - radius, 2 * radius, 2 * radius];
  return <PhotoShape d={circlePath(x, y, radius)} bounds={bounds} {...props} />;
}
