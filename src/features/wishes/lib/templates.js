import {EVENT_TYPES} from "../../../shared/domain/eventTypes";
import {byId} from "../../../shared/domain/lookups";
import {t} from "../../../shared/i18n/i18n";

const STYLES = {
  birthday: ["warm", "short", "age"],
  nameday: ["warm", "short"],
  anniversary: ["warm", "age"],
  work: ["warm", "age"],
};

/** Their text comes from the app's language, so only a change to one is ever stored. */
export const builtInTemplates = () =>
  EVENT_TYPES.flatMap((eventType) =>
    (STYLES[eventType] ?? ["warm"]).map((style) => ({
      id: `builtIn.${eventType}.${style}`,
      text: t(`wishes.builtIn.${eventType}.${style}`),
      eventType,
      builtIn: true,
    })),
  );

/** The user's own templates, newest first, then the built-in ones as edited and if not deleted. */
export function allTemplates(stored) {
  const builtIn = builtInTemplates();
  const own = stored.filter(({id}) => !byId(builtIn).has(id)).reverse();
  const edited = builtIn.map((template) => byId(stored).get(template.id) ?? template);
  return [...own, ...edited].filter(({removed}) => !removed);
}

const AGE = /\{age\}/gi;
// An ordinal, as in "{age}th" or "{age}. Geburtstag", with the space before it.
const ORDINAL_AGE = / ?\{age\}(?:\.(?= )|[^\s.,!?;:{]+)/gi;
const SENTENCE = /[^.!?\n]+[.!?]* */g;

const hasAge = (text) => text.search(AGE) >= 0;

/** "Happy {age}th birthday" reads well without its ordinal. "You are {age} today" has to go whole. */
const withoutAge = (text) =>
  text.replace(ORDINAL_AGE, "").replace(SENTENCE, (sentence) => (hasAge(sentence) ? "" : sentence));

export function fillTemplate(text, {name, age}) {
  const aged = age ? text.replace(AGE, age) : withoutAge(text);
  return aged.replace(/\{name\}/gi, () => name).trim();
}

/**
 * The filled `{id, text}` of the templates for the occasion, then of those for any occasion. Built-in
 * texts are built around their `{age}`, so without one they are not offered.
 */
export function templatesFor(templates, subject) {
  const usable = templates.filter(({builtIn, text}) => subject.age || !builtIn || !hasAge(text));
  return [
    ...usable.filter(({eventType}) => eventType === subject.type),
    ...usable.filter(({eventType}) => !eventType),
  ]
    .map(({id, text}) => ({id, text: fillTemplate(text, subject)}))
    .filter(({text}) => text);
}
