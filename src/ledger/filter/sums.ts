// Income and expenses added up in their own currencies. The list's totals and the reports all start from these sums.
import { weakMapMemoize } from 'reselect';
import { selectAccountsById } from '../accounts';
import { selectCategoryTree, type CategoryTree } from '../categoryTree';
import { addToPools, rateFor, selectRateBook, type DatedMoney, type Pool, type RateBook } from '../conversion';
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
type Adder = (page: OperationPage, positions?: readonly number[]) => Groups;

interface RunningSums {
  count: number;
  readonly income: Pool[];
  readonly expense: Pool[];
}

function noSums(): RunningSums {
  return { count: 0, income: [], expense: [] };
}

function sumsAt(groups: Map<string, RunningSums>, key: string): RunningSums {
  let sums = groups.get(key);
  if (!sums) groups.set(key, (sums = noSums()));
  return sums;
}

function addSums(sums: RunningSums, { count, income, expense }: Sums): RunningSums {
  sums.count += count;
  income.forEach((amount) => addToPools(sums.income, amount, amount.day));
  expense.forEach((amount) => addToPools(sums.expense, amount, amount.day));
  return sums;
}

export function joinSums(parts: readonly Sums[]): Sums {
  return parts.reduce(addSums, noSums());
}

/** Reading an amount and looking up its account and category cost more than adding it, so each is done once. */
const readerOf = weakMapMemoize((tree: CategoryTree, accounts: ReadonlyMap<string, Account>) =>
  perPage(({ live }) => {
    const counted = live.map((operation) => countsAs(operation, tree));
    // Columns take less memory than an object a row, and are quicker to pick from.
    return {
      kinds: counted.map((each) => each?.kind),
      minors: counted.map((each) => each?.minor),
      codes: live.map(({ accountId }) => accounts.get(accountId)?.currencyCode),
    };
  }),
);

/** With a `book`, an amount carries the date of its rate, so that all under one rate add up as whole numbers. */
const adderOf = weakMapMemoize(
  (
    tree: CategoryTree,
    accounts: ReadonlyMap<string, Account>,
    book: RateBook | undefined,
    grouping: Grouping,
  ): Adder => {
    const [read, groupOf] = [readerOf(tree, accounts), GROUP_OF[grouping]];
    const addUp = (page: OperationPage, positions: readonly number[]): Groups => {
      const { kinds, minors, codes } = read(page);
      const groups = new Map<string, RunningSums>();
      positions.forEach((at) => {
        const sums = sumsAt(groups, groupOf(page.live[at] as Operation, tree));
        const minor = minors[at];
        const code = codes[at];
        sums.count += 1;
        if (!minor || !code) return;
        const day = book && rateFor(book, code, page.live[at]?.date)?.date;
        addToPools(kinds[at] === 'income' ? sums.income : sums.expense, { minor, code }, day);
      });
      return groups;
    };
    const addWhole = perPage((page) => addUp(page, [...page.live.keys()]));
    const parts = new WeakMap<readonly number[], Groups>();
    return (page, positions) => {
      if (!positions) return addWhole(page);
      if (!parts.has(positions)) parts.set(positions, addUp(page, positions));
      return parts.get(positions) as Groups;
    };
  },
);

/** Gives the sums of a page, or of some positions in it. They are kept until the page, an account or a category changes. */
export function pageAdder(grouping: Grouping, ledger: Ledger, basis: RateBasis): Adder {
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
  const { positionsIn } = selectMatcher(ledger, filter);
  const addUp = pageAdder(grouping, ledger, basis);
  const groups = new Map<string, RunningSums>();
  const collect = (sums: Sums, key: string): unknown => addSums(sumsAt(groups, key), sums);
  for (const page of pagesIn(ledger, period)) addUp(page, positionsIn(page)).forEach(collect);
  return groups;
}
