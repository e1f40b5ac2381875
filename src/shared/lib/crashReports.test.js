const PRIVATE = /Eva|601|ya29/;
const STACK = [
  "    at savePerson (address at /data/Eva/index.android.bundle:1:2345)",
  "    at anonymous (address at main.jsbundle:1:99)",
].join("\n");
const ownHandler = ErrorUtils.getGlobalHandler();

function errorWith(message, fields) {
  const error = Object.assign(new TypeError(message), fields);
  error.stack = `TypeError: ${message}\n${STACK}`;
  return error;
}

/** Loads the module in a release build. Like the real library, the stand-in hooks uncaught errors. */
function load({linked = true, ...overrides} = {}) {
  const sent = [];
  const record = (fatal, {name, message, stack, ...rest}) =>
    sent.push({fatal, name, message, stack, ...rest});
  const library = jest.fn(() => ({
    getCrashlytics: () => ErrorUtils.setGlobalHandler((error) => record(true, error)),
    recordError: (_crashlytics, error) => record(false, error),
    ...overrides,
  }));
  jest.resetModules();
  jest.doMock("@react-native-firebase/crashlytics", library);
  jest.doMock("react-native", () => ({TurboModuleRegistry: {get: () => (linked ? {} : null)}}));
  globalThis.__DEV__ = false;
  globalThis.HermesInternal = {enablePromiseRejectionTracker: jest.fn()};
  const crashReports = require("./crashReports");
  crashReports.startCrashReports();
  return {...crashReports, sent, library};
}

afterEach(() => {
  globalThis.__DEV__ = true;
  delete globalThis.HermesInternal;
  ErrorUtils.setGlobalHandler(ownHandler);
  jest.dontMock("react-native");
});

test("a report is the class, the code and the frames", () => {
  const {reportError, sent} = load();
  reportError(errorWith("Eva, +420 601 000 111", {code: "ERR_NO_SPACE", token: "ya29.secret"}));
  expect(sent).toEqual([
    {
      fatal: false,
      name: "Error",
      message: "TypeError ERR_NO_SPACE",
      stack: [
        "Error: TypeError ERR_NO_SPACE",
        "    at savePerson (index.android.bundle:1:2345)",
        "    at anonymous (main.jsbundle:1:99)",
      ].join("\n"),
    },
  ]);
});

test.each([
  ["a note that looks like a frame", errorWith("Bad note:\n    at Eva (main.jsbundle:601:1)")],
  ["a name and a code of the user's", errorWith("", {name: "Eva", code: "601"})],
  ["a cause", errorWith("Failed", {cause: new Error("Eva")})],
  ["a string", "Eva"],
  ["an object", {name: "Eva", stack: "Eva"}],
  ["nothing", undefined],
])("%s is reported without the user's text, caught or not", (_name, error) => {
  const {reportError, sent} = load();
  reportError(error);
  ErrorUtils.getGlobalHandler()(error, false);
  ErrorUtils.getGlobalHandler()(error, true);
  globalThis.HermesInternal.enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, error);
  expect(sent.map(({fatal}) => fatal)).toEqual([false, false, true, false]);
  // Jest's own frames have line numbers and paths of any kind.
  expect(JSON.stringify(sent).replace(/\(\/[^)]*\)|at \/[^\\"]*/g, "")).not.toMatch(PRIVATE);
});

test("a build without Firebase never loads the library", () => {
  const {reportError, library} = load({linked: false});
  reportError(new Error("Failed"));
  expect(library).not.toHaveBeenCalled();
  expect(ErrorUtils.getGlobalHandler()).toBe(ownHandler);
});

test.each(["getCrashlytics", "recordError"])("a failing %s does not reach the app", (name) => {
  const fail = jest.fn(() => {
    throw new Error("No Firebase app");
  });
  expect(() => load({[name]: fail}).reportError(new Error("Failed"))).not.toThrow();
  expect(fail).toHaveBeenCalledTimes(1);
});
