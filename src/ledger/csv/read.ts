// Reads CSV text into rows of the nine columns, as spreadsheets save it. What the cells mean is left to the import.
import { BYTE_ORDER_MARK, parse } from 'papaparse';
import { MAX_CSV_ROW_KILOBYTES, MAX_OPERATIONS } from '../limits';
import type { Pace } from '../pace';
import { refuse } from '../refusal';
import { COLUMNS, excerpt, narrow, positionsOf, refuseAt, type Column, type FileRow } from './columns';
import { unguarded } from './formulaGuard';

export interface CsvFile {
  readonly delimiter: string;
  readonly columns: readonly Column[];
  /** The headings of the columns that are not read. */
  readonly ignored: readonly string[];
  readonly rows: readonly FileRow[];
}

interface Dialect {
  readonly delimiter: string;
  readonly newline: '\n' | '\r';
}

interface Line {
  readonly number: number;
  readonly cells: readonly string[];
  /** The file ends in this line, with no line break. */
  readonly unfinished: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROWS = 50;
const MAX_ROW_LENGTH = MAX_CSV_ROW_KILOBYTES * 1024;
/** A full sheet, which a spreadsheet may save with all its empty rows. */
const MAX_LINES = 2 ** 20;

const isHeader = (cells: readonly string[]): boolean =>
  positionsOf('date', cells).length > 0 && positionsOf('amount', cells).length > 0;

/** The delimiter is the one that gives a header: counting delimiters is misled by titles and decimal commas. */
function findHeader(text: string): { dialect: Dialect; number: number; header: string[] } {
  const start = text.slice(0, MAX_ROW_LENGTH);
  if (start.includes('\0')) refuse('problems.notUtf8');
  if (/^\s*\{\s*"/.test(start)) refuse('csv.isJson');
  for (const delimiter of DELIMITERS) {
    // Splitting at LF also reads CRLF, and a mix of the two, since cells are trimmed.
    const newline = parse(start, { delimiter, preview: 1 }).meta.linebreak === '\r' ? '\r' : '\n';
    const { data } = parse<string[]>(start, { delimiter, newline, preview: MAX_TITLE_ROWS + 1 });
    const at = data.findIndex(isHeader);
    const header = data[at]?.map((cell) => cell.trim());
    if (header) return { dialect: { delimiter, newline }, number: at + 1, header };
  }
  return refuse(start.trim() ? 'csv.noHeader' : 'restore.emptyFile');
}

/** Parses a window at a time, so that the work can be paced and an endless row is refused at once. */
async function eachLine(text: string, dialect: Dialect, pace: Pace, visit: (line: Line) => void): Promise<void> {
  let number = 0;
  let done = 0;
  while (done < text.length) {
    // Papa drops a leading mark, which would shift the positions that it reports.
    while (text[done] === BYTE_ORDER_MARK) done += 1;
    const start = done;
    const stop = start + 2 * MAX_ROW_LENGTH;
    parse<string[]>(text.slice(start, stop), {
      ...dialect,
      step: ({ data, errors, meta }) => {
        const end = start + meta.cursor;
        if (end - done > MAX_ROW_LENGTH) {
          refuseAt(number + 1, undefined, 'csv.longRow', { max: MAX_CSV_ROW_KILOBYTES });
        }
        // A row that touches the window's edge may go on beyond it, and opens the next window.
        if (end === stop || end === done) return;
        number += 1;
        done = end;
        if (errors.length > 0) refuseAt(number, undefined, 'csv.badQuotes');
        visit({ number, cells: data.map((cell) => cell.trim()), unfinished: text[end - 1] !== dialect.newline });
      },
    });
    await pace(done / text.length);
  }
}

/** An unquoted delimiter shifts the cells after it, so a row may pass the header only by empty cells that all rows have. */
function widthChecker(headerWidth: number): (line: Line) => void {
  let narrowest: Line | undefined;
  return (line) => {
    const { number, cells, unfinished } = line;
    const usual = Math.min(narrowest?.cells.length ?? headerWidth, headerWidth);
    if (unfinished && cells.length < usual) refuseAt(number, undefined, 'csv.cutOff');
    narrowest ??= line;
    const wider = cells.length < narrowest.cells.length ? narrowest : line;
    if (wider !== line) narrowest = line;
    const extra = wider.cells.slice(headerWidth);
    if (extra.some((cell) => cell || wider.cells.length !== narrowest?.cells.length)) {
      refuseAt(wider.number, undefined, 'csv.extraCells');
    }
  };
}

export async function readCsv(text: string, pace: Pace): Promise<CsvFile> {
  const { dialect, number: headerNumber, header } = findHeader(text);
  const positions = new Map<Column, number>();
  for (const column of COLUMNS) {
    const [position, ...again] = positionsOf(column, header);
    if (again.length > 0) refuseAt(headerNumber, column, 'csv.repeatedColumn');
    if (position !== undefined) positions.set(column, position);
  }

  const rows: FileRow[] = [];
  const checkWidth = widthChecker(header.length);
  await eachLine(text, dialect, pace, (line) => {
    const { number, cells } = line;
    if (number > MAX_LINES) refuse('csv.tooManyRows', { max: MAX_OPERATIONS });
    // Empty rows, and the header again where two files were joined.
    if (number <= headerNumber || cells.every((cell, at) => cell === '' || cell === header[at])) return;
    if (rows.length === MAX_OPERATIONS) refuse('csv.tooManyRows', { max: MAX_OPERATIONS });
    checkWidth(line);
    const cell = (column: Column): string => unguarded(cells[positions.get(column) ?? cells.length] ?? '');
    rows.push({
      number,
      date: narrow(cell('date')),
      type: narrow(cell('type')),
      amount: narrow(cell('amount')),
      currency: narrow(cell('currency')),
      account: cell('account'),
      category: cell('category'),
      targetAccount: cell('targetAccount'),
      targetAmount: narrow(cell('targetAmount')),
      note: cell('note'),
    });
  });
  if (rows.length === 0) refuse('csv.noRows');

  const read = new Set(positions.values());
  const ignored = header.filter((heading, at) => heading && !read.has(at)).map(excerpt);
  return { delimiter: dialect.delimiter, columns: [...positions.keys()], ignored, rows };
}
