// Conversion between currencies. A missing rate is never taken for 1: the result names what it left out.
import { createSelector } from 'reselect';
import { selectReferenceCode } from './currencies';
import type { Day } from './days';
import { dividedBy, fractionOf, plus, reciprocal, times, type Fraction } from './money/fraction';
import type { CurrencyCode } from './money/iso4217';
import { addTo, majorUnits, roundedMoney, type Minor, type Money } from './money/money';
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
  return day === undefined ? rates[0] : (rates.find((rate) => rate.date <= day) ?? rates[rates.length - 1]);
}

/** What one unit of the rate's currency is worth in its base. */
export function worthOf({ value, inverted }: Pick<Rate, 'value' | 'inverted'>): Fraction {
  return inverted ? reciprocal(fractionOf(value)) : fractionOf(value);
}

/** What one unit is worth in the reference currency. */
export function unitWorth(book: RateBook, code: CurrencyCode, day?: Day): Fraction | undefined {
  if (code === book.referenceCode) return fractionOf('1');
  const rate = rateFor(book, code, day);
  return rate && worthOf(rate);
}

/** The exact sum of amount × rate, rounded once. */
export function convert(
  book: RateBook,
  amounts: readonly DatedMoney[],
  to: CurrencyCode = book.referenceCode,
): Converted {
  const sums = new Map<string, Minor>();
  for (const { minor, code, day = '' } of amounts) addTo(sums, code + day, minor);

  let exact = fractionOf('0');
  const missing = new Set<CurrencyCode>();
  for (const [key, minor] of sums) {
    const code = key.slice(0, 3);
    const day = key.slice(3) || undefined;
    const amount = majorUnits({ minor, code });
    const source = unitWorth(book, code, day);
    const target = unitWorth(book, to, day);
    if (code === to) exact = plus(exact, amount);
    else if (source && target) exact = plus(exact, times(amount, dividedBy(source, target)));
    else if (!minor.isZero()) missing.add(source ? to : code);
  }
  return { total: roundedMoney(exact, to), missing: [...missing].sort() };
}
