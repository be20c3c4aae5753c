import * as fc from 'fast-check';
import { alive } from '../records';
import { attempt } from '../refusal';
import { deleteBill } from './bills';
import { intervalsOf } from './consumption';
import { deleteReading } from './readings';
import { home, Phone, tariff } from './testing/home';

const dayOf = (day) => `01-${String(day).padStart(2, '0')}`;
const day = fc.integer({ min: 1, max: 20 });
const pick = (list, at) => list[at % list.length];
const sum = (numbers) => numbers.reduce((total, each) => total + Number(each), 0);

const STEPS = {
  read: (phone, { a, value }) => phone.read(dayOf(a), String(a * 50 + value)),
  replace: (phone, { a, b, value }) =>
    phone.read(dayOf(a), String(value), {
      replaced: true,
      oldFinalValue: String(a * 50 + 100),
      newStartValue: b % 2 ? '' : String(b),
    }),
  edit: (phone, { a, b, value }) => phone.read(dayOf(a), String(a * 50 + value), { id: pick(phone.readings, b)?.id }),
  unread: (phone, { a }) => phone.readings.length > 0 && phone.run(deleteReading(pick(phone.readings, a))),
  bill: (phone, { a, b }) => phone.bill({ from: `2027-${dayOf(Math.min(a, b))}`, to: `2027-${dayOf(Math.max(a, b))}` }),
  unbill: (phone, { a }) => phone.run(deleteBill(pick(alive(phone.tables.bills), a)?.id)),
};
const step = fc.record({
  kind: fc.constantFrom('read', 'read', 'bill', ...Object.keys(STEPS)),
  a: day,
  b: day,
  value: fc.nat(100),
});

test('over any run of readings, replacements and bills, nothing is negative, billed twice or left out', () => {
  const succeeded = new Set();
  fc.assert(
    fc.property(fc.array(step, { minLength: 20, maxLength: 40 }), (steps) => {
      const phone = new Phone(home({ readings: [], tariffs: [tariff({ unitPrice: '1', standingCharge: '0' })] }));
      for (const each of steps) {
        if (!attempt(() => STEPS[each.kind](phone, each))) continue;
        succeeded.add(each.kind);
        const lines = alive(phone.tables.bills).flatMap((bill) => bill.lines);
        const faulty = intervalsOf(phone.tables, 'power').filter(
          ({ from, to, used, backwards }) =>
            backwards ||
            Number(used) < 0 ||
            lines.filter((line) => line.fromDate < to.date && from.date < line.toDate).length > 1,
        );
        const misflagged = phone.readings.filter(({ date, billed }) =>
          billed
            ? !lines.some((line) => line.fromDate <= date && date <= line.toDate)
            : lines.some((line) => line.fromDate === date || line.toDate === date),
        );
        expect([faulty, misflagged]).toEqual([[], []]);
      }
      attempt(() => STEPS.bill(phone, { a: 1, b: 20 }));
      const { readings } = phone;
      const swaps = readings.slice(1).filter(({ replaced }) => replaced);
      const used =
        (readings.at(-1)?.value ?? 0) -
        (readings[0]?.value ?? 0) +
        sum(swaps.map((swap) => swap.oldFinalValue - (swap.newStartValue ?? 0)));
      expect(sum(alive(phone.tables.operations).map(({ amount }) => amount))).toBe(used);
    }),
    { seed: 7, numRuns: 100 },
  );
  expect(succeeded).toEqual(new Set(Object.keys(STEPS)));
});
