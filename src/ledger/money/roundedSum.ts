// Rounds the sum of many fractions exactly, without their common denominator, which can have thousands of digits.
import bigInt, { type BigInteger } from 'big-integer';
import { plus, roundTo, type Fraction } from './fraction';

const GRAIN = bigInt(10).pow(24);
/** Up to this many denominators, their product is small enough to be the quickest way. */
const FEW_TERMS = 8;
const NOTHING: Fraction = { top: bigInt.zero, bottom: bigInt.one };

function plusUnreduced(a: Fraction, b: Fraction): Fraction {
  return a === NOTHING
    ? b
    : { top: a.top.times(b.bottom).plus(b.top.times(a.bottom)), bottom: a.bottom.times(b.bottom) };
}

/**
 * The sum in units of 10^-`places`, half away from zero. Cutting each term to 24 places pins the sum between two
 * bounds. Only where those round apart, as on an exact half, are the fractions themselves added.
 */
export function roundedSum(terms: readonly Fraction[], places: number): BigInteger {
  if (terms.length <= FEW_TERMS) return roundTo(terms.reduce(plusUnreduced, NOTHING), places);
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
