import {useState} from "react";
import {Text, View} from "react-native";
import {estimateFontSize, LINE_HEIGHT} from "../lib/cardText";

/** Text in the middle of a box. It starts from an estimate, and shrinks while it measures too tall. */
export default function FittedText({text, box, type, scale}) {
  const [shrunk, setShrunk] = useState(null);
  const factor = shrunk?.text === text && shrunk.box === box ? shrunk.factor : 1;
  const fontSize = estimateFontSize(text, box) * scale * factor;
  const [left, top, width, height] = [box.left, box.top, box.width, box.height].map(
    (length) => length * scale,
  );

  function measure({nativeEvent: {layout}}) {
    if (layout.height > height + 1) setShrunk({text, box, factor: factor * 0.93});
  }

  // The text is positioned absolutely, or the box would cap the height that it reports. The key
  // has it measured anew even when a change leaves its height the same.
  return (
    <View style={{position: "absolute", left, top, width, height, justifyContent: "center"}}>
      <Text
        key={`${height} ${text}`}
        allowFontScaling={false}
        onLayout={measure}
        style={{
          position: "absolute",
          width,
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT,
          textAlign: "center",
          ...type,
        }}
      >
        {text}
      </Text>
    </View>
  );
}
