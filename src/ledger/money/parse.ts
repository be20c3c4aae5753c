// Reads numbers as people type, paste and save them.
import { MAX_DECIMAL_PLACES, MAX_WHOLE_DIGITS } from '../limits';
import { refuse } from '../refusal';
import type { DecimalText } from './fraction';
import { currencyInfo, type CurrencyCode } from './iso4217';
import type { AmountText } from './money';

/** The mark that settles `1,250`: the locale's, or a file's. */
export type DecimalMark = '.' | ',';

const MAX_TYPED_LENGTH = 64;
// In threes, or in India's twos before a last three, with one kind of separator.
const GROUPED = /^[1-9]\d{0,2}([ .,])(?:\d{3}\1)*\d{3}$|^[1-9]\d?([ .,])(?:\d\d\2)+\d{3}$/;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
const ARABIC_POINT = '\u066b';

/** Arabic-Indic, Persian and full-width digits as 0 to 9. Each of those blocks starts on a multiple of 16. */
export function latinDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

function pointPosition(number: string, mark: DecimalMark): number {
  if (number.includes(ARABIC_POINT)) return number.indexOf(ARABIC_POINT);
  const last = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const found = number.charAt(last);
  const groups = last < 0 || number.indexOf(found) !== last || (found !== mark && EITHER_WAY.test(number));
  return groups ? number.length : last;
}

/** Any signed decimal, without leading or trailing zeros. */
function readNumber(typed: string, mark: DecimalMark): { sign: string; whole: string; decimals: string } {
  const trimmed = typed.trim();
  if (trimmed === '') refuse('problems.numberEmpty');
  if (trimmed.length > MAX_TYPED_LENGTH) refuse('problems.tooManyDigits', { max: MAX_WHOLE_DIGITS });
  const number = latinDigits(trimmed.replace(/^[-+\u2212\u2013]\s*/, '')).replace(/[\s'\u2019\u066c]/g, ' ');
  const point = pointPosition(number, mark);
  const before = number.slice(0, point);
  const after = number.slice(point + 1);
  if (before + after === '' || !/^\d*$/.test(after) || !(/^\d*$/.test(before) || GROUPED.test(before))) {
    refuse('problems.notANumber', { typed: trimmed });
  }
  const whole = before.replace(/\D/g, '').replace(/^0+/, '');
  const decimals = after.replace(/0+$/, '');
  if (whole.length > MAX_WHOLE_DIGITS) refuse('problems.tooManyDigits', { max: MAX_WHOLE_DIGITS });
  const negative = /^[-\u2212\u2013]/.test(trimmed) && whole + decimals !== '';
  return { sign: negative ? '-' : '', whole: whole || '0', decimals };
}

/** A rate, unit price or reading, of either sign. */
export function parseDecimal(typed: string, mark: DecimalMark): DecimalText {
  const { sign, whole, decimals } = readNumber(typed, mark);
  if (decimals.length > MAX_DECIMAL_PLACES) refuse('problems.tooManyPlaces', { max: MAX_DECIMAL_PLACES });
  return sign + whole + (decimals && `.${decimals}`);
}

/** An amount of either sign. The currency's own code or symbol may stand beside it; another currency's may not. */
export function parseAmount(typed: string, code: CurrencyCode, mark: DecimalMark): AmountText {
  const { symbol, decimals: places } = currencyInfo(code);
  const unit = [code, code.toLowerCase(), symbol].find((each) => typed.includes(each));
  const { sign, whole, decimals } = readNumber(unit ? typed.replace(unit, '  ') : typed, mark);
  if (decimals.length > places) {
    refuse(places === 0 ? 'problems.noDecimals' : 'problems.tooManyDecimals', { code, max: places });
  }
  return sign + whole + (places === 0 ? '' : `.${decimals.padEnd(places, '0')}`);
}

export function aboveZero(number: DecimalText): DecimalText {
  return number.startsWith('-') || !/[1-9]/.test(number) ? refuse('problems.notAboveZero') : number;
}

export function notNegative(number: DecimalText): DecimalText {
  return number.startsWith('-') ? refuse('problems.negative') : number;
}

/** A stored number as the text of a field, so that reading the field gives the same number back. */
export function asTyped(number: DecimalText, mark: DecimalMark): string {
  return number.replace('.', mark);
}
