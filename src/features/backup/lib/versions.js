// Version vectors: which backup grew out of which, without trusting any clock. Each sign-in is a
// `writer`, each backup has a `stamp` above all that its writer knew, and `seen` maps every writer
// to the highest stamp whose changes the data has taken in or knowingly replaced.

import {FORMAT_VERSION} from "../../../shared/domain/constants";

const SEEN_PREFIX = "seen.";
// Drive allows a file 30 properties.
const MOST_WRITERS = 20;

export const versionId = ({writer, stamp}) => `${writer}:${stamp}`;

export const hasSeen = (seen, {writer, stamp}) => seen[writer] >= stamp;

export function mergeSeen(...all) {
  const merged = {};
  for (const [writer, stamp] of all.flatMap((seen) => Object.entries(seen))) {
    merged[writer] = Math.max(stamp, merged[writer] ?? 0);
  }
  return merged;
}

/** Forgets the writers of longest ago, last of all those who still have one of `backups`. */
export function trimSeen(seen, backups) {
  const listed = new Set(backups.map(({writer}) => writer));
  const entries = Object.entries(seen).sort(
    ([a, stampA], [b, stampB]) => listed.has(b) - listed.has(a) || stampB - stampA,
  );
  return Object.fromEntries(entries.slice(0, MOST_WRITERS));
}

/** The version as the strings that Drive stores with a file. */
export function tagsOf({writer, stamp, seen, fingerprint, people, events, kept, aside}) {
  const tags = {writer, stamp, print: fingerprint, people, events, format: FORMAT_VERSION};
  if (kept.length > 0) tags.kept = kept.join(" ");
  if (aside) tags.aside = aside;
  for (const [other, highest] of Object.entries(seen)) tags[SEEN_PREFIX + other] = highest;
  return Object.fromEntries(Object.entries(tags).map(([key, value]) => [key, `${value}`]));
}

/** A listed file with its version read. One that has none counts as the work of a stranger. */
export function withVersion({tags, ...meta}) {
  const writer = tags.writer ?? meta.fileId.slice(-8);
  const stamp = Number(tags.stamp) || 1;
  const seen = Object.entries(tags)
    .filter(([key]) => key.startsWith(SEEN_PREFIX))
    .map(([key, highest]) => [key.slice(SEEN_PREFIX.length), Number(highest) || 0]);
  return {
    ...meta,
    writer,
    stamp,
    seen: {...Object.fromEntries(seen), [writer]: stamp},
    fingerprint: tags.print,
    format: Number(tags.format) || 1,
    people: Number(tags.people) || 0,
    events: Number(tags.events) || 0,
    kept: tags.kept?.split(" ") ?? [],
    aside: Boolean(tags.aside),
  };
}
