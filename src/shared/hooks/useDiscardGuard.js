import {useNavigation, usePreventRemove} from "@react-navigation/native";
import {useEffect, useRef} from "react";
import {Platform} from "react-native";
import {confirmDiscard} from "../stores/dialogStore";

/**
 * Asks "Discard changes?" on every way out of the screen while `changed` is true. Call the returned
 * function after saving, before leaving.
 */
export function useDiscardGuard(changed) {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(changed, async ({data}) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!changed || Platform.OS !== "web") return undefined;
    const hold = (event) => event.preventDefault();
    window.addEventListener("beforeunload", hold);
    return () => window.removeEventListener("beforeunload", hold);
  }, [changed]);

  return () => {
    released.current = true;
  };
}
