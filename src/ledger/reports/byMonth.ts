// Income against expense by month.
import { selectRateBook } from '../conversion';
import { monthOf, type Month } from '../days';
import { joinSums, sumsBy } from '../filter/sums';
import { missingFrom, totalsOf, usesRates, type Totals } from '../filter/totals';
import type { Ledger } from '../ledger';
import { monthsBetween } from './calendar';
import { lastDayShown, type RateUse, type Scope } from './scope';

export interface MonthReport extends RateUse {
  /** Oldest first and without gaps. None where no income or expense matches. */
  readonly rows: readonly { readonly month: Month; readonly totals: Totals }[];
  readonly totals: Totals;
}

/** Undefined until the period's operations have loaded. */
export function reportByMonth(ledger: Ledger, scope: Scope): MonthReport | undefined {
  const groups = sumsBy('month', ledger, scope.filter, scope.basis);
  if (!groups) return undefined;
  const book = selectRateBook(ledger);
  const active: Month[] = [];
  groups.forEach(({ income, expense }, month) => income.length + expense.length > 0 && active.push(month));
  const [first] = active.sort();
  const months = first
    ? monthsBetween(monthOf(scope.filter.from ?? first), monthOf(lastDayShown(scope, `${active.at(-1)}-01`)))
    : [];
  const rows = months.map((month) => ({ month, totals: totalsOf(book, groups.get(month) ?? joinSums([])) }));
  const totals = totalsOf(book, joinSums([...groups.values()]));
  const missing = missingFrom(rows.map((row) => row.totals));
  return { rows, totals, missing, converted: rows.some((row) => usesRates(row.totals)) };
}
