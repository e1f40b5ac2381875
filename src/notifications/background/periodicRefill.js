// A bonus only: the system promises no run, and makes none while offline.
import {BackgroundTaskResult, registerTaskAsync} from "expo-background-task";
import {defineTask} from "expo-task-manager";

const TASK = "refill-reminders";
const EVERY_MINUTES = 12 * 60;

export function definePeriodicRefill(refill) {
  defineTask(TASK, async () =>
    (await refill()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

export const schedulePeriodicRefill = () =>
  registerTaskAsync(TASK, {minimumInterval: EVERY_MINUTES});
