// The nine columns of an operations file, and how a header names them.
import type { TextKey, TextParams } from '../../locales/keys';
import { onRefusal, Refusal, type Problem } from '../refusal';
import { fold } from '../text';

export const HEADINGS = {
  date: 'date',
  type: 'type',
  amount: 'amount',
  currency: 'currency',
  account: 'account',
  category: 'category',
  targetAccount: 'target account',
  targetAmount: 'target amount',
  note: 'note',
} as const;

export type Column = keyof typeof HEADINGS;

/** A row's cells, empty for a column that the file lacks. `number` is the one that a spreadsheet shows beside it. */
export type FileRow = Readonly<Record<Column, string> & { number: number }>;

/** Letters only. Where a header has two of a column's names, the earlier one counts. */
const NAMES: Record<Column, readonly string[]> = {
  date: ['date', 'dateyyyymmdd', 'transactiondate', 'day'],
  type: ['type'],
  amount: ['amount', 'sum'],
  currency: ['currency', 'currencycode'],
  account: ['account', 'accountname', 'fromaccount'],
  category: ['category'],
  targetAccount: ['targetaccount', 'toaccount'],
  targetAmount: ['targetamount', 'toamount'],
  note: ['note', 'notes', 'description', 'memo', 'comment'],
};

export const COLUMNS = Object.keys(HEADINGS) as readonly Column[];

/** Where a header names the column: nowhere, once, or by mistake more often. */
export function positionsOf(column: Column, header: readonly string[]): number[] {
  const names = header.map((cell) => fold(cell).replace(/[^a-z0-9]/g, ''));
  const used = NAMES[column].find((name) => names.includes(name));
  return names.flatMap((name, at) => (name === used ? at : []));
}

/** A refusal of one row, or of one of its cells. */
export class RowRefusal extends Refusal {
  constructor(
    readonly row: number,
    readonly column: Column | undefined,
    problems: readonly Problem[],
  ) {
    super(problems);
  }
}

export function refuseAt(row: number, column: Column | undefined, text: TextKey, params?: TextParams): never {
  throw new RowRefusal(row, column, [{ text, params }]);
}

export function readCell<T>(row: FileRow, column: Column, read: (cell: string) => T): T {
  return onRefusal(
    () => read(row[column]),
    (problems) => {
      throw new RowRefusal(row.number, column, problems);
    },
  );
}

/** Names match whatever their letter case and accents, and a no-break space is a space. */
export function nameKey(name: string): string {
  return fold(name).replace(/\u00a0/g, ' ');
}

/** Full-width letters, digits and signs, as East Asian keyboards type them, in their ASCII forms. */
export function narrow(cell: string): string {
  return cell.replace(/[\uff01-\uff5e]+/g, (wide) => wide.normalize('NFKC'));
}

/** As much of a cell as a message can quote. */
export function excerpt(cell: string): string {
  return cell.length > 40 ? `${cell.slice(0, 40)}…` : cell;
}
