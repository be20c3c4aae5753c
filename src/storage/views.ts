// Stored pages as the ledger that rules see. Whatever did not change keeps its identity, so screens do not redraw.
import { weakMapMemoize } from 'reselect';
import type { OperationPage } from '../ledger/ledger';
import { alive, type LedgerRecord, type Operation } from '../ledger/records';
import type { Page } from './pages';

export const recordsOf = weakMapMemoize((pages: readonly Page[]): readonly LedgerRecord[] =>
  pages.flatMap((page) => page.records ?? []),
);

/** Only for a page that has loaded. */
export const operationPageOf = weakMapMemoize(({ records, ref: [, newest, oldest, live] }: Page): OperationPage => {
  const all = records as readonly Operation[];
  return live === all.length
    ? { live: all, tombstones: [], newest, oldest }
    : { live: alive(all), tombstones: all.filter((operation) => operation.deleted), newest, oldest };
});
