import {EVENT_STYLES} from "../../../shared/styles/eventStyles";

/** The types among some occurrences, each once and always in the same order. */
export function typesOf(occurrences) {
  const present = new Set(occurrences.map(({event}) => event.type));
  return Object.keys(EVENT_STYLES).filter((type) => present.has(type));
}
