// Which regions, premises and meters there are. A deleted one shows again while a sync has put something live under it.
import { createSelector } from 'reselect';
import { compareText } from '../ordering';
import { alive, type LedgerRecord, type Meter, type Premises, type Region, type Tables } from '../records';
import { fold } from '../text';

export type UtilityTables = Pick<Tables, 'regions' | 'tariffs' | 'premises' | 'meters' | 'readings' | 'bills'>;

function shown<T extends LedgerRecord & { name: string }>(records: readonly T[], neededIds: readonly string[]): T[] {
  const needed = new Set(neededIds);
  return records
    .filter(({ id, deleted }) => !deleted || needed.has(id))
    .map((record) => (record.deleted ? { ...record, deleted: false } : record))
    .sort((a, b) => compareText(fold(a.name), fold(b.name)) || compareText(a.id, b.id));
}

/** The newest period first. */
export const selectBills = createSelector([(tables: UtilityTables) => tables.bills], (bills): Tables['bills'] =>
  alive(bills).sort((a, b) => compareText(b.periodTo + b.createdAt + b.id, a.periodTo + a.createdAt + a.id)),
);

/** By name, as are premises and regions. */
export const selectMeters = createSelector(
  [(tables: UtilityTables) => tables.meters, (tables: UtilityTables) => tables.readings, selectBills],
  (meters, readings, bills): readonly Meter[] =>
    shown(
      meters,
      [...alive(readings), ...bills.flatMap((bill) => bill.lines)].map((each) => each.meterId),
    ),
);

export function metersOf(tables: UtilityTables, premisesId: string): Meter[] {
  return selectMeters(tables).filter((meter) => meter.premisesId === premisesId);
}

export function billsOf(tables: UtilityTables, premisesId: string): Tables['bills'] {
  return selectBills(tables).filter((bill) => bill.premisesId === premisesId);
}

export const selectPremises = createSelector(
  [(tables: UtilityTables) => tables.premises, selectMeters, selectBills],
  (premises, meters, bills): readonly Premises[] =>
    shown(
      premises,
      [...meters, ...bills].map((each) => each.premisesId),
    ),
);

export const selectRegions = createSelector(
  [(tables: UtilityTables) => tables.regions, (tables: UtilityTables) => tables.tariffs, selectPremises],
  (regions, tariffs, premises): readonly Region[] =>
    shown(
      regions,
      [...alive(tariffs), ...premises].map((each) => each.regionId),
    ),
);
