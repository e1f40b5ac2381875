// How a row is recognised when it is imported again, also after its person was renamed or its date
// corrected in the app.

const SEEDS = [0x811c9dc5, 0x9e3779b9, 0x85ebca6b, 0xc2b2ae35];

function hash(text, seed) {
  let state = seed;
  for (let at = 0; at < text.length; at++) {
    state = Math.imul(state ^ text.charCodeAt(at), 0x5bd1e995);
    state ^= state >>> 15;
  }
  return (state >>> 0).toString(16).padStart(8, "0");
}

/** What makes two events of one person the same, the year aside. Two pets can share a birthday. */
export const occasionKeyOf = ({type, month, day, repeat}, foldedTitle) =>
  `${type} ${month} ${day} ${repeat} ${foldedTitle}`;

/** The same text always gives the same id, in the form of a UUID. */
export function idFromText(text) {
  const hex = SEEDS.map((seed) => hash(text, seed)).join("");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-8$3-a$4-");
}

/**
 * An exported key is a record's id and a checksum of what the row says. A row that was copied or
 * typed over in a spreadsheet no longer matches its key, and so counts as new.
 */
export const keyFor = (id, text) => `${id}#${hash(text, SEEDS[0])}`;

export function idInKey(key, text) {
  const id = key.slice(0, -9);
  return id && id.length <= 100 && keyFor(id, text) === key ? id : null;
}

export const eventText = (name, {type, year, month, day, title}) =>
  `${name} ${type} ${year ?? ""} ${month} ${day} ${title?.trim() ?? ""}`;
