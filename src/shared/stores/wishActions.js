import {yearOf} from "../domain/days";
import {wishLogOf} from "../domain/wishLogs";
import {currentDay, timestamp} from "../lib/clock";
import {newId} from "../lib/newId";
import {changeRecords, putRecord, useRecords} from "./recordStore";

/** Counts once. `onTime` is settled here, so later travel cannot change it. */
export async function markWished({event, day}) {
  if (wishLogOf(useRecords.getState().wishLogs, {event, day})) return;
  await putRecord("wishLogs", {
    id: newId(),
    eventId: event.id,
    occurrenceYear: yearOf(day),
    wishedAt: timestamp(),
    onTime: currentDay() === day,
  });
}

export const undoWished = ({event, day}) =>
  changeRecords(({wishLogs}) => ({
    wishLogs: wishLogs.filter(
      (log) => log.eventId !== event.id || log.occurrenceYear !== yearOf(day),
    ),
  }));
