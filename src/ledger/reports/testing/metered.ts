// A flat with an electricity meter that was replaced, a water meter, and a gas meter that was read only once.
import type { Meter, Reading, Tables } from '../../records';
import { STAMPS } from '../../testing/samples';

function meter(name: string, utility: Meter['utility'], unit: Meter['unit']): Meter {
  return { id: name.toLowerCase(), premisesId: 'flat', name, utility, unit, ...STAMPS };
}

export function reading(meterId: string, date: string, value: string, replaced = false): Reading {
  return { id: `${meterId}-${date}`, meterId, date, value, replaced, billed: false, ...STAMPS };
}

export const METERED: Pick<Tables, 'regions' | 'premises' | 'meters' | 'readings'> = {
  regions: [{ id: 'north', name: 'North', ...STAMPS }],
  premises: [{ id: 'flat', name: 'Flat', type: 'flat', regionId: 'north', ...STAMPS }],
  meters: [meter('Water', 'water', 'm3'), meter('Power', 'electricity', 'kWh'), meter('Gas', 'gas', 'm3')],
  readings: [
    reading('power', '2027-01-31', '900'),
    reading('power', '2027-02-28', '940'),
    reading('power', '2027-03-10', '25', true),
    reading('water', '2027-02-01', '0.1'),
    reading('water', '2027-02-11', '0.3'),
    reading('gas', '2027-02-01', '7'),
  ],
};
