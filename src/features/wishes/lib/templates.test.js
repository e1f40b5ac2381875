import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {builtInTemplates, fillTemplate, templatesFor} from "./templates";

test.each([
  ["Happy {age}th birthday, {name}!", 40, "Happy 40th birthday, Eva!"],
  ["Happy {age}th birthday, {name}!", null, "Happy birthday, Eva!"],
  ["Alles Gute zum {age}. Geburtstag, {Name}!", null, "Alles Gute zum Geburtstag, Eva!"],
  ["{name} {AGE}! {name}", 3, "Eva 3! Eva"],
  ["Happy birthday, {name}! You are {age} years old.", null, "Happy birthday, Eva!"],
  ["{age} today! Enjoy it.\n{name}", undefined, "Enjoy it.\nEva"],
])("%s at %s", (text, age, filled) => {
  expect(fillTemplate(text, {name: "Eva", age})).toBe(filled);
});

test("a name is put in exactly as it is written", () => {
  expect(fillTemplate("Hi {name}", {name: "$& {age}", age: 3})).toBe("Hi $& {age}");
});

test.each(EVENT_TYPES)("%s has a built-in wish that needs no age", (type) => {
  const texts = templatesFor(builtInTemplates(), {type, name: "Eva", age: null}).map(
    ({text}) => text,
  );
  expect(texts.length).toBeGreaterThan(0);
  expect(texts.join()).not.toMatch(/\{age\}|wishes\.builtIn/);
});
