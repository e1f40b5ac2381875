import {TRAITS} from "../domain/eventTypes";
import {isPaused} from "../domain/tiers";
import {celebrantOf, personOf} from "../i18n/phrases";

/**
 * What a row or a card shows of an occurrence, as props that stay equal while none of it changes.
 * `face` is the person to picture: a pet's birthday is not its owner's.
 */
export function occurrenceProps({event, epochDay, years}, {people, today, tier}) {
  const person = personOf(event, people);
  return {
    event,
    epochDay,
    years,
    today,
    person,
    face: TRAITS[event.type].titleCelebrates ? undefined : person,
    name: celebrantOf(event, people),
    paused: epochDay >= today && isPaused(event, tier),
  };
}
