import { MemoryPhone } from '../../storage/testing/memory';
import { NO_FILTER, UNCATEGORISED } from '../filter/filter';
import { selectTotals } from '../filter/totals';
import { amountText } from '../money/money';
import { saveOperation } from '../operations';
import { EVERY_KIND } from '../testing/everyKind';
import { household } from '../testing/household';
import { account, category, ledgerOf, operation, rate, TODAY, typedOperation, unhurried } from '../testing/samples';
import { reportByAccount } from './byAccount';
import { operationsBehind, reportByCategory } from './byCategory';
import { reportByMeter } from './byMeter';
import { reportByMonth } from './byMonth';
import { METERED, reading } from './testing/metered';
import { warmLedger } from './warmLedger';

const scope = (parts = {}, basis = 'current') => ({ filter: { ...NO_FILTER, ...parts }, basis, today: TODAY });
const holding = (operations, rest = {}) => ledgerOf({ ...EVERY_KIND, operations, ...rest });
const months = (...asked) =>
  reportByMonth(...asked).rows.map(({ month, totals }) => [
    month,
    amountText(totals.income),
    amountText(totals.spending),
  ]);
const ranked = (rows) => rows.map(({ id, total, share }) => [id, amountText(total), share]);
const categories = (...asked) => ranked(reportByCategory(...asked).rows);
const balances = (...asked) =>
  Object.fromEntries(reportByAccount(...asked).lines.map((line) => [line.account.id, line.balances.map(amountText)]));
const refund = (amount, categoryId) => operation(amount, 'bank', { type: 'income', categoryId });
const RISING = [rate('USD', '0.90', { date: '2027-03-01' }), rate('USD', '0.95', { date: '2027-03-10' })];

test('120 spent and 80 refunded shows 40 in the category, and no income', () => {
  const ledger = holding([operation('120.00', 'bank', { categoryId: 'home' }), refund('80.00', 'home')]);
  expect(categories(ledger, scope())).toEqual([['home', '40.00', '100.0']]);
  expect(months(ledger, scope())).toEqual([['2027-03', '0.00', '40.00']]);
});

test('paying off 900 of card purchases is no second expense', () => {
  const payment = operation('900.00', 'bank', { type: 'transfer', targetAccountId: 'card', targetAmount: '900.00' });
  const accounts = [account('Bank', 'EUR', '900.00'), account('Card', 'EUR', '0.00')];
  const ledger = holding([operation('900.00', 'card', { categoryId: 'home' }), payment], { accounts });
  expect(months(ledger, scope())).toEqual([['2027-03', '0.00', '900.00']]);
  expect(categories(ledger, scope())).toEqual([['home', '900.00', '100.0']]);
  expect(months(ledger, scope({ accountIds: ['bank'] }))).toEqual([]);
});

test.each([
  ['current', '190.00'],
  ['daily', '185.00'],
])('100 USD at 0.90 and 100 at 0.95 are, at %s rates, %s', (basis, spent) => {
  const operations = ['2027-03-09', '2027-03-10'].map((date) => operation('100.00', 'dollars', { date }));
  const ledger = holding(operations, { rates: RISING });
  expect(months(ledger, scope({}, basis))).toEqual([['2027-03', '0.00', spent]]);
  expect(categories(ledger, scope({}, basis))).toEqual([[UNCATEGORISED, spent, '100.0']]);
});

test('empty months are zero, and months to come show only as far as they hold operations', () => {
  const year = scope({ from: '2027-01-01', to: '2027-12-31' });
  const spentIn = (date) => months(holding([operation('5.00', 'cash', { date })]), year).map((row) => row[2]);
  expect(spentIn('2027-02-28')).toEqual(['0.00', '5.00', '0.00']);
  expect(spentIn('2027-05-31')).toEqual(['0.00', '0.00', '0.00', '0.00', '5.00']);
});

test('a parent holds its children and what was logged in itself, and each row knows its operations', () => {
  const ledger = ledgerOf(EVERY_KIND);
  const { rows } = reportByCategory(ledger, scope());
  expect(ranked(rows)).toEqual([
    ['home', '75.00', '76.1'],
    ['food', '21.50', '21.8'],
    [UNCATEGORISED, '2.00', '2.0'],
  ]);
  expect(ranked(rows[1].parts)).toEqual([
    ['food', '12.50', '12.7'],
    ['cafe', '9.00', '9.1'],
  ]);
  const behind = (row) =>
    operationsBehind(ledger, NO_FILTER, row)
      .map(({ id }) => id)
      .join();
  expect([...rows, ...rows[1].parts].map(behind)).toEqual([
    'refund,lamp,rent',
    'market,coffee',
    'loose',
    'market',
    'coffee',
  ]);
});

test('a merged category counts where it went, and one below zero comes last without a share', () => {
  const merged = [...EVERY_KIND.categories, category('Snacks', { deleted: true, mergedInto: 'food' })];
  const operations = [operation('25.00', 'cash', { categoryId: 'snacks' }), refund('25.00', 'home')];
  expect(categories(holding(operations, { categories: merged }), scope())).toEqual([
    ['food', '25.00', '100.0'],
    ['home', '-25.00', undefined],
  ]);
});

test('balances start from the day before the period, and ignore categories and search', () => {
  const narrow = scope({ from: '2027-03-14', categoryIds: ['food'], search: 'zebra', currencyCodes: ['EUR'] });
  expect(balances(ledgerOf(EVERY_KIND), narrow)).toEqual({
    cash: ['98.00', '95.00', '82.50'],
    bank: ['1995.00', '2075.00', '2029.00'],
  });
});

test.each([
  [{ from: '2023-12-15', to: '2024-03-31' }, ['2023-12-14', '2023-12-31', '2024-01-31', '2024-02-29', '2024-03-31']],
  [{ from: '2027-01-01', to: '2027-12-31' }, ['2026-12-31', '2027-01-31', '2027-02-28', TODAY]],
  [{ from: '2030-01-01' }, ['2029-12-31', '2030-01-01']],
  [{ to: '2001-01-01' }, ['2000-12-31', '2001-01-01']],
])('balances over %j are taken on %j', (period, days) => {
  expect(reportByAccount(ledgerOf(EVERY_KIND), scope(period)).days).toEqual(days);
});

test('an archived account shows only while it holds money in the period, or is chosen', () => {
  const accounts = [account('Old', 'EUR', '5.00', { archived: true })];
  const ledger = holding([operation('5.00', 'old', { date: '2027-03-01' })], { accounts });
  const shown = (parts) => Object.keys(balances(ledger, scope(parts)));
  expect([{}, { from: TODAY }, { from: TODAY, accountIds: ['old'] }].map(shown)).toEqual([['old'], [], ['old']]);
});

test('a currency without a rate is named even where it cancels out of the total', () => {
  const bought = operation('9.00', 'dollars', { categoryId: 'food', date: '2027-02-01' });
  const ledger = holding([bought, operation('9.00', 'dollars', { type: 'income', categoryId: 'cafe' })], { rates: [] });
  for (const report of [reportByMonth, reportByCategory, reportByAccount])
    expect(report(ledger, scope()).missing).toEqual(['USD']);
});

test('consumption counts on the day it was read, across a replaced meter', () => {
  const used = (period) =>
    reportByMeter(holding([], METERED), period).map(({ meter, total }) => [meter.id, total.used, total.perDay]);
  expect(used({})).toEqual([
    ['power', '65', '1.711'],
    ['water', '0.2', '0.02'],
  ]);
  expect(used({ from: '2027-03-01' })).toEqual([['power', '25', '2.5']]);
});

test('a meter that runs backwards is pointed out', () => {
  const readings = [reading('gas', '2027-01-01', '7'), reading('gas', '2027-02-01', '5')];
  expect(reportByMeter(holding([], { ...METERED, readings }), {})[0].backwards).toEqual(['2027-02-01']);
});

test('a report waits for its pages, and follows a save', async () => {
  const tables = household({ operations: 2000, days: 400 });
  const phone = await MemoryPhone.holding(tables);
  const before = reportByMonth(phone.ledger, scope()).totals.spending.minor;
  await phone.store.run(saveOperation(typedOperation({ amount: '3', accountId: tables.accounts[0].id })));
  expect(String(reportByMonth(phone.ledger, scope()).totals.spending.minor.minus(before))).toBe('300');
  await phone.restart();
  for (const report of [reportByMonth, reportByCategory, reportByAccount]) {
    expect(report(phone.ledger, scope())).toBeUndefined();
    expect(report(phone.ledger, scope({ from: '2027-03-10' }))).toBeDefined();
  }
});

test('once a page is warm, totals, reports and a search of notes read none of its amounts or notes', async () => {
  const read = jest.fn();
  const watched = (each) => new Proxy(each, { get: (_, key) => (read(key), each[key]) });
  const ledger = holding(EVERY_KIND.operations.map(watched));
  await warmLedger(ledger, unhurried);
  read.mockClear();
  expect(months({ ...ledger }, scope())).toHaveLength(2);
  expect(categories({ ...ledger }, scope())).toHaveLength(3);
  expect(amountText(selectTotals(ledger, { ...NO_FILTER, search: 'lamp' }).spending)).toBe('120.00');
  expect(read).not.toHaveBeenCalled();
});
