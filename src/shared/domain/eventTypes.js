// What each event type is like. Code asks this table, and does not compare type names.

/**
 * @typedef {object} Traits
 * @property {string} hue A key of the theme's hues.
 * @property {boolean} own Entered by the user and stored as an event.
 * @property {boolean} hasRule Has a reminder rule of its own.
 * @property {boolean} free Available without Pro.
 * @property {boolean} celebration Calls for a wish.
 * @property {boolean} endsWithPerson Is left out once its person has died.
 * @property {boolean} personal Needs a person, who has at most one.
 * @property {boolean} titled Is told apart by its title, which it must have.
 * @property {boolean} titleCelebrates The title, not the person, is who gets older.
 * @property {boolean} quiet Is reminded of without a sound, and never beside another type.
 * @property {boolean} fromCalendar Comes from a name-day calendar, and has no year.
 * @property {boolean} canBeOnce Can happen only once.
 * @property {"age"|"years"|"since"|null} counts What its years are, when they are worth a sentence.
 * @property {number|null} roundEvery Every so many years is a round one.
 * @property {number} yearsAhead How far in the future its first day can lie.
 */
const PLAIN = {
  own: true,
  hasRule: true,
  free: false,
  celebration: false,
  endsWithPerson: false,
  personal: false,
  titled: false,
  titleCelebrates: false,
  quiet: false,
  fromCalendar: false,
  canBeOnce: false,
  counts: null,
  roundEvery: null,
  yearsAhead: 0,
};
const CELEBRATION = {...PLAIN, celebration: true, endsWithPerson: true};
const PERSONAL = {...CELEBRATION, free: true, personal: true};
const MILESTONE = {...CELEBRATION, counts: "years", roundEvery: 5, yearsAhead: 2};

/** @type {Record<string, Traits>} */
export const TRAITS = {
  birthday: {...PERSONAL, hue: "orange", counts: "age", roundEvery: 10},
  nameday: {...PERSONAL, hue: "blue", fromCalendar: true},
  anniversary: {...MILESTONE, hue: "pink"},
  work: {...MILESTONE, hue: "mint"},
  memorial: {...PLAIN, hue: "brown", quiet: true, counts: "since"},
  pet: {
    ...CELEBRATION,
    hue: "tan",
    endsWithPerson: false,
    titled: true,
    titleCelebrates: true,
    counts: "age",
    roundEvery: 5,
  },
  other: {...PLAIN, hue: "violet", titled: true, canBeOnce: true, yearsAhead: 40},
  notable: {...PLAIN, hue: "lime", own: false, free: true},
  christmas: {...PLAIN, hue: "lime", own: false, hasRule: false},
};

export const ALL_TYPES = Object.keys(TRAITS);
const typesWith = (trait) => ALL_TYPES.filter((type) => TRAITS[type][trait]);
export const EVENT_TYPES = typesWith("own");
export const RULE_TYPES = typesWith("hasRule");
export const CELEBRATION_TYPES = new Set(typesWith("celebration"));

/** Whether the event stopped with its person's death. A pet's birthday and a memorial go on. */
export const hasEnded = (event, person) =>
  Boolean(person?.deceased) && TRAITS[event.type].endsWithPerson;
