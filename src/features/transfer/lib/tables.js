// Splits a sheet into its tables. Each line is a header, a title, or a row that must be accounted for.
import {meansNoDate, scanDate} from "./dateText";
import {assertAtMost, MAX_TABLES} from "./limits";
import {namesTheRow, roleOfHeader} from "./words/headerWords";
import {clearTypeOfWord, topicOfTitle} from "./words/typeWords";

// A header shows what it is within this many filled cells.
const TELLING_CELLS = 16;

const filledCells = ({cells}) => cells.filter(Boolean);
const isRuling = ({cells}) => cells.every((cell) => /^[`=*_-]*$/.test(cell));
const isWord = (cell) => /\p{L}/u.test(cell) && (!/\d/.test(cell) || Boolean(roleOfHeader(cell)));

export const hasDate = ({cells}) => cells.some(scanDate);

/** The different roles that a line names, were it a header. */
export const rolesIn = (line) => [
  ...new Set(filledCells(line).slice(0, TELLING_CELLS).map(roleOfHeader).filter(Boolean)),
];

/** For each line, the nearest line at or below it that has a date. */
function findDatedLines(lines) {
  const below = new Array(lines.length);
  for (let at = lines.length - 1; at >= 0; at--) {
    below[at] = hasDate(lines[at]) ? lines[at] : below[at + 1];
  }
  return below;
}

/**
 * An undated line is a header when it names a row's columns, or has words where `datedLine` has its
 * dates. Words that mean nothing to the app count only where a header is expected.
 */
function isHeader(line, datedLine, {isFirst, standsApart}) {
  if (filledCells(line).length < 2) return false;
  const overDates = line.cells.filter((cell, index) => cell && scanDate(datedLine?.cells[index]));
  if (overDates.some(meansNoDate)) return false;
  const roles = rolesIn(line);
  if (roles.length > 1 && roles.some(namesTheRow)) return true;
  if (!datedLine) return isFirst && roles.length > 0;
  const words = overDates.filter(isWord);
  if (words.length === 0 || isFirst) return words.length > 0;
  const isPlausible = standsApart || roles.some(namesTheRow) || words.some(roleOfHeader);
  return isPlausible && filledCells(line).every(isWord);
}

/** Gives the blocks `{headLine, titles, rows, isSection}` that the headers and titles start. */
function blocksOf(lines) {
  const datedBelow = findDatedLines(lines);
  const followsGap = (at) => at === 0 || lines[at].number > lines[at - 1].number + 1;
  const blocks = [{titles: [], rows: [], datedCount: 0}];
  let looseLine = null;

  function startTable(headLine) {
    const above = blocks.at(-1);
    const isPreamble = !above.headLine && above.datedCount === 0;
    const titleCount = isPreamble ? above.rows.length : Number(above.rows.at(-1) === looseLine);
    const titleLines = above.rows.splice(above.rows.length - titleCount);
    const titles = titleLines.map((line) => filledCells(line).join(" "));
    // A lone date above the header is as likely the day of printing as someone's birthday.
    if (!above.headLine && above.datedCount === 1) above.fault = "aboveHeader";
    // A title holds until a list has followed it, and past a header that is repeated on each page.
    const isRepeat = titleCount === 0 && `${above.headLine?.cells}` === `${headLine.cells}`;
    if (above.datedCount === 0 || above.fault || isRepeat)
      titles.unshift(...above.titles.slice(-1));
    // A header without one known word may be someone's row, so the report lists it.
    const rows = rolesIn(headLine).length > 0 ? [] : [{...headLine, fault: "takenForHeader"}];
    blocks.push({headLine, titles, rows, datedCount: 0});
  }

  lines.forEach((line, at) => {
    const block = blocks.at(-1);
    const {headLine, datedCount} = block;
    const isDated = datedBelow[at] === line;
    const [first, ...others] = isDated ? [] : filledCells(line);
    const isAlone = first && others.length === 0;
    const place = {
      isFirst: !headLine && datedCount === 0,
      standsApart: datedCount > 0 && followsGap(at) && at + 1 < lines.length && !followsGap(at + 1),
    };
    if (!isDated && isHeader(line, datedBelow[at], place)) return startTable(line);

    const role = isAlone && roleOfHeader(headLine?.cells[line.cells.length - 1] ?? "");
    const namesTopic = isAlone && (followsGap(at) ? topicOfTitle(first) : clearTypeOfWord(first));
    if (namesTopic && role !== "type") {
      const rows = place.isFirst ? block.rows.splice(0) : [];
      return blocks.push({headLine, titles: [first], rows, datedCount: 0, isSection: true});
    }
    if (isAlone && followsGap(at)) looseLine = line;
    if (isDated) block.datedCount++;
    block.rows.push(line);
  });
  return blocks.filter(({rows}) => rows.length > 0);
}

/** A table is `{name, header, rows, topic}`. `topic` is the event type that its title gives. */
export function tableOf({name = "", header = [], rows, titles = [], ...details}) {
  const width = rows.reduce((widest, {cells}) => Math.max(widest, cells.length), header.length);
  return {
    ...details,
    name,
    header: Array.from({length: width}, (_, index) => header[index] ?? ""),
    rows,
    topic: [...titles.slice().reverse(), name].map(topicOfTitle).find(Boolean),
  };
}

/** With `strict`, a row that is wider than its header is faulty, as its cells have slipped. */
export function tablesOf({name, lines, strict, date1904}) {
  const tables = new Map();
  const blocks = blocksOf(lines.filter((line) => !isRuling(line)));
  for (const {headLine, titles, rows, isSection, fault} of blocks) {
    const faultOf = ({cells}) => (strict && cells.length > headLine?.span ? "extraCells" : fault);
    const table = tableOf({
      name,
      header: headLine?.cells,
      rows: rows.map((line) => ({...line, fault: line.fault ?? faultOf(line)})),
      titles,
      isSection,
      date1904,
      roles: fault && [],
    });
    // Blocks that are read alike are one table, so the preview asks about them once.
    const key = JSON.stringify([table.header, table.topic, isSection, fault]);
    if (tables.has(key)) tables.get(key).rows.push(...table.rows);
    else assertAtMost("content", tables.set(key, table).size, MAX_TABLES);
  }
  return [...tables.values()];
}
