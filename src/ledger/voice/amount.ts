// Finds the first amount among spoken tokens. Words count in small whole numbers and decimals stay text, so it is exact.
import { parseDecimal, type DecimalMark } from '../money/parse';
import { attempt } from '../refusal';
import type { Token } from './tokens';

/** A number with a dot for its decimals, and the index of the token after it. */
interface Read {
  readonly number: string;
  readonly next: number;
}

export interface SpokenAmount {
  readonly number: string;
  /** The tokens that said it, its currency among them. */
  readonly tokens: readonly Token[];
}

export interface AmountStyle {
  readonly mark: DecimalMark;
  /** Of the currency. Without any, "twelve fifty" is 1250. */
  readonly decimals: number;
}

/** What makes "a" a number: "a hundred" and "a dollar", but not "a $5 coffee" or "a grand piano". */
function isCountable(token: Token | undefined): boolean {
  return !!token && (token.currency ? token.text !== token.currency : !!token.multiplies && !token.role);
}

/** "two hundred and five", "a thousand", "2 thousand 500". */
function readWhole(tokens: readonly Token[], from: number): Read | undefined {
  let [total, group, room, scale, next] = [0, 0, 1000, Infinity, from];
  for (; next < tokens.length; next++) {
    const [{ adds, multiplies, role, text = '' } = {}, following] = tokens.slice(next, next + 2);
    const counts = role === 'article' && isCountable(following) ? 1 : adds;
    if (counts !== undefined && counts < room && (next === from || !text.startsWith('0'))) {
      group += counts;
      // Digits are a finished number, where "twenty" may still take a "five".
      room = /\d/.test(text) || counts < 20 || counts % 10 > 0 ? 0 : counts < 100 ? 10 : 100;
    } else if (multiplies === 100 && group < 100) {
      [group, room] = [(group || 1) * 100, 100];
    } else if (multiplies && multiplies > 100 && multiplies < scale && (next > from || role !== 'suffix')) {
      [total, group, room, scale] = [total + (group || 1) * multiplies, 0, 1000, multiplies];
    } else if (!(role === 'and' && next > from && room >= 100 && (following?.adds ?? room) < room)) break;
  }
  return next > from ? { number: String(total + group), next } : undefined;
}

/** "2.5 thousand", "two point three million". */
function withMultiplier(tokens: readonly Token[], read: Read): Read {
  const zeros = String(tokens[read.next]?.multiplies ?? 1).length - 1;
  if (zeros === 0) return read;
  const [whole, decimals = ''] = read.number.split('.');
  const shifted = [whole + decimals.slice(0, zeros).padEnd(zeros, '0'), decimals.slice(zeros)];
  return { number: shifted.filter(Boolean).join('.'), next: read.next + 1 };
}

function readDigits(tokens: readonly Token[], from: number, mark: DecimalMark): Read | undefined {
  const { text = '', digits = text } = tokens[from] ?? {};
  const number = attempt(() => parseDecimal(digits, mark));
  return number ? withMultiplier(tokens, { number, next: from + 1 }) : undefined;
}

/** Up to `most` digits, as in "fifty", "oh five" or "seven five". */
function readDecimals(tokens: readonly Token[], from: number, most: number): Read {
  let read: Read = { number: '', next: from };
  const unscaled = tokens.map((token) => ({ ...token, multiplies: undefined }));
  while (read.number.length < most) {
    const { text = '', role, adds } = tokens[read.next] ?? {};
    const literal = /^\d+$/.test(text) ? text : (role === 'nought' || adds === 0) && '0';
    const more = literal ? { number: literal, next: read.next + 1 } : readWhole(unscaled, read.next);
    if (!more) break;
    read = { number: read.number + more.number, next: more.next };
  }
  return read;
}

/** What may follow a whole number: "point five", "cents", "fifty", "dollars and five cents". */
function withDecimals(tokens: readonly Token[], whole: Read, pairMark: string): Read {
  const { number, next } = whole;
  if (tokens[next]?.role === 'cent') return { number: number.padStart(3, '0').replace(/\d\d$/, '.$&'), next: next + 1 };
  if (tokens[next]?.role === 'point') {
    const decimals = readDecimals(tokens, next + 1, 4);
    return decimals.number ? withMultiplier(tokens, { ...decimals, number: `${number}.${decimals.number}` }) : whole;
  }
  const named = !!tokens[next]?.currency || tokens[next]?.role === 'clock';
  const joined = tokens[next + Number(named)]?.role === 'and';
  const cents = readDecimals(tokens, next + Number(named) + Number(joined), 2);
  if (!/^\d\d?$/.test(cents.number)) return whole;
  if (tokens[cents.next]?.role === 'cent')
    return { number: `${number}.${cents.number.padStart(2, '0')}`, next: cents.next + 1 };
  // A lone digit is more often a count, as in "twelve dollars two coffees", unless nothing follows it.
  const isCents = cents.number.length === 2 || (named && cents.next === tokens.length);
  if (!isCents || joined || (named && !pairMark)) return whole;
  return { ...cents, number: number + pairMark + cents.number.padStart(2, '0') };
}

function readAmount(tokens: readonly Token[], from: number, { mark, decimals }: AmountStyle): Read | undefined {
  const pairMark = decimals > 0 ? '.' : '';
  const text = tokens[from]?.text ?? '';
  // A recogniser takes "one thirty" for a time of day.
  if (/^\d\d?:\d\d$/.test(text)) return { number: text.replace(':00', '').replace(':', pairMark), next: from + 1 };
  const read = readWhole(tokens, from) ?? readDigits(tokens, from, mark);
  return read && !read.number.includes('.') ? withDecimals(tokens, read, pairMark) : read;
}

export function firstAmount(tokens: readonly Token[], style: AmountStyle): SpokenAmount | undefined {
  for (let from = 0; from < tokens.length; from++) {
    const read = readAmount(tokens, from, style);
    const number = read && attempt(() => parseDecimal(read.number, '.'));
    if (!number) continue;
    const first = tokens[from - 1]?.currency ? from - 1 : from;
    return {
      number: number.replace(/\.\d+$/, (decimals) => decimals.padEnd(style.decimals + 1, '0')),
      tokens: tokens.slice(first, tokens[read.next]?.currency ? read.next + 1 : read.next),
    };
  }
  return undefined;
}
