// The count, income and spending of what a filter matches, in the reference currency.
import { weakMapMemoize } from 'reselect';
import { convert, selectRateBook, type RateBook } from '../conversion';
import type { Day } from '../days';
import type { Ledger } from '../ledger';
import type { CurrencyCode } from '../money/iso4217';
import type { Money } from '../money/money';
import type { OperationFilter } from './filter';
import { joinSums, sumsBy, type Sums } from './sums';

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

/** Every currency that any of the figures leaves out. */
export function missingFrom(figures: readonly Pick<Totals, 'missing'>[]): CurrencyCode[] {
  const codes = new Set<CurrencyCode>();
  figures.forEach(({ missing }) => missing.forEach((code) => codes.add(code)));
  return [...codes].sort();
}

export function totalsOf(book: RateBook, { count, income, expense }: Sums): Totals {
  const earned = convert(book, income);
  const spent = convert(book, expense);
  const signed = income.concat(expense.map(({ minor, code, day }) => ({ minor: minor.negate(), code, day })));
  const missing = missingFrom([earned, spent]);
  return {
    count,
    income: earned.total,
    spending: spent.total,
    net: convert(book, signed).total,
    included: [...new Set(signed.map(({ code }) => code))].filter((code) => !missing.includes(code)),
    missing,
  };
}

/** At current rates, over all matches or those of one day. Undefined until all that could count has loaded. */
export const selectTotals = weakMapMemoize((ledger: Ledger, filter: OperationFilter, day?: Day): Totals | undefined => {
  const groups = day
    ? sumsBy('day', ledger, filter, 'current', { from: day, to: day })
    : sumsBy('nothing', ledger, filter, 'current');
  return groups && totalsOf(selectRateBook(ledger), groups.get(day ?? '') ?? joinSums([]));
});

/** Whether a rate went into the figures. */
export function usesRates({ included, net }: Totals): boolean {
  return included.some((code) => code !== net.code);
}
