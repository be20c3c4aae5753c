// The count, income and spending of what a filter matches, in the reference currency at current rates.
import { weakMapMemoize } from 'reselect';
import { selectAccountsById } from '../accounts';
import { selectCategoryTree, type CategoryTree } from '../categoryTree';
import { convert, selectRateBook } from '../conversion';
import type { Day } from '../days';
import { isLoadedFrom, type Ledger } from '../ledger';
import type { CurrencyCode } from '../money/iso4217';
import { addTo, type Minor, type Money } from '../money/money';
import type { CategoryKind, Operation } from '../records';
import { countsAs } from './countsAs';
import type { OperationFilter } from './filter';
import { pagesIn, selectMatcher } from './matching';

export interface Totals {
  /** Transfers and adjustments too. */
  readonly count: number;
  readonly income: Money;
  /** Expenses less refunds. */
  readonly spending: Money;
  readonly net: Money;
  /** The currencies that are in the figures. */
  readonly included: readonly CurrencyCode[];
  /** The currencies left out for want of a rate. */
  readonly missing: readonly CurrencyCode[];
}

/** The maps go by account id. */
type Sums = Record<CategoryKind, Map<string, Minor>> & { count: number };

const sumsOf = weakMapMemoize((operations: readonly Operation[], tree: CategoryTree, day: Day | undefined): Sums => {
  const sums: Sums = { income: new Map(), expense: new Map(), count: 0 };
  for (const operation of operations) {
    if (day && operation.date !== day) continue;
    const counted = countsAs(operation, tree);
    if (counted) addTo(sums[counted.kind], operation.accountId, counted.minor);
    sums.count += 1;
  }
  return sums;
});

/** Over all matches, or those of one day. Undefined until every operation that could count has loaded. */
export const selectTotals = weakMapMemoize((ledger: Ledger, filter: OperationFilter, day?: Day): Totals | undefined => {
  const period = day ? { from: day, to: day } : filter;
  if (!isLoadedFrom(ledger.operations, period.from)) return undefined;
  const { inPage } = selectMatcher(ledger, filter);
  const [tree, accounts, book] = [selectCategoryTree(ledger), selectAccountsById(ledger), selectRateBook(ledger)];
  const parts = pagesIn(ledger, period).map((page) => sumsOf(inPage(page), tree, day));
  const amountsOf = (kind: CategoryKind): Money[] => {
    const byAccount = new Map<string, Minor>();
    for (const part of parts) part[kind].forEach((minor, id) => addTo(byAccount, id, minor));
    return [...accounts.values()].flatMap(({ id, currencyCode: code }) => {
      const minor = byAccount.get(id);
      return minor ? { minor, code } : [];
    });
  };

  const [earned, spent] = [amountsOf('income'), amountsOf('expense')];
  const [income, spending] = [convert(book, earned), convert(book, spent)];
  const signed = [...earned, ...spent.map(({ minor, code }) => ({ minor: minor.negate(), code }))];
  const missing = [...new Set([...income.missing, ...spending.missing])].sort();
  return {
    count: parts.reduce((count, part) => count + part.count, 0),
    income: income.total,
    spending: spending.total,
    net: convert(book, signed).total,
    included: [...new Set(signed.map(({ code }) => code))].filter((code) => !missing.includes(code)),
    missing,
  };
});

/** Whether a rate went into the figures. */
export function usesRates({ included, net }: Totals): boolean {
  return included.some((code) => code !== net.code);
}
