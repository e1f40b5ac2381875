// Sizes are in the card's own units.
export const MAX_CARD_TEXT = 300;
export const LINE_HEIGHT = 1.28;

const MAX_LINES = 10;
const LARGEST_SIZE = 28;
// Below this size, a very long word is broken rather than shrinking the whole text for it.
const WHOLE_WORD_SIZE = 13;

/** The text as the card shows it. Line breaks past the tenth line become spaces. */
export function tidyText(text) {
  const lines = text
    .trim()
    .replace(/\s*\n\s*\n\s*/g, "\n\n")
    .split("\n");
  return [...lines.slice(0, MAX_LINES - 1), lines.slice(MAX_LINES - 1).join(" ")].join("\n").trim();
}

/** A generous guess at a word's width in ems. */
function widthOf(word) {
  let width = 0;
  for (const letter of word) width += letter === letter.toLowerCase() ? 0.58 : 0.76;
  return width;
}

function countLines(paragraphs, room) {
  let lines = 0;
  for (const words of paragraphs) {
    let used = Infinity;
    for (const word of words) {
      if (used + 0.28 + word <= room) used += 0.28 + word;
      else {
        lines += Math.max(1, Math.ceil(word / room));
        used = word % room;
      }
    }
  }
  return lines;
}

/** The largest font size at which the text should fit the box. */
export function estimateFontSize(text, {width, height}) {
  const paragraphs = text.split("\n").map((line) => line.split(" ").map(widthOf));
  const longestWord = Math.max(...paragraphs.flat());
  let size = Math.min(LARGEST_SIZE, Math.max(WHOLE_WORD_SIZE, Math.floor(width / longestWord)));
  while (countLines(paragraphs, width / size) * size * LINE_HEIGHT > height) size -= 0.5;
  return size;
}
