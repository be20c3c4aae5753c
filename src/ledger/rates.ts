// Entering, correcting and removing manual rates against the reference currency.
import { requireLive, stampAfter, todayOn, tombstoneOf, type Command, type Device } from './command';
import { rateFor, selectRateBook, type RateBook } from './conversion';
import { currencyRecords } from './currencies';
import { checkDay, type Day } from './days';
import type { Ledger } from './ledger';
import { dividedBy, type DecimalText, type Fraction } from './money/fraction';
import type { CurrencyCode } from './money/iso4217';
import { aboveZero, parseDecimal, type DecimalMark } from './money/parse';
import { alive, type LedgerRecord, type Rate, type Stamp } from './records';
import { checkFields, refuse } from './refusal';

export interface RateInput {
  readonly currencyCode: CurrencyCode;
  /** The reference that the user saw while typing. The rate is refused if a sync has changed it since. */
  readonly baseCode?: CurrencyCode;
  /** As typed. */
  readonly rate: string;
  readonly inverted: boolean;
  readonly date: Day;
  /** The rate that this one corrects. */
  readonly id?: string;
}

/** A pair has one rate a day, under the same id on every phone. */
export function rateId(currencyCode: CurrencyCode, baseCode: CurrencyCode, date: Day): string {
  return `${currencyCode}/${baseCode}/${date}`;
}

export function rateRecord(fields: Omit<Rate, keyof LedgerRecord>, updatedAt: Stamp): Rate {
  return { id: rateId(fields.currencyCode, fields.baseCode, fields.date), ...fields, updatedAt, deleted: false };
}

export function checkRateValue(typed: string, mark: DecimalMark): DecimalText {
  return aboveZero(parseDecimal(typed, mark));
}

/** The date that makes a rate the current one: today, unless a phone whose calendar is ahead has dated one later. */
export function currentRateDay(book: RateBook, code: CurrencyCode, today: Day): Day {
  const newest = rateFor(book, code)?.date ?? today;
  return newest > today ? newest : today;
}

/** Such a jump is nearly always a slipped decimal mark, or a rate typed the wrong way round. */
export function overTenfold(a: Fraction, b: Fraction): boolean {
  const { top, bottom } = dividedBy(a, b);
  return top.greater(bottom.times(10)) || bottom.greater(top.times(10));
}

/** The record that `saveRate` would save. */
export function checkRate(input: RateInput, ledger: Ledger, device: Device): Rate {
  const { currencyCode, inverted } = input;
  const book = selectRateBook(ledger);
  const baseCode = book.referenceCode;
  if (input.baseCode && input.baseCode !== baseCode) refuse('currencies.referenceMoved', { code: baseCode });
  if (currencyCode === baseCode) refuse('problems.rateOfReference', { code: baseCode });
  const id = rateId(currencyCode, baseCode, input.date);
  const previous = ledger.rates.find((each) => each.id === id);
  const { rate, date } = checkFields({
    rate: () => checkRateValue(input.rate, device.decimalMark),
    date: () => {
      // The newest rate is the current one, so a date ahead would hide every rate typed until then.
      if (checkDay(input.date) > currentRateDay(book, currencyCode, todayOn(device))) refuse('currencies.futureDate');
      if (input.id && input.id !== id && previous && !previous.deleted) refuse('currencies.dayTaken');
      return input.date;
    },
  });
  return rateRecord({ currencyCode, baseCode, date, value: rate, inverted }, stampAfter(previous, device));
}

export function saveRate(input: RateInput): Command {
  return (ledger, device) => {
    const saved = checkRate(input, ledger, device);
    const redated = alive(ledger.rates).filter(({ id }) => id === input.id && id !== saved.id);
    return {
      rates: [saved, ...redated.map((rate) => tombstoneOf(rate, device))],
      currencies: currencyRecords(ledger, saved.currencyCode, device),
    };
  };
}

export function removeRate(id: string): Command {
  return (ledger, device) => ({ rates: [tombstoneOf(requireLive(ledger.rates, id), device)] });
}
