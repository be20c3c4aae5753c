import { restoreOperations, selectDeletions } from './recentlyDeleted';
import { category, ledgerOf, operation, tablesWith, testDevice } from './testing/samples';

const deleted = (id: string, updatedAt: string, rest = {}) =>
  operation('1.00', 'cash', { id, deleted: true, updatedAt, ...rest });

test('deletions are grouped by minute, the latest first, whatever the dates of their operations', () => {
  const operations = [
    deleted('a', '2027-03-10T08:00:01.000Z'),
    deleted('b', '2027-03-10T08:00:02.000Z'),
    deleted('old', '2027-03-11T09:00:00.000Z', { date: '2017-01-01' }),
    operation('1.00', 'cash'),
  ];
  const groups = selectDeletions(ledgerOf(tablesWith({ operations })))!;
  expect(groups.map((group) => group.operations.map(({ id }) => id))).toEqual([['old'], ['b', 'a']]);
});

test('restoring brings back a deleted category and drops the link to a deleted bill', () => {
  const tables = tablesWith({
    categories: [category('Power', { deleted: true })],
    operations: [deleted('a', '2027-03-10T08:00:01.000Z', { categoryId: 'power', utilityBillId: 'gone' })],
  });
  expect(restoreOperations(['a'])(ledgerOf(tables), testDevice())).toMatchObject({
    operations: [{ id: 'a', deleted: false, utilityBillId: undefined }],
    categories: [{ id: 'power', deleted: false }],
  });
});
