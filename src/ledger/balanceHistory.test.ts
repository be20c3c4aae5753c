import * as fc from 'fast-check';
import { MemoryPhone } from '../storage/testing/memory';
import { balanceHistory, selectInterimBalances, spreadDays } from './balanceHistory';
import { shiftDay } from './days';
import { amountText } from './money/money';
import { anyHousehold } from './testing/anyHousehold';
import { household, naiveBalances } from './testing/household';
import { account, ledgerOf, operation, rate, tablesWith, TODAY } from './testing/samples';
import { totalTrend } from './totalTrend';

test('the balances of any day are those of the operations up to it', async () => {
  const property = fc.asyncProperty(anyHousehold, fc.constantFrom(5, 70, 1000), async (tables, back) => {
    const days = spreadDays(shiftDay(TODAY, -back), shiftDay(TODAY, 3), 12);
    const expected = days.map((day) =>
      naiveBalances({ ...tables, operations: tables.operations.filter(({ date }) => date <= day) }),
    );
    const figures = (ledger) =>
      balanceHistory(ledger, days)?.map(({ balances }) =>
        Object.fromEntries(balances.map((each) => [each.account.id, String(each.balance.minor)])),
      );
    const phone = await MemoryPhone.holding(tables);
    expect(figures(phone.ledger)).toEqual(expected);
    await phone.restart();
    expect([expected, undefined]).toContainEqual(figures(phone.ledger));
  });
  await fc.assert(property, { seed: 7, numRuns: 30 });
});

test('a week is charted from the first pages, while a year and all time wait for theirs', async () => {
  const phone = await MemoryPhone.holding(household({ operations: 2000, days: 400 }));
  const week = totalTrend(phone.ledger, 'week', TODAY);
  await phone.restart();
  expect(week.points).toHaveLength(8);
  expect(['week', 'year', 'all'].map((period) => totalTrend(phone.ledger, period, TODAY))).toEqual([
    week,
    undefined,
    undefined,
  ]);
});

const ledger = ledgerOf(
  tablesWith({
    accounts: [account('Cash', 'EUR', '10.00'), account('Dollars', 'USD', '10.00'), account('Yen', 'JPY', '500')],
    rates: [rate('USD', '0.9')],
    operations: [
      operation('500', 'yen', { date: '2027-03-13' }),
      operation('30.00', 'cash', { date: '2027-03-14' }),
      operation('700.00', 'cash', { date: '2027-04-01' }),
    ],
  }),
);

test('all time runs from the opening balances to today, below zero too, and names what any day leaves out', () => {
  const { points, change, missing } = totalTrend(ledger, 'all', TODAY);
  expect(points.map(({ total }) => amountText(total))).toEqual(['19.00', '19.00', '-11.00', '-11.00']);
  expect(amountText(change)).toBe('-30.00');
  expect(missing).toEqual(['JPY']);
});

test('only an account with future-dated operations has a balance for today', () => {
  const interim = [...selectInterimBalances(ledger, TODAY)];
  expect(interim.map(([id, money]) => [id, amountText(money)])).toEqual([['cash', '-20.00']]);
});

test.each([
  ['2027-03-27', '2027-03-29', 9, ['2027-03-27', '2027-03-28', '2027-03-29']],
  ['2027-01-01', '2027-01-31', 3, ['2027-01-01', '2027-01-16', '2027-01-31']],
  [TODAY, TODAY, 9, [TODAY]],
])('days are spread from %s to %s', (from, to, most, days) => {
  expect(spreadDays(from, to, most)).toEqual(days);
});
