// Accounts: which ones there are, and adding, editing, ordering, archiving and deleting them.
import { createSelector } from 'reselect';
import { nextVersion, requireLive, revised, todayOn, tombstoneOf, type Command } from './command';
import { currencyRecords } from './currencies';
import type { Ledger } from './ledger';
import type { CurrencyCode } from './money/iso4217';
import { parseAmount } from './money/parse';
import { bySortOrder, moved, nextSortOrder } from './ordering';
import { saveRate } from './rates';
import { alive, indexById, type Account } from './records';
import { checkFields, refuse } from './refusal';
import { checkName, fold } from './text';

/** In the user's order, archived ones too. A deleted account that another phone has used shows as archived. */
export const selectAccounts = createSelector(
  [
    (ledger: Ledger) => ledger.accounts,
    // Text rather than a list, so that a save which changes only sums leaves the result as it is.
    ({ accounts, operations }: Ledger) =>
      accounts.flatMap(({ id, deleted }) => (deleted && operations.tallies.has(id) ? id : [])).join('\n'),
  ],
  (accounts, deletedButUsed): readonly Account[] => {
    const ids = deletedButUsed.split('\n');
    const revived = accounts.filter(({ id }) => ids.includes(id));
    return [...alive(accounts), ...revived.map((each) => ({ ...each, deleted: false, archived: true }))].sort(
      bySortOrder,
    );
  },
);

/** What pickers offer. */
export const selectActiveAccounts = createSelector([selectAccounts], (accounts): readonly Account[] =>
  accounts.filter((account) => !account.archived),
);

/** Every account that an operation can name, deleted ones too. */
export const selectAccountsById = createSelector(
  [(ledger: Ledger) => ledger.accounts, selectAccounts],
  (stored, shown): ReadonlyMap<string, Account> => indexById([...stored, ...shown]),
);

/** It is refused where a sync or another window has deleted it meanwhile. */
export function requireAccount(ledger: Ledger, id: string): Account {
  return requireLive(selectAccounts(ledger), id);
}

export function isAccountInUse(ledger: Ledger, id: string): boolean {
  return (
    ledger.operations.tallies.has(id) ||
    alive(ledger.templates).some((template) => template.accountId === id || template.targetAccountId === id)
  );
}

export interface AccountInput {
  readonly id?: string;
  readonly name: string;
  readonly currencyCode: CurrencyCode;
  /** As typed; empty is zero. */
  readonly openingBalance: string;
  readonly color: string;
  readonly icon?: string;
  /** As typed: today's rate of the currency, saved with the account. Empty skips it. */
  readonly rate?: string;
  readonly rateInverted?: boolean;
}

/** A CSV file knows an account by its name and currency. Namesakes that a sync has joined can still be edited. */
function checkFreeName(ledger: Ledger, input: AccountInput): string {
  const name = checkName(input.name);
  const namesakes = selectAccounts(ledger).filter(
    (account) => account.currencyCode === input.currencyCode && fold(account.name) === fold(name),
  );
  const [other] = namesakes;
  if (!other || namesakes.some(({ id }) => id === input.id)) return name;
  return refuse(other.archived ? 'accounts.nameArchived' : 'accounts.nameTaken', {
    name: other.name,
    code: other.currencyCode,
  });
}

/** A replaced account hands its opening balance on, so that it is not counted twice if the old one comes back. */
function emptied(account: Account): Account {
  return { ...account, openingBalance: parseAmount('0', account.currencyCode, '.') };
}

/** The saved account is the first of the change's accounts. */
export function saveAccount(input: AccountInput): Command {
  return (ledger, device) => {
    const { currencyCode, color, icon, rate = '', rateInverted = false } = input;
    const previous = input.id ? (selectAccountsById(ledger).get(input.id) ?? refuse('problems.gone')) : undefined;
    const relabelled = previous && previous.currencyCode !== currencyCode ? previous : undefined;
    const checked = checkFields({
      name: () => checkFreeName(ledger, input),
      currencyCode: () =>
        relabelled &&
        isAccountInUse(ledger, relabelled.id) &&
        refuse('problems.currencyInUse', { code: relabelled.currencyCode }),
      openingBalance: () => parseAmount(input.openingBalance.trim() || '0', currencyCode, device.decimalMark),
      rate: () =>
        rate.trim()
          ? saveRate({ currencyCode, rate, inverted: rateInverted, date: todayOn(device) })(ledger, device)
          : {},
    });
    const account: Account = {
      // Another currency makes another account: what a second phone logs meanwhile keeps the currency it was typed in.
      ...nextVersion(relabelled ? undefined : previous, device),
      name: checked.name,
      currencyCode,
      openingBalance: checked.openingBalance,
      color,
      icon,
      archived: previous?.archived ?? false,
      sortOrder: previous?.sortOrder ?? nextSortOrder(ledger.accounts),
    };
    return {
      accounts: relabelled ? [account, tombstoneOf(emptied(relabelled), device)] : [account],
      currencies: currencyRecords(ledger, currencyCode, device),
      rates: checked.rate.rates,
    };
  };
}

export function setArchived(id: string, archived: boolean): Command {
  return (ledger, device) => ({ accounts: [revised(requireAccount(ledger, id), { archived }, device)] });
}

export function deleteAccount(id: string): Command {
  return (ledger, device) =>
    isAccountInUse(ledger, id)
      ? refuse('accounts.inUse')
      : { accounts: [tombstoneOf(requireAccount(ledger, id), device)] };
}

export function moveAccount(id: string, step: 1 | -1): Command {
  return (ledger, device) => ({ accounts: moved(selectActiveAccounts(ledger), id, step, device) });
}
