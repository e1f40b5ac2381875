import {View} from "react-native";
import Mascot from "../../shared/components/Mascot";
import Typography from "../../shared/components/Typography";

/** A notification as the phone will show it, under a caption such as its time. */
export default function NotificationCard({caption, content: {title, body}}) {
  return (
    <View className="flex-row gap-3 rounded-card border border-line bg-card p-3">
      <Mascot size={32} />
      <View className="flex-1 gap-0.5">
        <Typography variant="caption" tone="caption">
          {caption}
        </Typography>
        <Typography variant="label">{title}</Typography>
        {body ? (
          <Typography variant="detail" tone="secondary">
            {body}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}
