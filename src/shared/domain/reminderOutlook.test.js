import {eventOn, family, recordsOf, ruleOf} from "../../../test/support/records";
import {reminderOutlookOf} from "./reminderOutlook";

const OFF = {...ruleOf("birthday", "09:00", [0]), enabled: false};
const FOLLOW_UP = {...ruleOf("birthday", "09:00", [0]), followUpTime: "19:00"};
const WISH = {id: "w", eventId: "e", occurrenceYear: 2027, wishedAt: "2027-03-05T09:30:00Z"};
const WISHED = {
  reminderRules: [FOLLOW_UP],
  wishLogs: [{...WISH, date: "2027-03-05", onTime: true}],
};
const inGroup = (reminder) => ({
  ...family({Eva: {groupId: "g"}}),
  groups: [{id: "g", name: "Family", color: "blue", reminder}],
});
const event = (date, fields) => eventOn(date, {id: "e", personId: "Eva", ...fields});
const once = (date) => event(date, {type: "other", repeat: "once"});

// It is noon on 5 March 2027.
test.each([
  ["a day to come", event("03-10"), {}, "type 2027-03-10T09:00"],
  ["a group's days", event("03-20"), inGroup({leadDays: [7]}), "group 2027-03-13T09:00"],
  ["a muted group", event("03-20"), inGroup({enabled: false, leadDays: [0]}), "group off"],
  ["a type that is off", event("03-10"), {reminderRules: [OFF]}, "type off"],
  [
    "its own rule",
    event("03-10", {reminderOverride: FOLLOW_UP}),
    {reminderRules: [OFF]},
    "event 2027-03-10T09:00",
  ],
  ["today, too late", event("03-05"), {}, "type passed 2028-03-05T09:00"],
  [
    "too near for its days",
    event("03-10"),
    inGroup({leadDays: [7]}),
    "group passed 2028-03-03T09:00",
  ],
  ["today's follow-up", event("03-05"), {reminderRules: [FOLLOW_UP]}, "type 2027-03-05T19:00"],
  ["a wish", event("03-05"), WISHED, "type wished 2028-03-05T09:00"],
  ["a one-off that is over", once("2027-03-01"), {}, "type passed"],
  ["a death", event("03-10"), family({Eva: {deceased: true}}), "type ended"],
  ["a draft with no date", {type: "birthday"}, {}, "type"],
  ["a Pro type on Free", once("2027-03-10"), {tier: "free"}, "type paused"],
])("%s", (_name, subject, {tier = "pro", ...data}, expected) => {
  const state = {records: recordsOf(data), tier, now: Date.UTC(2027, 2, 5, 12), zone: "UTC"};
  const {source, reason, reminder} = reminderOutlookOf(subject, state);
  const time = reminder && new Date(reminder.fireAt).toISOString().slice(0, 16);
  expect([source, reason, time].filter(Boolean).join(" ")).toBe(expected);
});
