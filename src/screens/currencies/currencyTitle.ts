// How a currency is named in a list or a heading.
import { currencyInfo, type CurrencyCode } from '../../ledger/money/iso4217';

export function currencyTitle(code: CurrencyCode): string {
  return `${code} · ${currencyInfo(code).name}`;
}
