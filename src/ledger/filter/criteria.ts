// Tests on an operation's accounts and category, boiled down to a look-up per row.
import { createSelector } from 'reselect';
import { selectAccountsById } from '../accounts';
import { selectCategoryTree } from '../categoryTree';
import type { Ledger } from '../ledger';
import type { Account, Category, Operation } from '../records';

export type Criterion = (operation: Operation) => boolean;

/** Each gives undefined where no account or category is wanted, so that no row need be looked at. */
export interface Criteria {
  /** Either side of a transfer will do. */
  readonly byAccount: (wanted: (account: Account) => boolean) => Criterion | undefined;
  /** Merges are followed, and a wanted parent brings its children. */
  readonly byCategory: (wanted: (category: Category) => boolean) => Criterion | undefined;
}

export const selectCriteria = createSelector(
  [selectAccountsById, (ledger: Ledger) => ledger.categories, (ledger: Ledger) => selectCategoryTree(ledger)],
  (accounts, categories, tree): Criteria => ({
    byAccount: (wanted) => {
      const ids = new Set<string | undefined>([...accounts.values()].filter(wanted).map(({ id }) => id));
      if (ids.size === 0) return undefined;
      return ({ accountId, targetAccountId }) => ids.has(accountId) || ids.has(targetAccountId);
    },
    byCategory: (wanted) => {
      const ids = new Set<string | undefined>();
      for (const { id } of categories) {
        const category = tree.resolve(id);
        if (category && (wanted(category) || wanted(tree.parentOf(category) ?? category))) ids.add(id);
      }
      return ids.size === 0 ? undefined : ({ categoryId }) => ids.has(categoryId);
    },
  }),
);

export function positionsWhere(
  operations: readonly Operation[],
  test: (operation: Operation, at: number) => unknown,
): number[] {
  const positions: number[] = [];
  for (let at = 0; at < operations.length; at++) if (test(operations[at] as Operation, at)) positions.push(at);
  return positions;
}
