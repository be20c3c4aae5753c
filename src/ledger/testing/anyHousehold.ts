// Households for property tests: empty to several pages, a day to years long, some with deleted and future operations.
import * as fc from 'fast-check';
import { household } from './household';
import { TODAY } from './samples';

export const anyHousehold = fc
  .record({
    seed: fc.nat(),
    operations: fc.constantFrom(0, 3, 150, 700, 1500),
    accounts: fc.integer({ min: 1, max: 6 }),
    days: fc.constantFrom(1, 4, 60, 900),
    lastDay: fc.constantFrom(TODAY, '2027-03-17', '2027-05-01'),
  })
  .map((shape) => {
    const tables = household(shape);
    return { ...tables, operations: tables.operations.map((each, at) => ({ ...each, deleted: at % 9 === 2 })) };
  });
