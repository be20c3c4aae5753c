// The rates against a would-be reference currency, derived from those against the present one.
import { EARLIEST_STAMP } from './command';
import { rateFor, selectRateBook, unitWorth, worthOf, type RateBook } from './conversion';
import { referenceRecord, selectCurrencyCodes } from './currencies';
import type { Day } from './days';
import { roundedRate } from './impliedRate';
import type { Ledger } from './ledger';
import { compareFractions, decimalText, dividedBy, reciprocal, times, type Fraction } from './money/fraction';
import type { CurrencyCode } from './money/iso4217';
import type { Rate } from './records';

export type RateValue = Pick<Rate, 'value' | 'inverted'>;
export type DatedValue = Pick<Rate, 'value' | 'inverted' | 'date'>;

/** What a change of reference starts from. */
export interface Crossing {
  readonly present: RateBook;
  /** The rates left from a time when the new reference was the reference before. */
  readonly earlier: RateBook;
  /** The currencies that will need a rate, the present reference first. */
  readonly codes: readonly CurrencyCode[];
}

/** Rounding to this many digits moves a total of ten million by half a cent at most. */
const CROSS_DIGITS = 10;
/** Rates within one part in this many differ only by such rounding. */
const ROUNDING_NOISE = 100_000_000;

export function crossingTo(ledger: Ledger, code: CurrencyCode): Crossing {
  const present = selectRateBook(ledger);
  const earlier = selectRateBook({ reference: [referenceRecord(code, EARLIEST_STAMP)], rates: ledger.rates });
  const codes = new Set([...selectCurrencyCodes(ledger), ...present.history.keys(), ...earlier.history.keys()]);
  return { present, earlier, codes: [...codes].filter((each) => each !== code) };
}

function agrees(rate: RateValue, worth: Fraction): boolean {
  const { top, bottom } = dividedBy(worthOf(rate), worth);
  return top.minus(bottom).abs().times(ROUNDING_NOISE).lesser(bottom);
}

/** In the shorter of its exact directions (0.75, not 1.333333333), else in the one where it is at least 1. */
function writtenOut(worth: Fraction): RateValue {
  const isExact = (rate: RateValue): boolean => compareFractions(worthOf(rate), worth) === 0;
  const large = roundedRate(worth, CROSS_DIGITS);
  const small = {
    value: decimalText(large.inverted ? worth : reciprocal(worth), CROSS_DIGITS),
    inverted: !large.inverted,
  };
  if (small.value === '0' || !isExact(small)) return large;
  return isExact(large) && large.value.length <= small.value.length ? large : small;
}

/** `link`, the old reference's rate against the new, stands in for the one that the ledger knows. */
function crossRate(
  { present, earlier }: Crossing,
  code: CurrencyCode,
  day?: Day,
  link?: RateValue,
): RateValue | undefined {
  const known = rateFor(present, earlier.referenceCode, day);
  // Seen from its other side, the rate between the two references still reads as it was typed.
  const between = link ?? (known && { value: known.value, inverted: !known.inverted });
  if (code === present.referenceCode) return between;
  const worth = unitWorth(present, code, day);
  return worth && between && writtenOut(times(worth, worthOf(between)));
}

/** What the user is offered: the cross rate, or the rate typed in an earlier time where that is the same or all there is. */
export function offeredRate(crossing: Crossing, code: CurrencyCode, link?: RateValue): RateValue | undefined {
  const cross = crossRate(crossing, code, undefined, code === crossing.present.referenceCode ? undefined : link);
  const typedOnce = rateFor(crossing.earlier, code);
  return typedOnce && (!cross || agrees(typedOnce, worthOf(cross))) ? typedOnce : cross;
}

/** The currencies whose offer is a rate from an earlier time, with nothing newer to check it against. */
export function staleCodes({ present, earlier, codes }: Crossing): CurrencyCode[] {
  const isRated = (code: CurrencyCode): boolean =>
    present.history.has(code === present.referenceCode ? earlier.referenceCode : code);
  return codes.filter((code) => earlier.history.has(code) && !isRated(code));
}

/**
 * A currency's whole history against the new reference, oldest first. What the ledger says now wins over rates from an
 * earlier time, which stay as typed where they agree with it or are older than anything it says.
 */
export function carriedHistory(crossing: Crossing, code: CurrencyCode, link?: RateValue): DatedValue[] {
  const { present, earlier } = crossing;
  const daysOf = (each: CurrencyCode): Day[] => (present.history.get(each) ?? []).map(({ date }) => date);
  const linkDays = daysOf(earlier.referenceCode);
  const ownDays = code === present.referenceCode ? linkDays : daysOf(code);
  const knownFrom = ownDays[ownDays.length - 1] ?? '';
  const kept = new Map(earlier.history.get(code)?.map((rate) => [rate.date, rate]));
  // The link that was just typed says little about the past, so it serves only where nothing else is known.
  const onlyLink = linkDays.length === 0 && kept.size === 0 ? link : undefined;

  const history: DatedValue[] = [];
  for (const date of [...new Set([...ownDays, ...linkDays, ...kept.keys()])].sort()) {
    const cross = date < knownFrom && kept.size > 0 ? undefined : crossRate(crossing, code, date, onlyLink);
    const typedOnce = kept.get(date);
    const last = history[history.length - 1];
    if (typedOnce && (!cross || agrees(typedOnce, worthOf(cross)))) history.push(typedOnce);
    else if (cross && !(last && agrees(last, worthOf(cross)))) history.push({ ...cross, date });
  }
  // The oldest rate serves all earlier days anyway, so a derived one before it that says the same is left out.
  const [first, second] = history;
  return first && second && !kept.has(first.date) && agrees(first, worthOf(second)) ? history.slice(1) : history;
}
