// How each table's records are ordered across pages and written into one.
import { compareText, newestFirst } from '../ledger/ordering';
import type { LedgerRecord, Operation, OperationType, TableName } from '../ledger/records';

export interface Layout<T extends LedgerRecord = LedgerRecord> {
  /** What the head knows of a record's place. Pages run from the highest slot to the lowest. */
  slot(record: T): string;
  /** A total order that agrees with the slots. */
  compare(a: T, b: T): number;
  encode(records: readonly T[]): string;
  decode(text: string): T[];
}

function plainLayout<T extends LedgerRecord>(slot: (record: T) => string): Layout<T> {
  return {
    slot,
    compare: (a, b) => compareText(slot(b), slot(a)) || compareText(b.id, a.id),
    encode: (records) => JSON.stringify(records),
    decode: (text) => JSON.parse(text) as T[],
  };
}

/** Numbers point into the page's list of repeated words. What few operations have goes into `rare`. */
type Row = [
  id: string,
  type: number,
  amount: string,
  account: number,
  category: number,
  date: number,
  note: string,
  createdAt: string,
  rare: Partial<Operation>,
];

/** Rows take about a third of the room of plain JSON, on disk and in memory. */
const operationLayout: Layout<Operation> = {
  slot: (operation) => operation.date,
  compare: newestFirst,
  encode(operations) {
    const words = new Map<string, number>();
    const word = (text: string): number => words.get(text) ?? words.set(text, words.size).size - 1;
    const rows = operations.map((operation): Row => [
      operation.id,
      word(operation.type),
      operation.amount,
      word(operation.accountId),
      word(operation.categoryId ?? ''),
      word(operation.date),
      operation.note,
      operation.createdAt,
      {
        updatedAt: operation.updatedAt === operation.createdAt ? undefined : operation.updatedAt,
        deleted: operation.deleted || undefined,
        targetAccountId: operation.targetAccountId,
        targetAmount: operation.targetAmount,
        originalAmount: operation.originalAmount,
        originalCurrencyCode: operation.originalCurrencyCode,
        adjustment: operation.adjustment,
        templateId: operation.templateId,
        utilityBillId: operation.utilityBillId,
      } satisfies Record<RareField, unknown>,
    ]);
    return JSON.stringify([[...words.keys()], rows]);
  },
  decode(text) {
    const [words, rows] = JSON.parse(text) as [string[], Row[]];
    return rows.map((row) =>
      Object.assign(
        {
          id: row[0],
          type: words[row[1]] as OperationType,
          amount: row[2],
          accountId: words[row[3]] as string,
          categoryId: words[row[4]] || undefined,
          date: words[row[5]] as string,
          note: row[6],
          createdAt: row[7],
          updatedAt: row[7],
          deleted: false,
        },
        row[8],
      ),
    );
  },
};

/** Makes the compiler refuse a field of `Operation` that no row would store. */
type RareField = Exclude<
  keyof Operation,
  'id' | 'type' | 'amount' | 'accountId' | 'categoryId' | 'date' | 'note' | 'createdAt'
>;

const byId = plainLayout((record) => record.id);
const byDate = plainLayout((record: LedgerRecord & { date: string }) => record.date);

export function layoutOf(table: TableName): Layout {
  if (table === 'operations') return operationLayout;
  return table === 'rates' || table === 'readings' ? byDate : byId;
}
