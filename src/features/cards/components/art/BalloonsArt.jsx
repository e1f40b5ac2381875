import {Ellipse, G, Path} from "react-native-svg";
import RoundPhoto from "./RoundPhoto";

const AT_THE_SIDES = [
  [38, 62, -10, 0.9, "#FFC93C"],
  [44, 158, -6, 0.75, "#FF6B8B"],
  [320, 74, 10, 0.95, "#FF7043"],
  [318, 172, 6, 0.7, "#8E6BE8"],
];
const BUNCH = [
  [128, 92, -18, 1.35, "#3CC9A0"],
  [232, 92, 18, 1.35, "#8E6BE8"],
  [180, 70, 0, 1.45, "#FFC93C"],
  [146, 146, -15, 1.3, "#FF7043"],
  [214, 146, 15, 1.3, "#FF6B8B"],
];

export default function BalloonsArt({photo, panel}) {
  return (
    <>
      {[...AT_THE_SIDES, ...(photo ? [] : BUNCH)].map(([x, y, angle, size, color]) => (
        <G key={`${x} ${y}`} transform={`translate(${x} ${y}) rotate(${angle}) scale(${size})`}>
          <Path d="M0 38q-6 26 0 52t0 60" fill="none" stroke="#FFFFFF" strokeWidth={1.2} />
          <Path d="M0 -34c36 0 38 50 0 68l5 7h-10l5 -7c-38 -18 -36 -68 0 -68z" fill={color} />
          <Ellipse cx={-11} cy={-14} rx={5} ry={9} fill="#FFFFFF" opacity={0.45} />
        </G>
      ))}
      {photo && (
        <RoundPhoto photo={photo} x={180} y={134} radius={102} stroke="#FFFFFF" strokeWidth={7} />
      )}
      <Path
        d="M0 262a40 40 0 0 1 66 8a36 36 0 0 1 60 6a44 44 0 0 1 72 -4a38 38 0 0 1 62 2a42 42 0 0 1 66 -14a30 30 0 0 1 34 -8V450H0z"
        fill={panel}
      />
    </>
  );
}
