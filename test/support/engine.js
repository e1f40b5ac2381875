import {createReminderEngine} from "../../src/notifications/lib/engine";
import {createFakeStorage} from "./fakeStorage";
import {loadNotifee} from "./notifeePhone";

/**
 * The engine and the real adapter on a stand-in phone. Change `world.state`, then `replan`.
 * `restart()` forgets what a killed app would.
 */
export function createWorld(os, state, settings) {
  // The adapter's waits for the phone's database take no real time.
  jest.spyOn(globalThis, "setTimeout").mockImplementation((callback) => setImmediate(callback));
  let beforeCall = null;
  const watched = (target) =>
    new Proxy(target, {
      get: (_, name) =>
        typeof target[name] === "function"
          ? (...values) => beforeCall?.(name) ?? target[name](...values)
          : target[name],
    });
  const world = {
    ...loadNotifee(os, settings, watched),
    storage: createFakeStorage(),
    errors: [],
    state: {tier: "pro", zone: "Europe/Prague", ...state},
  };

  world.restart = () => {
    const engine = createReminderEngine({
      notifier: world.notifier,
      storage: watched(world.storage),
      readState: () => world.state,
      onResult: (result) => (world.result = {...world.result, ...result}),
      onError: (error) => world.errors.push(error),
    });
    Object.assign(world, engine);
  };
  world.launch = () => {
    world.restart();
    world.state.lastOpenedAt = Date.now();
    return world.replan("launch");
  };

  /**
   * Runs `pass`, and at its storage or native call number `at` does `fault` instead: "kill" ends the
   * process, and "fail" rejects that one call. Resolves to the call's name, or null if it never came.
   */
  world.withFault = (fault, at, pass) =>
    new Promise((resolve) => {
      let [calls, hit] = [0, null];
      const end = () => {
        beforeCall = null;
        resolve(hit);
      };
      beforeCall = (name) => {
        if (calls++ !== at) return null;
        hit = name;
        if (fault === "fail") return Promise.reject(new Error(`${name} failed`));
        world.restart();
        end();
        return new Promise(() => {});
      };
      pass().then(end);
    });
  return world;
}
