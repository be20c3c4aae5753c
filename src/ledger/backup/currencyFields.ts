// The file's `isReference` and `rateToReference`, which the ledger derives from its reference and its dated rates.
import { EARLIEST_STAMP } from '../command';
import { rateFor, selectRateBook, unitWorth, type RateBook } from '../conversion';
import { referenceRecord, selectCurrencyCodes, selectReferenceCode } from '../currencies';
import { decimalText, fractionOf, type DecimalText } from '../money/fraction';
import { currencyInfo, type CurrencyCode } from '../money/iso4217';
import { rateId } from '../rates';
import { indexById, type Tables } from '../records';
import { refuse } from '../refusal';
import type { FileRecord } from './shapes';

function rateToReference(book: RateBook, code: CurrencyCode): DecimalText | null {
  const worth = unitWorth(book, code);
  const text = worth && decimalText(worth);
  return text && text !== '0' ? text : null;
}

export function currenciesForFile(tables: Tables): object[] {
  const book = selectRateBook(tables);
  const stored = indexById(tables.currencies);
  return [...new Set([...selectCurrencyCodes(tables), ...stored.keys()])].map((code) => ({
    code,
    symbol: (stored.get(code) ?? currencyInfo(code)).symbol,
    rateToReference: rateToReference(book, code),
    isReference: code === book.referenceCode,
    updatedAt: stored.get(code)?.updatedAt ?? EARLIEST_STAMP,
    deleted: stored.get(code)?.deleted ?? false,
  }));
}

/** The specification's fields win over the added tables, since other tools write and edit only those. */
export function currenciesFromFile(
  listed: readonly FileRecord<'currencies'>[],
  added: Pick<Tables, 'reference' | 'rates'>,
): Pick<Tables, 'reference' | 'currencies' | 'rates'> {
  const [marked, ...alsoMarked] = listed.filter((currency) => currency.isReference);
  if (!marked || alsoMarked.length > 0) refuse('restore.oneReference');
  const baseCode = marked.code;
  const reference =
    selectReferenceCode(added) === baseCode ? added.reference : [referenceRecord(baseCode, marked.updatedAt)];

  const book = selectRateBook({ reference, rates: added.rates });
  const rates = indexById(added.rates);
  for (const { code, rateToReference: value, updatedAt } of listed) {
    if (code === baseCode || !value || decimalText(fractionOf(value)) === rateToReference(book, code)) continue;
    const date = rateFor(book, code)?.date ?? updatedAt.slice(0, 10);
    const id = rateId(code, baseCode, date);
    rates.set(id, { id, currencyCode: code, baseCode, date, value, inverted: false, updatedAt, deleted: false });
  }
  const currencies = listed.map(({ id, symbol, updatedAt, deleted }) => ({ id, symbol, updatedAt, deleted }));
  return { reference, currencies, rates: [...rates.values()] };
}
