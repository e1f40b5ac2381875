import {G, Path} from "react-native-svg";
import {sparklePath, times} from "../../lib/drawing";
import PhotoShape from "./PhotoShape";

const GOLD = "#D4AF5F";
const ARCH = "M100 244V126a80 80 0 0 1 160 0V244z";
const GLASS = "M-15 -62h30q4 56 -15 62q-19 -6 -15 -62zM0 0v42M-15 42h30";

export default function GoldArt({photo}) {
  return (
    <G fill="none" stroke={GOLD}>
      <Path d="M12 12h336v426H12z" strokeWidth={2} />
      <Path d="M34 20h292v14h14v382h-14v14H34v-14H20V34h14z" strokeWidth={0.8} />
      {times(13, (at) => (
        <Path
          key={at}
          d={`M180 36v${at % 2 ? -5 : -10}`}
          transform={`rotate(${at * 15 - 90} 180 126)`}
        />
      ))}
      <Path d="M86 146v98M72 170v74M58 194v50M274 146v98M288 170v74M302 194v50M44 244h272" />
      <Path d="M110 257h58M192 257h58" strokeWidth={0.8} />
      <Path
        d={sparklePath(180, 257, 7) + sparklePath(56, 62, 12) + sparklePath(304, 62, 12)}
        fill={GOLD}
      />
      {photo ? (
        <PhotoShape photo={photo} d={ARCH} bounds={[100, 46, 160, 198]} strokeWidth={3} />
      ) : (
        <>
          <Path d={ARCH} strokeWidth={3} />
          <Path d={sparklePath(180, 88, 14)} fill={GOLD} />
          {[-1, 1].map((side) => (
            <G key={side} transform={`translate(${180 + side * 30} 180) rotate(${side * -13})`}>
              <Path d="M-13 -42h26q-1 34 -13 38q-12 -4 -13 -38z" fill={GOLD} />
              <Path d={GLASS} strokeWidth={2} strokeLinecap="round" />
            </G>
          ))}
        </>
      )}
    </G>
  );
}
