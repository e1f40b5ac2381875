import Fuse from "fuse.js";
import {rememberEach} from "./remember";
import {fold} from "./text";

const SHORTEST_TYPO = 3;

const wordsOf = (text) =>
  fold(text)
    .split(/[\s,.()"/&+-]+/)
    .filter(Boolean);

// Each word has a space before it, so finding " ev" finds a word that starts so.
const textOf = rememberEach(({name, nickname, title, labels = []}) => {
  return ` ${wordsOf([name, nickname, title, ...labels].join(" ")).join(" ")} `;
});

const indexOf = rememberEach((records) => ({texts: records.map(textOf), fuses: new Map()}));

/** fuse.js looks through the distinct words, and only those long enough to be a near miss. */
function wordsLike(word, {texts, fuses}) {
  if (!fuses.has(word.length)) {
    const words = [...new Set(texts.join("").split(" "))].filter(
      ({length}) => length >= word.length - 1,
    );
    fuses.set(
      word.length,
      new Fuse(words, {threshold: 0.4, ignoreLocation: true, includeScore: true}),
    );
  }
  const hits = fuses.get(word.length).search(word);
  // Fuse counts two swapped letters as two slips, which is too many for a short word.
  const swaps = Array.from(
    word.slice(1),
    (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2),
  );
  const best = hits.filter(({score}) => score <= hits[0].score + 0.1).map(({item}) => `${item} `);
  return [...best, ...swaps];
}

/**
 * The records (people, or anything with a title) in which each word of the query starts a word of
 * the name, nickname, title or labels. A word that starts none is taken for a typo.
 */
export function search(records, query) {
  const index = indexOf(records);
  const {texts} = index;
  let positions = null;
  for (const word of wordsOf(query)) {
    const among = positions ?? texts.map((_, position) => position);
    const start = ` ${word}`;
    positions = among.filter((position) => texts[position].includes(start));
    if (positions.length === 0 && word.length >= SHORTEST_TYPO) {
      const starts = wordsLike(word, index).map((similar) => ` ${similar}`);
      positions = among.filter((position) =>
        starts.some((other) => texts[position].includes(other)),
      );
    }
  }
  return positions ? positions.map((position) => records[position]) : records;
}
