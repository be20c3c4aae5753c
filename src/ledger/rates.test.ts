import { MemoryPhone } from '../storage/testing/memory';
import { selectRateBook } from './conversion';
import { selectCurrencyCodes } from './currencies';
import { addCurrency, removeCurrency } from './currencyList';
import { fractionOf } from './money/fraction';
import { currentRateDay, overTenfold, removeRate, saveRate } from './rates';
import { account, rate, tablesWith, TODAY } from './testing/samples';
import { undo } from './undo';

const january = rate('USD', '0.9', { date: '2027-01-10' });
const february = rate('USD', '0.95', { date: '2027-02-10' });
const start = (rest = {}) => MemoryPhone.holding(tablesWith({ rates: [january, february], ...rest }));
const typed = (rest) => saveRate({ currencyCode: 'USD', rate: '0.8', inverted: false, date: TODAY, ...rest });
const history = (phone) =>
  selectRateBook(phone.ledger)
    .history.get('USD')
    ?.map(({ date, value }) => `${date} ${value}`);

test.each([
  [{ rate: '0' }, 'rate: problems.notAboveZero'],
  [{ rate: '-1' }, 'rate: problems.notAboveZero'],
  [{ rate: '1e3' }, 'rate: problems.notANumber'],
  [{ date: '2027-03-16' }, 'date: currencies.futureDate'],
  [{ id: january.id, date: february.date }, 'date: currencies.dayTaken'],
  [{ baseCode: 'GBP' }, 'currencies.referenceMoved'],
  [{ currencyCode: 'EUR' }, 'problems.rateOfReference'],
])('a rate with %j is refused', async (input, problem) => {
  await expect((await start()).store.run(typed(input))).rejects.toThrow(problem);
});

test('a correction to another day moves the rate, and undo moves it back', async () => {
  const phone = await start();
  const receipt = await phone.store.run(typed({ id: january.id, rate: '0,91', date: '2027-01-12' }));
  expect(history(phone)).toEqual(['2027-02-10 0.95', '2027-01-12 0.91']);
  await phone.store.run(undo(receipt));
  expect(history(phone)).toEqual(['2027-02-10 0.95', '2027-01-10 0.9']);
});

test('removing the newest rate makes the one before it current', async () => {
  const phone = await start();
  await phone.store.run(removeRate(february.id));
  expect(history(phone)).toEqual(['2027-01-10 0.9']);
});

test('a rate that another phone dated ahead does not hide a new one', async () => {
  const phone = await start({ rates: [rate('USD', '0.9', { date: '2027-03-16' })] });
  await phone.store.run(typed({ date: currentRateDay(selectRateBook(phone.ledger), 'USD', TODAY) }));
  expect(history(phone)).toEqual(['2027-03-16 0.8']);
});

test('a removed currency comes back without its old rates', async () => {
  const phone = await start();
  await phone.store.run(addCurrency('USD'));
  await phone.store.run(removeCurrency('USD'));
  expect(selectCurrencyCodes(phone.ledger)).toEqual(['EUR']);
  await phone.store.run(addCurrency('USD'));
  expect([selectCurrencyCodes(phone.ledger), history(phone)]).toEqual([['EUR', 'USD'], undefined]);
});

test('neither the reference nor the currency of an archived account can be removed', async () => {
  const phone = await start({ accounts: [account('Old', 'USD', '0.00', { archived: true })] });
  for (const code of ['EUR', 'USD'])
    await expect(phone.store.run(removeCurrency(code))).rejects.toThrow('currencies.needed');
});

test('tenfold is allowed either way, and more is not', () => {
  const asked = ['10', '0.1', '10.01', '0.099'].map((value) => overTenfold(fractionOf('1'), fractionOf(value)));
  expect(asked).toEqual([false, false, true, true]);
});
