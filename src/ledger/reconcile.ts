// Reconciling: one adjustment brings an account to what the bank or the wallet says.
import { requireAccount } from './accounts';
import { selectInterimBalances } from './balanceHistory';
import { selectBalances } from './balances';
import { todayOn, type Command } from './command';
import { checkDay, type Day } from './days';
import { StillLoading, type Ledger } from './ledger';
import { amountText, minorOf, type Money } from './money/money';
import { parseAmount, type DecimalMark } from './money/parse';
import { newOperation } from './operations';
import { checkFields, refuse } from './refusal';

export interface ReconcileInput {
  readonly accountId: string;
  /** As typed: the true balance at the end of `date`. */
  readonly actual: string;
  readonly date: Day;
}

/** The bank knows nothing of operations dated after `day`, so they are left out. Undefined while they load. */
export function recordedBalance(ledger: Ledger, accountId: string, day: Day): Money | undefined {
  const interim = selectInterimBalances(ledger, day);
  if (!interim) return undefined;
  return interim.get(accountId) ?? selectBalances(ledger).find(({ account }) => account.id === accountId)?.balance;
}

/** What must be added to the recorded balance to reach the typed one. */
export function differenceTo(actual: string, { minor, code }: Money, mark: DecimalMark): Money {
  return { minor: minorOf(parseAmount(actual, code, mark)).minus(minor), code };
}

/** Posts nothing where the two agree, so running it twice adjusts once. */
export function reconcile({ accountId, actual, date }: ReconcileInput): Command {
  return (ledger, device) => {
    const code = requireAccount(ledger, accountId).currencyCode;
    checkFields({
      actual: () => parseAmount(actual, code, device.decimalMark),
      date: () => checkDay(date) > todayOn(device) && refuse('accounts.reconcile.futureDay'),
    });
    const recorded = recordedBalance(ledger, accountId, date);
    if (!recorded) throw new StillLoading('This needs every operation after the day');
    const { minor } = differenceTo(actual, recorded, device.decimalMark);
    if (minor.isZero()) return {};
    // Read like a typed amount, since the difference of two amounts can pass the limit on digits.
    const amount = parseAmount(amountText({ minor: minor.abs(), code }), code, '.');
    const type = minor.isNegative() ? 'expense' : 'income';
    return { operations: [newOperation({ type, amount, accountId, date, note: '', adjustment: true }, device)] };
  };
}
