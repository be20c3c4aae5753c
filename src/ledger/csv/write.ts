// Writes a table as CSV that a spreadsheet opens as it is meant.
import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import { NEEDS_GUARD } from './formulaGuard';

export const CSV_MIME = 'text/csv';

/** A number is a cell such as `-12.50`, with a dot and no grouping. Every other cell is text. */
export type CsvRow = readonly string[];

/** The lines that carry on a file which `csvText` began. */
export function csvLines(rows: readonly CsvRow[]): string {
  return `${unparse(rows as string[][], { newline: '\r\n', escapeFormulae: NEEDS_GUARD })}\r\n`;
}

/** A whole file. Without the byte-order mark, Excel does not read it as UTF-8. */
export function csvText(rows: readonly CsvRow[]): string {
  return BYTE_ORDER_MARK + csvLines(rows);
}
