// How the sync is going. The rest of the feature reports what happened; only this file sets it.
import {createStore, useStore} from "zustand";

const store = createStore(() => ({
  online: true,
  working: false,
  // Holds until a sync has found nothing left to do.
  pending: true,
  backups: [],
  // The last sync's error.
  problem: null,
  // While the user has to choose a version: `{kind, backup, backups}`, with the backup's `records`
  // or the `error` that keeps it shut.
  question: null,
}));
const set = store.setState;

export const useSyncStatus = () => useStore(store);

export const syncStatus = {
  get: store.getState,
  subscribe: store.subscribe,
  reset: () => set(store.getInitialState()),
  connectionChanged: (online) => set({online}),
  accountChanged: () => set({pending: true, backups: [], problem: null, question: null}),
  recordsChanged: () => set({pending: true}),
  backupRequested: () => set({pending: true, problem: null}),
  workStarted: () => set({working: true}),
  workEnded: () => set({working: false}),
  backupsListed: (backups) => set({backups}),
  syncEnded: ({question, pending}) => set({question, pending, problem: null}),
  syncFailed: (problem) => set({problem, pending: true}),
  questionAnswered: () => set({question: null, pending: true}),
};
