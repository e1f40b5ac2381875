import {wordsLike} from "./nearMisses";
import {memoizeWeak} from "./memoize";
import {fold, spaced, wordsOf} from "./text";

const NO_GROUPS = [];
const RECORD_END = "\0";

const wordsIn = ({name, nickname, title, labels = []}) =>
  [name, nickname, title, ...labels].join(" ").replaceAll(RECORD_END, " ");

// Each word has a space before it, so finding " ev" finds a word that starts so. A whole list is
// folded at once, which is many times quicker than a record at a time.
const searchTextsOf = memoizeWeak((records) =>
  ` ${spaced(fold(records.map(wordsIn).join(` ${RECORD_END} `)))} `.split(RECORD_END),
);

const vocabularyOf = memoizeWeak((records) => [
  ...new Set(searchTextsOf(records).join("").split(" ")),
]);

/** The records that have, for each word of the query, one of the texts that `spellingsOf` gives. */
function filterByWords(records, query, groups, spellingsOf) {
  const [texts, groupTexts] = [records, groups].map(searchTextsOf);
  const tests = wordsOf(fold(query)).map((word) => {
    const spellings = spellingsOf(word);
    const hasWord = (text) => spellings.some((spelling) => text.includes(spelling));
    const groupIds = new Set(groups.filter((_, at) => hasWord(groupTexts[at])).map(({id}) => id));
    return (record, at) => groupIds.has(record.groupId) || hasWord(texts[at]);
  });
  return records.filter((record, at) => tests.every((passes) => passes(record, at)));
}

/**
 * The records (people, or anything with a title) in which each word of the query starts a word of
 * the name, nickname, title, labels or group.
 */
export const search = (records, query, groups = NO_GROUPS) =>
  filterByWords(records, query, groups, (word) => [` ${word}`]);

/**
 * `{matches, guessed}`: what `search` finds or, when that is nothing, what a typo may have meant.
 * A screen must say so when `guessed` is true.
 */
export function searchOrGuess(records, query, groups = NO_GROUPS) {
  const found = search(records, query, groups);
  if (found.length > 0) return {matches: found, guessed: false};
  const vocabulary = [...vocabularyOf(records), ...vocabularyOf(groups)];
  const matches = filterByWords(records, query, groups, (word) => [
    ` ${word}`,
    ...wordsLike(word, vocabulary).map((similar) => ` ${similar} `),
  ]);
  return {matches, guessed: matches.length > 0};
}
