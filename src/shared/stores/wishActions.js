import {isoOf, yearOf} from "../domain/days";
import {isLogOf, wishLogOf} from "../domain/wishLogs";
import {currentDay, timestamp} from "../lib/clock";
import {newId} from "../lib/newId";
import {changeRecords, putRecord, useRecords} from "./recordStore";

/** Counts once. `onTime` is fixed here, so neither travel nor a second tick can change it. */
export async function markWished({event, epochDay}) {
  const {wishLogs} = useRecords.getState();
  if (wishLogOf(wishLogs, {event, epochDay})) return;
  const {undone: _undone, ...earlier} =
    wishLogs.find((log) => isLogOf(log, {event, epochDay})) ?? {};
  await putRecord("wishLogs", {
    id: newId(),
    eventId: event.id,
    occurrenceYear: yearOf(epochDay),
    date: isoOf(epochDay),
    wishedAt: timestamp(),
    onTime: currentDay() === epochDay,
    ...earlier,
  });
}

/** Takes the tick away. Once its day has ended, an on-time wish stays in the streak. */
export const undoWished = (occurrence) =>
  changeRecords(({wishLogs}) => ({
    wishLogs: wishLogs.flatMap((log) => {
      if (!isLogOf(log, occurrence)) return log;
      return log.onTime && occurrence.epochDay < currentDay() ? {...log, undone: true} : [];
    }),
  }));
