// Conversion between currencies. A missing rate is never taken for 1: the result names what it left out.
import { createSelector } from 'reselect';
import { selectReferenceCode } from './currencies';
import type { Day } from './days';
import { dividedBy, fractionOf, reciprocal, times, type Fraction } from './money/fraction';
import { currencyInfo, type CurrencyCode } from './money/iso4217';
import { majorUnits, type Minor, type Money } from './money/money';
import { roundedSum } from './money/roundedSum';
import { compareText } from './ordering';
import { alive, type Rate, type Tables } from './records';

export interface RateBook {
  readonly referenceCode: CurrencyCode;
  /** Each currency's rates against the reference, newest first. Rates against another base are not here. */
  readonly history: ReadonlyMap<CurrencyCode, readonly Rate[]>;
}

/** With a `day`, the amount converts at that day's rate; without, at the current one. */
export interface DatedMoney extends Money {
  readonly day?: Day;
}

export interface Converted {
  readonly total: Money;
  /** Currencies whose missing rate keeps something out of `total`. */
  readonly missing: readonly CurrencyCode[];
}

type RateTables = Pick<Tables, 'reference' | 'rates'>;

export const selectRateBook = createSelector(
  [(tables: RateTables) => selectReferenceCode(tables), (tables: RateTables) => tables.rates],
  (referenceCode, rates): RateBook => {
    const history = new Map<CurrencyCode, Rate[]>();
    for (const rate of alive(rates).sort((a, b) => compareText(b.date, a.date))) {
      if (rate.baseCode !== referenceCode) continue;
      if (!history.get(rate.currencyCode)?.push(rate)) history.set(rate.currencyCode, [rate]);
    }
    return { referenceCode, history };
  },
);

/** The newest rate or, for a day, the newest on or before it, else the oldest known. */
export function rateFor(book: RateBook, code: CurrencyCode, day?: Day): Rate | undefined {
  const rates = book.history.get(code) ?? [];
  if (day === undefined) return rates[0];
  let newer = 0;
  let older = rates.length - 1;
  while (newer < older) {
    const middle = (newer + older) >> 1;
    if ((rates[middle] as Rate).date <= day) older = middle;
    else newer = middle + 1;
  }
  return rates[newer];
}

const ONE = fractionOf('1');
const worths = new WeakMap<object, Fraction>();

/** What one unit of the rate's currency is worth in its base. */
export function worthOf(rate: Pick<Rate, 'value' | 'inverted'>): Fraction {
  let worth = worths.get(rate);
  if (!worth) {
    worth = rate.inverted ? reciprocal(fractionOf(rate.value)) : fractionOf(rate.value);
    worths.set(rate, worth);
  }
  return worth;
}

/** What one unit is worth in the reference currency. */
export function unitWorth(book: RateBook, code: CurrencyCode, day?: Day): Fraction | undefined {
  if (code === book.referenceCode) return ONE;
  const rate = rateFor(book, code, day);
  return rate && worthOf(rate);
}

/** The running sum of one currency and day. Whole numbers add far quicker than the fractions that they convert to. */
export interface Pool extends DatedMoney {
  minor: Minor;
}

/** Days come in order, so a day's pool is among the last few. Starting a second for it would only cost time. */
const RECENT_POOLS = 16;

export function addToPools(pools: Pool[], { minor, code }: Money, day: Day | undefined): void {
  for (let at = day ? Math.max(0, pools.length - RECENT_POOLS) : 0; at < pools.length; at++) {
    const pool = pools[at] as Pool;
    if (pool.code === code && pool.day === day) {
      pool.minor = pool.minor.plus(minor);
      return;
    }
  }
  pools.push({ minor, code, day });
}

/** The exact sum of amount × rate, rounded once. */
export function convert(
  book: RateBook,
  amounts: readonly DatedMoney[],
  to: CurrencyCode = book.referenceCode,
): Converted {
  const terms: Fraction[] = [];
  const missing = new Set<CurrencyCode>();
  const pools: Pool[] = [];
  amounts.forEach((amount) => addToPools(pools, amount, amount.day));
  for (const amount of pools) {
    const { minor, code, day } = amount;
    if (minor.isZero()) continue;
    const source = code === to ? ONE : unitWorth(book, code, day);
    const target = code === to ? ONE : unitWorth(book, to, day);
    if (source && target) terms.push(times(majorUnits(amount), target === ONE ? source : dividedBy(source, target)));
    else missing.add(source ? to : code);
  }
  return { total: { minor: roundedSum(terms, currencyInfo(to).decimals), code: to }, missing: [...missing].sort() };
}
