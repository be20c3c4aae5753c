// What has been billed. The lines of live bills say so; stored flags count only where a file brought nothing else.
import { weakMapMemoize } from 'reselect';
import type { Day } from '../days';
import { alive, type Meter, type Reading, type UtilityBill } from '../records';
import { readingsOf } from './consumption';
import { metersOf, type UtilityTables } from './places';

/** The days of the first and last reading of something billed. */
export interface Span {
  readonly from: Day;
  readonly to: Day;
  /** None where a file marks readings as billed but holds no bill for them. */
  readonly billId?: string;
}

function lineSpans(meter: Meter, bills: readonly UtilityBill[]): Span[] {
  return bills.flatMap(({ id, lines }) =>
    lines.flatMap((line) => (line.meterId === meter.id ? { from: line.fromDate, to: line.toDate, billId: id } : [])),
  );
}

const flaggedByFile = (reading: Reading): boolean => reading.billed && !reading.billedByLine;

const inPeriod = (bill: UtilityBill, { date }: Reading): boolean => bill.periodFrom <= date && date <= bill.periodTo;

const spansOf = weakMapMemoize((meter: Meter, readings: readonly Reading[], all: readonly UtilityBill[]): Span[] => {
  const bills = all.filter((bill) => bill.premisesId === meter.premisesId);
  const lineless = bills.filter((bill) => bill.lines.length === 0);
  const ofLineless = alive(lineless).flatMap((bill) => {
    const [first, ...rest] = readings.filter((reading) => inPeriod(bill, reading) && flaggedByFile(reading));
    return first ? { from: first.date, to: (rest.at(-1) ?? first).date, billId: bill.id } : [];
  });
  // Deleted bills count here: a flag that one of them accounts for is stale.
  const everLined = lineSpans(meter, bills);
  const withoutBill = readings.flatMap((to, at) => {
    const from = readings[at - 1];
    if (!from || !flaggedByFile(from) || !flaggedByFile(to)) return [];
    const accountedFor =
      spansAcross(everLined, from.date, to.date).length > 0 ||
      [from, to].every((end) => lineless.some((bill) => inPeriod(bill, end)));
    return accountedFor ? [] : { from: from.date, to: to.date };
  });
  return [...lineSpans(meter, alive(bills)), ...ofLineless, ...withoutBill];
});

export function billedSpans(tables: UtilityTables, meter: Meter): readonly Span[] {
  return spansOf(meter, readingsOf(tables, meter.id), tables.bills);
}

/** Those that share more than an end with the stretch. For a single day, those that have it between their ends. */
export function spansAcross(spans: readonly Span[], from: Day, to: Day): Span[] {
  return spans.filter((span) => span.from < span.to && span.from < to && from < span.to);
}

/** A reading that was entered between a bill's ends after the bill was made is not one that it used. */
export function spansUsing(spans: readonly Span[], { date, billed }: Reading): Span[] {
  return spans.filter(({ from, to }) => date === from || date === to || (billed && from < date && date < to));
}

/** The bill that has to go before the reading can change. */
export function lockingBillId(spans: readonly Span[], reading: Reading): string | undefined {
  return spansUsing(spans, reading).find((span) => span.billId)?.billId;
}

const clashing = weakMapMemoize((spans: readonly Span[]) =>
  spans.filter(({ from, to }) => from < to && spansAcross(spans, from, to).length > 1),
);

/** Bills that charge for the same days of one meter, as when two phones have billed different periods. */
export function overlappingBillIds(tables: UtilityTables, premisesId: string): ReadonlySet<string> {
  const spans = metersOf(tables, premisesId).flatMap((meter) => clashing(billedSpans(tables, meter)));
  return new Set(spans.flatMap((span) => span.billId ?? []));
}
