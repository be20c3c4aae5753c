// Cuts a transcript into numbers, words and currency signs, each with its place in the text.
import { currencyInfo, isCurrencyCode } from '../money/iso4217';
import { latinDigits } from '../money/parse';
import { plainWord, type Meaning, type Vocabulary } from './vocabulary';

export interface Token extends Meaning {
  readonly text: string;
  readonly start: number;
  readonly end: number;
}

// A word such as "2nd" or "PS5", digits grouped by spaces, digits with their marks, a word, or a currency sign.
const TOKEN =
  /\d+(?:st|nd|rd|th)\b|[A-Za-z]{1,2}\d(?![.,]?\d)|[1-9]\d{0,2}(?:\s\d{3})+(?!\d)(?:[.,]\d+)?|(?:(?<![\p{L}.])\.)?\d+(?:[.,:'’\u066b\u066c]\d+)*|[\p{L}\p{M}]+|\p{Sc}/gu;

function signMeaning(written: string): Meaning {
  if (/^\d{1,3}$/.test(written)) return { adds: Number(written) };
  if (written === '¢') return { role: 'cent' };
  if (isCurrencyCode(written)) return { currency: currencyInfo(written).symbol };
  return /\p{Sc}/u.test(written) ? { currency: written } : {};
}

export function tokensOf(transcript: string, vocabulary: Vocabulary): Token[] {
  return [...latinDigits(transcript).matchAll(TOKEN)].flatMap(({ 0: written, index: start }) => {
    const word = plainWord(written);
    // German writes a whole number as one word.
    const parts = word.split(/(hundert|tausend)(?:und)?/).filter(Boolean);
    return (parts.every((part) => vocabulary.has(part)) ? parts : [word]).map((text) => ({
      ...(vocabulary.get(text) ?? signMeaning(written)),
      text,
      start,
      end: start + written.length,
    }));
  });
}
