import {Path} from "react-native-svg";
import {scatter} from "../../lib/drawing";
import PhotoShape from "./PhotoShape";

const HEART =
  "M180 262C120 218 58 176 58 110C58 40 148 18 180 70C212 18 302 40 302 110C302 176 240 218 180 262z";
const placed = (x, y, size, angle = 0) =>
  `translate(${x} ${y}) rotate(${angle}) scale(${size}) translate(-180 -142)`;

export default function HeartsArt({photo}) {
  return (
    <>
      {scatter(40, [8, 10, 344, 250]).map(({x, y}, at) => (
        <Path
          key={at}
          d={HEART}
          fill="#FFB3C4"
          opacity={0.25 + (at % 3) * 0.25}
          transform={placed(x, y, 0.05 + (at % 4) * 0.025, ((at * 23) % 60) - 30)}
        />
      ))}
      {photo ? (
        <PhotoShape
          photo={photo}
          d={HEART}
          bounds={[58, 38, 244, 224]}
          stroke="#FFE3E9"
          strokeWidth={6}
          strokeLinejoin="round"
        />
      ) : (
        ["#FFE3E9", "#FF9DB4", "#F75C83", "#C81E45"].map((color, at) => (
          <Path key={color} d={HEART} fill={color} transform={placed(180, 142, 1 - at * 0.23)} />
        ))
      )}
    </>
  );
}
