// How a file names an account: by its name and currency.
import { selectAccounts } from '../accounts';
import type { Ledger } from '../ledger';
import { MAX_NAME_LENGTH } from '../limits';
import { isCurrencyCode, type CurrencyCode } from '../money/iso4217';
import { compareText } from '../ordering';
import type { Account } from '../records';
import { nameKey } from './columns';

export function accountKey(name: string, code: CurrencyCode): string {
  return code + nameKey(name);
}

/** The accounts under their names in a file. Namesakes in one currency, which a sync can bring, are numbered. */
export function accountsAsNamed(ledger: Ledger): Account[] {
  const accounts = [...selectAccounts(ledger)].sort((a, b) => compareText(a.id, b.id));
  const real = new Set(accounts.map(({ name, currencyCode }) => accountKey(name, currencyCode)));
  const given = new Set<string>();
  return accounts.map((account) => {
    const key = (name: string): string => accountKey(name, account.currencyCode);
    let { name } = account;
    for (let copy = 2; given.has(key(name)) || (copy > 2 && real.has(key(name))); copy += 1) {
      const ending = ` (${copy})`;
      name = [...account.name].slice(0, MAX_NAME_LENGTH - ending.length).join('') + ending;
    }
    given.add(key(name));
    return { ...account, name };
  });
}

/** The target has no currency column, so its cell can say it: `Cash [USD]`. */
export function withCurrency({ name, currencyCode }: Account): string {
  return `${name} [${currencyCode}]`;
}

export function splitCurrency(cell: string): { name: string; code?: CurrencyCode } {
  const code = / \[([A-Z]{3})\]$/.exec(cell)?.[1];
  return code && isCurrencyCode(code) ? { name: cell.slice(0, cell.lastIndexOf('[')).trim(), code } : { name: cell };
}
