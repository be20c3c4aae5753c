// Rounds the sum of many fractions exactly, without their common denominator, which can have thousands of digits.
import bigInt, { type BigInteger } from 'big-integer';
import { plus, roundTo, type Fraction } from './fraction';

const GRAIN = bigInt(10).pow(24);

/**
 * The sum in units of 10^-`places`, half away from zero. Cutting each term to 24 places pins the sum between two
 * bounds. Only where those round apart, as on an exact half, are the fractions themselves added.
 */
export function roundedSum(terms: readonly Fraction[], places: number): BigInteger {
  let grains = bigInt.zero;
  let cuts = 0;
  for (const { top, bottom } of terms) {
    const { quotient, remainder } = top.times(GRAIN).divmod(bottom);
    grains = grains.plus(quotient);
    if (!remainder.isZero()) cuts += 1;
  }
  const least = roundTo({ top: grains.minus(cuts), bottom: GRAIN }, places);
  const most = roundTo({ top: grains.plus(cuts), bottom: GRAIN }, places);
  return least.equals(most) ? least : roundTo(terms.reduce(plus), places);
}
