// Tells which rows the ledger holds already. Equal rows are counted: of three in the file and two here, one is new.
import { selectCategoryTree } from '../categoryTree';
import type { Day } from '../days';
import { NO_FILTER } from '../filter/filter';
import { matchingOperations } from '../filter/matching';
import type { Ledger } from '../ledger';
import { mapInSlices, stageOf, type Pace } from '../pace';
import type { Movement } from '../records';
import { fold } from '../text';
import { categoryCellWriter } from './categoryCells';
import type { Filing } from './categoryFinder';

/** A row that has been read and checked. */
export interface Candidate extends Movement {
  readonly date: Day;
  readonly filing: Filing;
}

/** A lookalike moves the same money on the same day as an operation here, under another category or note. */
export type Standing = 'new' | 'present' | 'lookalike';

function moneyKey({ date, type, amount, accountId, targetAccountId, targetAmount }: Omit<Candidate, 'filing'>): string {
  return [date, type, amount, accountId, targetAccountId, targetAmount].join(' ');
}

/** Spreadsheets rewrite line breaks and letter case, and that makes no new operation. */
function fullKey(money: string, categoryCell: string, note: string): string {
  return [money, fold(categoryCell), fold(note).replace(/\s+/g, ' ')].join('\n');
}

function put(counts: Map<string, number>, key: string): void {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

function take(counts: Map<string, number>, key: string): boolean {
  const count = counts.get(key) ?? 0;
  if (count > 0) counts.set(key, count - 1);
  return count > 0;
}

export async function standingsOf(candidates: readonly Candidate[], ledger: Ledger, pace: Pace): Promise<Standing[]> {
  const days = new Set(candidates.map(({ date }) => date));
  const categoryCell = categoryCellWriter(selectCategoryTree(ledger));
  const exact = new Map<string, number>();
  const alike = new Map<string, number>();
  await mapInSlices(matchingOperations(ledger, NO_FILTER), stageOf(pace, 0, 0.4), (operation) => {
    if (!days.has(operation.date)) return;
    const money = moneyKey(operation);
    put(alike, money);
    put(exact, fullKey(money, categoryCell(operation), operation.note));
  });
  if (alike.size === 0) return candidates.map(() => 'new');

  // Exact matches go first, so that no operation stands for two rows.
  const present = await mapInSlices(candidates, stageOf(pace, 0.4, 0.8), (candidate) => {
    const money = moneyKey(candidate);
    return take(exact, fullKey(money, candidate.filing.cell, candidate.note)) && take(alike, money);
  });
  return mapInSlices(candidates, stageOf(pace, 0.8, 1), (candidate, at) =>
    present[at] ? 'present' : take(alike, moneyKey(candidate)) ? 'lookalike' : 'new',
  );
}
