import {fold} from "../../../../shared/domain/text";

const LONGEST = 100;

/** The letters and digits of a text, so that "First name", "first_name" and "firstName" agree. */
const wordKey = (text) => fold(text.normalize("NFKC")).replace(/[^a-z0-9\u0370-\u052f]/g, "");

/** From `{meaning: "word, other word"}`, a function that gives the meaning of a text, if any. */
export function wordList(wordsByMeaning) {
  const meanings = new Map();
  for (const [meaning, words] of Object.entries(wordsByMeaning)) {
    for (const word of words.split(",")) meanings.set(wordKey(word), meaning);
  }
  return (text) => (text.length > LONGEST ? undefined : meanings.get(wordKey(text)));
}
