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
// The placeholder with what hangs on it, as in "{age}th" or "{age}.", and the space before it.
const AGE_WORD = / ?\{age\}(?:\.(?= )|[^\s.,!?;:{]*)/gi;

/** Built-in texts are built around their `{age}`, so without one they are not offered. */
export const templatesFor = (templates, {type, age}) =>
  templates.filter(
    ({eventType, builtIn, text}) =>
      (!eventType || eventType === type) && (age || !builtIn || text.search(AGE) < 0),
  );

/** An unknown age takes its whole word along: "Happy {age}th birthday" still reads well. */
export function fillTemplate(text, {name, age}) {
  const aged = age ? text.replace(AGE, age) : text.replace(AGE_WORD, "");
  return aged.replace(/\{name\}/gi, () => name).trim();
}
