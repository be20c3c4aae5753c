import * as fc from 'fast-check';
import { attempt } from '../refusal';
import { currencyInfo, searchCurrencies } from './iso4217';
import { layOutMoney } from './layout';
import { amountText, minorOf, moneyOf } from './money';
import { parseAmount, parseDecimal } from './parse';

const ENGLISH = { decimalMark: '.', groupMark: ',', indianGroups: false, symbolFirst: true };
const GERMAN = { decimalMark: ',', groupMark: '.', indianGroups: false, symbolFirst: false };
const FRENCH = { ...GERMAN, groupMark: '\u202f' };
const INDIAN = { ...ENGLISH, indianGroups: true };

test.each([
  ['2.480,75', ',', '2480.75'],
  ['2.480,75', '.', '2480.75'],
  ['2 480,75', '.', '2480.75'],
  ["2'480.75", ',', '2480.75'],
  ['12,34,567.5', '.', '1234567.50'],
  ['۱۲٫۵', '.', '12.50'],
  ['١٬٢٥٠', ',', '1250.00'],
  ['1,250', '.', '1250.00'],
  ['1,250', ',', '1.25'],
  ['3,4', '.', '3.40'],
  ['.5', ',', '0.50'],
  ['7.', '.', '7.00'],
  [' -€12.50 ', '.', '-12.50'],
  ['12,50 EUR', '.', '12.50'],
  ['-0.00', '.', '0.00'],
  ['999999999999999.99', '.', '999999999999999.99'],
])('%s typed where the decimal mark is "%s" is %s', (typed, mark, amount) => {
  expect(parseAmount(typed, 'EUR', mark)).toBe(amount);
});

test.each([
  ['', 'EUR', 'numberEmpty'],
  ['1e3', 'EUR', 'notANumber'],
  ['1.2.3', 'EUR', 'notANumber'],
  ['12 50', 'EUR', 'notANumber'],
  ['12€500', 'EUR', 'notANumber'],
  ['$12', 'EUR', 'notANumber'],
  ['1.005', 'EUR', 'tooManyDecimals'],
  ['0,125', 'EUR', 'tooManyDecimals'],
  ['12.5', 'JPY', 'noDecimals'],
  ['1000000000000000', 'EUR', 'tooManyDigits'],
])('"%s" in %s is refused as %s', (typed, code, problem) => {
  expect(() => parseAmount(typed, code, '.')).toThrow(`problems.${problem}`);
});

test('amounts that floats get wrong are exact minor units', () => {
  const minor = ['19.99', '1.15', '8.20'].map((typed) => minorOf(parseAmount(typed, 'EUR', '.')).toString());
  expect(minor).toEqual(['1999', '115', '820']);
});

test('a decimal keeps up to twelve places', () => {
  expect(parseDecimal('0,0000215', '.')).toBe('0.0000215');
  expect(() => parseDecimal('0.0000000000001', '.')).toThrow('problems.tooManyPlaces');
});

test('decimals are those of ISO 4217', () => {
  const codes = ['JPY', 'HUF', 'IDR', 'XCG', 'KWD', 'CLF'];
  expect(codes.map((code) => currencyInfo(code).decimals)).toEqual([0, 2, 2, 2, 3, 4]);
});

test('a currency is found by code, name or symbol', () => {
  expect(['all', 'hryv', '₸', ''].map((query) => searchCurrencies(query, ['CHF'])[0].code)).toEqual([
    'ALL',
    'UAH',
    'KZT',
    'CHF',
  ]);
});

test('money is laid out in the style of the locale, with every digit', () => {
  const money = moneyOf('-123456789012345.67', 'EUR');
  expect(layOutMoney(money, '€', ENGLISH)).toBe('-€123,456,789,012,345.67');
  expect(layOutMoney(money, '€', GERMAN)).toBe('-123.456.789.012.345,67\u00a0€');
  expect(layOutMoney(moneyOf('1234567.000', 'KWD'), 'KD', INDIAN, true)).toBe('+KD\u00a012,34,567.000');
});

test('whatever is shown reads back as the same amount', () => {
  const units = fc.bigInt({ min: -(10n ** 15n) + 1n, max: 10n ** 15n - 1n });
  const styles = fc.constantFrom(ENGLISH, GERMAN, FRENCH, INDIAN);
  fc.assert(
    fc.property(units, fc.constantFrom('EUR', 'JPY', 'KWD'), styles, (minor, code, style) => {
      const money = { minor: minorOf(String(minor)), code };
      const shown = layOutMoney(money, currencyInfo(code).symbol, style);
      expect(parseAmount(shown, code, style.decimalMark)).toBe(amountText(money));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('any text gives an amount or a refusal', () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0019.,' -+e€٫۵"), maxLength: 8 });
  fc.assert(
    fc.property(typed, (text) => {
      expect(attempt(() => parseAmount(text, 'EUR', ',')) ?? 'refused').toMatch(/^(refused|-?(0|[1-9]\d*)\.\d\d)$/);
    }),
    { seed: 2, numRuns: 3000 },
  );
});
