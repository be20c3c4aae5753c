// Balances: opening balance, plus income and transfers in, less expenses and transfers out.
import { createSelector } from 'reselect';
import { selectAccounts } from './accounts';
import { convert, selectRateBook, type Converted } from './conversion';
import type { Ledger, Tally } from './ledger';
import { minorOf, ZERO, type Minor, type Money } from './money/money';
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
