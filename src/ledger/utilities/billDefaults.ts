// What a new bill's form starts with.
import { selectActiveAccounts } from '../accounts';
import { selectCategoryTree } from '../categoryTree';
import { commonCategoryId } from '../commonCategories';
import type { Day } from '../days';
import type { Ledger } from '../ledger';
import type { Premises } from '../records';
import { expensesOf, type BillInput } from './bills';
import { outcomesFor, paymentsFor, suggestedPeriod } from './charges';
import { billsOf } from './places';

/** Paid as the last bill was or, for a first one, from an account in the tariff's currency. */
export function suggestedPosting(
  ledger: Ledger,
  premises: Premises,
  today: Day,
): Pick<BillInput, 'accountId' | 'categoryId' | 'date' | 'combined'> {
  const period = suggestedPeriod(ledger, premises.id, today);
  const [last] = billsOf(ledger, premises.id);
  const [expense, ...others] = last ? expensesOf(ledger, last.id) : [];
  const [payment] = paymentsFor(outcomesFor(ledger, premises, period), true);
  const accounts = selectActiveAccounts(ledger);
  const account =
    accounts.find(({ id }) => id === expense?.accountId) ??
    accounts.find(({ currencyCode }) => currencyCode === payment?.cost.code) ??
    accounts[0];
  const category = selectCategoryTree(ledger).resolve(expense ? expense.categoryId : commonCategoryId('utilities'));
  return {
    accountId: account?.id ?? '',
    categoryId: category?.kind === 'expense' && !category.deleted ? category.id : '',
    date: today,
    combined: !!expense && others.length === 0 && new Set(last?.lines.map((line) => line.meterId)).size > 1,
  };
}
