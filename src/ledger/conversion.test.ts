import * as fc from 'fast-check';
import { convert, selectRateBook } from './conversion';
import { selectSymbols } from './currencies';
import { amountText, moneyOf } from './money/money';
import { account, rate, tablesWith } from './testing/samples';

function converted(rates, amounts, to) {
  const { total, missing } = convert(selectRateBook(tablesWith({ rates })), amounts, to);
  return [amountText(total), ...missing];
}

test('a small rate is exact', () => {
  expect(converted([rate('VND', '0.0000215')], [moneyOf('2500000', 'VND')])).toEqual(['53.75']);
});

test('the sum is rounded once, half away from zero, and never to a negative zero', () => {
  const rates = [rate('USD', '0.25'), rate('GBP', '0.25')];
  expect(converted(rates, [moneyOf('0.01', 'USD'), moneyOf('0.01', 'GBP')])).toEqual(['0.01']);
  expect(converted(rates, [moneyOf('-0.02', 'USD')])).toEqual(['-0.01']);
  expect(converted(rates, [moneyOf('-0.01', 'USD')])).toEqual(['0.00']);
});

test('a rate typed the other way round is exact too', () => {
  expect(converted([rate('JPY', '161', { inverted: true })], [moneyOf('161000000000000', 'JPY')])).toEqual([
    '1000000000000.00',
  ]);
});

test('a missing rate, or one against another base, is named and left out', () => {
  const amounts = [moneyOf('5.00', 'EUR'), moneyOf('7.00', 'USD'), moneyOf('9', 'JPY')];
  expect(converted([rate('USD', '0.8', { baseCode: 'GBP' })], amounts)).toEqual(['5.00', 'JPY', 'USD']);
});

test('two foreign currencies convert through the reference', () => {
  expect(converted([rate('USD', '0.9'), rate('GBP', '1.2')], [moneyOf('100.00', 'USD')], 'GBP')).toEqual(['75.00']);
});

test('a day takes the newest rate on or before it, else the oldest', () => {
  const rates = [rate('USD', '0.9', { date: '2027-01-10' }), rate('USD', '0.95', { date: '2027-02-10' })];
  const spent = moneyOf('100.00', 'USD');
  expect(converted(rates, [spent, spent])).toEqual(['190.00']);
  expect(
    converted(rates, [
      { ...spent, day: '2026-12-01' },
      { ...spent, day: '2027-02-10' },
    ]),
  ).toEqual(['185.00']);
});

test('currencies in use that share a symbol show their codes', () => {
  const accounts = [account('A', 'USD', '0.00'), account('B', 'CAD', '0.00')];
  expect(['EUR', 'USD', 'CAD'].map(selectSymbols(tablesWith({ accounts })))).toEqual(['€', 'USD', 'CAD']);
  expect(['USD', 'CAD'].map(selectSymbols(tablesWith({ accounts: [accounts[0]] })))).toEqual(['$', 'CAD']);
});

test('thirds and sixths that add up to exactly half a cent round away from zero', () => {
  const rates = [rate('USD', '3', { inverted: true }), rate('GBP', '6', { inverted: true })];
  expect(converted(rates, [moneyOf('0.01', 'USD'), moneyOf('0.01', 'GBP')])).toEqual(['0.01']);
  expect(converted(rates, [moneyOf('-0.01', 'USD'), moneyOf('-0.01', 'GBP')])).toEqual(['-0.01']);
});

test('any dated amounts convert as a plain sum of fractions does', () => {
  const day = fc.integer({ min: 10, max: 28 }).map((at) => `2027-01-${at}`);
  const quote = fc.record({ day, thousandths: fc.integer({ min: 1, max: 9000 }), inverted: fc.boolean() });
  const quotes = fc.uniqueArray(quote, { selector: (each) => each.day, minLength: 1 });
  const amounts = fc.array(fc.record({ day, cents: fc.bigInt(-(10n ** 16n), 10n ** 16n) }));
  const property = fc.property(quotes, amounts, (known, spent) => {
    const oldestFirst = [...known].sort((a, b) => (a.day < b.day ? -1 : 1));
    let [top, bottom] = [0n, 1n];
    for (const each of spent) {
      const used = oldestFirst.findLast((one) => one.day <= each.day) ?? oldestFirst[0];
      const [up, down] = used.inverted ? [1000n, BigInt(used.thousandths)] : [BigInt(used.thousandths), 1000n];
      [top, bottom] = [top * down + each.cents * up * bottom, bottom * down];
    }
    const rates = known.map((each) =>
      rate('USD', (each.thousandths / 1000).toFixed(3), { date: each.day, inverted: each.inverted }),
    );
    const money = spent.map((each) => ({ ...moneyOf(String(each.cents), 'USD'), day: each.day }));
    const { total } = convert(selectRateBook(tablesWith({ rates })), money);
    expect(String(total.minor)).toBe(String((2n * top + (top < 0n ? -bottom : bottom)) / (2n * bottom)));
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});
