import {useNavigation} from "@react-navigation/native";
import {memo} from "react";
import {photoSource} from "../lib/photos/photoFiles";
import Avatar from "./Avatar";
import RowText from "./RowText";
import Tick from "./Tick";
import Touchable from "./Touchable";

/** A person in any list. A tap opens them unless `onPress(person)` is given. */
export default memo(function PersonRow({person, detail, selected, onPress, onLongPress}) {
  const navigation = useNavigation();
  const selecting = selected !== undefined;
  return (
    <Touchable
      role={selecting ? "checkbox" : "button"}
      aria-checked={selected}
      onPress={() =>
        onPress ? onPress(person) : navigation.navigate("Person", {personId: person.id})
      }
      onLongPress={onLongPress && (() => onLongPress(person))}
      className="flex-row items-center gap-3 py-2"
    >
      <Avatar name={person.name} source={person.photoUri && photoSource(person.photoUri)} />
      <RowText label={person.name} detail={detail} />
      {selecting && <Tick checked={selected} />}
    </Touchable>
  );
});
