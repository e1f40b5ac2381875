// Sends errors to Crashlytics, in builds that have it. A message can quote what the user typed, so
// none is ever sent: a report is the error's class, its code and the places in the bundle.
import {TurboModuleRegistry} from "react-native";

const CLASS_NAME = /^[A-Za-z]*(Error|Exception)$/;
const CODE = /^(ERR|E)_[A-Z_]+$/;
const FRAME = /^\s+at ([\w$.<>?]+) \((?:address at )?(?:.*\/)?([\w.]+\.(?:js)?bundle):(\d+:\d+)\)$/;

const matching = (pattern, value) =>
  typeof value === "string" && pattern.test(value) ? value : "";

function anonymise(error) {
  const name = matching(CLASS_NAME, error?.name) || "Error";
  const report = new Error(`${name} ${matching(CODE, error?.code)}`.trim());
  const frames = `${error?.stack}`
    .replace(`${error?.message}`, "")
    .split("\n")
    .map((line) => FRAME.exec(line))
    .filter(Boolean)
    .map(([, caller, bundle, place]) => `    at ${caller} (${bundle}:${place})`);
  // An error from native code has no frames. The report's own then show who reported it.
  if (frames.length > 0) report.stack = [`Error: ${report.message}`, ...frames].join("\n");
  return report;
}

function catchUncaughtErrors() {
  // Crashlytics has just installed this handler, which sends the message as it is.
  const crash = globalThis.ErrorUtils.getGlobalHandler();
  globalThis.ErrorUtils.setGlobalHandler((error, isFatal) =>
    isFatal ? crash(anonymise(error), true) : reportError(error),
  );
  // Crashlytics watches only a Promise polyfill, which the app does not use on Hermes.
  globalThis.HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
  });
}

function connect() {
  try {
    if (!TurboModuleRegistry.get("NativeRNFBTurboCrashlytics")) return null;
    const {getCrashlytics, recordError} = require("@react-native-firebase/crashlytics");
    const crashlytics = getCrashlytics();
    // A debug build sends nothing, and its developer needs the messages.
    if (!__DEV__) catchUncaughtErrors();
    return (report) => recordError(crashlytics, report);
  } catch {
    return null;
  }
}

let send = null;

/** For the entry file, so that a crash during start-up is already covered. */
export function startCrashReports() {
  send = connect();
}

/** Never throws. */
export function reportError(error) {
  try {
    send?.(anonymise(error));
  } catch {
    // The report is dropped.
  }
}
