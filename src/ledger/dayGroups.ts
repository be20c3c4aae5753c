// The top of the operations list: each day followed by its operations, built only as far as the user has scrolled.
import { weakMapMemoize } from 'reselect';
import type { Day } from './days';
import type { OperationFilter } from './filter/filter';
import { pagesIn, selectMatcher } from './filter/matching';
import { isLoadedFrom, type Ledger, type OperationLog } from './ledger';
import type { Operation, Stamp } from './records';

export type DayRow = Day | Operation;

export interface DayRows {
  readonly rows: readonly DayRow[];
  /** What follows the last row: matches that a higher limit would show, pages yet to load, or nothing. */
  readonly next: 'more' | 'loading' | 'end';
}

/** The newest `limit` matches. */
export const selectDayRows = weakMapMemoize((ledger: Ledger, filter: OperationFilter, limit: number): DayRows => {
  const { inPage } = selectMatcher(ledger, filter);
  const rows: DayRow[] = [];
  let count = 0;
  let day = '';
  for (const page of pagesIn(ledger, filter)) {
    for (const operation of inPage(page)) {
      if (count === limit) return { rows, next: 'more' };
      if (operation.date !== day) rows.push(operation.date);
      rows.push(operation);
      day = operation.date;
      count += 1;
    }
  }
  return { rows, next: isLoadedFrom(ledger.operations, filter.from) ? 'end' : 'loading' };
});

/** The topmost operation that a change brought and that was created between two moments. */
export function createdBetween(
  before: OperationLog,
  after: OperationLog,
  since: Stamp,
  until: Stamp,
): Operation | undefined {
  if (after.count <= before.count) return undefined;
  const unchanged = new Set(before.pages);
  for (const page of after.pages) {
    const created = !unchanged.has(page) && page.live.find(({ createdAt }) => createdAt > since && createdAt <= until);
    if (created) return created;
  }
  return undefined;
}
