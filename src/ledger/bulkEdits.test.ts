import { editOperations, type BulkField } from './bulkEdits';
import { UNCATEGORISED } from './filter/filter';
import { EVERY_KIND } from './testing/everyKind';
import { ledgerOf, testDevice, TODAY } from './testing/samples';

const ledger = ledgerOf(EVERY_KIND);
const edit = (field: BulkField, value: string, ids = EVERY_KIND.operations.map(({ id }) => id)) =>
  editOperations(ids, field, value)(ledger, testDevice()).operations!;

test.each([
  ['categoryId', 'food', ['rent', 'loose', 'lamp', 'refund', 'coffee']],
  ['categoryId', UNCATEGORISED, ['rent', 'lamp', 'pay', 'coffee', 'market']],
  ['accountId', 'cash', ['rent', 'lamp', 'pay', 'refund']],
  ['accountId', 'bank', ['loose', 'market']],
  ['date', TODAY, ['rent', 'loose', 'lamp', 'pay', 'fix', 'refund']],
] as const)('setting %s to %s changes that field of %j and nothing else', (field, value, ids) => {
  const stored = value === UNCATEGORISED ? undefined : value;
  expect(edit(field, value)).toEqual(
    ids.map((id) => ({
      ...ledger.operations.loaded(id),
      [field]: stored,
      updatedAt: expect.stringMatching(/^2027-03/),
    })),
  );
});

test('a change that fits nothing, or names what is not there, is refused', () => {
  expect(() => edit('categoryId', 'salary', ['lamp', 'refund'])).toThrow('nothingToChange');
  expect(() => edit('accountId', 'dollars', ['lamp'])).toThrow('nothingToChange');
  expect(() => edit('accountId', 'nowhere')).toThrow('problems.gone');
  expect(() => edit('date', '2027-02-30')).toThrow('problems.badDate');
});
