import {View} from "react-native";
import Mascot from "./Mascot";
import Typography from "./Typography";

/** An empty or failed screen: what happened, and as children the buttons for what to do next. */
export default function BlankSlate({title, message, mascot = true, children}) {
  return (
    <View className="items-center gap-3 py-6">
      {mascot && <Mascot size={112} />}
      <Typography variant="heading" className="max-w-full text-center">
        {title}
      </Typography>
      {message ? (
        <Typography variant="detail" tone="secondary" className="max-w-full text-center">
          {message}
        </Typography>
      ) : null}
      {children && <View className="mt-2 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
