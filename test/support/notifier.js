// The spec's in-memory notifier, for the tests that go through the screens.
const DEFAULTS = {granted: true, exact: true, blockedChannels: [], batterySaving: false};

export function createNotifier() {
  const waiting = new Map();
  const listeners = new Set();
  const notifier = {
    capacity: 64,
    idleLimitMs: Infinity,
    worksWhenClosed: true,

    prepare: async () => ({...notifier.status}),
    requestPermission: async () => (notifier.status.granted ? "granted" : "denied"),
    async schedule(id, fireAt, title, body, details) {
      if (fireAt <= Date.now()) throw new Error("The time must be in the future");
      if (waiting.has(id) || waiting.size < notifier.capacity)
        waiting.set(id, {id, fireAt, title, body, ...details});
    },
    cancel: async (id) => waiting.delete(id),
    cancelAll: async () => waiting.clear(),
    pendingIds: async () => [...waiting.keys()],
    shownIds: async () => notifier.shown.map(({id}) => id),
    dismiss: async () => {},
    show: async (id, title, body) => notifier.shown.push({id, title, body}),
    initialTap: async () => notifier.startedBy,
    openSettings: async (topic) => notifier.openedSettings.push(topic),
    onBackgroundEvent: () => {},
    onForegroundEvent(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** The scheduled `{id, fireAt, title, body, channel, actions, data}`, in firing order. */
    pending: () => [...waiting.values()].sort((a, b) => a.fireAt - b.fireAt),

    /** Moves the clock to the next notification and shows it. */
    fireNext() {
      const [next] = notifier.pending();
      jest.setSystemTime(next.fireAt);
      waiting.delete(next.id);
      notifier.shown.push(next);
      return next;
    },

    press: ({id, data}, action) =>
      Promise.all([...listeners].map((listener) => listener({id, action, data}))),

    reset() {
      waiting.clear();
      Object.assign(notifier, {
        status: {...DEFAULTS},
        canHoldBack: false,
        shown: [],
        openedSettings: [],
        startedBy: null,
      });
    },
  };
  notifier.reset();
  return notifier;
}

export const notifier = createNotifier();
