// A flat with meters for tests, and a phone that runs commands on it.
import type { Command } from '../../command';
import {
  indexById,
  tablesFrom,
  type LedgerRecord,
  type Meter,
  type Reading,
  type Tables,
  type Tariff,
} from '../../records';
import { account, category, ledgerOf, STAMPS, tablesWith, testDevice, TODAY } from '../../testing/samples';
import { postBill, type BillInput } from '../bills';
import { suggestedPeriod } from '../charges';
import { intervalsOf, readingId, readingsOf, totalUsed } from '../consumption';
import { saveReading, type ReadingInput } from '../readings';

export const POWER: Meter = {
  id: 'power',
  premisesId: 'flat',
  utility: 'electricity',
  name: 'Power',
  unit: 'kWh',
  ...STAMPS,
};
export const WATER: Meter = { ...POWER, id: 'water', utility: 'water', name: 'Water', unit: 'm3' };

export function tariff(rest: Partial<Tariff> = {}): Tariff {
  const { utility = 'electricity', validFrom = '2026-01-01' } = rest;
  const prices = { unitPrice: '0.2', standingCharge: '5', currencyCode: 'EUR' };
  return { id: utility + validFrom, regionId: 'north', utility, validFrom, ...prices, ...STAMPS, ...rest };
}

/** Days here are `MM-DD` of 2027. */
export function reading(day: string, value: string, rest: Partial<Reading> = {}): Reading {
  const { meterId = 'power' } = rest;
  const date = `2027-${day}`;
  return { id: readingId(meterId, date), meterId, date, value, billed: false, ...STAMPS, ...rest };
}

export function home(tables: Partial<Tables> = {}): Tables {
  return tablesWith({
    accounts: [account('Cash', 'EUR', '100.00')],
    categories: [category('Utilities')],
    regions: [{ id: 'north', name: 'North', ...STAMPS }],
    premises: [{ id: 'flat', name: 'Elm Street', type: 'flat', regionId: 'north', ...STAMPS }],
    meters: [POWER],
    tariffs: [tariff()],
    readings: [reading('01-01', '1000'), reading('01-31', '1150')],
    ...tables,
  });
}

/** Power costs 35.00 EUR, and water 15.00 in its currency. */
export function homeWithWater(currencyCode = 'EUR'): Tables {
  return home({
    meters: [POWER, WATER],
    tariffs: [tariff(), tariff({ utility: 'water', unitPrice: '2', standingCharge: '0', currencyCode })],
    readings: [
      ...home().readings,
      reading('01-01', '10', { meterId: 'water' }),
      reading('01-31', '17.5', { meterId: 'water' }),
    ],
  });
}

const device = testDevice();

export class Phone {
  constructor(public tables: Tables = home()) {}

  /** Takes each record that is newer than its own. */
  merge(other: Partial<Tables>) {
    this.tables = tablesFrom((name) => {
      const both: LedgerRecord[] = [...this.tables[name], ...(other[name] ?? [])];
      return [...indexById(both.sort((a, b) => a.updatedAt.localeCompare(b.updatedAt))).values()];
    });
  }

  run(command: Command) {
    const change = command(ledgerOf(this.tables), device);
    this.merge(change);
    return change;
  }

  read(day: string, value: string, rest: Partial<ReadingInput> = {}) {
    const blank = { meterId: 'power', replaced: false, oldFinalValue: '', newStartValue: '' };
    return this.run(saveReading({ ...blank, date: `2027-${day}`, value, ...rest }));
  }

  bill(rest: Partial<BillInput> = {}) {
    const posting = { accountId: 'cash', categoryId: 'utilities', date: TODAY, combined: false, paid: {} };
    return this.run(
      postBill({ premisesId: 'flat', ...suggestedPeriod(this.tables, 'flat', TODAY), ...posting, ...rest }),
    );
  }

  get readings() {
    return readingsOf(this.tables, 'power');
  }

  get used() {
    return totalUsed(intervalsOf(this.tables, 'power'));
  }
}
