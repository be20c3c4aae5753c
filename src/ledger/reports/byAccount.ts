// Each account's balance over time, in the reference currency. Categories and search do not apply to a balance.
import { balanceHistory, newestDay, oldestDay, spreadDays } from '../balanceHistory';
import { convert, selectRateBook, type DatedMoney } from '../conversion';
import { monthOf, shiftDay, type Day } from '../days';
import type { OperationFilter } from '../filter/filter';
import { missingFrom } from '../filter/totals';
import { isLoadedFrom, type Ledger, type OperationLog } from '../ledger';
import type { Money } from '../money/money';
import type { Account } from '../records';
import { daysBetween, endOfMonth, monthsBetween } from './calendar';
import { lastDayShown, type RateUse, type Scope } from './scope';

interface DayTotal {
  readonly day: Day;
  readonly total: Money;
}

export interface AccountReport extends RateUse {
  /** Oldest first, starting with the day before the period. A balance is that at the end of its day. */
  readonly days: readonly Day[];
  /** With a balance for each of the days. An account without a rate is not among them. */
  readonly lines: readonly { readonly account: Account; readonly balances: readonly Money[] }[];
  readonly totals: readonly Money[];
  readonly start: DayTotal;
  readonly end: DayTotal;
  readonly change: Money;
}

/** Two months, and the day before them. A longer period goes by the ends of its months. */
const MOST_DAYS = 63;

function daysOf(log: OperationLog, scope: Scope): Day[] {
  const { from } = scope.filter;
  const newest = newestDay(log) ?? scope.today;
  const last = lastDayShown(scope, from && from > newest ? from : newest);
  const first = from ?? oldestDay(log) ?? last;
  const before = shiftDay(first < last ? first : last, -1);
  if (daysBetween(before, last) < MOST_DAYS) return spreadDays(before, last, MOST_DAYS);
  return [before, ...monthsBetween(monthOf(first), monthOf(last)).slice(0, -1).map(endOfMonth), last];
}

function isShown(account: Account, amounts: readonly Money[], { accountIds, currencyCodes }: OperationFilter): boolean {
  if (currencyCodes.length > 0 && !currencyCodes.includes(account.currencyCode)) return false;
  if (accountIds.length > 0) return accountIds.includes(account.id);
  return !account.archived || amounts.some(({ minor }) => !minor.isZero());
}

/** Undefined until the period's operations have loaded. */
export function reportByAccount(ledger: Ledger, scope: Scope): AccountReport | undefined {
  if (!isLoadedFrom(ledger.operations, scope.filter.from)) return undefined;
  const days = daysOf(ledger.operations, scope);
  const history = balanceHistory(ledger, days);
  if (!history) return undefined;
  const book = selectRateBook(ledger);
  const held = new Map<Account, DatedMoney[]>();
  for (const { day, balances } of history) {
    for (const { account, balance } of balances) {
      const amount = { minor: balance.minor, code: balance.code, day: scope.basis === 'daily' ? day : undefined };
      if (!held.get(account)?.push(amount)) held.set(account, [amount]);
    }
  }
  const chosen = [...held]
    .filter(([account, amounts]) => isShown(account, amounts, scope.filter))
    .map(([account, amounts]) => {
      const worths = amounts.map((amount) => convert(book, [amount]));
      return { account, amounts, balances: worths.map(({ total }) => total), missing: missingFrom(worths) };
    });
  const lines = chosen.filter(({ missing }) => missing.length === 0);
  const heldOn = (at: number): DatedMoney[] => lines.map(({ amounts }) => amounts[at] as DatedMoney);
  const points = days.map((day, at) => ({ day, total: convert(book, heldOn(at)).total }));
  const [start, end] = [points[0], points.at(-1)] as [DayTotal, DayTotal];
  return {
    days,
    lines,
    totals: points.map(({ total }) => total),
    start,
    end,
    change: { minor: end.total.minor.minus(start.total.minor), code: book.referenceCode },
    missing: missingFrom(chosen),
    converted: lines.some(({ account }) => account.currencyCode !== book.referenceCode),
  };
}
