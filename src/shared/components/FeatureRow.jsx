import {useNavigation} from "@react-navigation/native";
import {useFeature} from "../hooks/useFeature";
import Row from "./Row";

/**
 * A row that leads to the screen of a Pro feature, and on Free to the Paywall. `hasData` opens the
 * screen all the same, so that what was entered on Pro stays viewable.
 */
export default function FeatureRow({feature, route, params, hasData, ...props}) {
  const navigation = useNavigation();
  const {locked, guard} = useFeature(feature);
  const open = () => navigation.navigate(route, params);
  return <Row locked={locked} onPress={hasData ? open : guard(open)} {...props} />;
}
