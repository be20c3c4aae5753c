// The ledger as rules and screens see it. Every table is there from the start, except operations, which arrive in pages.
import type { Day } from './days';
import type { Minor } from './money/money';
import { EMPTY_TABLES, type Operation, type Tables } from './records';

/** A run of operations, newest first. A change makes a new page object, so results can be cached per page. */
export interface OperationPage {
  readonly live: readonly Operation[];
  readonly tombstones: readonly Operation[];
  readonly newest: Day;
  readonly oldest: Day;
}

/** What the live operations of one account add up to. */
export interface Tally {
  readonly net: Minor;
  readonly count: number;
}

export interface OperationLog {
  /** The newest pages, without a gap; all of them once `complete`. One day can span several pages. */
  readonly pages: readonly OperationPage[];
  readonly complete: boolean;
  /** Live operations in the whole ledger, loaded or not. */
  readonly count: number;
  /** By account id, over the whole ledger, loaded or not. */
  readonly tallies: ReadonlyMap<string, Tally>;
  /** The latest saved version of a loaded operation or tombstone. Commands use `findOperation`. */
  readonly loaded: (id: string) => Operation | undefined;
}

/** Tables hold their tombstones, in no particular order: read them through the selectors beside each rule. */
export interface Ledger extends Omit<Tables, 'operations'> {
  readonly operations: OperationLog;
}

export const EMPTY_LEDGER: Ledger = {
  ...EMPTY_TABLES,
  operations: { pages: [], complete: true, count: 0, tallies: new Map(), loaded: () => undefined },
};

/** Thrown inside a command, it makes the store load every page and run the command again. */
export class StillLoading extends Error {}

export function requireWhole(ledger: Ledger): void {
  if (!ledger.operations.complete) throw new StillLoading('This needs the whole ledger');
}

/** For commands: an operation or tombstone, and undefined only if the whole ledger has none. */
export function findOperation(ledger: Ledger, id: string): Operation | undefined {
  const found = ledger.operations.loaded(id);
  if (!found) requireWhole(ledger);
  return found;
}

/** Whether every operation dated `from` or later has loaded; without `from`, whether all have. */
export function isLoadedFrom({ complete, pages }: OperationLog, from?: Day): boolean {
  const oldest = pages[pages.length - 1]?.oldest;
  return complete || (from !== undefined && oldest !== undefined && oldest < from);
}

/** Caches a calculation per page, so that after a save only the changed page is worked out again. */
export function perPage<T>(calculate: (page: OperationPage) => T): (page: OperationPage) => T {
  const results = new WeakMap<OperationPage, T>();
  return (page) => {
    if (!results.has(page)) results.set(page, calculate(page));
    return results.get(page) as T;
  };
}

export function tablesOf(ledger: Ledger): Tables {
  requireWhole(ledger);
  return { ...ledger, operations: ledger.operations.pages.flatMap((page) => page.live.concat(page.tombstones)) };
}
