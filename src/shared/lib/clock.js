// The one source of "today" and of the zone.
import {getCalendars} from "expo-localization";
import {AppState} from "react-native";
import {create} from "zustand";
import {epochDayAt, instantAt} from "../domain/zones";

// Timers do not follow a change of the phone's clock or zone, so the watch looks every minute.
const LONGEST_WAIT_MS = 60000;

function readClock() {
  const zone = getCalendars()[0]?.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  return {zone, today: epochDayAt(Date.now(), zone)};
}

export const useClock = create(readClock);

export const useToday = () => useClock((clock) => clock.today);

export const currentDay = () => epochDayAt(Date.now(), useClock.getState().zone);

export const timestamp = () => new Date().toISOString();

/** Reads the zone from the system again. */
export function refreshClock() {
  const [old, clock] = [useClock.getState(), readClock()];
  if (clock.today !== old.today || clock.zone !== old.zone) useClock.setState(clock);
  return clock;
}

/** Keeps the clock right at midnight and on foreground. Returns the function that stops it. */
export function watchClock() {
  let timer;
  const tick = () => {
    const {today, zone} = refreshClock();
    const untilMidnight = instantAt(today + 1, 0, zone) - Date.now();
    clearTimeout(timer);
    timer = setTimeout(tick, Math.min(untilMidnight, LONGEST_WAIT_MS));
  };
  tick();
  const subscription = AppState.addEventListener("change", (state) => state === "active" && tick());
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
