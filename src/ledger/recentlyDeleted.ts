// Deleted operations, and bringing them back.
import { createSelector } from 'reselect';
import { selectCategoryTree } from './categoryTree';
import { revised, type Command } from './command';
import type { Ledger } from './ledger';
import { requireOperation } from './operations';
import { compareText } from './ordering';
import { alive, indexById, type Operation, type Stamp } from './records';

/** What was deleted within one minute, so that a bulk deletion can come back in one tap. */
export interface Deletion {
  readonly at: Stamp;
  readonly operations: readonly Operation[];
}

/** The latest deletion first. Undefined until the whole ledger has loaded. */
export const selectDeletions = createSelector(
  [(ledger: Ledger) => ledger.operations.pages, (ledger: Ledger) => ledger.operations.complete],
  (pages, complete): readonly Deletion[] | undefined => {
    if (!complete) return undefined;
    const byMinute = new Map<Stamp, Operation[]>();
    for (const operation of pages.flatMap((page) => page.tombstones)) {
      const minute = `${operation.updatedAt.slice(0, 16)}:00.000Z`;
      if (!byMinute.get(minute)?.push(operation)) byMinute.set(minute, [operation]);
    }
    return [...byMinute].map(([at, operations]) => ({ at, operations })).sort((a, b) => compareText(b.at, a.at));
  },
);

/** A category deleted meanwhile comes back with its operation. The link to a deleted bill does not. */
export function restoreOperations(ids: readonly string[]): Command {
  return (ledger, device) => {
    const tree = selectCategoryTree(ledger);
    const bills = indexById(alive(ledger.bills));
    const deleted = ids.map((id) => requireOperation(ledger, id)).filter((operation) => operation.deleted);
    const categories = new Set(deleted.map(({ categoryId }) => tree.resolve(categoryId)));
    return {
      operations: deleted.map((operation) =>
        revised(operation, { deleted: false, utilityBillId: bills.get(operation.utilityBillId ?? '')?.id }, device),
      ),
      categories: [...categories].flatMap((category) =>
        category?.deleted ? revised(category, { deleted: false }, device) : [],
      ),
    };
  };
}
