import { consumptionOf, listReadings } from './readingList';
import { deleteReading } from './readings';
import { home, homeWithWater, Phone, reading } from './testing/home';

const old = () => new Phone(home({ readings: [reading('01-01', '900'), reading('01-31', '940')] }));

test.each([
  ['25', {}, '65'],
  ['345', { newStartValue: '300' }, '85'],
  ['345', { newStartValue: '300', oldFinalValue: '950,5' }, '95.5'],
])('after 900 and 940, a new meter at %s with %j makes %s used', (value, rest, used) => {
  const phone = old();
  phone.read('02-28', value, { replaced: true, ...rest });
  expect(phone.used).toBe(used);
});

test('a new meter that starts at 300 and reads 345 has used 45', () => {
  const phone = new Phone(home({ readings: [reading('01-31', '940')] }));
  phone.read('02-28', '345', { replaced: true, newStartValue: '300' });
  expect(phone.used).toBe('45');
});

test.each([
  ['03-01', '1299.999', {}, 'value: utilities.reading.tooLow'],
  ['02-10', '1400', {}, 'value: utilities.reading.tooHigh'],
  ['02-10', '1400', { replaced: true }, 'value: utilities.reading.tooHigh'],
  ['02-28', '1300', {}, 'date: utilities.reading.dayTaken'],
  ['03-01', '-1', {}, 'value: problems.negative'],
  ['03-01', '', {}, 'value: problems.numberEmpty'],
  ['02-30', '1400', {}, 'date: problems.badDate'],
  ['03-01', '5', { replaced: true, oldFinalValue: '1200' }, 'oldFinalValue: utilities.reading.finalTooLow'],
  ['03-01', '5', { replaced: true, newStartValue: '6' }, 'value: utilities.reading.belowStart'],
])('after 1150 and 1300, on %s the reading "%s" with %j is refused', (day, value, rest, problem) => {
  const phone = new Phone();
  phone.read('02-28', '1300');
  expect(() => phone.read(day, value, rest)).toThrow(problem);
});

test('a replacement moves to an earlier reading of the new meter, and back when that is deleted', () => {
  const phone = old();
  phone.read('02-28', '345', { replaced: true, newStartValue: '300' });
  phone.read('02-10', '310', { replaced: true });
  expect([phone.used, phone.readings.map((each) => each.replaced)]).toEqual(['85', [false, false, true, false]]);
  expect(() => phone.read('03-05', '400', { id: phone.readings[2].id })).toThrow('replacementMoved');
  phone.run(deleteReading(phone.readings[2]));
  expect([phone.used, phone.readings.map((each) => each.replaced)]).toEqual(['85', [false, false, true]]);
});

test('a reading moved to another date frees its old one', () => {
  const phone = new Phone();
  phone.read('02-02', '1160', { id: phone.readings[1].id });
  phone.read('01-31', '1155');
  expect(phone.readings.map(({ value }) => value)).toEqual(['1000', '1155', '1160']);
});

test('two phones that read a meter on one day make one reading', () => {
  const [a, b] = [new Phone(), new Phone()];
  a.read('02-28', '1300');
  a.merge(b.read('02-28', '1301'));
  expect([a.tables.readings.length, a.used]).toEqual([3, '301']);
});

test('readings that a sync puts out of order use nothing and cannot be billed', () => {
  const [a, b] = [new Phone(), new Phone()];
  a.read('02-27', '1300');
  a.merge(b.read('02-28', '1290'));
  expect(a.used).toBe('300');
  expect(() => a.bill()).toThrow('utilities.bill.backwards');
});

test('in a file without replacements, a lower value is a new meter', () => {
  const readings = [reading('01-01', '900'), reading('01-31', '940'), reading('02-28', '25')];
  expect(new Phone(home({ readings })).used).toBe('65');
});

test('twins on one date count once and are deleted together', () => {
  const phone = new Phone(home({ readings: [...home().readings, reading('01-31', '1150', { id: 'twin' })] }));
  expect(phone.readings).toHaveLength(2);
  phone.run(deleteReading(phone.readings[1]));
  expect(phone.readings).toHaveLength(1);
});

test('a period lists every meter, with what was used since the reading before it', () => {
  const listed = listReadings(homeWithWater(), 'flat', { from: '2027-01-31', to: '2027-01-31' });
  expect(listed.map((each) => each.reading.value)).toEqual(['1150', '17.5']);
  expect(consumptionOf(listed).map(({ used }) => used)).toEqual(['150', '7.5']);
});
