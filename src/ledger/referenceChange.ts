// Changing the reference currency, with all its rates, in one commit.
import { EARLIEST_STAMP, stampAfter, todayOn, tombstoneOf, type Command, type Device } from './command';
import type { RateBook } from './conversion';
import { carriedHistory, crossingTo, offeredRate, type Crossing, type DatedValue, type RateValue } from './crossRates';
import { currencyRecords, referenceRecord, selectReferenceCode } from './currencies';
import type { Day } from './days';
import type { CurrencyCode } from './money/iso4217';
import type { DecimalMark } from './money/parse';
import { checkRateValue, rateId, rateRecord, type RateInput } from './rates';
import { indexById, type Rate } from './records';
import { attempt, checkFields, refuse } from './refusal';

export type TypedRate = Pick<RateInput, 'rate' | 'inverted'>;

export interface ReferenceInput {
  /** The reference that the user saw while typing. */
  readonly from: CurrencyCode;
  readonly to: CurrencyCode;
  /** Each other currency's current rate against `to`. */
  readonly rates: Readonly<Record<CurrencyCode, TypedRate>>;
}

/** Undefined for an empty field. */
export function readTypedRate(typed: TypedRate | undefined, mark: DecimalMark): RateValue | undefined {
  return typed?.rate.trim() ? { value: checkRateValue(typed.rate, mark), inverted: typed.inverted } : undefined;
}

/** The current rates as far as they can be read yet, for a preview. */
export function typedRateBook({ to: baseCode, rates }: ReferenceInput, device: Device): RateBook {
  const date = todayOn(device);
  const history = new Map<CurrencyCode, Rate[]>();
  for (const [currencyCode, typed] of Object.entries(rates)) {
    const rate = attempt(() => readTypedRate(typed, device.decimalMark));
    if (rate) history.set(currencyCode, [rateRecord({ currencyCode, baseCode, date, ...rate }, EARLIEST_STAMP)]);
  }
  return { referenceCode: baseCode, history };
}

/** Left empty, an offer would be used unasked, and without the old reference's rate no other could carry over. */
export function isRateRequired(crossing: Crossing, code: CurrencyCode, link?: RateValue): boolean {
  const { referenceCode, history } = crossing.present;
  return (code === referenceCode && history.size > 0) || offeredRate(crossing, code, link) !== undefined;
}

/** Each field is named by its currency. */
export function checkReferenceRates(
  crossing: Crossing,
  { from, rates }: ReferenceInput,
  mark: DecimalMark,
): Record<CurrencyCode, RateValue | undefined> {
  const link = attempt(() => readTypedRate(rates[from], mark));
  const check = (code: CurrencyCode): RateValue | undefined =>
    readTypedRate(rates[code], mark) ??
    (isRateRequired(crossing, code, link) ? refuse('problems.numberEmpty') : undefined);
  return checkFields(Object.fromEntries(crossing.codes.map((code) => [code, () => check(code)])));
}

/** A rate that was accepted as offered keeps its age. One that was typed over becomes the newest. */
function endingIn(current: RateValue | undefined, history: DatedValue[], today: Day): DatedValue[] {
  const last = history[history.length - 1];
  if (!current || (current.value === last?.value && current.inverted === last.inverted)) return history;
  const date = last && last.date > today ? last.date : today;
  return [...history.filter((rate) => rate.date < date), { ...current, date }];
}

export function changeReference(input: ReferenceInput): Command {
  return (ledger, device) => {
    const { from, to: baseCode } = input;
    if (selectReferenceCode(ledger) !== from)
      refuse('currencies.referenceMoved', { code: selectReferenceCode(ledger) });
    if (from === baseCode) return {};
    const crossing = crossingTo(ledger, baseCode);
    const current = checkReferenceRates(crossing, input, device.decimalMark);
    const stored = indexById(ledger.rates);

    const rates = crossing.codes.flatMap((currencyCode): Rate[] => {
      const carried = carriedHistory(crossing, currencyCode, current[from]);
      const outdated = indexById(crossing.earlier.history.get(currencyCode) ?? []);
      const written = endingIn(current[currencyCode], carried, todayOn(device)).flatMap((rate) => {
        const id = rateId(currencyCode, baseCode, rate.date);
        outdated.delete(id);
        if (rate === stored.get(id)) return [];
        // Two extreme rates can cross to one past the limits, which a backup could not bring back.
        const value = checkRateValue(rate.value, '.');
        return rateRecord({ currencyCode, baseCode, ...rate, value }, stampAfter(stored.get(id), device));
      });
      return [...written, ...[...outdated.values()].map((rate) => tombstoneOf(rate, device))];
    });
    return {
      reference: [referenceRecord(baseCode, stampAfter(ledger.reference[0], device))],
      currencies: [baseCode, ...crossing.codes].flatMap((code) => currencyRecords(ledger, code, device)),
      rates,
    };
  };
}
