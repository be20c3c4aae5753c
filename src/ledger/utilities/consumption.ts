// A meter's readings in order, and what was used between each two.
import { createSelector, weakMapMemoize } from 'reselect';
import { derivedId } from '../command';
import type { Day } from '../days';
import { decimalText, fractionOf, minus, plus, type DecimalText } from '../money/fraction';
import { compareText } from '../ordering';
import { alive, type Reading, type Tables } from '../records';

export interface Interval {
  readonly from: Reading;
  readonly to: Reading;
  /** Never negative. */
  readonly used: DecimalText;
  /** The meter runs backwards here, which only a sync of two phones' readings can cause. `used` is then zero. */
  readonly backwards: boolean;
}

type ReadingTables = Pick<Tables, 'readings' | 'bills'>;

export function readingId(meterId: string, date: Day): string {
  return derivedId('reading', meterId, date);
}

export function isBelow(value: DecimalText, limit: DecimalText): boolean {
  return minus(fractionOf(value), fractionOf(limit)).top.isNegative();
}

/** A file from another tool has no `replaced`, and there a lower value can only mean a new meter. */
function withReplacements(readings: readonly Reading[]): Reading[] {
  return readings.map((reading, at) =>
    reading.replaced === undefined
      ? { ...reading, replaced: isBelow(reading.value, readings[at - 1]?.value ?? '0') }
      : reading,
  );
}

/**
 * By meter id: live readings, oldest first and one a day. Where a bill starts or ends, the value that it billed
 * stands, even if another phone has edited or deleted that reading meanwhile.
 */
const selectReadingsByMeter = createSelector(
  [(tables: ReadingTables) => tables.readings, (tables: ReadingTables) => tables.bills],
  (readings, bills): ReadonlyMap<string, readonly Reading[]> => {
    const meters = new Map<string, Map<Day, Reading>>();
    const put = (reading: Reading): unknown =>
      meters.set(reading.meterId, (meters.get(reading.meterId) ?? new Map()).set(reading.date, reading));
    const rank = ({ deleted, updatedAt, id }: Reading): string => `${deleted ? 0 : 1}${updatedAt}${id}`;
    for (const reading of readings) {
      const rival = meters.get(reading.meterId)?.get(reading.date);
      if (!rival || rank(rival) < rank(reading)) put(reading);
    }
    const pin = (meterId: string, date: Day, value: DecimalText): void => {
      const stored = meters.get(meterId)?.get(date);
      if (stored && (stored.deleted || stored.value !== value)) put({ ...stored, value, deleted: false });
    };
    for (const { lines } of alive(bills).sort((a, b) => compareText(a.id, b.id))) {
      for (const line of lines) {
        pin(line.meterId, line.fromDate, line.fromValue);
        pin(line.meterId, line.toDate, line.toValue);
      }
    }
    const inOrder = (days: Map<Day, Reading>): Reading[] =>
      withReplacements(alive([...days.values()]).sort((a, b) => compareText(a.date, b.date)));
    return new Map([...meters].map(([meterId, days]) => [meterId, inOrder(days)]));
  },
);

const NO_READINGS: readonly Reading[] = [];

export function readingsOf(tables: ReadingTables, meterId: string): readonly Reading[] {
  return selectReadingsByMeter(tables).get(meterId) ?? NO_READINGS;
}

export function intervalBetween(from: Reading, to: Reading): Interval {
  const parts = to.replaced
    ? [
        minus(fractionOf(to.oldFinalValue ?? from.value), fractionOf(from.value)),
        minus(fractionOf(to.value), fractionOf(to.newStartValue ?? '0')),
      ]
    : [minus(fractionOf(to.value), fractionOf(from.value))];
  const backwards = parts.some((part) => part.top.isNegative());
  return { from, to, used: backwards ? '0' : decimalText(parts.reduce(plus)), backwards };
}

/** Kept for each pair too, so that a new reading works out only its own intervals. */
const knownInterval = weakMapMemoize(intervalBetween);
const intervalsAlong = weakMapMemoize((readings: readonly Reading[]) =>
  readings.slice(1).map((to, at) => knownInterval(readings[at] as Reading, to)),
);

/** Oldest first. */
export function intervalsOf(tables: ReadingTables, meterId: string): readonly Interval[] {
  return intervalsAlong(readingsOf(tables, meterId));
}

export function totalUsed(some: readonly Pick<Interval, 'used'>[]): DecimalText {
  return decimalText(some.map(({ used }) => fractionOf(used)).reduce(plus, fractionOf('0')));
}
