// What a type needs beyond its row in the table.
import {EVENT_STYLES} from "../styles/eventStyles";
import {HUES} from "../styles/theme";
import english from "../i18n/locales/en-US";
import {ALL_TYPES, TRAITS} from "./eventTypes";

test.each(ALL_TYPES)("%s has an icon, a hue and its words", (type) => {
  const {hue, counts} = TRAITS[type];
  const needs = {
    "an icon in eventStyles.js": EVENT_STYLES[type].icon,
    "a hue in palette.json": HUES.includes(hue),
    [`the string types.${type}`]: english.types[type],
    [`the string notification.plain.${type}`]: english.notification.plain[type],
    [`the string notification.counted.${type}`]:
      !counts || english.notification.counted[`${type}_other`],
  };
  expect(Object.keys(needs).filter((need) => !needs[need])).toEqual([]);
});
