// How a currency is named in a list or a heading.
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { currencyName } from '../../services/currencyName';

export function currencyTitle(code: CurrencyCode): string {
  return `${code} · ${currencyName(code)}`;
}
