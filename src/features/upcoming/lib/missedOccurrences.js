import {LATE_DAYS} from "../../../shared/domain/constants";
import {epochDayOfIso} from "../../../shared/domain/days";
import {TRAITS} from "../../../shared/domain/eventTypes";
import {byId} from "../../../shared/domain/lookups";
import {activeEvents, nextOccurrences} from "../../../shared/domain/occurrences";
import {memoizeLast} from "../../../shared/domain/memoize";
import {wishLogOf} from "../../../shared/domain/wishLogs";
import {epochDayAt} from "../../../shared/domain/zones";

// An imported event can bring an older `trackedSince` along, so its person's arrival counts too.
function wasKnown({event, epochDay}, people, zone) {
  const createdAt = byId(people).get(event.personId)?.createdAt;
  return (
    (!event.trackedSince || epochDayOfIso(event.trackedSince) <= epochDay) &&
    (!createdAt || epochDayAt(Date.parse(createdAt), zone) <= epochDay)
  );
}

const recentCelebrations = memoizeLast((events, people, today, zone) =>
  nextOccurrences(events, today - LATE_DAYS, today - 1)
    .filter(
      (occurrence) =>
        TRAITS[occurrence.event.type].celebration && wasKnown(occurrence, people, zone),
    )
    .sort((a, b) => b.epochDay - a.epochDay),
);

/** The last days' celebrations that the app knew of and that are not wished yet, latest first. */
export const missedOccurrences = (records, today, zone) =>
  recentCelebrations(activeEvents(records), records.people, today, zone).filter(
    (occurrence) => !wishLogOf(records.wishLogs, occurrence),
  );
