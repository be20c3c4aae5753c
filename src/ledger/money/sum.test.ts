import * as fc from 'fast-check';
import { attempt } from '../refusal';
import { afterKey, calculateAmount } from './sum';

test.each([
  ['12.40 + 3 × 2.10', '18.70'],
  ['10 ÷ 3', '3.33'],
  ['10 ÷ 3 × 3', '10.00'],
  ['20-4/2*3', '14.00'],
  ['41.3 × 1.789', '73.89'],
  ['5 + ', '5.00'],
  ['-2 + 5', '3.00'],
  ['0.1 + 0.2', '0.30'],
])('%s is %s', (typed, amount) => {
  expect(calculateAmount(typed, 'EUR', '.')).toBe(amount);
});

test.each([
  ['5 ÷ 0', 'dividedByZero'],
  ['1.005 + 1', 'tooManyDecimals'],
  ['999999999999999 × 10', 'tooManyDigits'],
  ['5 + × 2', 'numberEmpty'],
  ['1+'.repeat(200), 'tooLong'],
])('%s is refused', (typed, problem) => {
  expect(() => calculateAmount(typed, 'EUR', '.')).toThrow(problem);
});

test('keys build a sum: one mark a number, the last operator wins, and erase takes an operator whole', () => {
  const keys = ['+', '.', '5', '.', '+', '×', '2', '−', 'erase', '00'];
  expect(keys.reduce((typed, key) => afterKey(typed, key, false), '')).toBe('0.5 × 200');
});

test('over a prefilled amount a digit starts afresh, and an operator carries on', () => {
  expect([afterKey('30.00', '4', true), afterKey('30.00', '+', true)]).toEqual(['4', '30.00 + ']);
});

test('any sum gives an amount or a refusal', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0019.,+-−×÷*/ €'), maxLength: 12 }), (typed) => {
      expect(attempt(() => calculateAmount(typed, 'KWD', ',')) ?? 'refused').toMatch(/^(refused|-?\d+\.\d{3})$/);
    }),
    { seed: 6, numRuns: 3000 },
  );
});
