// The operations that a filter lets through.
import { createSelector } from 'reselect';
import { selectCategoryTree, type CategoryTree } from '../categoryTree';
import { perPage, type Ledger, type OperationPage } from '../ledger';
import type { Operation } from '../records';
import { countsAs } from './countsAs';
import { positionsWhere, selectCriteria, type Criteria, type Criterion } from './criteria';
import { UNCATEGORISED, type OperationFilter, type Period } from './filter';
import { compileSearch, foldedNotes, foldNotes } from './search';

export interface Matcher {
  readonly matches: Criterion;
  /** The page's live matches, newest first. */
  readonly inPage: (page: OperationPage) => readonly Operation[];
  /** Where those stand in `page.live`; undefined if they are all of it. The same page gives the same list. */
  readonly positionsIn: (page: OperationPage) => readonly number[] | undefined;
}

const never: Criterion = () => false;

function byChosenCategories(ids: readonly string[], criteria: Criteria, tree: CategoryTree): Criterion {
  const chosen = new Set(ids.map((id) => tree.resolve(id)));
  const inChosen = criteria.byCategory((category) => chosen.has(category)) ?? never;
  if (!ids.includes(UNCATEGORISED)) return inChosen;
  return (operation) =>
    tree.resolve(operation.categoryId) ? inChosen(operation) : countsAs(operation, tree) !== undefined;
}

function allOf(tests: readonly (Criterion | undefined | false)[]): Criterion | undefined {
  return tests.reduce<Criterion | undefined>(
    (first, next) => (first && next ? (operation) => first(operation) && next(operation) : next || first),
    undefined,
  );
}

/** The filter, compiled. It stays the same object across saves of operations. */
export const selectMatcher = createSelector(
  [selectCriteria, (ledger: Ledger) => selectCategoryTree(ledger), (_: Ledger, filter: OperationFilter) => filter],
  (criteria, tree, { from = '', to = '9999', accountIds, categoryIds, currencyCodes, search }): Matcher => {
    const found = compileSearch(search, criteria);
    const chosen = allOf([
      categoryIds.length > 0 && byChosenCategories(categoryIds, criteria, tree),
      accountIds.length > 0 && (criteria.byAccount(({ id }) => accountIds.includes(id)) ?? never),
      currencyCodes.length > 0 && (criteria.byAccount((each) => currencyCodes.includes(each.currencyCode)) ?? never),
    ]);
    const chosenInPeriod: Criterion = (operation) =>
      operation.date >= from && operation.date <= to && (!chosen || chosen(operation));
    const positionsIn = perPage((page) => {
      const { live, oldest, newest } = page;
      const test = oldest >= from && newest <= to ? chosen : chosenInPeriod;
      const searched = found?.(live, foldedNotes(page));
      const kept = test && (searched?.filter((at) => test(live[at] as Operation)) ?? positionsWhere(live, test));
      const positions = kept ?? searched;
      return positions?.length === live.length ? undefined : positions;
    });
    return {
      matches: (operation) =>
        chosenInPeriod(operation) && (!found || found([operation], foldNotes([operation])).length > 0),
      inPage: perPage((page) => positionsIn(page)?.map((at) => page.live[at] as Operation) ?? page.live),
      positionsIn,
    };
  },
);

/** The loaded pages that can hold a day of the period. */
export function pagesIn(ledger: Ledger, { from, to }: Period): OperationPage[] {
  return ledger.operations.pages.filter(({ newest, oldest }) => (!from || newest >= from) && (!to || oldest <= to));
}

/** Newest first. It is all of them once `isLoadedFrom(ledger.operations, filter.from)`. */
export function matchingOperations(ledger: Ledger, filter: OperationFilter): Operation[] {
  // `concat` copies whole runs, and is many times quicker than `flatMap`.
  return ([] as Operation[]).concat(...pagesIn(ledger, filter).map(selectMatcher(ledger, filter).inPage));
}
