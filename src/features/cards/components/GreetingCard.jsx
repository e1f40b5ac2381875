import {LinearGradient} from "expo-linear-gradient";
import {memo} from "react";
import {StyleSheet, View} from "react-native";
import Svg from "react-native-svg";
import {DESIGNS} from "../lib/designs";
import {CARD_HEIGHT, CARD_WIDTH} from "../lib/drawing";
import FittedText from "./FittedText";

const Artwork = memo(function Artwork({design, photo}) {
  const {Art, gradient, panel} = DESIGNS[design];
  return (
    <LinearGradient colors={gradient} style={StyleSheet.absoluteFill}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Art photo={photo && {uri: photo}} panel={panel} />
      </Svg>
    </LinearGradient>
  );
});

/** One of `DESIGNS` at any width. `photo` is a data URI, and `ref` is the view to capture. */
export default function GreetingCard({ref, design, width, text, photo}) {
  const {type, textBox} = DESIGNS[design];
  const scale = width / CARD_WIDTH;
  return (
    <View ref={ref} collapsable={false} style={{width, height: CARD_HEIGHT * scale}}>
      <Artwork design={design} photo={photo} />
      {text ? <FittedText text={text} box={textBox} type={type} scale={scale} /> : null}
    </View>
  );
}
