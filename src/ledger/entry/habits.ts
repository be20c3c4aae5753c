// What the user has logged lately, and so is likely to log next.
import { selectCategoryTree } from '../categoryTree';
import { perPage, type Ledger } from '../ledger';
import { compareText } from '../ordering';
import type { Category, CategoryKind, Operation, OperationType } from '../records';
import { fold } from '../text';

const RECENT_OPERATIONS = 300;
/** Each use counts this much less than the one after it. */
const FADE = 0.995;
/** About 3,500 operations: a year or two of most households, and no delay while typing. */
const NOTE_PAGES = 12;
const NOTE_SUGGESTIONS = 4;

/** The newest operations that the user logged by hand, the last logged first. */
export function recentlyLogged({ operations }: Ledger): Operation[] {
  return operations.pages
    .slice(0, 3)
    .flatMap((page) => page.live)
    .filter(({ templateId, utilityBillId, adjustment }) => !templateId && !utilityBillId && !adjustment)
    .slice(0, RECENT_OPERATIONS)
    .sort((a, b) => compareText(b.createdAt, a.createdAt));
}

/** The categories of a kind, by recent use and then in the user's order. */
export function rankCategories(
  ledger: Pick<Ledger, 'categories'>,
  recent: readonly Operation[],
  kind: CategoryKind,
): Category[] {
  const tree = selectCategoryTree(ledger);
  const scores = new Map<Category | undefined, number>();
  recent.forEach(({ categoryId }, age) => {
    const category = tree.resolve(categoryId);
    scores.set(category, (scores.get(category) ?? 0) + FADE ** age);
  });
  return tree.listed
    .filter((category) => category.kind === kind)
    .sort((a, b) => (scores.get(b) ?? 0) - (scores.get(a) ?? 0));
}

const notesOn = perPage(({ live }) =>
  live.flatMap((operation) => (operation.note ? { operation, words: ` ${fold(operation.note)}` } : [])),
);

/** For each earlier note with a word that starts as typed, the newest operation of this type that has it. */
export function suggestByNote({ operations }: Ledger, type: OperationType, typed: string): Operation[] {
  const start = ` ${fold(typed.trim())}`;
  const found = new Map<string, Operation>();
  for (const page of start === ' ' ? [] : operations.pages.slice(0, NOTE_PAGES)) {
    for (const { operation, words } of notesOn(page)) {
      if (operation.type === type && words.includes(start) && !found.has(words)) found.set(words, operation);
      if (found.size === NOTE_SUGGESTIONS) return [...found.values()];
    }
  }
  return [...found.values()];
}
