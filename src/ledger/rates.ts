// Entering manual rates against the reference currency.
import { stampAfter, type Command } from './command';
import { currencyRecords, selectReferenceCode } from './currencies';
import { checkDay, type Day } from './days';
import type { CurrencyCode } from './money/iso4217';
import { aboveZero, parseDecimal } from './money/parse';
import { checkFields, refuse } from './refusal';

export interface RateInput {
  readonly currencyCode: CurrencyCode;
  /** As typed. */
  readonly rate: string;
  readonly inverted: boolean;
  readonly date: Day;
}

/** A pair has one rate a day, under the same id on every phone. */
export function rateId(currencyCode: CurrencyCode, baseCode: CurrencyCode, date: Day): string {
  return `${currencyCode}/${baseCode}/${date}`;
}

export function saveRate(input: RateInput): Command {
  return (ledger, device) => {
    const { currencyCode, inverted } = input;
    const baseCode = selectReferenceCode(ledger);
    if (currencyCode === baseCode) refuse('problems.rateOfReference', { code: baseCode });
    const { rate, date } = checkFields({
      rate: () => aboveZero(parseDecimal(input.rate, device.decimalMark)),
      date: () => checkDay(input.date),
    });
    const id = rateId(currencyCode, baseCode, date);
    const updatedAt = stampAfter(
      ledger.rates.find((each) => each.id === id),
      device,
    );
    return {
      rates: [{ id, currencyCode, baseCode, date, value: rate, inverted, updatedAt, deleted: false }],
      currencies: currencyRecords(ledger, currencyCode, device),
    };
  };
}
