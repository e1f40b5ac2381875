// A notification's text, channel and actions. The text carries the date, since it can arrive late.
import {TRAITS} from "../../shared/domain/eventTypes";
import {groupBy} from "../../shared/domain/lookups";
import {isRound, occurrenceOn} from "../../shared/domain/occurrences";
import {memoizeWeak} from "../../shared/domain/memoize";
import {formatDay} from "../../shared/i18n/format";
import i18n, {t} from "../../shared/i18n/i18n";
import {namesPhrase, shorten} from "../../shared/i18n/namesPhrase";
import {celebrantOf, countdownPhrase, personOf} from "../../shared/i18n/phrases";
import {WEEK_DAYS} from "./overviews";

const NAMED = 3;
const NAMED_A_DAY_IN_OVERVIEW = 10;

function subjectOf(event, people) {
  const {titled, titleCelebrates} = TRAITS[event.type];
  const name = celebrantOf(event, people);
  if (!event.title || event.title === name || titleCelebrates) return name;
  return titled ? `${event.title} (${name})` : `${name} (${event.title})`;
}

function writeSentence(event, name, epochDay, fireDay) {
  const occurrence = occurrenceOn(event, epochDay);
  const {type} = event;
  const countdown = countdownPhrase(epochDay - fireDay);
  const date = formatDay(epochDay, epochDay > fireDay ? "weekdayDate" : "dayMonth");
  const when = `${countdown[0].toLowerCase()}${countdown.slice(1)}, ${date}`;
  const values = {name, when};
  // The sentences below speak of what is to come.
  if (epochDay < fireDay) return t("notification.late", {...values, kind: t(`types.${type}`)});
  if (!occurrence.years || !TRAITS[type].counts) return t(`notification.plain.${type}`, values);
  const sentence = t(`notification.counted.${type}`, {...values, count: occurrence.years});
  return isRound(occurrence) ? `🎉 ${sentence}` : sentence;
}

// Translating is most of a pass's work, and most sentences are those of the pass before.
const sentencesOf = memoizeWeak(() => new Map());

function sentenceOf({event, epochDay}, people, fireDay) {
  const name = subjectOf(event, people);
  const sentences = sentencesOf(event);
  const key = `${i18n.language} ${epochDay} ${fireDay} ${name}`;
  if (!sentences.has(key)) sentences.set(key, writeSentence(event, name, epochDay, fireDay));
  return sentences.get(key);
}

function adviceOf({event, epochDay}, fireDay) {
  const {quiet, celebration} = TRAITS[event.type];
  if (quiet) return t("notification.advice.memorial");
  if (!celebration) return null;
  const advice = t(epochDay > fireDay ? "notification.advice.ahead" : "notification.advice.today");
  return isRound(occurrenceOn(event, epochDay))
    ? `${t("notification.advice.round")} ${advice}`
    : advice;
}

function remindersText(items, people, fireDay) {
  if (items.length === 0) return {title: t("app.name"), lines: []};
  const {shown, more} = shorten(items, NAMED);
  const sentences = shown.map((item) => sentenceOf(item, people, fireDay));
  const again = items.every(({followUp}) => followUp) && t("notification.followUp");
  if (items.length === 1)
    return {title: sentences[0], lines: [again || adviceOf(items[0], fireDay)]};
  const names = [...new Set(shown.map(({event}) => celebrantOf(event, people)))].join(", ");
  return {title: more ? `${names} ${more}` : names, lines: [again, ...sentences, more]};
}

function overviewText(items, people, firstDay) {
  function entryOf({event, epochDay}) {
    const {own, titled, titleCelebrates, counts} = TRAITS[event.type];
    const name = subjectOf(event, people);
    if (!own || (titled && !titleCelebrates)) return name;
    const years = counts && occurrenceOn(event, epochDay).years;
    return `${name} · ${t(`types.${event.type}`)}${years ? ` (${years})` : ""}`;
  }
  const lines = [...groupBy(items, ({epochDay}) => epochDay)].map(([epochDay, ofDay]) => {
    const names = namesPhrase(ofDay, {limit: NAMED_A_DAY_IN_OVERVIEW, nameOf: entryOf});
    return `${formatDay(epochDay, "weekdayDate")}: ${names}`;
  });
  const [first, last] = [firstDay, firstDay + WEEK_DAYS - 1].map((epochDay) => formatDay(epochDay));
  return {title: t("notification.overview", {first, last}), lines};
}

/** The Android channel of a notification about `items`, which also decides its sound on iOS. */
export function channelOf({kind, quiet}, items, fireDay) {
  if (kind === "overview" || kind === "request") return kind;
  if (quiet) return "memorials";
  return items.some(({epochDay}) => epochDay <= fireDay) ? "today" : "ahead";
}

function remindersContent({items, quiet}, people, fireDay) {
  const [first] = items;
  const person = first && personOf(first.event, people);
  const single =
    items.length === 1 || (person && items.every(({event}) => event.personId === person.id));
  const isDue = first?.epochDay <= fireDay;
  return {
    ...remindersText(items, people, fireDay),
    actions: [
      single && !quiet && person?.phone && !person.deceased && "call",
      items.length === 1 && isDue && TRAITS[first.event.type].celebration && "wished",
      first && (isDue ? "later" : "tomorrow"),
    ].filter(Boolean),
    data: {
      eventId: single ? first.event.id : "",
      days: [...new Set(items.map(({epochDay}) => epochDay))].join(),
    },
  };
}

function overviewContent({items}, people) {
  const firstDay = items[0].epochDay - items[0].leadDays;
  const days = Array.from({length: WEEK_DAYS}, (_, offset) => firstDay + offset);
  return {
    ...overviewText(items, people, firstDay),
    actions: [],
    data: {eventId: "", days: days.join()},
  };
}

/** Gives `{title, body, channel, actions, data}` for a planned Notification that fires on `fireDay`. */
export function describe(notification, people, fireDay) {
  const {items, overview, asksToOpen} = notification;
  const contentOf = overview ? overviewContent : remindersContent;
  const {lines, ...content} = contentOf(notification, people, fireDay);
  // The request comes first, as a collapsed notification shows only the start.
  const body = [asksToOpen && t("notification.pleaseOpen"), ...lines].filter(Boolean).join("\n");
  return {...content, body, channel: channelOf(notification, items, fireDay)};
}
