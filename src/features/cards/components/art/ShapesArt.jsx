import {G, Path, Rect} from "react-native-svg";
import {circlePath} from "../../../../shared/styles/circlePath";
import PhotoShape from "./PhotoShape";

const [RED, BLUE, YELLOW, BLACK, CREAM] = ["#E2412B", "#1F4FB5", "#F6B71C", "#1D1D1F", "#F7F1E5"];
const QUARTER = "M0 90V0a90 90 0 0 1 90 90z";
const DOT = circlePath(45, 45, 32);
const PEAK = "M0 90L45 0l45 90z";
const BOWLS = "M0 0a45 45 0 0 0 90 0zM0 45a45 45 0 0 0 90 0z";
const BARS = "M0 0h90v15H0zM0 30h90v15H0zM0 60h90v15H0z";
// Four to a row: the ground, the shape and its colour.
const TILES = [
  [YELLOW, QUARTER, RED],
  [BLUE, DOT, CREAM],
  [RED, BOWLS, CREAM],
  [BLACK, PEAK, YELLOW],
  [BLACK, DOT, CREAM],
  [CREAM, PEAK, RED],
  [YELLOW, QUARTER, BLACK],
  [CREAM, BARS, BLUE],
  [CREAM, BOWLS, BLUE],
  [YELLOW, BARS, BLACK],
  [CREAM, QUARTER, BLUE],
  [RED, DOT, YELLOW],
];

export default function ShapesArt({photo}) {
  return (
    <>
      {TILES.map(([ground, shape, color], at) => (
        <G key={at} transform={`translate(${(at % 4) * 90} ${180 + Math.floor(at / 4) * 90})`}>
          <Rect width={90} height={90} fill={ground} />
          <Path d={shape} fill={color} />
        </G>
      ))}
      {photo && <PhotoShape photo={photo} d="M90 180h270v270H90z" bounds={[90, 180, 270, 270]} />}
    </>
  );
}
