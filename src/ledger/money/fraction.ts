// Exact fractions: rates, unit prices, readings and anything on its way to being rounded once.
import bigInt, { type BigInteger } from 'big-integer';
import { MAX_DECIMAL_PLACES } from '../limits';

/** An exact decimal with a dot and no grouping, such as `-0.0062`. */
export type DecimalText = string;

export interface Fraction {
  readonly top: BigInteger;
  /** Always positive. */
  readonly bottom: BigInteger;
}

const powersOfTen: BigInteger[] = [];

function tenTo(power: number): BigInteger {
  return (powersOfTen[power] ??= bigInt(10).pow(power));
}

/** `units` ÷ 10^`places`. */
export function scaled(units: BigInteger, places: number): Fraction {
  return { top: units, bottom: tenTo(places) };
}

export function fractionOf(text: DecimalText): Fraction {
  const [whole = '', decimals = ''] = text.split('.');
  return scaled(bigInt(whole + decimals), decimals.length);
}

export function plus(a: Fraction, b: Fraction): Fraction {
  const shared = bigInt.gcd(a.bottom, b.bottom);
  const forA = b.bottom.divide(shared);
  return { top: a.top.times(forA).plus(b.top.times(a.bottom.divide(shared))), bottom: a.bottom.times(forA) };
}

export function minus(a: Fraction, b: Fraction): Fraction {
  return plus(a, { top: b.top.negate(), bottom: b.bottom });
}

export function times(a: Fraction, b: Fraction): Fraction {
  return { top: a.top.times(b.top), bottom: a.bottom.times(b.bottom) };
}

export function reciprocal({ top, bottom }: Fraction): Fraction {
  if (top.isZero()) throw new RangeError('Division by zero');
  return { top: top.isNegative() ? bottom.negate() : bottom, bottom: top.abs() };
}

export function dividedBy(a: Fraction, b: Fraction): Fraction {
  return times(a, reciprocal(b));
}

export function compareFractions(a: Fraction, b: Fraction): number {
  return a.top.times(b.bottom).compare(b.top.times(a.bottom));
}

/** The value in units of 10^-`places`, rounded half away from zero. */
export function roundTo({ top, bottom }: Fraction, places: number): BigInteger {
  const units = top.times(tenTo(places));
  const twice = units.plus(units);
  // Division cuts towards zero, so half a unit is first added away from it.
  return (top.isNegative() ? twice.minus(bottom) : twice.plus(bottom)).divide(bottom.plus(bottom));
}

/** `units` ÷ 10^`places`, written with exactly that many places. */
export function fixedText(units: BigInteger, places: number): DecimalText {
  const digits = units
    .abs()
    .toString()
    .padStart(places + 1, '0');
  const sign = units.isNegative() ? '-' : '';
  return places === 0 ? sign + digits : `${sign}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** The value rounded to at most `places`, without trailing zeros. */
export function decimalText(value: Fraction, places: number = MAX_DECIMAL_PLACES): DecimalText {
  const text = fixedText(roundTo(value, places), places);
  return places === 0 ? text : text.replace(/\.?0+$/, '');
}
