import {useNavigation} from "@react-navigation/native";
import {peopleLimit} from "../domain/tiers";
import {currentTier} from "../stores/deviceStore";
import {useRecords} from "../stores/recordStore";

export const isAtPeopleLimit = () =>
  useRecords.getState().people.length >= peopleLimit(currentTier());

/** Opens an empty Person edit, which `{name, nameDay}` can prefill, or the Paywall at the limit. */
export function useAddPerson() {
  const navigation = useNavigation();
  return (prefill) =>
    isAtPeopleLimit()
      ? navigation.navigate("Paywall", {feature: "unlimited"})
      : navigation.navigate("PersonEdit", prefill);
}
