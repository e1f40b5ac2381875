import Fuse from "fuse.js";

const SHORTEST_TYPO = 3;
const SHORTEST_DOUBLE_TYPO = 8;

/** The words of `vocabulary` that `word` misses by one slip, or by two when it is long. */
export function wordsLike(word, vocabulary) {
  if (word.length < SHORTEST_TYPO) return [];
  const slips = word.length < SHORTEST_DOUBLE_TYPO ? 1 : 2;
  // Fuse also finds a word inside a longer one, which would make "Irena" a miss of "Kirenaika".
  const candidates = vocabulary.filter(({length}) => Math.abs(length - word.length) <= slips);
  const fuse = new Fuse(candidates, {threshold: slips / word.length, ignoreLocation: true});
  // Fuse counts two swapped letters as two slips.
  const swaps = Array.from(
    word.slice(1),
    (next, at) => word.slice(0, at) + next + word[at] + word.slice(at + 2),
  );
  return [
    ...fuse.search(word).map(({item}) => item),
    ...swaps.filter((swapped) => candidates.includes(swapped)),
  ];
}
