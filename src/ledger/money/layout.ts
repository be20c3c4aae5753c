// Lays numbers and money out from their digits. Intl cannot: on Hermes it drops digits of long amounts.
import type { DecimalText } from './fraction';
import { amountText, type Money } from './money';
import type { DecimalMark } from './parse';

export interface NumberStyle {
  readonly decimalMark: DecimalMark;
  readonly groupMark: string;
  /** 12,34,567 rather than 1,234,567. */
  readonly indianGroups: boolean;
  readonly symbolFirst: boolean;
}

const NO_BREAK_SPACE = '\u00a0';

export function layOutNumber(number: DecimalText, style: NumberStyle): string {
  const [whole = '', decimals] = number.split('.');
  const gaps = style.indianGroups ? /\B(?=(\d\d)*\d{3}$)/g : /\B(?=(\d{3})+$)/g;
  return whole.replace(gaps, style.groupMark) + (decimals === undefined ? '' : style.decimalMark + decimals);
}

/** `signed` puts a plus before a gain. A loss always has its minus. */
export function layOutMoney({ minor, code }: Money, symbol: string, style: NumberStyle, signed = false): string {
  const digits = layOutNumber(amountText({ minor: minor.abs(), code }), style);
  const sign = minor.isNegative() ? '-' : signed && minor.isPositive() ? '+' : '';
  if (!style.symbolFirst) return sign + digits + NO_BREAK_SPACE + symbol;
  return sign + symbol + (/[$£¥\u20a0-\u20cf]$/.test(symbol) ? '' : NO_BREAK_SPACE) + digits;
}
