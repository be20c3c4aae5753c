import * as fc from 'fast-check';
import { selectTotal } from '../balances';
import { amountText } from '../money/money';
import { indexById } from '../records';
import { household } from '../testing/household';
import { ledgerOf, rate, unhurried } from '../testing/samples';
import { readBackup } from './read';
import { writeBackup } from './write';

const updatedAt = '2027-01-02T08:00:00Z';

/** A file with only the specification's fields. */
function plainFile(edit = () => undefined) {
  const tables = {
    currencies: [
      { code: 'EUR', symbol: '€', rateToReference: '1', isReference: true, updatedAt },
      { code: 'JPY', symbol: '¥', rateToReference: '0.0062', isReference: false, updatedAt },
      { code: 'USD', symbol: '$', rateToReference: null, isReference: false, updatedAt },
    ],
    accounts: ['EUR', 'JPY', 'USD'].map((code) => ({
      id: code,
      name: code,
      currencyCode: code,
      openingBalance: '1000',
      color: '#2196F3',
      archived: false,
      sortOrder: 0,
      updatedAt,
    })),
    categories: [],
    operations: [
      {
        id: 'a',
        type: 'expense',
        amount: '30.5',
        accountId: 'EUR',
        categoryId: null,
        date: '2027-01-05',
        note: '',
        updatedAt,
        deleted: false,
      },
    ],
  };
  const file = { schemaVersion: 1, exportedAt: updatedAt, tables };
  edit(tables, file);
  return JSON.stringify(file);
}

test('a file with only the specification’s fields restores', async () => {
  const { total, missing } = selectTotal(ledgerOf((await readBackup(plainFile(), unhurried)).tables));
  expect([amountText(total), missing]).toEqual(['975.70', ['USD']]);
});

const withOperation = (fields) => plainFile(({ operations }) => Object.assign(operations[0], fields));

test.each([
  ['restore.emptyFile', ' '],
  ['restore.notABackup', 'date,type,amount\n2027-01-05,expense,3'],
  ['restore.notABackup', '{"name":"something else"}'],
  ['restore.cutOff', plainFile().slice(0, 400)],
  ['restore.newerSchema', plainFile((_, file) => (file.schemaVersion = 2))],
  ['restore.badSchema', plainFile((_, file) => (file.schemaVersion = '1'))],
  ['operations[0].updatedAt: restore.badStamp', withOperation({ updatedAt: '1900-01-01T00:00:00+14:00' })],
  ['restore.missingTable', plainFile((tables) => delete tables.operations)],
  ['restore.oneReference', plainFile(({ currencies }) => (currencies[1].isReference = true))],
  ['operations[1]: restore.repeatedId', plainFile(({ operations }) => operations.push(operations[0]))],
  ['operations[1]: restore.badValue', plainFile(({ operations }) => operations.push(null))],
  ['operations[0].amount: restore.badDecimal', withOperation({ amount: 30.5 })],
  ['operations[0].amount: problems.notAboveZero', withOperation({ amount: '0.00' })],
  ['operations[0]: problems.noDecimals', withOperation({ accountId: 'JPY' })],
  ['operations[0].date: restore.badDay', withOperation({ date: '2027-02-29' })],
  ['operations[0].accountId: restore.brokenLink', withOperation({ accountId: 'none' })],
  ['operations[0].targetAmount: restore.badValue', withOperation({ type: 'transfer', targetAccountId: 'JPY' })],
])('a file is refused with %s', async (problem, text) => {
  await expect(readBackup(text, unhurried)).rejects.toThrow(problem);
});

test('a backup reads back as the ledger that was written', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(60), async (seed, operations) => {
      const generated = household({ seed, operations });
      const tables = {
        ...generated,
        rates: [...generated.rates, rate('JPY', '161', { inverted: true, date: '2027-02-01' })],
      };
      const backup = {
        exportedAt: '2027-01-02T08:00:00.000Z',
        preferences: { theme: 'dark', widgetAccountIds: ['a'] },
      };
      const read = await readBackup(await writeBackup({ ...backup, tables }, unhurried), unhurried);
      expect(indexById(read.tables.currencies)).toEqual(indexById(tables.currencies));
      expect(read).toEqual({ ...backup, tables: { ...tables, currencies: read.tables.currencies } });
    }),
    { seed: 3, numRuns: 20 },
  );
});
