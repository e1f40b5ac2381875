import {search, searchOrGuess} from "./search";
import {initialsOf} from "./text";

const groups = [{id: "g", name: "Šachový klub"}];
const people = [
  {name: "Jiří Dvořák", labels: ["rodina"]},
  {name: "Jana Dvořáková", labels: ["rodina"], nickname: "Maminka"},
  {name: "Jan Novák", groupId: "g"},
  {name: "Hana Malá", groupId: "g"},
];
const namesOf = (records) => records.map(({name}) => name);

test.each([
  ["JIRI", ["Jiří Dvořák"]],
  ["dvorak j", ["Jiří Dvořák", "Jana Dvořáková"]],
  ["mamin", ["Jana Dvořáková"]],
  ["sachovy", ["Jan Novák", "Hana Malá"]],
  ["klub hana", ["Hana Malá"]],
  ["hana klub", ["Hana Malá"]],
  ["Irena", []],
  ["Jiří Novák", []],
  ["xylophone", []],
])("%s finds %j, and guesses nothing", (query, names) => {
  const {matches, guessed} = searchOrGuess(people, query, groups);
  expect([namesOf(matches), guessed]).toEqual([names, false]);
});

test.each([
  ["dvorek", ["Jiří Dvořák"]],
  ["jrii", ["Jiří Dvořák"]],
  ["Hana Dvořáková", ["Jana Dvořáková"]],
  ["Dvořáková Hana", ["Jana Dvořáková"]],
  ["sachovi", ["Jan Novák", "Hana Malá"]],
])("%s finds nothing, and guesses %j", (query, names) => {
  expect(search(people, query, groups)).toEqual([]);
  const {matches, guessed} = searchOrGuess(people, query, groups);
  expect([namesOf(matches), guessed]).toEqual([names, true]);
});

test.each([
  ["Sam (work)", "S"],
  ["Sam (work) Lee", "SL"],
  ["(Sam)", "S"],
  ["Tom & Ida", "TI"],
  ["„Šárka“ malá", "ŠM"],
  ["❤️ Γιώργος", "Γ"],
  ["🐶", "🐶"],
  ["", ""],
])("the initials of %j are %j", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
