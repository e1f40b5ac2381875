import {View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import {textBasis} from "../styles/textBasis";
import Typography from "./Typography";

/** The frame of a tab: a grey caption over the title, and icon buttons at the right. */
export default function TabPage({caption, title, actions, ground = "bg-page", children}) {
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${ground}`}
      style={{paddingTop: top, paddingLeft: left, paddingRight: right}}
    >
      <View className="flex-row flex-wrap items-center justify-end gap-x-1 py-3 pl-5 pr-4">
        <View className="shrink grow" style={textBasis(7)}>
          <Typography variant="caption" tone="caption" inHeader>
            {caption}
          </Typography>
          <Typography variant="title" role="heading" inHeader>
            {title}
          </Typography>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
