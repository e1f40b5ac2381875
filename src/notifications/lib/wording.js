// A notification's text, channel and actions. The text carries the date, since it can arrive late.
import {CELEBRATION_TYPES} from "../../shared/domain/eventTypes";
import {isRound, occurrenceOn} from "../../shared/domain/occurrences";
import {formatDay} from "../../shared/i18n/format";
import {t} from "../../shared/i18n/i18n";
import {celebrantOf, countdownPhrase, personOf} from "../../shared/i18n/phrases";

const NAMED = 3;
const COUNTED_TYPES = new Set(["birthday", "anniversary", "work", "memorial", "pet"]);

function subjectOf(event, people) {
  const name = celebrantOf(event, people);
  if (!event.title || event.title === name || event.type === "pet") return name;
  return event.type === "other" ? `${event.title} (${name})` : `${name} (${event.title})`;
}

function sentenceOf({event, day}, people, fireDay) {
  const occurrence = occurrenceOn(event, day);
  const {type} = event;
  const countdown = countdownPhrase(day - fireDay);
  const when = `${countdown[0].toLowerCase()}${countdown.slice(1)}, ${formatDay(day)}`;
  const values = {name: subjectOf(event, people), when};
  // The sentences below speak of what is to come.
  if (day < fireDay) return t("notification.late", {...values, kind: t(`types.${type}`)});
  if (!occurrence.years || !COUNTED_TYPES.has(type)) return t(`notification.plain.${type}`, values);
  const sentence = t(`notification.counted.${type}`, {...values, count: occurrence.years});
  return isRound(occurrence) ? `🎉 ${sentence}` : sentence;
}

function adviceOf({event, day}, fireDay) {
  if (event.type === "memorial") return t("notification.advice.memorial");
  if (!CELEBRATION_TYPES.has(event.type)) return null;
  const advice = t(day > fireDay ? "notification.advice.ahead" : "notification.advice.today");
  return isRound(occurrenceOn(event, day)) ? `${t("notification.advice.round")} ${advice}` : advice;
}

function textOf(items, people, fireDay) {
  if (items.length === 0) return {title: t("app.name"), lines: []};
  const shown = items.slice(0, items.length > NAMED + 1 ? NAMED : NAMED + 1);
  const lines = shown.map((item) => sentenceOf(item, people, fireDay));
  if (items.length === 1) return {title: lines[0], lines: [adviceOf(items[0], fireDay)]};
  const names = [...new Set(shown.map(({event}) => celebrantOf(event, people)))].join(", ");
  const rest = items.length - shown.length;
  const more = rest > 0 ? t("notification.more", {number: rest}) : null;
  return {title: more ? `${names} ${more}` : names, lines: [...lines, more]};
}

/** Gives `{title, body, channel, actions, data}` for a planned notification that fires on `fireDay`. */
export function describe({items, quiet, asksToOpen}, people, fireDay) {
  const {title, lines} = textOf(items, people, fireDay);
  // The request comes first, as a collapsed notification shows only the start.
  const body = [asksToOpen && t("notification.pleaseOpen"), ...lines].filter(Boolean).join("\n");

  const [first] = items;
  const person = first && personOf(first.event, people);
  const single =
    items.length === 1 || (person && items.every(({event}) => event.personId === person.id));
  const isDue = !first || first.day <= fireDay;
  const actions = [
    single && !quiet && person?.phone && !person.deceased && "call",
    items.length === 1 && isDue && CELEBRATION_TYPES.has(first.event.type) && "wished",
    first && "later",
  ].filter(Boolean);
  return {
    title,
    body,
    channel: quiet ? "memorials" : isDue ? "today" : "ahead",
    actions,
    data: {
      eventId: single ? first.event.id : "",
      days: [...new Set(items.map(({day}) => day))].join(),
    },
  };
}
