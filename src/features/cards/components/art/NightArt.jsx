import {Circle, Path} from "react-native-svg";
import {circlePath} from "../../../../shared/styles/circlePath";
import {scatter, sparklePath} from "../../lib/drawing";
import RoundPhoto from "./RoundPhoto";

const STARS = [
  ...scatter(44, [6, 188, 348, 200]),
  ...scatter(7, [6, 8, 348, 10]),
  ...scatter(4, [8, 30, 10, 150]),
  ...scatter(4, [342, 40, 10, 130]),
]
  .map(({x, y}, at) => (at % 3 ? circlePath(x, y, 1.1) : sparklePath(x, y, 4 + (at % 4))))
  .join("");
const CRATERS = [circlePath(148, 266, 17), circlePath(214, 304, 23), circlePath(156, 334, 10)];

export default function NightArt({photo}) {
  return (
    <>
      <Path d={STARS} fill="#FFE9A8" />
      {[116, 104].map((radius) => (
        <Circle key={radius} cx={180} cy={298} r={radius} fill="#FFF3CF" opacity={0.1} />
      ))}
      {photo ? (
        <RoundPhoto photo={photo} x={180} y={298} radius={92} stroke="#FFF3CF" strokeWidth={4} />
      ) : (
        <>
          <Circle cx={180} cy={298} r={92} fill="#FFF3CF" />
          <Path d={CRATERS.join("")} fill="#F2DDA4" />
        </>
      )}
      <Path d="M0 392l52 -46l58 52l40 -14l62 14l76 -58l72 60v50H0z" fill="#2A1F63" />
      <Path d="M0 422q80 -34 170 -6t190 -10v44H0z" fill="#120E36" />
    </>
  );
}
