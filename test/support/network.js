// What the stand-in phone can reach: a connection, and a Drive if a test sets one up.
const listeners = new Set();

export const network = {
  connected: true,
  drive: null,
  setConnected(connected) {
    network.connected = connected;
    listeners.forEach((listener) => listener({isConnected: connected}));
  },
};

let checksReachability = true;

export const netInfo = {
  configure({reachabilityShouldRun}) {
    checksReachability = reachabilityShouldRun?.() ?? true;
    listeners.clear();
  },
  addEventListener(listener) {
    if (checksReachability) throw new Error("netinfo would make requests of its own");
    listeners.add(listener);
    listener({isConnected: network.connected});
    return () => listeners.delete(listener);
  },
};

export const googleDrive = {
  isDriveSetUp: () => network.drive !== null,
  openDrive: () => network.drive,
};
