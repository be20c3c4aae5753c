// Adding a currency to those in use, and removing one.
import { selectAccounts } from './accounts';
import { tombstoneOf, type Command } from './command';
import { currencyRecords, selectReferenceCode } from './currencies';
import type { Ledger } from './ledger';
import type { CurrencyCode } from './money/iso4217';
import { alive } from './records';
import { refuse } from './refusal';

export function addCurrency(code: CurrencyCode): Command {
  return (ledger, device) => ({ currencies: currencyRecords(ledger, code, device) });
}

/** The original price of a purchase abroad does not count: it is shown, but never converted. */
export function isCurrencyNeeded(ledger: Ledger, code: CurrencyCode): boolean {
  const holders = [...selectAccounts(ledger), ...alive([...ledger.tariffs, ...ledger.bills])];
  return code === selectReferenceCode(ledger) || holders.some(({ currencyCode }) => currencyCode === code);
}

/** Its rates go with it, so that adding it again years later does not bring a stale one into the totals. */
export function removeCurrency(code: CurrencyCode): Command {
  return (ledger, device) => {
    if (isCurrencyNeeded(ledger, code)) refuse('currencies.needed', { code });
    const currencies = alive(ledger.currencies).filter(({ id }) => id === code);
    const rates = alive(ledger.rates).filter(({ currencyCode }) => currencyCode === code);
    return {
      currencies: currencies.map((currency) => tombstoneOf(currency, device)),
      rates: rates.map((rate) => tombstoneOf(rate, device)),
    };
  };
}
