import { amountText } from '../money/money';
import { account, category, ledgerOf, operation, rate, tablesWith, testDevice, TODAY } from '../testing/samples';
import { balanceAfter, saveDraft, startDraft, wasSaved } from './draft';
import { asShown, chooseAccount, choosePriceCurrency, chooseType, followEarlier, swapSides, typeAmount } from './entry';
import { suggestByNote } from './habits';

const device = testDevice();
const exchange = operation('20.00', 'cash', { type: 'transfer', targetAccountId: 'yen', targetAmount: '3260' });
const move = operation('80.00', 'cash', { type: 'transfer', targetAccountId: 'bank', targetAmount: '80.00' });
const rent = operation('500.00', 'bank', {
  categoryId: 'home',
  date: '2027-03-01',
  templateId: 't',
  utilityBillId: 'b',
});
const lunch = operation('9.50', 'bank', { categoryId: 'food', note: 'Café Müller', date: '2027-03-10' });
const tables = tablesWith({
  accounts: [
    account('Cash', 'EUR', '200.00'),
    account('Bank', 'EUR', '0.00'),
    account('Yen', 'JPY', '0'),
    account('Dollars', 'USD', '0.00'),
  ],
  categories: [category('Home'), category('Food')],
  rates: [rate('JPY', '160', { inverted: true })],
  operations: [exchange, move, rent, lunch],
});
const ledger = ledgerOf(tables);

const start = (request = { action: 'add' }) => startDraft(request, '', ledger, device);
const edit = (edited) => start({ action: 'edit', operation: edited });
const saved = (draft, ...edits) =>
  saveDraft(asShown(Object.assign({}, draft, ...edits), ledger, '.'), 'Fee')(ledger, device).operations;
const toYen = { ...start(), type: 'transfer', accountId: 'cash', targetAccountId: 'yen', amount: '10' };

test('a new operation starts on today with the account and category last logged by hand', () => {
  expect(start()).toMatchObject({ type: 'expense', date: TODAY, accountId: 'bank', categoryId: 'food', amount: '' });
});

test('editing the note or one side of an exchange leaves the other amounts as they were', () => {
  expect(saved(edit(exchange), { note: 'Airport' })).toMatchObject([
    { id: exchange.id, amount: '20.00', targetAmount: '3260' },
  ]);
  expect(saved(edit(exchange), { targetAmount: '3200' })).toMatchObject([{ amount: '20.00', targetAmount: '3200' }]);
  expect(saved(edit(exchange), { amount: '21' })).toMatchObject([{ amount: '21.00', targetAmount: '3260' }]);
});

test('within one currency the target follows the amount', () => {
  expect(saved(edit(move), { amount: '73' })).toMatchObject([{ amount: '73.00', targetAmount: '73.00' }]);
});

test('a new exchange is prefilled by rate until typed over, and needs its target where there is no rate', () => {
  expect(saved(toYen)).toMatchObject([{ targetAmount: '1600' }]);
  expect(saved(toYen, { typedOver: true, targetAmount: '1590' })).toMatchObject([{ targetAmount: '1590' }]);
  expect(() => saved(toYen, { targetAccountId: 'dollars' })).toThrow('targetAmount: problems.amountEmpty');
});

test('swapping an exchange keeps each amount with its currency', () => {
  expect(saved(toYen, swapSides(toYen, ledger, '.'))).toMatchObject([
    { accountId: 'yen', amount: '1600', targetAccountId: 'cash', targetAmount: '10.00' },
  ]);
});

test('a fee is an expense of the source account in the same change, and its error is at its own field', () => {
  expect(saved(toYen, { fee: '1.5' })).toMatchObject([
    { type: 'transfer' },
    { type: 'expense', accountId: 'cash', amount: '1.50', note: 'Fee' },
  ]);
  expect(() => saved(toYen, { fee: '0' })).toThrow('fee: problems.notAboveZero');
});

test('a purchase in another currency keeps its price, and the account’s amount comes by rate', () => {
  const draft = { ...start(), amount: '800' };
  expect(saved(draft, choosePriceCurrency(draft, 'JPY', ledger))).toMatchObject([
    { amount: '5.00', originalAmount: '800', originalCurrencyCode: 'JPY' },
  ]);
});

test('moving an operation to an account of another currency asks for the amount again', () => {
  expect(() => saved(edit(lunch), chooseAccount(edit(lunch), 'dollars', ledger))).toThrow(
    'amount: problems.amountEmpty',
  );
  expect(saved(edit(lunch), chooseAccount(edit(lunch), 'cash', ledger))).toMatchObject([
    { amount: '9.50', accountId: 'cash' },
  ]);
});

test('a copy is a new operation of today that belongs to no template or bill', () => {
  const [copy] = saved(start({ action: 'copy', operation: rent }));
  expect(copy).toMatchObject({ amount: '500.00', categoryId: 'home', date: TODAY });
  expect([copy.id === rent.id, copy.templateId, copy.utilityBillId]).toEqual([false, undefined, undefined]);
});

test('a refund is an income in the expense’s category, and cannot do without one', () => {
  const refund = start({ action: 'refund', operation: lunch });
  expect(saved(refund)).toMatchObject([{ type: 'income', categoryId: 'food', amount: '9.50' }]);
  expect(() => saved(refund, { categoryId: '' })).toThrow('categoryId: problems.refundCategory');
});

test.each([
  [{ amount: '' }, 'amount: problems.amountEmpty'],
  [{ amount: '0' }, 'amount: problems.notAboveZero'],
  [{ amount: '3 − 5' }, 'amount: problems.notAboveZero'],
  [{ amount: '12.5', accountId: 'yen' }, 'amount: problems.noDecimals'],
  [{ amount: '1', note: 'x'.repeat(201) }, 'note: problems.tooLong'],
  [{ amount: '1', type: 'transfer', targetAccountId: 'bank' }, 'targetAccountId: problems.sameAccount'],
])('%j is refused at its field', (fields, problem) => {
  expect(() => saved(start(), fields)).toThrow(problem);
});

test('the balance after saving counts an edited operation once, and a fee too', () => {
  expect(amountText(balanceAfter({ ...edit(move), amount: '30' }, 'cash', ledger, device))).toBe('150.00');
  expect(amountText(balanceAfter({ ...toYen, targetAmount: '1600', fee: '1.5' }, 'cash', ledger, device))).toBe(
    '88.50',
  );
});

test('an earlier note is found by the start of any word, and brings its amount only where none is typed', () => {
  expect(suggestByNote(ledger, 'expense', 'mul')).toEqual([lunch]);
  expect(suggestByNote(ledger, 'expense', 'ller')).toEqual([]);
  const draft = { ...start(), accountId: 'cash', categoryId: 'home' };
  expect(followEarlier(draft, lunch, ledger, '.')).toMatchObject({
    amount: '9.50',
    accountId: 'bank',
    categoryId: 'food',
  });
  expect(followEarlier({ ...draft, amount: '4' }, lunch, ledger, '.').amount).toBeUndefined();
});

test('a draft that was saved just before a kill is known to be saved', () => {
  const draft = { ...start(), amount: '4' };
  const after = ledgerOf({ ...tables, operations: [...tables.operations, ...saved(draft)] });
  expect([wasSaved(draft, ledger), wasSaved(draft, after)]).toEqual([false, true]);
});

test('a draft is refused once another window has saved it, or changed its operation', () => {
  for (const draft of [{ ...start(), amount: '4' }, edit(lunch)]) {
    const after = ledgerOf({ ...tables, operations: saved(draft) });
    expect(() => saveDraft(draft, '')(after, device)).toThrow('problems.savedElsewhere');
  }
});

test('a new first amount makes a copied, refunded, suggested or swapped second one follow by rate', () => {
  const abroad = { ...lunch, amount: '50.00', originalAmount: '8000', originalCurrencyCode: 'JPY' };
  const retyped = (draft, field, text) => saved(draft, typeAmount(draft, field, text, field))[0];
  const suggested = { ...start(), ...followEarlier(start(), abroad, ledger, '.') };
  expect(retyped(start({ action: 'refund', operation: abroad }), 'originalAmount', '1600').amount).toBe('10.00');
  expect(retyped(suggested, 'originalAmount', '800').amount).toBe('5.00');
  expect(retyped(start({ action: 'copy', operation: exchange }), 'amount', '100').targetAmount).toBe('16000');
  expect(retyped({ ...toYen, ...swapSides(toYen, ledger, '.') }, 'amount', '800').targetAmount).toBe('5.00');
  expect(retyped(edit(exchange), 'amount', '21').targetAmount).toBe('3260');
});

test('an amount typed over a copied one becomes the price in another currency', () => {
  const copy = start({ action: 'copy', operation: lunch });
  const typed = { ...copy, ...typeAmount(copy, 'amount', '800', 'amount') };
  expect(saved(typed, choosePriceCurrency(typed, 'JPY', ledger))).toMatchObject([
    { amount: '5.00', originalAmount: '800' },
  ]);
});

test('a suggestion keeps a typed amount in its currency, and says when it is a refund', () => {
  const earlier = { ...lunch, type: 'income', accountId: 'yen', amount: '900' };
  const draft = { ...start(), type: 'income', amount: '12' };
  expect({ ...draft, ...followEarlier(draft, earlier, ledger, '.') }).toMatchObject({
    accountId: 'bank',
    refund: true,
  });
});

test('switching the type and back keeps the category', () => {
  const switched = (draft, type) => ({ ...draft, ...chooseType(draft, type, ledger, [lunch]) });
  expect(['transfer', 'expense'].reduce(switched, edit(rent)).categoryId).toBe('home');
  const refund = start({ action: 'refund', operation: rent });
  expect(saved(['expense', 'income'].reduce(switched, refund))).toMatchObject([{ type: 'income', categoryId: 'home' }]);
});

test('a copy of an adjustment is an adjustment, and no copy goes into an archived account', () => {
  const adjustment = operation('25.00', 'cash', { adjustment: true });
  expect(saved(start({ action: 'copy', operation: adjustment }))).toMatchObject([{ adjustment: true }]);
  const accounts = tables.accounts.map((each) => ({ ...each, archived: each.id === 'bank' }));
  const copy = startDraft({ action: 'copy', operation: lunch }, '', ledgerOf({ ...tables, accounts }), device);
  expect(copy).toMatchObject({ accountId: 'cash', amount: '9.50' });
});
