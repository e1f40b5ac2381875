import {useEffect} from "react";
import {AccessibilityInfo, View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import {useToast} from "../stores/toastStore";
import Typography from "./Typography";

const SHOWN_MS = 2500;

export default function ToastHost() {
  const {toast} = useToast();
  const {bottom} = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => useToast.setState({toast: null}), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      role="status"
      className="absolute inset-x-5 items-center"
      style={{bottom: bottom + 96, pointerEvents: "none"}}
    >
      <View className="max-w-full rounded-dialog bg-ink px-5 py-2.5">
        <Typography variant="label" tone="onSolid" className="text-center">
          {toast.message}
        </Typography>
      </View>
    </View>
  );
}
