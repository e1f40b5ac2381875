// Every format is read into lines, `{number, cells}`, and a table is the lines under their header.
import {scanDate} from "./dateText";
import {assertColumnCount, HEAD_ROWS} from "./limits";
import {roleOfHeader} from "./words/headerWords";
import {clearTypeOfWord} from "./words/typeWords";

const filledCount = (cells) => cells.filter(Boolean).length;
const isRuling = ({cells}) => cells.every((cell) => /^[`=*_-]*$/.test(cell));
const hasDate = ({cells}) => cells.some((cell) => cell && scanDate(cell));

/** Trims the cells, and gives null for an empty row. */
export function lineOf(number, values) {
  let width = values.length;
  while (width > 0 && !values[width - 1]?.trim()) width--;
  if (width === 0) return null;
  assertColumnCount(width);
  const cells = new Array(width);
  for (let index = 0; index < width; index++) cells[index] = values[index]?.trim() ?? "";
  return {number, cells, span: values.length};
}

/** Gives `{at, score}` for the line with the most header words. `at` is -1 without a header. */
export function findHeader(lines) {
  const head = lines.slice(0, HEAD_ROWS);
  const best = {at: -1, score: 0};
  head.forEach((line, at) => {
    if (filledCount(line.cells) < 2 || hasDate(line)) return;
    const score = new Set(line.cells.map(roleOfHeader).filter(Boolean)).size;
    // One word is no proof below the first date: "Birthday" is also a value.
    const least = score === 1 && head.slice(0, at).some(hasDate) ? 1 : 0;
    if (score > Math.max(best.score, least)) Object.assign(best, {at, score});
  });
  if (best.at >= 0) return best;
  const aboveDates = head.findIndex(hasDate) - 1;
  const isHeader = aboveDates >= 0 && filledCount(head[aboveDates].cells) > 1;
  return {at: isHeader ? aboveDates : -1, score: 0};
}

/** How many of the first lines have a date in a cell of its own. */
export const datedLineCount = (lines) => lines.filter(hasDate).length;

/**
 * Gives `{name, header, rows, topic}`. `topic` is the event type that the title or the sheet's name
 * gives. With `strict`, a row that is wider than the header is faulty, as its cells have slipped.
 */
export function tableOf({name = "", lines, headerAt = findHeader(lines).at, strict, date1904}) {
  const headLine = lines[headerAt];
  const repeatsHeader = ({cells}) =>
    headLine?.cells.every((cell, index) => cell === cells[index]) === true;
  const rows = lines
    .slice(headerAt + 1)
    .filter((line) => !repeatsHeader(line) && !isRuling(line))
    .map((line) =>
      strict && line.cells.length > headLine?.span ? {...line, fault: "extraCells"} : line,
    );
  const width = lines.reduce((widest, {cells}) => Math.max(widest, cells.length), 0);
  const titles = lines.slice(0, Math.max(headerAt, 0)).map(({cells}) => cells.join(" "));
  return {
    name,
    header: Array.from({length: width}, (_, index) => headLine?.cells[index] ?? ""),
    rows,
    date1904,
    topic: [...titles, name]
      .map((title) => clearTypeOfWord(title.replace(/\d/g, "")))
      .find(Boolean),
  };
}
