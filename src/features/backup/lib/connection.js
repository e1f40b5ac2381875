import {syncStatus} from "../stores/syncStatus";

let configured = false;

/** Keeps `online` right. Returns the function that stops it. */
export function watchConnection() {
  const NetInfo = require("@react-native-community/netinfo");
  // Left on, the reachability check calls Google every minute. Configuring drops all listeners.
  if (!configured) NetInfo.configure({reachabilityShouldRun: () => false});
  configured = true;
  return NetInfo.addEventListener(({isConnected}) =>
    syncStatus.connectionChanged(isConnected !== false),
  );
}
