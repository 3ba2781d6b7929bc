import { unparse } from "papaparse";

/** Null is an empty cell. */
export type CsvCell = string | number | null;

export type DecimalSeparator = "." | ",";

/** Without it, Excel reads the file in the system's legacy encoding. */
export const BYTE_ORDER_MARK = "\uFEFF";

const LINE_BREAK = "\r\n";
/** Where the comma is the decimal separator, spreadsheets expect semicolons between cells. */
const DELIMITERS: Record<DecimalSeparator, string> = { ".": ",", ",": ";" };
/** Some spreadsheets split at all of these, whichever the file uses. */
const ANY_DELIMITER = /[,;\t]/;
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
/** Text that a spreadsheet would convert to a number, a date or a time, such as "5,8" or "1/2". */
const NUMERIC_TEXT = /^[.,(]?\d[\d\s.,:/%)e+-]*$/i;

// papaparse's `escapeFormulae` would also escape "-1,5", which is a number here.
function formatCell(cell: CsvCell, separator: DecimalSeparator): string {
  if (cell === null) return "";
  if (typeof cell === "number") return String(cell).replace(".", separator);
  return FORMULA_PREFIX.test(cell) || NUMERIC_TEXT.test(cell)
    ? `'${cell}`
    : cell;
}

/** Each row ends with a line break, so that results can be concatenated. `rows` must not be empty. */
export function formatCsvRows(
  rows: CsvCell[][],
  separator: DecimalSeparator,
): string {
  const text = unparse(
    rows.map((row) => row.map((cell) => formatCell(cell, separator))),
    {
      delimiter: DELIMITERS[separator],
      newline: LINE_BREAK,
      quotes: (cell: string) => ANY_DELIMITER.test(cell),
    },
  );
  return text + LINE_BREAK;
}
