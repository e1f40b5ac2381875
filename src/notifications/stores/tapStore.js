import {create} from "zustand";

// A cold start can report one tap twice: as an event and as the initial notification.
const SAME_TAP_MS = 10000;

/** `tap` is `{action, data}`, and waits here until there is a screen to open it on. */
export const useTap = create(() => ({tap: null, lastKey: null, lastAt: 0}));

export function receiveTap({id, action, data}) {
  const {lastKey, lastAt} = useTap.getState();
  const key = `${id} ${action}`;
  if (key === lastKey && Math.abs(Date.now() - lastAt) < SAME_TAP_MS) return;
  useTap.setState({tap: {action, data}, lastKey: key, lastAt: Date.now()});
}
