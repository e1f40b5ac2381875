// Crashlytics has no web version.
export function reportError() {}
export const startCrashReports = () => {};
