// Income and expenses added up in their own currencies. The list's totals and the reports all start from these sums.
import { weakMapMemoize } from 'reselect';
import { selectAccountsById } from '../accounts';
import { selectCategoryTree, type CategoryTree } from '../categoryTree';
import { pooled, rateFor, selectRateBook, type DatedMoney, type RateBook } from '../conversion';
import { monthOf } from '../days';
import { isLoadedFrom, perPage, type Ledger, type OperationPage } from '../ledger';
import type { Account, Operation } from '../records';
import { countsAs } from './countsAs';
import { UNCATEGORISED, type OperationFilter, type Period } from './filter';
import { pagesIn, selectMatcher } from './matching';

export const RATE_BASES = ['current', 'daily'] as const;
/** Whether an amount converts at the newest rate, or at the rate of its own day. */
export type RateBasis = (typeof RATE_BASES)[number];

export interface Sums {
  /** Transfers and adjustments too. */
  readonly count: number;
  readonly income: readonly DatedMoney[];
  /** Less refunds. */
  readonly expense: readonly DatedMoney[];
}

export const GROUP_OF = {
  nothing: () => '',
  day: ({ date }) => date,
  month: ({ date }) => monthOf(date),
  category: ({ categoryId }, tree) => tree.resolve(categoryId)?.id ?? UNCATEGORISED,
} satisfies Record<string, (operation: Operation, tree: CategoryTree) => string>;

type Grouping = keyof typeof GROUP_OF;
type Groups = ReadonlyMap<string, Sums>;

const NO_AMOUNTS: readonly DatedMoney[] = [];

export function joinSums(parts: readonly Sums[]): Sums {
  return {
    count: parts.reduce((count, part) => count + part.count, 0),
    income: pooled(NO_AMOUNTS.concat(...parts.map((part) => part.income))),
    expense: pooled(NO_AMOUNTS.concat(...parts.map((part) => part.expense))),
  };
}

/** With a `book`, an amount carries the date of its rate, so that all under one rate add up as whole numbers. */
const adderOf = weakMapMemoize(
  (tree: CategoryTree, accounts: ReadonlyMap<string, Account>, book: RateBook | undefined, grouping: Grouping) =>
    perPage(({ live }): Groups => {
      const groupOf = GROUP_OF[grouping];
      const groups = new Map<string, { count: number; income: DatedMoney[]; expense: DatedMoney[] }>();
      for (const operation of live) {
        const key = groupOf(operation, tree);
        let group = groups.get(key);
        if (!group) groups.set(key, (group = { count: 0, income: [], expense: [] }));
        group.count += 1;
        const counted = countsAs(operation, tree);
        const code = accounts.get(operation.accountId)?.currencyCode;
        if (!counted || !code) continue;
        group[counted.kind].push({
          minor: counted.minor,
          code,
          day: book && rateFor(book, code, operation.date)?.date,
        });
      }
      groups.forEach((group) => {
        group.income = pooled(group.income);
        group.expense = pooled(group.expense);
      });
      return groups;
    }),
);

/** Gives a page's sums. They are kept until the page, an account or a category changes. */
export function pageAdder(grouping: Grouping, ledger: Ledger, basis: RateBasis): (page: OperationPage) => Groups {
  const book = basis === 'daily' ? selectRateBook(ledger) : undefined;
  return adderOf(selectCategoryTree(ledger), selectAccountsById(ledger), book, grouping);
}

/** The sums of the filter's matches in the pages that hold `period`. Undefined until those have loaded. */
export function sumsBy(
  grouping: Grouping,
  ledger: Ledger,
  filter: OperationFilter,
  basis: RateBasis,
  period: Period = filter,
): Groups | undefined {
  if (!isLoadedFrom(ledger.operations, period.from)) return undefined;
  const { narrow } = selectMatcher(ledger, filter);
  const addUp = pageAdder(grouping, ledger, basis);
  const parts = new Map<string, Sums[]>();
  const collect = (sums: Sums, key: string): void => {
    if (!parts.get(key)?.push(sums)) parts.set(key, [sums]);
  };
  for (const page of pagesIn(ledger, period)) addUp(narrow(page)).forEach(collect);
  const groups = new Map<string, Sums>();
  parts.forEach((each, key) => groups.set(key, joinSums(each)));
  return groups;
}
