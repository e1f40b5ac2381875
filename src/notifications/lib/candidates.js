// Every notification that is worth a slot: each reminder's next firing, grouped by instant.
import {TRAITS} from "../../shared/domain/eventTypes";
import {groupBy} from "../../shared/domain/lookups";
import {activeEvents} from "../../shared/domain/occurrences";
import {nextRemindersOf} from "../../shared/domain/reminderTimes";
import {OVERVIEW} from "./overviews";

/**
 * @typedef {object} Candidate
 * @property {string} id
 * @property {"due"|"overview"|"request"} kind A request only asks to open the app.
 * @property {boolean} quiet
 * @property {number} fireAt
 * @property {import("../../shared/domain/reminderTimes").Reminder[]} reminders
 */

export const notificationId = ({kind, quiet, fireAt}) =>
  `${kind}-${quiet ? "quiet" : "loud"}-${fireAt}`;

export function parseNotificationId(id) {
  const [kind, sound, fireAt] = id.split("-");
  return {kind, quiet: sound === "quiet", fireAt: Number(fireAt)};
}

export const createCandidate = (fields) => ({id: notificationId(fields), ...fields});

export const inFiringOrder = (a, b) => a.fireAt - b.fireAt || (a.id < b.id ? -1 : 1);

export const findReminders = (state) =>
  activeEvents(state.records).flatMap((event) => nextRemindersOf(event, state));

/** Reminders of one instant share a Candidate, but quiet ones and the overview keep apart. */
export function groupReminders(reminders) {
  const lanes = groupBy(reminders, ({event}) =>
    event === OVERVIEW ? "overview" : TRAITS[event.type].quiet ? "quiet" : "loud",
  );
  return [...lanes]
    .flatMap(([lane, ofLane]) =>
      [...groupBy(ofLane, ({fireAt}) => fireAt)].map(([fireAt, together]) =>
        createCandidate({
          kind: lane === "overview" ? "overview" : "due",
          quiet: lane === "quiet",
          fireAt,
          reminders: together,
        }),
      ),
    )
    .sort(inFiringOrder);
}
