// The ISO 4217 currencies: code, English name, symbol and decimals.
import { data } from 'currency-codes';
import symbolFor from 'currency-symbol-map';
import { refuse } from '../refusal';
import { fold } from '../text';

export type CurrencyCode = string;

export interface CurrencyInfo {
  readonly code: CurrencyCode;
  readonly name: string;
  readonly symbol: string;
  readonly decimals: number;
}

// Metals, accounting units and test codes: ISO gives them no minor unit, so no amount in them can be checked.
const NOT_MONEY = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;
// Newer than the package's list, or withdrawn but still in people's history.
const UNLISTED = [
  { code: 'XCG', currency: 'Caribbean Guilder', digits: 2 },
  { code: 'HRK', currency: 'Croatian Kuna', digits: 2 },
  { code: 'SLL', currency: 'Leone (old)', digits: 2 },
  { code: 'ZWL', currency: 'Zimbabwe Dollar', digits: 2 },
];
// A right-to-left symbol beside digits makes the sign jump to the other end of the amount.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufefc]/;

const catalogue: readonly CurrencyInfo[] = [...data, ...UNLISTED]
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits }) => {
    const symbol = symbolFor(code) ?? code;
    return { code, name: currency, symbol: RIGHT_TO_LEFT.test(symbol) ? code : symbol, decimals: digits };
  })
  .sort((a, b) => (a.code < b.code ? -1 : 1));

const byCode = new Map(catalogue.map((info) => [info.code, info]));

export function isCurrencyCode(code: string): boolean {
  return byCode.has(code);
}

export function currencyInfo(code: CurrencyCode): CurrencyInfo {
  return byCode.get(code) ?? refuse('problems.unknownCurrency', { code });
}

/** Currencies whose code, name or symbol holds the query: an exact code first, then the `suggested` in their order. */
export function searchCurrencies(
  query: string,
  suggested: readonly CurrencyCode[],
  localName: (code: CurrencyCode) => string = () => '',
): CurrencyInfo[] {
  const wanted = fold(query.trim());
  const first = [wanted.toUpperCase(), ...suggested, 'USD', 'EUR', 'GBP'].flatMap((code) => byCode.get(code) ?? []);
  return [...new Set([...first, ...catalogue])].filter(({ code, name, symbol }) =>
    fold(`${code} ${name} ${localName(code)} ${symbol}`).includes(wanted),
  );
}
