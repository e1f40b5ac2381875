import {editedEvent} from "../domain/editedEvent";
import {byPerson} from "../domain/lookups";
import {currentDay} from "../lib/clock";
import {newId} from "../lib/newId";
import {changeRecords, withRecord} from "./recordStore";

/** The events with `old` changed, or without `old` with a new one added. */
export const withEvent = (events, old, changes) =>
  withRecord(events, "events", editedEvent(old ?? {id: newId()}, changes, currentDay()));

/** Gives a person a calendar's name day, as `nameDayOf` makes it, in place of the one they have. */
export const giveNameDay = (personId, {month, day, nameDayKey}) =>
  changeRecords(({events}) => {
    const type = "nameday";
    const old = byPerson(events)
      .get(personId)
      ?.find((event) => event.type === type);
    return {events: withEvent(events, old, {personId, type, month, day, nameDayKey})};
  });
