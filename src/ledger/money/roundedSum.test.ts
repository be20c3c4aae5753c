import bigInt from 'big-integer';
import { roundedSum } from './roundedSum';

test.each([3, 9, 300])('%i terms that add up to exactly a half round away from zero', (count) => {
  const terms = (top: number) => Array.from({ length: count }, () => ({ top: bigInt(top), bottom: bigInt(2 * count) }));
  expect([1, -1].map((top) => String(roundedSum(terms(top), 0)))).toEqual(['1', '-1']);
  expect(String(roundedSum(terms(1).slice(1), 0))).toBe('0');
});
