import {Circle, Path} from "react-native-svg";
import PhotoShape from "./PhotoShape";

const wave = (left, top) => `M${left} ${top}q30 -16 60 0${"t60 0".repeat(7)}V450H${left}z`;

export default function SeasideArt({photo, panel}) {
  return (
    <>
      {photo ? (
        <PhotoShape photo={photo} d="M0 0h360v264H0z" bounds={[0, 0, 360, 264]} />
      ) : (
        <>
          <Circle cx={124} cy={190} r={112} fill="#FFFFFF" opacity={0.2} />
          <Circle cx={124} cy={190} r={84} fill="#FFF6D6" />
          <Path
            d="M236 56q10 -10 18 2q8 -12 18 -2M286 88q7 -7 13 1q6 -8 13 -1M52 44q7 -7 13 1q6 -8 13 -1"
            fill="none"
            stroke="#7A2E2E"
            strokeWidth={2.2}
            strokeLinecap="round"
          />
          <Path d="M258 112q44 48 48 104h-48z" fill="#FFFFFF" />
          <Path d="M252 134v82h-44z" fill="#E4572E" />
          <Path d="M202 222h112l-22 36h-70z" fill="#14394A" />
        </>
      )}
      <Path d={wave(-20, 248)} fill="#8FE0D5" />
      <Path d={wave(-70, 264)} fill="#2AA5A5" />
      <Path d={wave(-105, 281)} fill={panel} />
    </>
  );
}
