// Search: every word must be in the note, the category's or an account's name, or begin one of the amounts.
import { latinDigits } from '../money/parse';
import type { Operation } from '../records';
import { fold } from '../text';
import type { Criteria, Criterion } from './criteria';

/** It takes the note already folded, since callers cache that. */
export type SearchTest = (operation: Operation, foldedNote: string) => boolean;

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

function byWord(word: string, { byAccount, byCategory }: Criteria): SearchTest {
  const named = ({ name }: { name: string }): boolean => fold(name).includes(word);
  const [category, account, amount] = [byCategory(named), byAccount(named), byAmount(word)];
  return (operation, note) =>
    note.includes(word) || category?.(operation) || account?.(operation) || amount?.(operation) || false;
}

/** Undefined where nothing is typed. */
export function compileSearch(typed: string, criteria: Criteria): SearchTest | undefined {
  const tests = [...new Set(fold(typed).match(WORD))].map((word) => byWord(word, criteria));
  return tests.length > 1 ? (operation, note) => tests.every((test) => test(operation, note)) : tests[0];
}
