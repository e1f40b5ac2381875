import {useEffect} from "react";
import {BackHandler, Platform} from "react-native";

/** While there is an `onBack` and `isInFront()`, Android's back button calls it and does nothing else. */
export function useBackButton(onBack, isInFront) {
  useEffect(() => {
    if (!onBack || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (isInFront && !isInFront()) return false;
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isInFront]);
}
