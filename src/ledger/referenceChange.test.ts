import * as fc from 'fast-check';
import { MemoryPhone } from '../storage/testing/memory';
import { convert, selectRateBook } from './conversion';
import { crossingTo, offeredRate, staleCodes } from './crossRates';
import { selectReferenceCode } from './currencies';
import { quoteOf } from './impliedRate';
import { moneyOf } from './money/money';
import { rateId, removeRate, saveRate } from './rates';
import { changeReference, readTypedRate } from './referenceChange';
import { account, rate, tablesWith, TODAY } from './testing/samples';
import { undo } from './undo';

const start = (...rates) => MemoryPhone.holding(tablesWith({ rates }));
const plain = (value) => ({ rate: value, inverted: false });
const type = (phone, currencyCode, value, date) => phone.store.run(saveRate({ currencyCode, ...plain(value), date }));

/** Accepts every offer that is not typed over. */
function switchTo(phone, to, typed = {}) {
  const from = selectReferenceCode(phone.ledger);
  const crossing = crossingTo(phone.ledger, to);
  const link = readTypedRate(typed[from], '.') ?? offeredRate(crossing, from);
  const offers = crossing.codes.map((code) => {
    const offer = offeredRate(crossing, code, link);
    return [code, { rate: offer?.value ?? '', inverted: offer?.inverted ?? false }];
  });
  return phone.store.run(changeReference({ from, to, rates: { ...Object.fromEntries(offers), ...typed } }));
}

function history(phone, code) {
  return (selectRateBook(phone.ledger).history.get(code) ?? []).map((each) => {
    const { unit, value, worth } = quoteOf(each);
    return `${each.date.slice(5)} ${unit} = ${value} ${worth}`;
  });
}

test('USD at 0.90 and GBP at 1.20 cross to 0.75, and each rate takes its best direction', async () => {
  const phone = await start(rate('USD', '0.9'), rate('GBP', '1.2'), rate('JPY', '0.0062'));
  await switchTo(phone, 'GBP');
  await phone.restart();
  expect(['USD', 'EUR', 'JPY'].flatMap((code) => history(phone, code))).toEqual([
    '01-01 USD = 0.75 GBP',
    '01-01 GBP = 1.2 EUR',
    '01-01 GBP = 193.5483871 JPY',
  ]);
});

test('dated rates carry over for each day on which either side moved, and a typed one is dated today', async () => {
  const phone = await start(
    rate('USD', '0.9'),
    rate('USD', '0.96', { date: '2027-02-01' }),
    rate('GBP', '1.2'),
    rate('GBP', '1.6', { date: '2027-03-01' }),
  );
  await switchTo(phone, 'GBP', { USD: plain('0.61') });
  expect(history(phone, 'USD')).toEqual([
    '03-15 USD = 0.61 GBP',
    '03-01 USD = 0.6 GBP',
    '02-01 USD = 0.8 GBP',
    '01-01 USD = 0.75 GBP',
  ]);
});

test('changing back leaves every rate as it was typed', async () => {
  const phone = await start(
    rate('USD', '0.92', { date: '2027-01-20' }),
    rate('JPY', '161', { inverted: true }),
    rate('GBP', '1.1735'),
    rate('GBP', '1.19', { date: '2027-02-01' }),
  );
  const before = selectRateBook(phone.ledger);
  await switchTo(phone, 'GBP');
  await switchTo(phone, 'EUR');
  expect(selectRateBook(phone.ledger)).toEqual(before);
});

test('changing back keeps what was added, corrected and removed meanwhile', async () => {
  const phone = await start(rate('USD', '0.9'), rate('USD', '9', { date: '2027-02-01' }), rate('GBP', '1.2'));
  await switchTo(phone, 'GBP');
  await type(phone, 'USD', '0.7', '2027-01-01');
  await type(phone, 'USD', '0.8', '2027-03-01');
  await phone.store.run(removeRate(rateId('USD', 'GBP', '2027-02-01')));
  await switchTo(phone, 'EUR');
  expect(history(phone, 'USD')).toEqual(['03-01 USD = 0.96 EUR', '01-01 USD = 0.84 EUR']);
});

test('no rate dated ahead, against either base, hides the one that the user confirmed', async () => {
  const phone = await start(
    rate('USD', '0.9', { date: '2027-04-01' }),
    rate('GBP', '1.2'),
    rate('USD', '0.5', { baseCode: 'GBP', date: '2027-06-01' }),
  );
  await switchTo(phone, 'GBP', { USD: plain('0.77') });
  expect(history(phone, 'USD')).toEqual(['04-01 USD = 0.77 GBP']);
});

test('a reference without a rate takes the typed one for all the others', async () => {
  const phone = await start(rate('USD', '0.9'));
  await expect(switchTo(phone, 'CHF')).rejects.toThrow('EUR: problems.numberEmpty');
  await switchTo(phone, 'CHF', { EUR: plain('0.95') });
  expect([...history(phone, 'EUR'), ...history(phone, 'USD')]).toEqual([
    '03-15 EUR = 0.95 CHF',
    '01-01 USD = 0.855 CHF',
  ]);
});

test('a rate that cannot be derived stays missing', async () => {
  const phone = await MemoryPhone.holding(
    tablesWith({ accounts: [account('Dinar', 'KWD', '1.000')], rates: [rate('GBP', '1.2')] }),
  );
  await switchTo(phone, 'GBP');
  expect(convert(selectRateBook(phone.ledger), [moneyOf('1.000', 'KWD')]).missing).toEqual(['KWD']);
});

test('a rate from an earlier time is named as such, and cannot slip in through an empty field', async () => {
  const phone = await start(rate('GBP', '1.2'), rate('USD', '0.5', { baseCode: 'GBP' }));
  expect(staleCodes(crossingTo(phone.ledger, 'GBP'))).toEqual(['USD']);
  await expect(switchTo(phone, 'GBP', { USD: plain('') })).rejects.toThrow('USD: problems.numberEmpty');
});

test('a bad rate or a failed write changes nothing, and undo takes all of it back', async () => {
  const phone = await start(rate('USD', '0.9'), rate('GBP', '1.2'));
  const before = selectRateBook(phone.ledger);
  await expect(switchTo(phone, 'GBP', { USD: plain('0') })).rejects.toThrow('USD: problems.notAboveZero');
  phone.disk.writesLeft = 2;
  await expect(switchTo(phone, 'GBP')).rejects.toThrow('The write failed');
  await phone.restart();
  expect(selectRateBook(phone.ledger)).toEqual(before);
  await phone.store.run(undo(await switchTo(phone, 'GBP')));
  expect(selectRateBook(phone.ledger)).toEqual(before);
});

test('rates too far apart to cross are refused at the field', async () => {
  const phone = await start(rate('USD', '100000000000'), rate('GBP', '0.000000000007'));
  await expect(switchTo(phone, 'GBP')).rejects.toThrow('USD: problems.tooManyDigits');
});

test('on any day an amount is worth the same, to a penny, before and after the change', async () => {
  const date = fc.integer({ min: 10, max: 28 }).map((at) => `2027-01-${at}`);
  const ratesOf = (code) =>
    fc.uniqueArray(
      fc
        .tuple(date, fc.integer({ min: 100, max: 9999 }), fc.boolean())
        .map(([day, digits, inverted]) => rate(code, String(digits / 1000), { date: day, inverted })),
      { selector: ({ id }) => id, minLength: 1 },
    );
  const property = fc.asyncProperty(ratesOf('USD'), ratesOf('GBP'), date, async (dollars, pounds, someDay) => {
    const phone = await start(...dollars, ...pounds);
    const worths = () =>
      [someDay, '2020-01-01', TODAY].flatMap((day) =>
        ['USD', 'EUR'].map(
          (code) => convert(selectRateBook(phone.ledger), [{ ...moneyOf('10000.00', code), day }], 'GBP').total.minor,
        ),
      );
    const before = worths();
    await switchTo(phone, 'GBP');
    worths().forEach((after, at) => expect(after.minus(before[at]).abs().toJSNumber()).toBeLessThanOrEqual(1));
  });
  await fc.assert(property, { seed: 12, numRuns: 60 });
});
