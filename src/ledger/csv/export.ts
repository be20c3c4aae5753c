// Writes operations as CSV, oldest first.
import { selectCategoryTree } from '../categoryTree';
import type { OperationFilter } from '../filter/filter';
import { matchingOperations } from '../filter/matching';
import { requireWhole, type Ledger } from '../ledger';
import type { Pace } from '../pace';
import { indexById, type Account, type Operation } from '../records';
import { accountsAsNamed, splitCurrency, withCurrency } from './accountCells';
import { isSameNumber } from './amounts';
import { categoryCellWriter } from './categoryCells';
import { HEADINGS, nameKey } from './columns';
import { csvCell, csvText, LINE_END } from './write';

const SLICE = 1000;

export async function operationsCsv(ledger: Ledger, filter: OperationFilter, pace: Pace): Promise<string> {
  requireWhole(ledger);
  const accounts = accountsAsNamed(ledger);
  const accountsById = indexById(accounts);
  const names = accounts.map(({ name }) => nameKey(name));
  const unclear = new Set(
    accounts.filter(
      ({ name }) => splitCurrency(name).code || names.indexOf(nameKey(name)) !== names.lastIndexOf(nameKey(name)),
    ),
  );
  const categoryCell = categoryCellWriter(selectCategoryTree(ledger));

  /** With its currency wherever the name alone, or two equal amounts, would suggest another. */
  const targetCell = ({ targetAccountId, amount, targetAmount = '' }: Operation, source: Account): string => {
    const target = targetAccountId && accountsById.get(targetAccountId);
    if (!target) return '';
    const atPar = target.currencyCode !== source.currencyCode && isSameNumber(amount, targetAmount);
    return atPar || unclear.has(target) ? withCurrency(target) : target.name;
  };
  // Only users' text can need quotes, and names and notes repeat. Every cell through Papa takes far longer.
  const written = new Map<string, string>();
  const cell = (text: string): string => written.get(text) ?? (written.set(text, csvCell(text)).get(text) as string);
  const lineOf = (operation: Operation): string => {
    const { date, type, amount, accountId, targetAmount = '', note } = operation;
    const source = accountsById.get(accountId) as Account;
    const named = `${cell(source.name)},${cell(categoryCell(operation))},${cell(targetCell(operation, source))}`;
    return `${date},${type},${amount},${source.currencyCode},${named},${targetAmount},${cell(note)}${LINE_END}`;
  };

  const operations = matchingOperations(ledger, filter).reverse();
  const parts = [csvText([Object.values(HEADINGS)])];
  for (let start = 0; start < operations.length; start += SLICE) {
    await pace(start / operations.length);
    parts.push(
      operations
        .slice(start, start + SLICE)
        .map(lineOf)
        .join(''),
    );
  }
  return parts.join('');
}
