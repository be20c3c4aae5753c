// Expenses by category, ranked, with each parent's children inside it.
import { selectCategoryTree } from '../categoryTree';
import { convert, selectRateBook, type Converted } from '../conversion';
import { countsAs } from '../filter/countsAs';
import type { OperationFilter } from '../filter/filter';
import { matchingOperations } from '../filter/matching';
import { GROUP_OF, joinSums, sumsBy } from '../filter/sums';
import { missingFrom, totalsOf, usesRates, type Totals } from '../filter/totals';
import type { Ledger } from '../ledger';
import { fixedText, roundTo, type DecimalText } from '../money/fraction';
import { ZERO } from '../money/money';
import { compareText } from '../ordering';
import type { Category, Operation } from '../records';
import type { RateUse, Scope } from './scope';

export interface Spending extends Converted {
  /** The category's, or `UNCATEGORISED`. */
  readonly id: string;
  readonly category?: Category;
  /** Percent of all that was spent. None where refunds leave nothing spent. */
  readonly share?: DecimalText;
  /** Ranked. What was logged in the parent itself is among them, under the parent's id. */
  readonly parts: readonly Spending[];
}

export interface CategoryReport extends RateUse {
  readonly rows: readonly Spending[];
  readonly totals: Totals;
}

function largestFirst(a: Spending, b: Spending): number {
  return b.total.minor.compare(a.total.minor) || compareText(a.id, b.id);
}

/** Shares go by the categories above zero, so that a large refund elsewhere cannot push one past 100. */
function withShares(rows: readonly Spending[]): Spending[] {
  const whole = rows.reduce((sum, { total }) => (total.minor.isPositive() ? sum.plus(total.minor) : sum), ZERO);
  const withShare = (row: Spending): Spending => {
    if (!row.total.minor.isPositive()) return row;
    const share = fixedText(roundTo({ top: row.total.minor.times(100), bottom: whole }, 1), 1);
    // Beside a part below zero, the others would be larger than the parent that they are a share of.
    const divisible = !row.parts.some(({ total }) => total.minor.isNegative());
    return { ...row, share, parts: divisible ? row.parts.map(withShare) : row.parts };
  };
  return rows.map(withShare);
}

/** Undefined until the period's operations have loaded. */
export function reportByCategory(ledger: Ledger, { filter, basis }: Scope): CategoryReport | undefined {
  const groups = sumsBy('category', ledger, filter, basis);
  if (!groups) return undefined;
  const [tree, book] = [selectCategoryTree(ledger), selectRateBook(ledger)];
  const families = new Map<string, string[]>();
  groups.forEach(({ expense }, id) => {
    const category = tree.resolve(id);
    const topId = (category && tree.parentOf(category)?.id) ?? id;
    if (expense.length > 0 && !families.get(topId)?.push(id)) families.set(topId, [id]);
  });
  const spendingOf = (id: string, members: readonly string[]): Spending => {
    const amounts = members.flatMap((member) => groups.get(member)?.expense ?? []);
    const parts = members.some((member) => member !== id) ? members.map((member) => spendingOf(member, [member])) : [];
    return { id, category: tree.resolve(id), ...convert(book, amounts), parts: parts.sort(largestFirst) };
  };
  const rows = withShares([...families].map(([id, members]) => spendingOf(id, members)).sort(largestFirst));
  const totals = totalsOf(book, joinSums([...groups.values()]));
  const missing = missingFrom([totals, ...rows, ...rows.flatMap(({ parts }) => parts)]);
  return { rows, totals, missing, converted: usesRates(totals) };
}

/** The expenses and refunds that make up a row, newest first. */
export function operationsBehind(ledger: Ledger, filter: OperationFilter, { id, parts }: Spending): Operation[] {
  const tree = selectCategoryTree(ledger);
  const isInRow = (operation: Operation): boolean => {
    const category = parts.length > 0 ? tree.resolve(operation.categoryId) : undefined;
    return GROUP_OF.category(operation, tree) === id || (category && tree.parentOf(category))?.id === id;
  };
  return matchingOperations(ledger, filter).filter((each) => isInRow(each) && countsAs(each, tree)?.kind === 'expense');
}
