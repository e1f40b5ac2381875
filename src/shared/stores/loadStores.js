import {reportError} from "../lib/crashReports";
import {useDevice} from "./deviceStore";
import {followLanguageSetting, loadRecords, useStorageStatus} from "./recordStore";

const isReady = () => useStorageStatus.getState().phase === "ready";
let loading = null;

async function load() {
  followLanguageSetting();
  try {
    await useDevice.load();
    await loadRecords();
  } catch (error) {
    reportError(error);
    useStorageStatus.setState({phase: "unreadable"});
  }
}

/** Resolves to whether the data is usable. The app and the background handlers share one load. */
export async function loadStores() {
  if (!isReady()) await (loading ??= load().finally(() => (loading = null)));
  return isReady();
}
