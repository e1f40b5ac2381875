import {fireEvent, screen} from "@testing-library/react-native";
import {useRecords} from "../../src/shared/stores/recordStore";
import {launch, openTab, relaunch, returnAt, settle, tap} from "../support/app";
import {shop} from "../support/fakeBilling";
import {notifier} from "../support/notifier";
import {eventOn, family} from "../support/records";

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const chosenIds = () => useRecords.getState().notableDays.map(({id}) => id);
const choices = (...ids) => ids.map((id) => ({id, enabled: true}));

describe("notable days", () => {
  async function openCatalog({tier, notableDays}) {
    await launch({tier, data: {notableDays, settings: {country: "CZ"}}});
    await openTab("Settings");
    await tap("Notable days");
  }

  test("acceptance check 7: a fourth on Free opens the Paywall", async () => {
    await openCatalog({});
    for (const name of [/^Mother’s Day/, /^Father’s Day/, /^Epiphany/]) await tap(name);
    shows("Chosen: 3. Free includes 3.");
    await tap(/^Children’s Day/);
    shows("Everything in Pro");

    await relaunch();
    expect(chosenIds()).toEqual(["CZ.mothers-day", "CZ.fathers-day", "CZ.epiphany"]);
    shows("Notable day · 9 May");
  });

  test("Pro can choose a fourth", async () => {
    const notableDays = choices("CZ.easter", "CZ.epiphany", "CZ.christmas");
    await openCatalog({tier: "pro", notableDays});
    shows(/^Den matek\s9 May 2027$/);
    await tap(/^Mother’s Day/);
    expect(chosenIds()).toHaveLength(4);
  });

  test("on Free the fourth is paused until another, even of another country, is off", async () => {
    const notableDays = choices("GB.bonfire-night", "CZ.easter", "CZ.epiphany", "CZ.mothers-day");
    await openCatalog({notableDays});
    shows(/^Den matek.*Reminders paused on Free$/s);
    await tap(/^United Kingdom/);
    expect(chosenIds()).toEqual(["CZ.easter", "CZ.epiphany", "CZ.mothers-day"]);
    expect(screen.queryByText(/Reminders paused/)).toBeNull();
    expect(screen.getByRole("switch", {name: /^Bonfire Night/})).not.toBeChecked();
  });

  test("the day whose switch led to the Paywall is on once Pro is bought, and not otherwise", async () => {
    shop.reachable = true;
    await openCatalog({notableDays: choices("CZ.easter", "CZ.epiphany", "CZ.christmas")});
    await tap(/^Father’s Day/);
    await tap("Back");
    await tap(/^Mother’s Day/);
    await tap("Subscribe");
    await settle(1000);
    expect(chosenIds().slice(3)).toEqual(["CZ.mothers-day"]);
  });

  test("a day chosen in another country is already on where it has the same date", async () => {
    await openCatalog({notableDays: choices("SK.mothers-day", "PL.fathers-day")});
    expect(screen.getByRole("switch", {name: /^Mother’s Day/})).toBeChecked();
    expect(screen.getAllByRole("switch", {name: /^Father’s Day/})).toHaveLength(2);
    await tap(/^Mother’s Day/);
    expect(chosenIds()).toEqual(["PL.fathers-day"]);
  });

  test("a day stored for two countries shows and reminds once, and one switch ends it", async () => {
    await openCatalog({notableDays: choices("SK.womens-day", "CZ.womens-day")});
    await settle(2000);
    const onTheDay = notifier
      .pending()
      .filter(({fireAt}) => new Date(fireAt).toISOString().startsWith("2027-03-08"));
    const texts = onTheDay.map(({title, body}) => `${title} ${body}`);
    expect(texts.join().match(/Women/g)).toHaveLength(1);
    shows("Chosen: 1. Free includes 3.");
    await tap(/^Women’s Day/);
    expect(chosenIds()).toEqual([]);
  });
});

describe("the calendar", () => {
  const {people, events} = family({Eva: {birthday: "1990-01-10", anniversary: "2015-01-10"}});
  const visa = eventOn("2026-01-20", {id: "visa", type: "other", repeat: "once", title: "Visa"});

  async function openCalendar() {
    await launch({
      now: "2027-01-05T08:00:00+01:00",
      data: {
        people,
        events: [...events, visa],
        notableDays: choices("CZ.epiphany"),
        settings: {country: "CZ"},
      },
    });
    await openTab("Calendar");
  }

  test("a day says what it holds, lists it, and leads to the person", async () => {
    await openCalendar();
    shows("3 events");
    expect(screen.getByLabelText(/6 January, 1 event, Notable day$/)).toBeOnTheScreen();
    await tap(/10 January, 2 events, Birthday, Anniversary$/);
    shows("Name day: Břetislav");
    shows("in 5 days, turns 37");
    await tap("Birthday · 10 January");
    shows("36 years old · 10 January 1990");
  });

  test("only the months in view are drawn, and scrolling brings the others", async () => {
    await openCalendar();
    const day = (name) => screen.queryByRole("button", {name});
    expect(day(/24 December$/)).toBeNull();
    const view = {contentOffset: {y: 3000}, layoutMeasurement: {height: 560}};
    fireEvent.scroll(screen.getByTestId("months"), {nativeEvent: view});
    expect(day(/31 December$/)).toBeOnTheScreen();
    expect(day(/ 10 January/)).toBeNull();
  });

  test("today is marked, and moves on at midnight", async () => {
    await openCalendar();
    await tap(/^Today, Tuesday,? 5 January$/);
    shows("You have no events on this day.");
    await tap("Close");
    await returnAt("2027-01-06T00:01:00+01:00");
    expect(screen.getByLabelText(/^Today, Wednesday/)).toBeOnTheScreen();
  });

  test("other years have their own ages and one-off events", async () => {
    await openCalendar();
    await tap("Next year");
    await tap(/10 January, 2 events/);
    shows(/turns 38$/);
    await tap("Close");
    await tap("Today");
    await tap("Previous year");
    await tap("Year", "radio");
    await tap("January, 4 events");
    await tap(/20 January, 1 event/);
    shows("Visa");
  });

  test("a one-off event that is over can be found without knowing its year", async () => {
    await openCalendar();
    await tap("Past events");
    await tap(/^Visa/);
    await tap("Edit event");
    expect(screen.getByDisplayValue("2026")).toBeOnTheScreen();
  });
});

test("About credits the data and says how the translations were made", async () => {
  await launch();
  await openTab("Settings");
  await tap("About");
  shows(/language model/);
  await tap(/^Sources of the calendars/);
  shows(/Ministry of Culture of the Slovak Republic/);
});
