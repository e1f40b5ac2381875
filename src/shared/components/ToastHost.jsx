import {useEffect} from "react";
import {AccessibilityInfo, StyleSheet, View} from "react-native";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import {hideToast, useToast} from "../stores/toastStore";
import {textBasis} from "../styles/textBasis";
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
  return (
    <View
      role="status"
      className="absolute inset-x-5 items-center"
      style={[styles.passTaps, {bottom: bottom + 96}]}
    >
      <View
        className={`max-w-full flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-dialog bg-ink py-2.5 pl-5 ${action ? "w-full pr-2.5" : "pr-5"}`}
        style={action ? null : NO_TAPS}
      >
        <Typography
          variant="label"
          tone="onSolid"
          className={action ? "shrink grow" : "shrink text-center"}
          style={action && textBasis(8)}
          onPress={action && hideToast}
        >
          {message}
        </Typography>
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="max-w-full justify-center rounded-full bg-page px-4"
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
