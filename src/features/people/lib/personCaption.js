import {hasEnded} from "../../../shared/domain/eventTypes";
import {byPerson} from "../../../shared/domain/lookups";
import {nextOccurrences} from "../../../shared/domain/occurrences";
import {formatDayUnbroken} from "../../../shared/i18n/format";
import {t} from "../../../shared/i18n/i18n";
import {countdownPhrase, kindOf} from "../../../shared/i18n/phrases";

/** The lines under a name in People: their next date, then their nickname and labels. */
export function personCaption(person, events, today) {
  const own = byPerson(events).get(person.id) ?? [];
  const [next] = nextOccurrences(
    own.filter((event) => !hasEnded(event, person)),
    today,
  );
  const nextDate =
    next &&
    [
      kindOf(next.event),
      formatDayUnbroken(next.epochDay),
      countdownPhrase(next.epochDay - today),
    ].join(" · ");
  const about = [person.deceased && t("person.inMemory"), person.nickname, ...person.labels];
  return [nextDate ?? (!person.deceased && t("person.noDate")), about.filter(Boolean).join(" · ")]
    .filter(Boolean)
    .join("\n");
}
