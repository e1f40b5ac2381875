// Files within the size limit that cost far more than their size suggests. Each is
// `[name, what comes of it, a function that gives its content]`.
const XLSX = require("xlsx/dist/xlsx.mini.min");

const ALMOST_20_MB = 20 * 1000 * 1000;
const ADDS_EVA = '"added": 1,';
const TOO_MUCH = "too many cells, dates or tables";

const filledWith = (piece) => piece.repeat(ALMOST_20_MB / piece.length);
const times = (count, textFor) => Array.from({length: count}, (_, at) => textFor(at)).join("");

/** A workbook with Eva's birthday, more `rows` after it, and `after` its cells. */
function workbookWith({rows = "", after = ""}) {
  const sheet = XLSX.utils.aoa_to_sheet([
    ["Name", "Birthday"],
    ["Eva", "1990-03-10"],
  ]);
  const plain = XLSX.write(XLSX.utils.book_new(sheet, "List"), {type: "buffer", bookType: "xlsx"});
  const archive = XLSX.CFB.read(plain, {type: "buffer"});
  const part = XLSX.CFB.find(archive, "sheet1.xml");
  const xml = `${Buffer.from(part.content)}`.replace("</sheetData>", `${rows}</sheetData>${after}`);
  XLSX.CFB.utils.cfb_add(archive, "/xl/worksheets/sheet1.xml", Buffer.from(xml));
  return XLSX.CFB.write(archive, {type: "buffer", fileType: "zip", compression: true});
}

const linkOver = (ref) => () =>
  workbookWith({after: `<hyperlinks><hyperlink ref="${ref}" location="A1"/></hyperlinks>`});
const spaceAtXfd = (at) => `<row r="${at + 3}"><c r="XFD${at + 3}" t="str"><v> </v></c></row>`;
const dateColumns = (header, rowCount) => () =>
  `Name${header.repeat(499)}\n${times(rowCount, (at) => `P${at}${",1/2".repeat(499)}\n`)}`;
const gifts = (piece) => () => `{"formatVersion":1,"gifts":[${filledWith(piece)}0]}`;

export const COSTLY_FILES = [
  ["link-over-sheet.xlsx", ADDS_EVA, linkOver("A1:XFD1048576")],
  ["link-over-column.xlsx", ADDS_EVA, linkOver("A1:A1048576")],
  ["space-in-last-column.xlsx", ADDS_EVA, () => workbookWith({rows: times(19999, spaceAtXfd)})],
  [
    "space-in-last-column.csv",
    ADDS_EVA,
    () => `Name,Birthday\n${`Eva,1990-03-10${",".repeat(498)} \n`.repeat(20000)}`,
  ],
  ["ambiguous-columns.csv", "column 3, “Birthday”", dateColumns(",Birthday", 1900)],
  ["more-ambiguous-columns.csv", TOO_MUCH, dateColumns(",Birthday", 9000)],
  ["cell-of-dates.csv", '"failed": 1,', () => `Name,Birthday\nEva,${filledWith("1.2.:::")}`],
  ["stray-quotes.csv", TOO_MUCH, () => `Name,Birthday\nEva,"${filledWith('"a')}`],
  ["empty-gifts.json", TOO_MUCH, gifts("{},")],
  ["invalid-gifts.json", "Record 1 of “gifts”", gifts("1,")],
  ["nested.json", "nested too deeply", () => `${"[".repeat(100000)}${"]".repeat(100000)}`],
];
