import { impliedQuote, newRateIn, oppositeValue } from './impliedRate';
import { moneyOf } from './money/money';
import { account, ledgerOf, operation, rate, tablesWith } from './testing/samples';

const accounts = [account('Euro', 'EUR', '0.00'), account('Yen', 'JPY', '0'), account('Dollar', 'USD', '0.00')];
const offered = (amount, from, targetAmount, targetAccountId, rates = [rate('JPY', '161', { inverted: true })]) =>
  newRateIn(
    operation(amount, from, { type: 'transfer', targetAmount, targetAccountId }),
    ledgerOf(tablesWith({ accounts, rates })),
  );

test('a quote reads in the direction where it is at least 1, to six digits', () => {
  expect(impliedQuote(moneyOf('20.00', 'EUR'), moneyOf('3260', 'JPY'))).toEqual({
    unit: 'EUR',
    value: '163',
    worth: 'JPY',
  });
  expect(impliedQuote(moneyOf('50.00', 'USD'), moneyOf('46.00', 'EUR'))).toEqual({
    unit: 'EUR',
    value: '1.08696',
    worth: 'USD',
  });
  expect(impliedQuote(moneyOf('0.00', 'USD'), moneyOf('46.00', 'EUR'))).toBeUndefined();
});

test('a rate read the other way round keeps six digits', () => {
  expect(['161', '0.0062', '1', '0.8'].map(oppositeValue)).toEqual(['0.00621118', '161.29', '1', '1.25']);
});

test('a transfer to or from the reference at another rate offers it', () => {
  const terms = { currencyCode: 'JPY', baseCode: 'EUR', value: '163', inverted: true };
  expect(offered('20.00', 'euro', '3260', 'yen')).toEqual(terms);
  expect(offered('3260', 'yen', '20.00', 'euro', [])).toEqual(terms);
});

test('nothing is offered where only rounding differs, or between two foreign currencies', () => {
  expect(offered('1000', 'yen', '6.21', 'euro')).toBeUndefined();
  expect(offered('1000', 'yen', '7.00', 'dollar')).toBeUndefined();
});
