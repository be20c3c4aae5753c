import { MemoryPhone } from '../storage/testing/memory';
import { amountText } from './money/money';
import { saveOperation } from './operations';
import { reconcile, recordedBalance } from './reconcile';
import { household } from './testing/household';
import { account, operation, tablesWith, TODAY, typedOperation } from './testing/samples';

const bank = (...operations) =>
  MemoryPhone.holding(tablesWith({ accounts: [account('Bank', 'EUR', '100.00')], operations }));
const post = async ({ store }, actual, date = TODAY, accountId = 'bank') =>
  (await store.run(reconcile({ accountId, actual, date }))).change.operations;

test.each([
  ['92,50', [{ type: 'expense', amount: '7.50', adjustment: true, date: TODAY }]],
  ['100.01', [{ type: 'income', amount: '0.01', adjustment: true }]],
  ['-20', [{ type: 'expense', amount: '120.00', adjustment: true }]],
  ['100', []],
])('100.00 recorded and %s at the bank', async (actual, posted) => {
  expect(await post(await bank(), actual)).toMatchObject(posted);
});

test('next month’s rent is not taken for a difference', async () => {
  const phone = await bank(operation('700.00', 'bank', { date: '2027-04-01' }));
  expect(await post(phone, '95')).toMatchObject([{ type: 'expense', amount: '5.00' }]);
});

test('the difference is worked out at its turn, after an entry made meanwhile, and only once', async () => {
  const phone = await bank();
  void phone.store.run(saveOperation(typedOperation({ amount: '4', accountId: 'bank' })));
  expect(await Promise.all([post(phone, '90'), post(phone, '90')])).toMatchObject([[{ amount: '6.00' }], []]);
});

test('an old day waits for its pages, and then has the typed balance', async () => {
  const tables = household({ operations: 1500, accounts: 1 });
  const { id } = tables.accounts[0];
  const phone = await MemoryPhone.holding(tables);
  await phone.restart();
  expect(recordedBalance(phone.ledger, id, '2019-12-31')).toBeUndefined();
  await post(phone, '12.34', '2019-12-31', id);
  expect(amountText(recordedBalance(phone.ledger, id, '2019-12-31'))).toBe('12.34');
});

test.each([
  ['', TODAY, { field: 'actual', text: 'problems.numberEmpty' }],
  ['0.005', TODAY, { field: 'actual', text: 'problems.tooManyDecimals' }],
  ['-999999999999999', TODAY, { text: 'problems.tooManyDigits' }],
  ['5', '2027-03-16', { field: 'date', text: 'accounts.reconcile.futureDay' }],
])('“%s” on %s is refused', async (actual, date, problem) => {
  await expect(post(await bank(), actual, date)).rejects.toMatchObject({ problems: [problem] });
});
