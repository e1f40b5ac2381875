import {useNavigation} from "@react-navigation/native";
import {allows} from "../domain/tiers";
import {useTier} from "../stores/deviceStore";

/** For one of `PRO_FEATURES`: `guard(action)` gives a handler that opens the Paywall when locked. */
export function useFeature(feature) {
  const navigation = useNavigation();
  const locked = !allows(useTier(), feature);
  const openPaywall = () => navigation.navigate("Paywall", {feature});
  return {locked, openPaywall, guard: (action) => (locked ? openPaywall : action)};
}
