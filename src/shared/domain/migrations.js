// Brings the records of an older format up to date. It goes by what is missing, not by a version
// number, because a storage reset can leave the lists of two versions side by side.
import {epochDayOfIso, isoOf} from "./days";
import {TRAITS} from "./eventTypes";
import {byId} from "./lookups";
import {usualDay} from "./occurrences";
import {TRAVEL_DAYS} from "./streakDays";

/** Format 1 tied a wish to a year, so correcting the event's date took the wish along. */
function dayOfWish(log, event) {
  const epochDay = usualDay(event, log.occurrenceYear);
  const wishedOn = epochDayOfIso(log.wishedAt);
  const editedSince = event.trackedSince && epochDayOfIso(event.trackedSince) >= wishedOn - 1;
  return editedSince && epochDay > wishedOn + TRAVEL_DAYS ? wishedOn : epochDay;
}

/** Gives the same object when there is nothing to do. streakDays.js works out the streak's past. */
export function migrateRecords(records) {
  const wishLogs = records.wishLogs.map((log) => {
    const event = !log.date && byId(records.events).get(log.eventId);
    if (!event || !TRAITS[event.type].celebration) return log;
    return {...log, date: isoOf(dayOfWish(log, event))};
  });
  const unchanged = wishLogs.every((log, index) => log === records.wishLogs[index]);
  return unchanged ? records : {...records, wishLogs};
}
