import {useNavigation} from "@react-navigation/native";
import {useCallback, useState} from "react";
import {useBackButton} from "./useBackButton";

/** Multi-select. `chosen` is a Set of ids, or null until a long press starts it through `toggle`. */
export function useSelection() {
  const [chosen, setChosen] = useState(null);
  const active = chosen !== null;
  const stop = useCallback(() => setChosen(null), []);
  const toggle = useCallback(({id}) => {
    setChosen((old) => {
      const next = new Set(old);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  useBackButton(active ? stop : null, useNavigation().isFocused);

  return {chosen, active, toggle, stop, choose: (ids) => setChosen(new Set(ids))};
}
