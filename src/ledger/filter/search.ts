// Search: every word must be in the note, the category's or an account's name, or begin one of the amounts.
import { latinDigits } from '../money/parse';
import type { Operation } from '../records';
import { fold } from '../text';
import type { Criteria, Criterion } from './criteria';

/** The notes of a run of operations as one text, which is far quicker to search than each by itself. */
export interface FoldedNotes {
  readonly text: string;
  /** Where each note starts. */
  readonly starts: readonly number[];
}

/** Gives the test for one run of operations, which must be asked about them in their order. */
type Search = (notes: FoldedNotes) => (operation: Operation, at: number) => boolean;

// An amount is one word, also with spaces between its groups and before its symbol.
const WORD = /[-+]?\d[\d.,]*(?:\s\d{3}(?:[.,]\d*)?)*(?:\s[$£¥\u20a0-\u20cf])?(?!\S)|\S+/g;
const SIGNS_AND_GAPS = /^[-+\u2212]|[\s'\u2019\u066c$£¥\u20a0-\u20cf]/g;

/** How a stored amount may begin. Unlike a field, a search is half typed, and `1,250` finds both of its readings. */
function amountStarts(word: string): string[] {
  const number = latinDigits(word)
    .replace(SIGNS_AND_GAPS, '')
    .replace(/[,\u066b]/g, '.');
  if (!/^\.?\d[\d.]*$/.test(number)) return [];
  const withPoint = number.replace(/\.(?=.*\.)/g, '').replace(/^\./, '0.');
  return /^\d{1,3}(\.\d{2,3})*\.\d{3}$/.test(number) ? [withPoint, number.replace(/\./g, '')] : [withPoint];
}

function byAmount(word: string): Criterion | undefined {
  const [start, otherStart] = amountStarts(word);
  if (!start) return undefined;
  const begins = (amount: string | undefined): boolean =>
    amount !== undefined && (amount.startsWith(start) || (otherStart !== undefined && amount.startsWith(otherStart)));
  return ({ amount, targetAmount, originalAmount }) => begins(amount) || begins(targetAmount) || begins(originalAmount);
}

export function foldNotes(operations: readonly Operation[]): FoldedNotes {
  const notes = operations.map(({ note }) => fold(note));
  const starts: number[] = [];
  let length = 0;
  for (const note of notes) {
    starts.push(length);
    length += note.length + 1;
  }
  return { text: notes.join('\n'), starts };
}

function byWord(word: string, { byAccount, byCategory }: Criteria): Search {
  const named = ({ name }: { name: string }): boolean => fold(name).includes(word);
  const [category, account, amount] = [byCategory(named), byAccount(named), byAmount(word)];
  return ({ text, starts }) => {
    let hit = text.indexOf(word);
    return (operation, at) => {
      const start = starts[at] ?? 0;
      if (hit >= 0 && hit < start) hit = text.indexOf(word, start);
      const inNote = hit >= 0 && hit < (starts[at + 1] ?? text.length);
      return inNote || category?.(operation) || account?.(operation) || amount?.(operation) || false;
    };
  };
}

function both(first: Search, second: Search): Search {
  return (notes) => {
    const [one, other] = [first(notes), second(notes)];
    return (operation, at) => one(operation, at) && other(operation, at);
  };
}

/** Undefined where nothing is typed. */
export function compileSearch(typed: string, criteria: Criteria): Search | undefined {
  const searches = [...new Set(fold(typed).match(WORD))].map((word) => byWord(word, criteria));
  return searches.length > 0 ? searches.reduce(both) : undefined;
}
