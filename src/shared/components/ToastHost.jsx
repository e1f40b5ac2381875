import {useEffect} from "react";
import {AccessibilityInfo, StyleSheet, View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import {hideToast, useToast} from "../stores/toastStore";
import Touchable from "./Touchable";
import Typography from "./Typography";

const SHOWN_MS = 2500;
const SHOWN_WITH_ACTION_MS = 8000;
// Taps beside the toast pass through. In a browser, "box-none" works only through a style sheet.
const styles = StyleSheet.create({passTaps: {pointerEvents: "box-none"}});
const NO_TAPS = {pointerEvents: "none"};

export default function ToastHost() {
  const {toast} = useToast();
  const {bottom} = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const {message, action} = toast;
  function act() {
    hideToast();
    action.onPress();
  }

  return (
    <View
      role="status"
      className="absolute inset-x-5 items-center"
      style={[styles.passTaps, {bottom: bottom + 96}]}
    >
      <View
        className="max-w-full items-center rounded-dialog bg-ink px-5 py-2.5"
        style={action ? null : NO_TAPS}
      >
        <Typography
          variant="label"
          tone="onSolid"
          className="max-w-full text-center"
          onPress={action && hideToast}
        >
          {message}
        </Typography>
        {action && (
          <Touchable
            onPress={act}
            className="mb-1 mt-2 max-w-full justify-center rounded-full bg-page px-5"
          >
            <Typography variant="label" className="text-center">
              {action.label}
            </Typography>
          </Touchable>
        )}
      </View>
    </View>
  );
}
