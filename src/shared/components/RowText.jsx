import {View} from "react-native";
import Typography from "./Typography";

export default function RowText({label, detail, tone}) {
  return (
    <View className="flex-1">
      <Typography variant="strong" tone={tone}>
        {label}
      </Typography>
      {detail ? (
        <Typography variant="detail" tone="caption">
          {detail}
        </Typography>
      ) : null}
    </View>
  );
}
