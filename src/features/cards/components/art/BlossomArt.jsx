import {Circle, Ellipse, G, Path, Rect} from "react-native-svg";
import {times} from "../../lib/drawing";
import RoundPhoto from "./RoundPhoto";

const PETALS = ["#F29CB2", "#F7C65B", "#B9A2E0", "#F08A6C"];
const LEAF = "M0 0q14 -12 32 0q-18 12 -32 0z";
const onWreath = (angle) => `translate(180 146) rotate(${angle}) translate(0 -100)`;

function Flower({color, transform}) {
  return (
    <G transform={transform}>
      {times(6, (at) => (
        <Ellipse key={at} cy={-10} rx={6} ry={9} fill={color} transform={`rotate(${at * 60})`} />
      ))}
      <Circle r={5} fill="#8A5A2B" />
    </G>
  );
}

export default function BlossomArt({photo}) {
  return (
    <>
      <Rect x={10} y={10} width={340} height={430} rx={14} fill="none" stroke="#A9C296" />
      {photo ? (
        <RoundPhoto photo={photo} x={180} y={146} radius={96} />
      ) : (
        <>
          <Path d="M180 210v-70" stroke="#5E8F58" strokeWidth={4} strokeLinecap="round" />
          <Path d={LEAF} fill="#5E8F58" transform="translate(180 202) rotate(-32)" />
          <Path d={LEAF} fill="#8DB57C" transform="translate(180 196) rotate(-148)" />
          <Flower color="#E8688C" transform="translate(180 128) scale(2.3)" />
        </>
      )}
      {times(24, (at) => (
        <G key={at} transform={onWreath(at * 15)}>
          <Path d={LEAF} fill="#5E8F58" transform="rotate(-32)" />
          <Path d={LEAF} fill="#9DC08B" transform="rotate(26) scale(0.8)" />
        </G>
      ))}
      {times(12, (at) => (
        <Flower
          key={at}
          color={PETALS[at % 4]}
          transform={`${onWreath(at * 30 + 12)} scale(${at % 3 ? 0.7 : 1.15})`}
        />
      ))}
    </>
  );
}
