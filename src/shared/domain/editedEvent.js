import {isoOf} from "./days";

/** The event with its changes. A new date restarts `trackedSince`, so an edit cannot break a streak. */
export function editedEvent(old, changes, today) {
  const event = {...old, ...changes};
  const moved = ["type", "month", "day", "nameDayKey", "personId"].some(
    (field) => (old[field] ?? null) !== (event[field] ?? null),
  );
  return moved ? {...event, trackedSince: isoOf(today)} : event;
}
