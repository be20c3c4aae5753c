import * as fc from 'fast-check';
import { compareText } from '../ordering';
import { tablesFrom, type Tables } from '../records';
import { account, operation, STAMPS, tablesWith, unhurried } from '../testing/samples';
import { compareVersions, merge } from './merge';
import { countUnsynced, fingerprintsOf } from './unsynced';

const LATER = '2027-01-02T08:00:00.000Z';
const MARKET = operation('30.00', 'cash');

const versions = <T>(fields: Record<string, fc.Arbitrary<T>>) =>
  fc.uniqueArray(
    fc.record({
      id: fc.constantFrom('a', 'b', 'c'),
      updatedAt: fc.constantFrom(STAMPS.updatedAt, LATER),
      deleted: fc.boolean(),
      ...fields,
    }),
    { selector: ({ id }) => id },
  );
const anyTables = fc
  .record({
    operations: versions({ amount: fc.constantFrom('1.00', '2.00'), categoryId: fc.constantFrom('food', undefined) }),
    templates: versions({
      amount: fc.constantFrom('1.00', '2.00'),
      nextDue: fc.constantFrom('2027-01-01', '2027-02-01'),
    }),
  })
  .map((tables) => tablesWith(tables));
const sorted = (tables: Tables) => tablesFrom((name) => [...tables[name]].sort((a, b) => compareText(a.id, b.id)));

test('merging is commutative, associative and idempotent', () => {
  const laws = fc.property(anyTables, anyTables, anyTables, (a, b, c) => {
    expect(sorted(merge(a, b))).toEqual(sorted(merge(b, a)));
    expect(sorted(merge(merge(a, b), c))).toEqual(sorted(merge(a, merge(b, c))));
    expect(merge(merge(a, b), b)).toEqual(merge(a, b));
  });
  fc.assert(laws, { seed: 1, numRuns: 500 });
});

test.each([
  ['a newer edit beats a tombstone', { updatedAt: LATER }, { deleted: true }],
  ['a tombstone beats an edit of the same instant', { deleted: true, amount: '1.00' }, {}],
  ['the later due date wins at the same stamp', { nextDue: '2027-02-01', amount: '1.00' }, { nextDue: '2027-01-01' }],
])('%s', (_, winner, loser) => {
  expect(compareVersions({ ...MARKET, ...winner }, { ...MARKET, ...loser })).toBeGreaterThan(0);
});

test('the order of fields, and a field that is undefined, make no difference', () => {
  const reordered = { categoryId: undefined, ...Object.fromEntries(Object.entries(MARKET).reverse()) };
  expect(compareVersions(MARKET, reordered)).toBe(0);
});

test('an unsynced change counts whether its stamp lies before the sync or after it', async () => {
  const synced = tablesWith({
    accounts: [account('Cash', 'EUR', '0.00', { updatedAt: '2199-01-01T00:00:00.000Z' })],
    operations: [MARKET],
  });
  const operations = [
    { ...MARKET, updatedAt: LATER },
    operation('1.00', 'cash', { updatedAt: '1970-01-01T00:00:00.000Z' }),
  ];
  const fingerprints = await fingerprintsOf(synced, unhurried);
  expect(await countUnsynced(synced, fingerprints, unhurried)).toBe(0);
  expect(await countUnsynced({ ...synced, operations }, fingerprints, unhurried)).toBe(2);
});
