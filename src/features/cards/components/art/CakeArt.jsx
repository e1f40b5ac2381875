import {G, Path, Rect} from "react-native-svg";
import {times} from "../../lib/drawing";
import PhotoShape from "./PhotoShape";

const COLORS = ["#E8487C", "#FFB938", "#45BFA5", "#8E6BE8"];
const PLACE_FOR_PHOTO =
  "M44 216h176a16 16 0 0 1 16 16v168a16 16 0 0 1 -16 16H44a16 16 0 0 1 -16 -16V232a16 16 0 0 1 16 -16z";

const icing = (left, top, drips) =>
  `M${left} ${top + 18}v-10q0 -8 8 -8h${drips * 20 - 16}q8 0 8 8v10${"a10 10 0 0 1 -20 0".repeat(drips)}z`;

export default function CakeArt({photo}) {
  return (
    <>
      {times(9, (at) => {
        const sag = (x) => 4 + 22 * Math.sin((Math.PI * x) / 360);
        const x = at * 40;
        const flag = `M${x} ${sag(x)}L${x + 40} ${sag(x + 40)}L${x + 20} ${sag(x + 20) + 30}z`;
        return <Path key={at} d={flag} fill={COLORS[at % 4]} />;
      })}
      <Rect y={404} width={360} height={46} fill="#E8487C" />
      {photo && (
        <PhotoShape
          photo={photo}
          d={PLACE_FOR_PHOTO}
          bounds={[28, 216, 208, 200]}
          stroke="#FFFFFF"
          strokeWidth={6}
        />
      )}
      <G transform={photo ? "translate(282 428) scale(0.64)" : "translate(180 420)"}>
        {[-30, 0, 30].map((x, at) => (
          <G key={x} transform={`translate(${x} -168)`}>
            <Rect x={-4} width={8} height={36} rx={2} fill={COLORS[at + 1]} />
            <Path d="M0 -26q15 20 0 23q-15 -3 0 -23z" fill="#FF7A2F" />
          </G>
        ))}
        <Rect x={-60} y={-134} width={120} height={62} rx={8} fill="#F58FB0" />
        <Path d={icing(-60, -136, 6)} fill="#FFFFFF" />
        <Rect x={-90} y={-78} width={180} height={72} rx={8} fill="#8A4B3A" />
        <Rect x={-90} y={-34} width={180} height={8} fill="#FFD9A8" />
        <Path d={icing(-90, -80, 9)} fill="#FFFFFF" />
        <Rect x={-106} y={-10} width={212} height={12} rx={6} fill="#FFFFFF" />
      </G>
    </>
  );
}
