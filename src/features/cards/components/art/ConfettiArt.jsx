import {Circle, G, Path, Rect} from "react-native-svg";
import {scatter} from "../../lib/drawing";
import PhotoShape from "./PhotoShape";

const COLORS = ["#F0366B", "#5B3FD1", "#FFFFFF", "#00A896", "#FF6B2C"];
const PIECES = ["M-5 -2h10v4h-10z", "M0 -5l5 9h-10z", "M-9 0q4 -7 9 -2t9 -1v3q-4 7 -9 2t-9 1z"];

export default function ConfettiArt({photo}) {
  return (
    <>
      {scatter(74, [4, 4, 352, 268]).map(({x, y}, at) => (
        <Path
          key={at}
          d={PIECES[at % PIECES.length]}
          fill={COLORS[at % COLORS.length]}
          transform={`translate(${x} ${y}) rotate(${at * 47})`}
        />
      ))}
      <G transform="rotate(-5 180 144)">
        <Rect x={79} y={35} width={212} height={228} rx={4} fill="#33204D" opacity={0.2} />
        <Rect x={74} y={28} width={212} height={228} rx={4} fill="#FFFFFF" />
        {photo ? (
          <PhotoShape photo={photo} d="M84 38h192v188H84z" bounds={[84, 38, 192, 188]} />
        ) : (
          <>
            <Rect x={84} y={38} width={192} height={188} fill="#5B3FD1" />
            <Path d="M180 74l52 122q-52 22 -104 0z" fill="#FFC53D" />
            <Path d="M166 107l23 -12l9 21l-45 22zM141 166l66 -29l9 22l-88 37z" fill="#F0366B" />
            <Path
              d="M126 196q54 24 108 0"
              fill="none"
              stroke="#FFFFFF"
              strokeWidth={9}
              strokeLinecap="round"
            />
            <Circle cx={180} cy={70} r={13} fill="#FFFFFF" />
            <Path
              d="M112 76l12 12M104 118h16M248 76l-12 12M256 118h-16"
              stroke="#5FE3CF"
              strokeWidth={5}
              strokeLinecap="round"
            />
          </>
        )}
      </G>
    </>
  );
}
