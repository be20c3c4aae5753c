// Sums typed on the keypad, such as `12.40 + 3 × 2.10`: worked out exactly and rounded once.
import { refuse } from '../refusal';
import { dividedBy, fractionOf, minus, plus, times, type Fraction } from './fraction';
import type { CurrencyCode } from './iso4217';
import { amountText, roundedMoney, type AmountText } from './money';
import { parseAmount, parseDecimal, type DecimalMark } from './parse';

type Operator = '÷' | '×' | '−' | '+';

const MAX_SUM_LENGTH = 200;
const TRAILING_OPERATOR = /\s*[÷×−+]\s*$/;

/** With the keypad's signs for a keyboard's, and without an operator that still waits for its number. */
function tidied(typed: string): string {
  return typed
    .replace(/\*/g, '×')
    .replace(/\//g, '÷')
    .replace(/[-\u2013]/g, '−')
    .replace(TRAILING_OPERATOR, '')
    .trim();
}

function isSum(typed: string): boolean {
  return /[\d\u0660-\u06f9].*[÷×−+]/.test(tidied(typed));
}

function product(term: string, code: CurrencyCode, mark: DecimalMark): Fraction {
  const [first = '', ...rest] = term.split(/(?=[÷×])/);
  // What is added or taken away is an amount. A factor, such as litres or a tax rate, may be finer.
  if (rest.length === 0) return fractionOf(parseAmount(first, code, mark));
  return rest.reduce(
    (result, step) => {
      const factor = fractionOf(parseDecimal(step.slice(1), mark));
      if (step.startsWith('×')) return times(result, factor);
      return factor.top.isZero() ? refuse('problems.dividedByZero') : dividedBy(result, factor);
    },
    fractionOf(parseDecimal(first, mark)),
  );
}

/** An amount, or the result of a sum. */
export function calculateAmount(typed: string, code: CurrencyCode, mark: DecimalMark): AmountText {
  if (typed.length > MAX_SUM_LENGTH) refuse('problems.tooLong', { max: MAX_SUM_LENGTH });
  if (!isSum(typed)) return parseAmount(typed.replace(TRAILING_OPERATOR, ''), code, mark);
  const terms = tidied(typed)
    .replace(/^(?![−+])/, '+')
    .split(/(?=[−+])/);
  const result = terms.reduce(
    (total, term) => (term.startsWith('+') ? plus : minus)(total, product(term.slice(1), code, mark)),
    fractionOf('0'),
  );
  return parseAmount(amountText(roundedMoney(result, code)), code, '.');
}

/** Digits, the decimal mark, an operator, or one of the two erasers. */
export type Key = `${number}` | DecimalMark | Operator | 'erase' | 'clear';

/** The text after a key. With `replacing`, a number starts afresh, as it does over selected text. */
export function afterKey(typed: string, key: Key, replacing: boolean): string {
  if (key === 'clear') return '';
  if (key === 'erase') return TRAILING_OPERATOR.test(typed) ? typed.replace(TRAILING_OPERATOR, '') : typed.slice(0, -1);
  if (TRAILING_OPERATOR.test(key)) return typed && `${typed.replace(TRAILING_OPERATOR, '')} ${key} `;
  const kept = replacing ? '' : typed;
  if (key !== '.' && key !== ',') return kept + key;
  const number = kept.split(/[÷×−+]\s*/).pop() ?? '';
  return number.includes(key) ? kept : kept + (number ? key : `0${key}`);
}
