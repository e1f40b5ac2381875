// Letters that Unicode does not take apart into a base and an accent.
const PLAIN = {ł: "l", ß: "ss", ς: "σ", đ: "d", ø: "o", "’": "'", ʼ: "'"};

/** The form in which users' text is compared: no case, accents or extra spaces. */
export function fold(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[łßςđø’ʼ]/g, (letter) => PLAIN[letter])
    .replace(/\s\s+|[^\S ]/g, " ")
    .trim();
}

/** The text with a space for each mark that parts words. */
export const spaced = (text) => text.replace(/[,.?!()"„“”/&+-]/g, " ");

export const wordsOf = (text) => spaced(text).split(/\s+/).filter(Boolean);

/** The first letters of the first two words. A remark in brackets is no part of a name. */
export function initialsOf(name) {
  const lettersOf = (text) => text.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const outside = lettersOf(name.replace(/\(.*?\)|\[.*?\]/g, " "));
  const letters = outside.length > 0 ? outside : lettersOf(name);
  return (letters.slice(0, 2).join("") || (Array.from(name.trim())[0] ?? "")).toUpperCase();
}

export const capitalize = (text) => text[0].toUpperCase() + text.slice(1);
