// Balances: opening balance, plus income and transfers in, less expenses and transfers out.
import { createSelector } from 'reselect';
import { selectAccounts } from './accounts';
import { convert, selectRateBook, type Converted } from './conversion';
import type { Ledger, Tally } from './ledger';
import type { CurrencyCode } from './money/iso4217';
import { addTo, minorOf, ZERO, type Minor, type Money } from './money/money';
import type { Account, Movement, Operation } from './records';

export interface AccountBalance {
  readonly account: Account;
  readonly balance: Money;
}

/** Calls `visit` for each account that a movement touches, with what it adds to that account. */
export function eachLeg(movement: Movement, visit: (accountId: string, minor: Minor) => void): void {
  const amount = minorOf(movement.amount);
  visit(movement.accountId, movement.type === 'income' ? amount : amount.negate());
  if (movement.targetAccountId && movement.targetAmount)
    visit(movement.targetAccountId, minorOf(movement.targetAmount));
}

/** What a movement adds to one account; zero where it does not touch it. */
export function effectOn(accountId: string, movement: Movement): Minor {
  let effect = ZERO;
  eachLeg(movement, (touched, minor) => {
    if (touched === accountId) effect = minor;
  });
  return effect;
}

/** Adds the live ones of `operations` to the tallies or, with `direction` -1, takes them out. */
export function countInto(tallies: Map<string, Tally>, operations: readonly Operation[], direction: 1 | -1): void {
  const count = (accountId: string, minor: Minor): void => {
    const tally = tallies.get(accountId) ?? { net: ZERO, count: 0 };
    const net = direction === 1 ? tally.net.plus(minor) : tally.net.minus(minor);
    if (tally.count + direction === 0) tallies.delete(accountId);
    else tallies.set(accountId, { net, count: tally.count + direction });
  };
  for (const operation of operations) if (!operation.deleted) eachLeg(operation, count);
}

/** Every account with its balance, future-dated operations included. Exact from the first paint on. */
export const selectBalances = createSelector(
  [selectAccounts, (ledger: Ledger) => ledger.operations.tallies],
  (accounts, tallies): readonly AccountBalance[] =>
    accounts.map((account) => ({
      account,
      balance: {
        minor: minorOf(account.openingBalance).plus(tallies.get(account.id)?.net ?? ZERO),
        code: account.currencyCode,
      },
    })),
);

/** All accounts, archived ones too, in the reference currency at current rates. */
export const selectTotal = createSelector([selectBalances, selectRateBook], (balances, book): Converted =>
  convert(
    book,
    balances.map(({ balance }) => balance),
  ),
);

export interface Holdings {
  /** The accounts above zero and those below it, each in the reference currency. `owed` is not negative. */
  readonly held: Money;
  readonly owed: Money;
  /** Currencies left out of either. Two accounts that cancel out are missing here, though not from the total. */
  readonly missing: readonly CurrencyCode[];
  /** Unconverted, in the order of each currency's first account. */
  readonly subtotals: readonly Money[];
}

export const selectHoldings = createSelector([selectBalances, selectRateBook], (balances, book): Holdings => {
  const amounts = balances.map(({ balance }) => balance);
  const held = convert(
    book,
    amounts.filter(({ minor }) => minor.isPositive()),
  );
  const owed = convert(
    book,
    amounts.filter(({ minor }) => minor.isNegative()),
  );
  const sums = new Map<CurrencyCode, Minor>();
  for (const { code, minor } of amounts) addTo(sums, code, minor);
  return {
    held: held.total,
    owed: { ...owed.total, minor: owed.total.minor.abs() },
    missing: [...new Set([...held.missing, ...owed.missing])].sort(),
    subtotals: [...sums].map(([code, minor]) => ({ code, minor })),
  };
});
