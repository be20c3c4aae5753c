// What refers to a category.
import { createSelector } from 'reselect';
import { categoriesUnder, selectCategoryTree } from './categoryTree';
import { perPage, requireWhole, type Ledger } from './ledger';
import { alive, type Category } from './records';

const countsOn = perPage(({ live }) => {
  const counts = new Map<string, number>();
  for (const { categoryId } of live) if (categoryId) counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  return counts;
});

/** Live operations by category id, with merges followed. Undefined until all have loaded. */
export const selectOperationCounts = createSelector(
  [selectCategoryTree, ({ operations }: Ledger) => (operations.complete ? operations.pages : undefined)],
  (tree, pages): ReadonlyMap<string, number> | undefined => {
    if (!pages) return undefined;
    const totals = new Map<string, number>();
    for (const page of pages) {
      countsOn(page).forEach((count, storedId) => {
        const id = tree.resolve(storedId)?.id ?? storedId;
        totals.set(id, (totals.get(id) ?? 0) + count);
      });
    }
    return totals;
  },
);

/** Whether an operation, a template or a child refers to it. This needs the whole ledger. */
export function isCategoryInUse(ledger: Ledger, category: Category): boolean {
  requireWhole(ledger);
  const tree = selectCategoryTree(ledger);
  return (
    selectOperationCounts(ledger)?.has(category.id) ||
    alive(ledger.templates).some(({ categoryId }) => tree.resolve(categoryId)?.id === category.id) ||
    categoriesUnder(tree, category.kind, category).length > 0
  );
}
