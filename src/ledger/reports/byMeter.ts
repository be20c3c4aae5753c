// What each meter counted from one reading to the next. Of the filter, only the dates apply to a meter.
import type { Day } from '../days';
import type { Period } from '../filter/filter';
import type { Ledger } from '../ledger';
import { decimalText, dividedBy, fractionOf, type DecimalText } from '../money/fraction';
import type { Meter } from '../records';
import { intervalsOf, totalUsed, type Interval } from '../utilities/consumption';
import { selectMeters, selectPremises } from '../utilities/places';
import { daysBetween } from './calendar';

export interface Usage {
  readonly from: Day;
  readonly to: Day;
  readonly used: DecimalText;
  readonly perDay: DecimalText;
}

export interface MeterReport {
  readonly meter: Meter;
  readonly premisesName: string;
  /** Oldest first. */
  readonly rows: readonly Usage[];
  readonly total: Usage;
  /** The days of readings that are below the one before, and so count as nothing used. */
  readonly backwards: readonly Day[];
}

const PER_DAY_PLACES = 3;

function usageOf(from: Day, to: Day, used: DecimalText): Usage {
  const days = fractionOf(String(daysBetween(from, to)));
  return { from, to, used, perDay: decimalText(dividedBy(fractionOf(used), days), PER_DAY_PLACES) };
}

/** Consumption counts on the day it was read, so periods that adjoin share none and lose none. */
export function reportByMeter(ledger: Ledger, { from = '', to = '9999' }: Period): MeterReport[] {
  const wasReadInPeriod = ({ to: { date } }: Interval): boolean => date >= from && date <= to;
  const meters = selectMeters(ledger);
  return selectPremises(ledger).flatMap((premises) =>
    meters.flatMap((meter) => {
      const intervals = meter.premisesId === premises.id ? intervalsOf(ledger, meter.id).filter(wasReadInPeriod) : [];
      const [first, last] = [intervals[0], intervals.at(-1)];
      if (!first || !last) return [];
      return {
        meter,
        premisesName: premises.name,
        rows: intervals.map((each) => usageOf(each.from.date, each.to.date, each.used)),
        total: usageOf(first.from.date, last.to.date, totalUsed(intervals)),
        backwards: intervals.filter((each) => each.backwards).map((each) => each.to.date),
      };
    }),
  );
}
