import {byId} from "../../../shared/domain/lookups";
import {changeRecords, withRecord} from "../../../shared/stores/recordStore";

/** Changes the birthday as it is stored by now, if a sync has not taken it away. */
export const setBirthYear = (eventId, year) =>
  changeRecords(({events}) => {
    const event = byId(events).get(eventId);
    return event ? {events: withRecord(events, "events", {...event, year})} : {};
  });
