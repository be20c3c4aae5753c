// The order of records: the user's own for accounts and categories, newest first for operations.
import { stampAfter, type Device } from './command';
import type { LedgerRecord, Operation } from './records';

interface Ordered extends LedgerRecord {
  readonly sortOrder: number;
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function bySortOrder(a: Ordered, b: Ordered): number {
  return a.sortOrder - b.sortOrder || compareText(a.id, b.id);
}

export function nextSortOrder(records: readonly Ordered[]): number {
  return records.reduce((next, { sortOrder }) => Math.max(next, sortOrder + 1), 0);
}

/** Within a day, the operation created last comes first. */
export function newestFirst(a: Operation, b: Operation): number {
  return compareText(b.date, a.date) || compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id);
}

/** The records to save when one of `siblings`, given in their order, moves a place up (-1) or down (1). */
export function moved<T extends Ordered>(siblings: readonly T[], id: string, step: 1 | -1, device: Device): T[] {
  const from = siblings.findIndex((record) => record.id === id);
  if (from < 0 || !siblings[from + step]) return [];
  const order = [...siblings];
  order.splice(from + step, 0, ...order.splice(from, 1));
  return order.flatMap((record, sortOrder) =>
    record.sortOrder === sortOrder ? [] : [{ ...record, sortOrder, updatedAt: stampAfter(record, device) }],
  );
}
