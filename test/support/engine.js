import {createReminderEngine} from "../../src/notifications/lib/engine";
import {createFakeStorage} from "./fakeStorage";
import {loadNotifee} from "./notifeePhone";

/**
 * The engine and the real adapter on a stand-in phone. Change `world.state`, then `replan`.
 * `restart()` forgets what a killed app would.
 */
export function createWorld(os, state, settings) {
  const world = {
    ...loadNotifee(os, settings),
    errors: [],
    state: {tier: "pro", zone: "Europe/Prague", ...state},
  };
  const storage = createFakeStorage();
  world.restart = () => {
    world.replan = createReminderEngine({
      notifier: world.notifier,
      storage,
      readState: () => world.state,
      onResult: (result) => {
        world.result = result;
        world.afterPass?.(result);
      },
      onError: (error) => world.errors.push(error),
    }).replan;
  };
  world.launch = () => {
    world.restart();
    world.state.lastOpenedAt = Date.now();
    return world.replan("launch");
  };
  return world;
}
