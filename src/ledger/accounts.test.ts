import { MemoryPhone } from '../storage/testing/memory';
import { deleteAccount, moveAccount, saveAccount, selectAccounts, selectActiveAccounts, setArchived } from './accounts';
import { selectBalances, selectHoldings, selectTotal } from './balances';
import { amountText } from './money/money';
import { saveOperation } from './operations';
import { account, ledgerOf, operation, rate, tablesWith, TODAY, typedOperation } from './testing/samples';
import { undo } from './undo';

const typed = (fields) => ({ name: 'Cash', currencyCode: 'EUR', openingBalance: '', color: '#2196F3', ...fields });
const holding = (tables) => MemoryPhone.holding(tablesWith(tables));
const names = (accounts) => accounts.map(({ name }) => name);
const problemsOf = (phone, command) =>
  phone.store.run(command).then(
    () => [],
    ({ problems }) => problems,
  );

test('10.000 KWD less 1.275 is 8.725', async () => {
  const phone = await holding({});
  const { change } = await phone.store.run(saveAccount(typed({ currencyCode: 'KWD', openingBalance: '10.000' })));
  await phone.store.run(saveOperation(typedOperation({ amount: '1.275', accountId: change.accounts[0].id })));
  expect(amountText(selectBalances(phone.ledger)[0].balance)).toBe('8.725');
});

const spent = operation('1.275', 'dinars');
const arrived = operation('3.00', 'cash', { type: 'transfer', targetAccountId: 'dinars', targetAmount: '1.000' });
const schedule = { frequency: 'monthly', startDate: TODAY, nextDue: TODAY, autoPost: false };

test.each([
  ['an expense', { operations: [spent] }],
  ['a transfer into it', { operations: [arrived] }],
  ['a template', { templates: [{ ...arrived, ...schedule }] }],
])('a KWD account with %s can be neither switched to JPY nor deleted', async (_, use) => {
  const phone = await holding({
    accounts: [account('Dinars', 'KWD', '10.000'), account('Cash', 'EUR', '0.00')],
    ...use,
  });
  expect(await problemsOf(phone, saveAccount(typed({ id: 'dinars', currencyCode: 'JPY' })))).toEqual([
    { field: 'currencyCode', text: 'problems.currencyInUse', params: { code: 'KWD' } },
  ]);
  expect(await problemsOf(phone, deleteAccount('dinars'))).toEqual([{ text: 'accounts.inUse' }]);
});

test('an unused account can change its currency, be deleted, and come back by undo', async () => {
  const phone = await holding({ accounts: [account('Cash', 'KWD', '10.000')] });
  await phone.store.run(saveAccount(typed({ id: 'cash', currencyCode: 'JPY', openingBalance: '10' })));
  const receipt = await phone.store.run(deleteAccount(selectAccounts(phone.ledger)[0].id));
  expect(selectAccounts(phone.ledger)).toEqual([]);
  await phone.store.run(undo(receipt));
  expect(selectAccounts(phone.ledger)).toMatchObject([{ currencyCode: 'JPY', openingBalance: '10' }]);
});

test.each([
  [{ name: ' cASH ' }, [{ field: 'name', text: 'accounts.nameTaken', params: { name: 'Cash', code: 'EUR' } }]],
  [{ name: 'Epargne' }, [{ field: 'name', text: 'accounts.nameArchived' }]],
  [{ id: 'épargne', name: 'Cash' }, [{ field: 'name', text: 'accounts.nameTaken' }]],
  [{ name: 'Cash', currencyCode: 'USD' }, []],
  [{ id: 'synced', name: 'Cash', openingBalance: '5' }, []],
])('a name is used once in a currency: %j', async (fields, problems) => {
  const cash = account('Cash', 'EUR', '0.00');
  const phone = await holding({
    accounts: [cash, { ...cash, id: 'synced' }, account('Épargne', 'EUR', '0.00', { archived: true })],
  });
  expect(await problemsOf(phone, saveAccount(typed(fields)))).toMatchObject(problems);
});

test('an archived account stays in the total, is stepped over when reordering, and can be brought back', async () => {
  const phone = await holding({ accounts: ['A', 'B', 'C'].map((name) => account(name, 'EUR', '1.00')) });
  await phone.store.run(setArchived('b', true));
  await phone.store.run(moveAccount('c', -1));
  expect(names(selectActiveAccounts(phone.ledger))).toEqual(['C', 'A']);
  expect(amountText(selectTotal(phone.ledger).total)).toBe('3.00');
  await phone.store.run(setArchived('b', false));
  expect(names(selectActiveAccounts(phone.ledger))).toContain('B');
});

test('held and owed name a currency without a rate, even where its accounts cancel out', () => {
  const accounts = [
    account('Bank', 'EUR', '100.00'),
    account('Card', 'USD', '-50.00'),
    account('Yen', 'JPY', '700'),
    account('Yen loan', 'JPY', '-700'),
  ];
  const { held, owed, missing, subtotals } = selectHoldings(
    ledgerOf(tablesWith({ accounts, rates: [rate('USD', '0.9')] })),
  );
  expect([held, owed].map(amountText)).toEqual(['100.00', '45.00']);
  expect(subtotals.map(amountText)).toEqual(['100.00', '-50.00', '0']);
  expect(missing).toEqual(['JPY']);
});
