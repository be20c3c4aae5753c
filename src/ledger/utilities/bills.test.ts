import { readBackup } from '../backup/read';
import { DEFAULT_PREFERENCES } from '../backup/shapes';
import { writeBackup } from '../backup/write';
import { saveOperation } from '../operations';
import { restoreOperations } from '../recentlyDeleted';
import { alive } from '../records';
import { account, ledgerOf, STAMPS, TODAY, typedOperation, unhurried } from '../testing/samples';
import { suggestedPosting } from './billDefaults';
import { overlappingBillIds } from './billed';
import { deleteBill } from './bills';
import { outcomesFor, paymentsFor } from './charges';
import { deleteReading } from './readings';
import { home, homeWithWater, Phone, reading, tariff } from './testing/home';

const spent = (phone) =>
  alive(phone.tables.operations)
    .map(({ amount }) => amount)
    .sort();
const flags = (phone) => phone.readings.map(({ billed }) => billed);
const ALL_YEAR = { from: '2027-01-01', to: '2027-12-31' };

test('1000 to 1150 at 0.20 and 5 posts a linked expense of 35 and locks both readings', () => {
  const phone = new Phone();
  const { bills, operations } = phone.bill();
  expect(bills).toMatchObject([{ total: '35.00', lines: [{ consumption: '150', amount: '35.00' }] }]);
  expect(operations).toMatchObject([
    {
      type: 'expense',
      amount: '35.00',
      categoryId: 'utilities',
      utilityBillId: bills[0].id,
      originalAmount: undefined,
    },
  ]);
  expect(flags(phone)).toEqual([true, true]);
  expect(() => phone.run(deleteReading(phone.readings[0]))).toThrow('locked');
  expect(() => phone.read('01-31', '1151', { id: phone.readings[1].id })).toThrow('locked');
  expect(() => phone.bill(ALL_YEAR)).toThrow('utilities.bill.nothing');
});

test('the next bill starts at the last billed reading, which stays marked when the first bill goes', () => {
  const phone = new Phone();
  const [first] = phone.bill().bills;
  phone.read('02-28', '1300');
  expect(phone.bill().bills).toMatchObject([{ periodFrom: '2027-01-31', total: '35.00' }]);
  phone.run(deleteBill(first.id));
  expect([flags(phone), spent(phone)]).toEqual([[false, true, true], ['35.00']]);
  expect(phone.bill().bills).toMatchObject([{ id: first.id, periodTo: '2027-01-31' }]);
});

test('a period that reaches round another bill leaves it out, with one standing charge', () => {
  const phone = new Phone();
  phone.read('02-28', '1300');
  phone.read('03-10', '1310');
  phone.bill({ from: '2027-01-31', to: '2027-02-28' });
  expect(phone.bill(ALL_YEAR).operations).toMatchObject([{ amount: '37.00' }]);
  expect(overlappingBillIds(phone.tables, 'flat').size).toBe(0);
});

test('the tariff of the last day counts, and its fine price is rounded once', () => {
  const tariffs = [
    tariff(),
    tariff({ validFrom: '2027-01-31', unitPrice: '0.2007' }),
    tariff({ validFrom: '2027-02-01', unitPrice: '9' }),
  ];
  expect(new Phone(home({ tariffs })).bill().bills[0].total).toBe('35.11');
});

test.each([
  [{ tariffs: [tariff({ validFrom: '2027-02-01' })] }, 'noTariff'],
  [{ ...homeWithWater(), tariffs: [tariff()] }, 'noTariff'],
  [{ readings: [reading('01-01', '1000')] }, 'nothing'],
  [{ tariffs: [tariff({ unitPrice: '999999999999999' })] }, 'tooLarge'],
  [{ accounts: [] }, 'accountMissing'],
])('a bill is refused with its cause (%#)', (tables, cause) => {
  expect(() => new Phone(home(tables)).bill()).toThrow(cause);
});

test('what costs nothing is billed without an expense', () => {
  const free = new Phone(home({ tariffs: [tariff({ unitPrice: '0', standingCharge: '0' })] }));
  expect(free.bill()).toMatchObject({ bills: [{ total: '0.00' }], operations: [] });
});

test('meters are paid one by one or together', () => {
  expect(new Phone(homeWithWater()).bill().operations).toMatchObject([{ amount: '35.00' }, { amount: '15.00' }]);
  expect(new Phone(homeWithWater()).bill({ combined: true }).operations).toMatchObject([
    { amount: '50.00', note: 'Elm Street: Power, Water' },
  ]);
});

test('another currency makes its own bill, and needs the amount paid', () => {
  const phone = new Phone(homeWithWater('USD'));
  expect(() => phone.bill({ combined: true })).toThrow('problems.amountEmpty');
  const [, water] = paymentsFor(outcomesFor(phone.tables, phone.tables.premises[0], ALL_YEAR), true);
  expect(phone.bill({ combined: true, paid: { [water.key]: '13,6' } })).toMatchObject({
    bills: [
      { total: '35.00', currencyCode: 'EUR' },
      { total: '15.00', currencyCode: 'USD' },
    ],
    operations: [{ amount: '35.00' }, { amount: '13.60', originalAmount: '15.00', originalCurrencyCode: 'USD' }],
  });
});

test('a reading back-dated into a bill changes nothing, is not billed again and can be taken out', () => {
  const phone = new Phone();
  const { bills } = phone.bill();
  expect(() => phone.read('01-15', '20', { replaced: true })).toThrow('changesBill');
  phone.read('01-15', '1100');
  expect([phone.tables.bills, phone.used]).toEqual([bills, '150']);
  expect(() => phone.bill(ALL_YEAR)).toThrow('nothing');
  phone.run(deleteReading(phone.readings[1]));
  expect(flags(phone)).toEqual([true, true]);
});

test('a late reading of the old meter cannot add to a billed replacement', () => {
  const phone = new Phone();
  phone.read('02-28', '25', { replaced: true });
  phone.bill();
  expect(() => phone.read('02-10', '1160')).toThrow('changesBill');
});

test('the next bill is offered as the last one was paid', () => {
  const phone = new Phone({
    ...homeWithWater(),
    accounts: [account('Cash', 'EUR', '0.00'), account('Bank', 'EUR', '0.00')],
  });
  phone.bill({ accountId: 'bank', combined: true });
  expect(suggestedPosting(ledgerOf(phone.tables), phone.tables.premises[0], TODAY)).toEqual({
    accountId: 'bank',
    categoryId: 'utilities',
    combined: true,
    date: TODAY,
  });
});

describe('the restored expense of a deleted bill', () => {
  const restored = () => {
    const phone = new Phone();
    const { bills, operations } = phone.bill();
    phone.run(deleteBill(bills[0].id));
    phone.run(restoreOperations([operations[0].id]));
    return [phone, operations[0].id];
  };

  test('is not doubled when the bill is made again', () => {
    const [phone] = restored();
    phone.bill();
    expect(spent(phone)).toEqual(['35.00']);
  });

  test('is left alone once it has been edited into something else', () => {
    const [phone, id] = restored();
    phone.run(saveOperation(typedOperation({ id, accountId: 'cash', amount: '12' })));
    phone.bill();
    expect(spent(phone)).toEqual(['12.00', '35.00']);
  });
});

describe('after a sync', () => {
  test('the same bill from two phones is one, with one set of expenses', () => {
    const [a, b] = [new Phone(homeWithWater()), new Phone(homeWithWater())];
    a.bill();
    a.merge(b.bill({ ...ALL_YEAR, date: '2027-03-01' }));
    expect([a.tables.bills.length, spent(a)]).toEqual([1, ['15.00', '35.00']]);
  });

  test('bills that differ but overlap are flagged until one is deleted', () => {
    const [a, b] = [new Phone(homeWithWater()), new Phone(homeWithWater())];
    const [mine] = a.bill().bills;
    a.merge(b.bill({ combined: true }));
    expect(overlappingBillIds(a.tables, 'flat').size).toBe(2);
    a.run(deleteBill(mine.id));
    expect([overlappingBillIds(a.tables, 'flat').size, spent(a), flags(a)]).toEqual([0, ['50.00'], [true, true]]);
  });

  test.each([
    ['edited', (b) => b.read('01-31', '1140', { id: b.readings[1].id })],
    ['deleted', (b) => b.run(deleteReading(b.readings[1]))],
  ])('a billed reading that the other phone %s still starts the next bill', (_, change) => {
    const a = new Phone();
    a.bill();
    a.merge(change(new Phone()));
    a.read('02-28', '1300');
    expect(a.bill(ALL_YEAR).bills[0].lines).toMatchObject([{ fromValue: '1150', consumption: '150' }]);
  });

  test('flags that outlive their bill lock nothing', () => {
    const a = new Phone();
    const [bill] = a.bill().bills;
    a.merge({ bills: new Phone(a.tables).run(deleteBill(bill.id)).bills });
    expect(flags(a)).toEqual([true, true]);
    a.read('01-31', '1100', { id: a.readings[1].id });
    expect(a.bill().bills[0].total).toBe('25.00');
  });
});

describe('from a file without lines', () => {
  const readings = [
    reading('01-01', '1000', { id: 'a', billed: true }),
    reading('01-31', '1150', { id: 'b', billed: true }),
    reading('02-28', '1200', { id: 'c' }),
  ];
  const january = {
    id: 'january',
    premisesId: 'flat',
    periodFrom: '2027-01-01',
    periodTo: '2027-02-28',
    total: '35.00',
    currencyCode: 'EUR',
    createdAt: STAMPS.updatedAt,
    ...STAMPS,
  };
  const throughFile = async (tables) => {
    const text = await writeBackup(
      { exportedAt: STAMPS.updatedAt, tables, preferences: DEFAULT_PREFERENCES },
      unhurried,
    );
    return new Phone((await readBackup(text, unhurried)).tables);
  };

  test.each([[[january]], [[]]])(
    'marked readings are not billed twice, with or without their bill (%#)',
    async (bills) => {
      const first = await throughFile(home({ readings, bills }));
      first.read('01-15', '1100');
      const [bill] = first.bill(ALL_YEAR).bills;
      const phone = await throughFile(first.tables);
      expect([bill.total, overlappingBillIds(phone.tables, 'flat').size]).toEqual(['15.00', 0]);
      phone.run(deleteBill(bill.id));
      expect(phone.bill(ALL_YEAR).bills[0].total).toBe('15.00');
    },
  );

  test('deleting the bill frees its readings', async () => {
    const phone = await throughFile(home({ readings, bills: [january] }));
    expect(() => phone.run(deleteReading(phone.readings[0]))).toThrow('locked');
    phone.run(deleteBill('january'));
    expect(flags(phone)).toEqual([false, false, false]);
    expect(phone.bill().bills[0].total).toBe('45.00');
  });
});
