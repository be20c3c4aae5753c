// The readings of a period, across the meters of one premises.
import type { Period } from '../filter/filter';
import type { DecimalText } from '../money/fraction';
import { compareText } from '../ordering';
import type { Meter, Reading } from '../records';
import { intervalsOf, readingsOf, totalUsed, type Interval } from './consumption';
import { metersOf, type UtilityTables } from './places';

export interface ListedReading {
  readonly meter: Meter;
  readonly reading: Reading;
  /** From the reading before, even where that lies before the period. */
  readonly interval?: Interval;
}

/** Newest first. */
export function listReadings(tables: UtilityTables, premisesId: string, { from, to }: Period): ListedReading[] {
  return metersOf(tables, premisesId)
    .flatMap((meter) => {
      const intervals = intervalsOf(tables, meter.id);
      return readingsOf(tables, meter.id).map((reading, at) => ({ meter, reading, interval: intervals[at - 1] }));
    })
    .filter(({ reading: { date } }) => (!from || from <= date) && (!to || date <= to))
    .sort((a, b) => compareText(b.reading.date, a.reading.date));
}

/** For each meter, what was used up to its listed readings. */
export function consumptionOf(listed: readonly ListedReading[]): { meter: Meter; used: DecimalText }[] {
  return [...new Set(listed.map((each) => each.meter))].map((meter) => ({
    meter,
    used: totalUsed(listed.flatMap((each) => (each.meter === meter && each.interval) || [])),
  }));
}
