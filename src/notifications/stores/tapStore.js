import {create} from "zustand";

/** `tap` is `{action, data}`, and waits here until there is a screen to open it on. */
export const useTap = create(() => ({tap: null}));

// One press can be reported as an event and as the initial notification, in either order. Android
// also gives it as the initial one to an Activity that is created again, hours later.
const sources = new Map();

/** `source` is "event" or "initial". */
export function receiveTap({id, action, data}, source = "event") {
  const key = `${id} ${action}`;
  const earlier = sources.get(key);
  if (source === "initial" && earlier) return;
  sources.set(key, source);
  if (earlier !== "initial") useTap.setState({tap: {action, data}});
}
