// The reference currency, the currencies in use and the symbols that tell them apart.
import { createSelector } from 'reselect';
import { EARLIEST_STAMP, stampAfter, type Command, type Device } from './command';
import { currencyInfo, type CurrencyCode } from './money/iso4217';
import { alive, type Currency, type Reference, type Stamp, type Tables } from './records';

type CurrencyTables = Pick<Tables, 'reference' | 'currencies' | 'accounts' | 'tariffs'>;

/** Empty only before the first launch has asked for it. */
export function selectReferenceCode({ reference }: Pick<Tables, 'reference'>): CurrencyCode {
  return reference[0]?.currencyCode ?? '';
}

export function referenceRecord(currencyCode: CurrencyCode, updatedAt: Stamp): Reference {
  return { id: 'reference', currencyCode, updatedAt, deleted: false };
}

/** The reference first, then by code. */
export const selectCurrencyCodes = createSelector(
  [
    (tables: CurrencyTables) => selectReferenceCode(tables),
    (tables: CurrencyTables) => tables.currencies,
    (tables: CurrencyTables) => tables.accounts,
    (tables: CurrencyTables) => tables.tariffs,
  ],
  (reference, currencies, accounts, tariffs): readonly CurrencyCode[] => {
    const used = alive([...accounts, ...tariffs]).map((record) => record.currencyCode);
    const others = [...alive(currencies).map((currency) => currency.id), ...used].sort();
    return [...new Set([reference, ...others])].filter(Boolean);
  },
);

/** What stands beside an amount: the symbol, or the code where the symbol could mean two currencies. */
export const selectSymbols = createSelector([selectCurrencyCodes], (codes): ((code: CurrencyCode) => string) => {
  const symbols = codes.map((code) => currencyInfo(code).symbol);
  return (code) => {
    const symbol = symbols[codes.indexOf(code)];
    return symbol && symbols.indexOf(symbol) === symbols.lastIndexOf(symbol) ? symbol : code;
  };
});

/** The record that puts a currency among those in use; none where it is there already. */
export function currencyRecords(tables: Pick<Tables, 'currencies'>, code: CurrencyCode, device: Device): Currency[] {
  const previous = tables.currencies.find((currency) => currency.id === code);
  if (previous && !previous.deleted) return [];
  return [{ id: code, symbol: currencyInfo(code).symbol, updatedAt: stampAfter(previous, device), deleted: false }];
}

/** The first launch. Its choice has the earliest stamp, so that it never beats an existing ledger's in a sync. */
export function startLedger(code: CurrencyCode): Command {
  return (ledger, device) =>
    selectReferenceCode(ledger)
      ? {}
      : { reference: [referenceRecord(code, EARLIEST_STAMP)], currencies: currencyRecords(ledger, code, device) };
}
