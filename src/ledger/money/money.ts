// Money: whole minor units that travel with their currency.
import bigInt, { type BigInteger } from 'big-integer';
import { fixedText, roundTo, scaled, type Fraction } from './fraction';
import { currencyInfo, type CurrencyCode } from './iso4217';

export type Minor = BigInteger;

export interface Money {
  readonly minor: Minor;
  readonly code: CurrencyCode;
}

/**
 * An amount as records and files hold it: major units with exactly the currency's decimals (`30.00`, `3260`),
 * so that its digits are the minor units.
 */
export type AmountText = string;

export const ZERO: Minor = bigInt.zero;

export function minorOf(amount: AmountText): Minor {
  return bigInt(amount.replace('.', ''));
}

export function moneyOf(amount: AmountText, code: CurrencyCode): Money {
  return { minor: minorOf(amount), code };
}

export function amountText({ minor, code }: Money): AmountText {
  return fixedText(minor, currencyInfo(code).decimals);
}

export function majorUnits({ minor, code }: Money): Fraction {
  return scaled(minor, currencyInfo(code).decimals);
}

export function roundedMoney(major: Fraction, code: CurrencyCode): Money {
  return { minor: roundTo(major, currencyInfo(code).decimals), code };
}

export function addTo<Key>(sums: Map<Key, Minor>, key: Key, minor: Minor): void {
  sums.set(key, sums.get(key)?.plus(minor) ?? minor);
}
