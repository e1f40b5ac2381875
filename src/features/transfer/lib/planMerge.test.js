import {family, recordsOf} from "../../../../test/support/records";
import {dayOfIso} from "../../../shared/domain/days";
import {planMerge} from "./planMerge";

test("a data file keeps its tracking dates, unless they could break a streak that is running", () => {
  const {people, events} = family({Jan: "03-02"});
  const file = recordsOf({people, events: [{...events[0], trackedSince: "2026-01-01"}]});
  const moment = {today: dayOfIso("2027-03-05"), now: Date.parse("2027-03-05T08:00:00Z")};
  const sinceIn = (data) =>
    planMerge(recordsOf(data), file, moment).changes.events.at(-1).trackedSince;
  const wish = {
    id: "w",
    eventId: "Eva birthday",
    occurrenceYear: 2027,
    wishedAt: "2027-03-01T10:00:00Z",
    onTime: true,
  };
  expect(sinceIn({})).toBe("2026-01-01");
  expect(sinceIn({...family({Eva: "03-01"}), wishLogs: [wish]})).toBe("2027-03-05");
});
