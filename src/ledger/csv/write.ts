// Writes a table as CSV that a spreadsheet opens as it is meant.
import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import { NEEDS_GUARD } from './formulaGuard';

export const CSV_MIME = 'text/csv';
export const LINE_END = '\r\n';

/** A number is a cell such as `-12.50`, with a dot and no grouping. Every other cell is text. */
export type CsvRow = readonly string[];

const STYLE = { newline: LINE_END, escapeFormulae: NEEDS_GUARD };

/** One cell, quoted and guarded where it needs to be. */
export function csvCell(text: string): string {
  return text && unparse([[text]], STYLE);
}

/** A whole file. Without the byte-order mark, Excel does not read it as UTF-8. */
export function csvText(rows: readonly CsvRow[]): string {
  return BYTE_ORDER_MARK + unparse(rows as string[][], STYLE) + LINE_END;
}
