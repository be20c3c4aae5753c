// Writes operations as CSV, oldest first.
import { selectCategoryTree } from '../categoryTree';
import type { OperationFilter } from '../filter/filter';
import { matchingOperations } from '../filter/matching';
import { requireWhole, type Ledger } from '../ledger';
import type { Pace } from '../pace';
import { indexById, type Account, type Operation } from '../records';
import { fold } from '../text';
import { accountsAsNamed, splitCurrency, withCurrency } from './accountCells';
import { isSameNumber } from './amounts';
import { categoryCellWriter } from './categoryCells';
import { HEADINGS } from './columns';
import { csvLines, csvText, type CsvRow } from './write';

const SLICE = 1000;

export async function operationsCsv(ledger: Ledger, filter: OperationFilter, pace: Pace): Promise<string> {
  requireWhole(ledger);
  const accounts = accountsAsNamed(ledger);
  const accountsById = indexById(accounts);
  const names = accounts.map(({ name }) => fold(name));
  const unclear = new Set(
    accounts.filter(
      ({ name }) => splitCurrency(name).code || names.indexOf(fold(name)) !== names.lastIndexOf(fold(name)),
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
  const rowOf = (operation: Operation): CsvRow => {
    const { date, type, amount, accountId, targetAmount = '', note } = operation;
    const account = accountsById.get(accountId) as Account;
    const target = targetCell(operation, account);
    return [
      date,
      type,
      amount,
      account.currencyCode,
      account.name,
      categoryCell(operation),
      target,
      targetAmount,
      note,
    ];
  };

  const operations = matchingOperations(ledger, filter).reverse();
  const parts = [csvText([Object.values(HEADINGS)])];
  for (let start = 0; start < operations.length; start += SLICE) {
    await pace(start / operations.length);
    parts.push(csvLines(operations.slice(start, start + SLICE).map(rowOf)));
  }
  return parts.join('');
}
