// Rates as people say them, and the rate that two amounts imply.
import { selectAccountsById } from './accounts';
import { convert, selectRateBook, unitWorth, worthOf } from './conversion';
import type { Ledger } from './ledger';
import { MAX_DECIMAL_PLACES } from './limits';
import {
  compareFractions,
  decimalText,
  dividedBy,
  fractionOf,
  reciprocal,
  type DecimalText,
  type Fraction,
} from './money/fraction';
import type { CurrencyCode } from './money/iso4217';
import { majorUnits, moneyOf, type Money } from './money/money';
import type { Operation, Rate } from './records';

/** 1 `unit` = `value` `worth`. */
export interface Quote {
  readonly unit: CurrencyCode;
  readonly value: DecimalText;
  readonly worth: CurrencyCode;
}

/** A rate without its date and stamps. */
export type RateTerms = Pick<Rate, 'currencyCode' | 'baseCode' | 'value' | 'inverted'>;

/** As many as banks quote. */
const QUOTED_DIGITS = 6;

export function quoteOf({ currencyCode, baseCode, value, inverted }: RateTerms): Quote {
  return inverted ? { unit: baseCode, value, worth: currencyCode } : { unit: currencyCode, value, worth: baseCode };
}

function wholeDigits({ top, bottom }: Fraction): number {
  return top.divide(bottom).toString().length;
}

/** A worth to `digits` significant digits, in the direction where it is at least 1 and so has no leading zeros. */
export function roundedRate(worth: Fraction, digits: number = QUOTED_DIGITS): Pick<Rate, 'value' | 'inverted'> {
  const inverted = worth.top.lesser(worth.bottom);
  const size = inverted ? reciprocal(worth) : worth;
  return { value: decimalText(size, Math.max(0, digits - wholeDigits(size))), inverted };
}

/** A rate's value read the other way round, to about as many digits as a quote has. */
export function oppositeValue(value: DecimalText): DecimalText {
  const rate = fractionOf(value);
  if (rate.top.lesser(rate.bottom)) return roundedRate(rate).value;
  return decimalText(reciprocal(rate), Math.min(QUOTED_DIGITS - 1 + wholeDigits(rate), MAX_DECIMAL_PLACES));
}

function impliedTerms(amount: Money, inBase: Money): RateTerms {
  const worth = dividedBy(majorUnits(inBase), majorUnits(amount));
  return { currencyCode: amount.code, baseCode: inBase.code, ...roundedRate(worth) };
}

/** None within one currency, or unless both amounts are above zero. */
export function impliedQuote(from: Money, to: Money): Quote | undefined {
  if (from.code === to.code || !from.minor.isPositive() || !to.minor.isPositive()) return undefined;
  return quoteOf(impliedTerms(from, to));
}

/** The rate of a transfer to or from the reference currency, unless the rate known for its day explains it. */
export function newRateIn(operation: Operation, ledger: Ledger): RateTerms | undefined {
  const source = selectAccountsById(ledger).get(operation.accountId);
  const target = selectAccountsById(ledger).get(operation.targetAccountId ?? '');
  if (!source || !target || !operation.targetAmount) return undefined;

  const book = selectRateBook(ledger);
  const sides = [moneyOf(operation.amount, source.currencyCode), moneyOf(operation.targetAmount, target.currencyCode)];
  const home = sides.find(({ code }) => code === book.referenceCode);
  const foreign = sides.find(({ code }) => code !== book.referenceCode);
  if (!home || !foreign) return undefined;

  // Amounts are compared, not rates: an amount rounded to the cent implies a rate a hair off the one that made it.
  const explains = (from: Money, to: Money): boolean =>
    convert(book, [{ ...from, day: operation.date }], to.code).total.minor.equals(to.minor);
  if (explains(home, foreign) || explains(foreign, home)) return undefined;

  const terms = impliedTerms(foreign, home);
  const known = unitWorth(book, foreign.code, operation.date);
  return known && compareFractions(known, worthOf(terms)) === 0 ? undefined : terms;
}
