import {wordsLike} from "./nearMisses";
import {rememberEach} from "./remember";
import {fold, wordsOf} from "./text";

const NO_GROUPS = [];

// Each word has a space before it, so finding " ev" finds a word that starts so.
const searchTextOf = rememberEach(({name, nickname, title, labels = []}) => {
  return ` ${wordsOf(fold([name, nickname, title, ...labels].join(" "))).join(" ")} `;
});

const vocabularyOf = rememberEach((records) => [
  ...new Set(records.map(searchTextOf).join("").split(" ")),
]);

/** The records that have, for each word of the query, one of the texts that `spellingsOf` gives. */
function filterByWords(records, query, groups, spellingsOf) {
  return wordsOf(fold(query)).reduce((remaining, word) => {
    const spellings = spellingsOf(word);
    const hasWord = (record) => spellings.some((text) => searchTextOf(record).includes(text));
    const groupIds = new Set(groups.filter(hasWord).map(({id}) => id));
    return remaining.filter((record) => groupIds.has(record.groupId) || hasWord(record));
  }, records);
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
