import {useId} from "react";
import {ClipPath, Defs, G, Image, Path} from "react-native-svg";

/** The photo on white, filling `bounds` and cut to the outline `d`. Other props style the outline. */
export default function PhotoShape({photo, d, bounds: [x, y, width, height], ...outline}) {
  const id = `photo${useId().replace(/\W/g, "")}`;
  return (
    <>
      <Defs>
        <ClipPath id={id}>
          <Path d={d} />
        </ClipPath>
      </Defs>
      <Path d={d} fill="#FFFFFF" />
      <G clipPath={`url(#${id})`}>
        <Image href={photo} {...{x, y, width, height}} preserveAspectRatio="xMidYMid slice" />
      </G>
      <Path d={d} fill="none" {...outline} />
    </>
  );
}
