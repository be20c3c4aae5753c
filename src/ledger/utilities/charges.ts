// What a period would cost: the arithmetic of a bill before it is posted.
import { weakMapMemoize } from 'reselect';
import { derivedId } from '../command';
import { firstDayOf, type Day } from '../days';
import type { Period } from '../filter/filter';
import { compareFractions, fractionOf, plus, times } from '../money/fraction';
import type { CurrencyCode } from '../money/iso4217';
import { amountText, minorOf, roundedMoney, ZERO, type Money } from '../money/money';
import { compareText } from '../ordering';
import type { BillLine, Meter, Premises, Reading, Tariff } from '../records';
import { billedSpans, type Span } from './billed';
import { intervalsOf, totalUsed, type Interval } from './consumption';
import { metersOf, type UtilityTables } from './places';
import { tariffOn } from './tariffs';

export type BillPeriod = Required<Period>;

export interface Charge {
  readonly state: 'charged';
  readonly meter: Meter;
  /** One for each unbroken run of unbilled readings: several only where the period reaches round another bill. */
  readonly lines: readonly BillLine[];
  readonly code: CurrencyCode;
}

export type MeterOutcome =
  | Charge
  | { readonly state: 'skipped'; readonly meter: Meter; readonly why: 'tooFew' | 'alreadyBilled' }
  | { readonly state: 'blocked'; readonly meter: Meter; readonly why: 'noTariff' | 'backwards' };

/** What becomes one expense. */
export interface Payment {
  /** The same on every phone for the same lines. */
  readonly key: string;
  readonly charges: readonly Charge[];
  readonly cost: Money;
}

/** The intervals that no span reaches into, in one pass over both. */
const outside = weakMapMemoize((intervals: readonly Interval[], spans: readonly Span[]): readonly Interval[] => {
  const ahead = [...spans].sort((a, b) => compareText(b.from, a.from));
  let billedUntil = '';
  return intervals.filter(({ from, to }) => {
    for (let span = ahead.at(-1); span && span.from < to.date; span = ahead.at(-1)) {
      if (span.to > billedUntil) billedUntil = span.to;
      ahead.pop();
    }
    return billedUntil <= from.date;
  });
});

export function unbilledIntervals(tables: UtilityTables, meter: Meter): readonly Interval[] {
  return outside(intervalsOf(tables, meter.id), billedSpans(tables, meter));
}

/** From the last billed reading to the latest. With nothing after the last bill, whatever is unbilled before it. */
export function suggestedPeriod(tables: UtilityTables, premisesId: string, today: Day): BillPeriod {
  const open = metersOf(tables, premisesId).flatMap((meter) => {
    const billedUntil = billedSpans(tables, meter).reduce((last, { to }) => (to > last ? to : last), '');
    return unbilledIntervals(tables, meter).map((interval) => ({
      ...interval,
      fresh: interval.from.date >= billedUntil,
    }));
  });
  const fresh = open.filter((interval) => interval.fresh);
  const days = (fresh.length > 0 ? fresh : open).flatMap(({ from, to }) => [from.date, to.date]).sort();
  return { from: days[0] ?? firstDayOf('month', today), to: days.at(-1) ?? today };
}

function linesFor(intervals: readonly Interval[], { unitPrice, ...tariff }: Tariff): BillLine[] {
  const runs: { from: Reading; to: Reading; parts: Interval[] }[] = [];
  for (const interval of intervals) {
    const run = runs.at(-1);
    if (run?.to === interval.from) {
      run.to = interval.to;
      run.parts.push(interval);
    } else runs.push({ from: interval.from, to: interval.to, parts: [interval] });
  }
  return runs.map(({ from, to, parts }, at) => {
    const consumption = totalUsed(parts);
    const standingCharge = at === runs.length - 1 ? tariff.standingCharge : '0';
    const cost = plus(times(fractionOf(consumption), fractionOf(unitPrice)), fractionOf(standingCharge));
    return {
      id: derivedId('line', from.meterId, from.date, to.date),
      meterId: from.meterId,
      fromDate: from.date,
      toDate: to.date,
      fromValue: from.value,
      toValue: to.value,
      consumption,
      unitPrice,
      standingCharge,
      amount: amountText(roundedMoney(cost, tariff.currencyCode)),
    };
  });
}

export function outcomesFor(tables: UtilityTables, premises: Premises, period: BillPeriod): MeterOutcome[] {
  const within = ({ from, to }: Interval): boolean => period.from <= from.date && to.date <= period.to;
  return metersOf(tables, premises.id).map((meter) => {
    if (!intervalsOf(tables, meter.id).some(within)) return { state: 'skipped', meter, why: 'tooFew' };
    const intervals = unbilledIntervals(tables, meter).filter(within);
    if (intervals.length === 0) return { state: 'skipped', meter, why: 'alreadyBilled' };
    if (intervals.some((interval) => interval.backwards)) return { state: 'blocked', meter, why: 'backwards' };
    const tariff = tariffOn(tables, premises.regionId, meter.utility, period.to);
    if (!tariff) return { state: 'blocked', meter, why: 'noTariff' };
    return { state: 'charged', meter, lines: linesFor(intervals, tariff), code: tariff.currencyCode };
  });
}

/** One for each meter or, when `combined`, one for each currency. */
export function paymentsFor(outcomes: readonly MeterOutcome[], combined: boolean): Payment[] {
  const all = outcomes.filter((outcome) => outcome.state === 'charged');
  const payment = (charges: readonly Charge[], code: CurrencyCode): Payment => {
    const lines = charges.flatMap((charge) => charge.lines);
    const minor = lines.reduce((sum, line) => sum.plus(minorOf(line.amount)), ZERO);
    return { key: derivedId(...lines.map((line) => line.id).sort()), charges, cost: { minor, code } };
  };
  if (!combined) return all.map((charge) => payment([charge], charge.code));
  const codes = new Set(all.map((charge) => charge.code));
  return [...codes].map((code) =>
    payment(
      all.filter((charge) => charge.code === code),
      code,
    ),
  );
}

/** Whether a replacement makes the line's consumption differ from its last reading less its first. */
export function spansReplacement({ fromValue, toValue, consumption }: BillLine): boolean {
  return compareFractions(plus(fractionOf(fromValue), fractionOf(consumption)), fractionOf(toValue)) !== 0;
}
