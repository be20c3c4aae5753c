// Reads a file's amounts. What `1,250` means is settled by the other amounts in the file, or else by the user.
import { currencyInfo, type CurrencyCode } from '../money/iso4217';
import type { AmountText } from '../money/money';
import { aboveZero, latinDigits, parseAmount, parseDecimal, type DecimalMark } from '../money/parse';
import { mapInSlices, type Pace } from '../pace';
import { attempt, refuse } from '../refusal';
import { excerpt, readCell, type FileRow } from './columns';
import { answerTo, type Answers } from './questions';
import type { CsvFile } from './read';

/** The amount without its sign. */
export type AmountReader = (row: FileRow, column: 'amount' | 'targetAmount', code: CurrencyCode) => AmountText;

const MARKS: readonly DecimalMark[] = ['.', ','];

/** Without the sign and the currency around it. */
function bareNumber(cell: string): string {
  return /\d(.*\d)?/.exec(latinDigits(cell))?.[0] ?? '';
}

/** Accountants' brackets and a trailing minus, as a leading minus. */
function withLeadingSign(cell: string): string {
  return cell.replace(/^([^\d(]*)\(([^)]*)\)(\D*)$/, '-$1$2$3').replace(/^(.*\d)\s?-$/, '-$1');
}

export function isNegative(cell: string): boolean {
  return /^\D*[-\u2212\u2013]/.test(withLeadingSign(cell));
}

export function isSameNumber(a: string, b: string): boolean {
  const [first, second] = [bareNumber(a), bareNumber(b)];
  if (first === second) return true;
  const equalBy = (mark: DecimalMark): boolean => parseDecimal(first, mark) === parseDecimal(second, mark);
  return first[0] === second[0] && MARKS.some((mark) => attempt(() => equalBy(mark)));
}

function readsEitherWay(number: string): boolean {
  return /[.,]\d{3}$/.test(number) && attempt(() => parseDecimal(number, '.') !== parseDecimal(number, ',')) === true;
}

/** The decimal mark that a number's last separator speaks for. One that repeats groups thousands. */
function markSuggestedBy(number: string): DecimalMark | undefined {
  const at = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (at < 0) return undefined;
  const last = number.charAt(at);
  return (last === '.') === (number.indexOf(last) === at) ? '.' : ',';
}

export async function amountReader({ rows, delimiter }: CsvFile, answers: Answers, pace: Pace): Promise<AmountReader> {
  const shown = new Set<DecimalMark>();
  await mapInSlices(rows, pace, ({ amount, targetAmount }) => {
    for (const number of [bareNumber(amount), bareNumber(targetAmount)]) {
      const mark = markSuggestedBy(number);
      if (mark && !shown.has(mark) && !readsEitherWay(number)) shown.add(mark);
    }
  });
  const [settled] = shown.size === 1 ? shown : [];

  const markFor = (row: number, cell: string, code: CurrencyCode): DecimalMark => {
    const number = bareNumber(cell);
    const asExported = delimiter === ',' && number.includes('.') && currencyInfo(code).decimals === 3;
    if (asExported || !readsEitherWay(number)) return '.';
    const readings = MARKS.map((mark) => [mark, parseDecimal(number, mark)] as const);
    return answerTo<DecimalMark>({ about: 'decimalMark', row, cell: number, readings }, answers);
  };
  return (row, column, code) =>
    readCell(row, column, (cell) => {
      // A spreadsheet saves `1.23457E+11` as it shows it, without the remaining digits.
      if (/\de[-+]?\d/i.test(cell)) refuse('csv.exponent', { cell: excerpt(cell) });
      const amount = parseAmount(withLeadingSign(cell), code, settled ?? markFor(row.number, cell, code));
      return aboveZero(amount.replace('-', ''));
    });
}
