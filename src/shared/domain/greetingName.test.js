import {greetingNameOf} from "./greetingName";

test.each([
  [{name: "Robert Smith", nickname: "Bob"}, "Bob"],
  [{name: "Anna Nováková"}, "Anna"],
  [{name: "Anne-Kathrin von Berg"}, "Anne-Kathrin"],
  [{name: "Ing. Jan Novák, Ph.D."}, "Jan"],
  [{name: "Novák, Jan"}, "Jan"],
  [{name: "Novak Jiri", nameDayKey: "CZ/Jiří/fixed:04-24"}, "Jiri"],
  [{name: "Nagy Péter (munka)", locale: "hu"}, "Péter"],
  [{name: "Tom & Sue"}, "Tom & Sue"],
  [{name: "Jan a Eva"}, "Jan a Eva"],
  [{name: "J. R."}, "J. R."],
])("%j is greeted as %s", ({nameDayKey, locale = "en-GB", ...person}, greeted) => {
  const records = {events: [{personId: "p", nameDayKey}], settings: {locale}};
  expect(greetingNameOf({id: "p", ...person}, records)).toBe(greeted);
});
