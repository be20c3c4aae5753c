// Search: every word must be in the note, the category's or an account's name, or begin one of the amounts.
import { perPage } from '../ledger';
import { latinDigits } from '../money/parse';
import type { Operation } from '../records';
import { fold } from '../text';
import { positionsWhere, type Criteria, type Criterion } from './criteria';

/** The notes of a run of operations as one text, which is far quicker to search than each by itself. */
export interface FoldedNotes {
  readonly text: string;
  /** Where each note starts. */
  readonly starts: readonly number[];
}

/** Gives the positions of the matches in a run of operations, in order. */
type Search = (operations: readonly Operation[], notes: FoldedNotes) => number[];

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

export const foldedNotes = perPage((page) => foldNotes(page.live));

/** Leaps from hit to hit, so the operations between are never looked at. */
function notesWith(word: string, { text, starts }: FoldedNotes): number[] {
  const positions: number[] = [];
  let next = 1;
  for (let hit = text.indexOf(word); hit >= 0; hit = text.indexOf(word, starts[next] ?? text.length)) {
    while (next < starts.length && (starts[next] as number) <= hit) next += 1;
    positions.push(next - 1);
  }
  return positions;
}

/** Tells whether ordered `positions` hold one. It only moves forward, so ask in order. */
function among(positions: readonly number[]): (at: number) => boolean {
  let next = 0;
  return (at) => {
    while (next < positions.length && (positions[next] as number) < at) next += 1;
    return positions[next] === at;
  };
}

function byWord(word: string, { byAccount, byCategory }: Criteria): Search {
  const named = ({ name }: { name: string }): boolean => fold(name).includes(word);
  const [category, account, amount] = [byCategory(named), byAccount(named), byAmount(word)];
  if (!category && !account && !amount) return (_, notes) => notesWith(word, notes);
  return (operations, notes) => {
    const inNote = among(notesWith(word, notes));
    return positionsWhere(
      operations,
      (each, at) => inNote(at) || category?.(each) || account?.(each) || amount?.(each),
    );
  };
}

function both(first: Search, second: Search): Search {
  return (operations, notes) => first(operations, notes).filter(among(second(operations, notes)));
}

/** Undefined where nothing is typed. */
export function compileSearch(typed: string, criteria: Criteria): Search | undefined {
  const searches = [...new Set(fold(typed).match(WORD))].map((word) => byWord(word, criteria));
  return searches.length > 0 ? searches.reduce(both) : undefined;
}
