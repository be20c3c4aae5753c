// Splits what was said into an amount, a category and a note.
import type { Category } from '../records';
import { firstAmount, type AmountStyle } from './amount';
import { tokensOf, type Token } from './tokens';
import { vocabularyOf, type Vocabulary } from './vocabulary';

export interface Hearing extends AmountStyle {
  readonly language: string;
  /** A later list is searched only where the earlier ones hold no match. */
  readonly categories: readonly (readonly Category[])[];
}

export interface Heard {
  readonly amount?: string;
  /** The symbol of the currency named with the amount. */
  readonly currency?: string;
  readonly category?: Category;
  readonly note: string;
}

interface Named {
  readonly category: Category;
  readonly tokens: readonly Token[];
}

/** The name with the most words wins, then the one said first. "&" is spoken as "and", so neither counts. */
function namedCategory(
  tokens: readonly Token[],
  categories: readonly Category[],
  vocabulary: Vocabulary,
): Named | undefined {
  const words = tokens.filter(({ role }) => role !== 'and');
  const [best] = categories
    .flatMap((category) => {
      const name = tokensOf(category.name, vocabulary).filter(({ role }) => role !== 'and');
      // A name that is only a number would take the amount.
      if (name.every(({ text, adds }) => adds !== undefined || /\d/.test(text))) return [];
      const at = words.findIndex((_, from) => name.every(({ text }, step) => words[from + step]?.text === text));
      return at < 0 ? [] : { category, at, said: words.slice(at, at + name.length) };
    })
    .sort((a, b) => b.said.length - a.said.length || a.at - b.at);
  if (!best) return undefined;
  const places = best.said.map((token) => tokens.indexOf(token));
  return { category: best.category, tokens: tokens.slice(Math.min(...places), Math.max(...places) + 1) };
}

function blanked(text: string, tokens: readonly Token[] = []): string {
  const { start = 0 } = tokens[0] ?? {};
  const { end = 0 } = tokens[tokens.length - 1] ?? {};
  return text.slice(0, start).padEnd(end) + text.slice(end);
}

export function parseTranscript(transcript: string, hearing: Hearing): Heard {
  const vocabulary = vocabularyOf(hearing.language);
  const tokens = tokensOf(transcript, vocabulary);
  const named = hearing.categories.map((list) => namedCategory(tokens, list, vocabulary)).find(Boolean);
  // The name's tokens stay as gaps, so that numbers on either side of it do not join.
  const rest = tokens.map((token) =>
    named?.tokens.includes(token) ? { text: '', start: token.start, end: token.end } : token,
  );
  const amount = firstAmount(rest, hearing);
  return {
    amount: amount?.number,
    currency: amount?.tokens.find(({ currency }) => currency)?.currency,
    category: named?.category,
    note: blanked(blanked(transcript, named?.tokens), amount?.tokens)
      .replace(/\s+/g, ' ')
      .replace(/ [.,;:]+(?= |$)/g, '')
      .replace(/^[ .,;:!?-]+|[ ,;:-]+$/g, ''),
  };
}
