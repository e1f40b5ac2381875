import {Circle, G, Path, Rect} from "react-native-svg";
import {circlePath} from "../../../../shared/styles/circlePath";
import {scatter, times} from "../../lib/drawing";
import RoundPhoto from "./RoundPhoto";

const GOLD = "#E9C46A";
const SNOW = scatter(46, [4, 4, 352, 218])
  .map(({x, y}, at) => circlePath(x, y, 1 + (at % 3) * 0.7))
  .join("");
const FIR = "M0 -50l13 20h-6l12 18h-7l11 16h-46l11 -16h-7l12 -18h-6z";
const BAUBLES = [
  [44, 92, 22, GOLD],
  [314, 66, 17, "#FFFFFF"],
  [180, 134, 90, "#C62F3B"],
];

export default function WinterArt({photo}) {
  return (
    <>
      <Path d={SNOW} fill="#FFFFFF" opacity={0.7} />
      {BAUBLES.map(([x, y, radius, color]) => (
        <G key={x}>
          <Path d={`M${x} 0V${y}`} stroke={GOLD} strokeWidth={1.5} />
          <Rect
            x={x - radius / 5}
            y={y - radius * 1.16}
            width={radius / 2.5}
            height={radius}
            rx={2}
            fill={GOLD}
          />
          <Circle cx={x} cy={y} r={radius} fill={color} />
        </G>
      ))}
      {photo ? (
        <RoundPhoto photo={photo} x={180} y={134} radius={84} stroke={GOLD} strokeWidth={2} />
      ) : (
        times(6, (at) => (
          <Path
            key={at}
            d="M0 0v-62M-13 -53l13 13l13 -13M-10 -32l10 10l10 -10"
            fill="none"
            stroke="#FFFFFF"
            strokeWidth={4}
            strokeLinecap="round"
            transform={`translate(180 134) rotate(${at * 60})`}
          />
        ))
      )}
      <Path d="M0 404q90 -22 180 4t180 -6v48H0z" fill="#F4FAF8" />
      {[26, 64, 98, 262, 298, 334].map((x, at) => (
        <Path
          key={x}
          d={FIR}
          fill={at % 2 ? "#2F8F6B" : "#54B089"}
          transform={`translate(${x} ${at % 2 ? 438 : 428})`}
        />
      ))}
    </>
  );
}
