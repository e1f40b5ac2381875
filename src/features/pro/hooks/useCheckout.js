import {useNavigation} from "@react-navigation/native";
import {useEffect, useRef, useState} from "react";
import {currentTier} from "../../../shared/stores/deviceStore";
import {buyPro, restorePro} from "../stores/billingActions";

/**
 * One store request at a time; with Pro gained, the user returns to what they were doing.
 * `restoreNow` starts a restore as the screen opens.
 */
export function useCheckout(restoreNow) {
  const navigation = useNavigation();
  const [request, setRequest] = useState(restoreNow ? {} : null);
  const started = useRef(null);

  useEffect(() => {
    if (!request || started.current === request) return;
    started.current = request;
    (request.productId ? buyPro(request.productId) : restorePro()).then(() => {
      setRequest(null);
      if (currentTier() === "pro" && navigation.isFocused()) navigation.goBack();
    });
  }, [request, navigation]);

  return {
    busy: request !== null,
    buy: (productId) => setRequest((running) => running ?? {productId}),
    restore: () => setRequest((running) => running ?? {}),
  };
}
