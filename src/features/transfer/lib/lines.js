// Every format is read into lines, `{number, cells, span}`: the rows that have something in them.
import {
  assertAtMost,
  MAX_CELLS,
  MAX_COLUMNS,
  MAX_ROWS,
  MAX_TABLES,
  MAX_UNPACKED_BYTES,
} from "./limits";

// Too long for every column, so a cell that is cut here still fails its row.
const LONGEST_CELL = 10000;
// Each table may have a title and a header besides its rows.
const MAX_LINES = MAX_ROWS + 2 * MAX_TABLES;

/**
 * Gives the function that turns one row of a file into a line, or into null when it is empty. It
 * refuses the file as soon as its rows together pass a limit.
 */
export function createLineReader() {
  let [lineCount, cellCount, letterCount] = [0, 0, 0];

  return (number, values) => {
    const cells = [];
    values.forEach((value, index) => {
      const text = value && value.slice(0, LONGEST_CELL).trim();
      if (!text) return;
      assertAtMost("columns", index + 1, MAX_COLUMNS);
      while (cells.length < index) cells.push("");
      cells.push(text);
      cellCount++;
      letterCount += text.length;
    });
    if (cells.length === 0) return null;
    assertAtMost("rows", ++lineCount, MAX_LINES);
    assertAtMost("content", cellCount, MAX_CELLS);
    // A workbook stores a text once, however many cells show it.
    assertAtMost("content", letterCount, MAX_UNPACKED_BYTES);
    return {number, cells, span: values.length};
  };
}
