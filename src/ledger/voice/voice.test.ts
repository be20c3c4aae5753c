import * as fc from 'fast-check';
import { entryOf } from '../entry/entry';
import { account, category, ledgerOf, tablesWith } from '../testing/samples';
import { dictate } from './dictation';
import { parseTranscript } from './transcript';

const spending = [
  'Food',
  'Pet food',
  'Eating out',
  'Café',
  'Bed & bath',
  'Car 2',
  '12',
  '🍕',
  'Straße',
  'Продукты',
].map((name) => category(name));
const hear = (text, language = 'en', decimals = 2) =>
  parseTranscript(text, { language, decimals, mark: language === 'en' ? '.' : ',', categories: [spending] });

const AMOUNTS = {
  en: {
    '12.50': [
      '12.50',
      '12,50',
      '$12.50.',
      'twelve fifty',
      '12 50',
      'twelve point five',
      '12 dollars and 50 cents',
      '۱۲٫۵',
    ],
    '12.05': ['twelve oh five', '12 05', 'twelve euros five', 'twelve point zero five', 'twelve dollars five cents'],
    12: ['$12', '12€', 'Twelve bucks', '12 EUR', 'EUR12', 'Rs12', '12:00'],
    '1.30': ['1:30', 'one thirty', 'a dollar thirty'],
    '29.99': ['twenty-nine ninety-nine'],
    '0.50': ['fifty cents', '50p', '50¢', '$.50'],
    205: ['two hundred and five', 'two hundred five'],
    '105.20': ['a hundred and five twenty'],
    1250: ['1,250', '1 250', 'twelve hundred and fifty', 'one thousand two hundred fifty', '1.25k', '1 thousand 250'],
    2300000: ['two million three hundred thousand', '2.3 million', 'two point three million'],
    '999999999999999.99': ['999,999,999,999,999.99'],
  },
  de: {
    '12.50': ['12,50 €', 'zwölf Euro fünfzig', 'zwölf Komma fünf', '12 Uhr 50'],
    '1.20': ['ein Euro zwanzig'],
    205: ['zweihundertfünf', 'zweihundertundfünf'],
    1231: ['eintausendzweihunderteinunddreißig', '1.231'],
  },
  ru: {
    '12.50': ['двенадцать рублей пятьдесят копеек', '12 руб. 50 коп.'],
    2345: ['две тысячи триста сорок пять', '2 345 ₽'],
    1500: ['тысяча пятьсот', '1,5 тыс', 'полторы тысячи'],
  },
  fr: { '2480.75': ['2\u202f480,75 €'] },
};

test.each(
  Object.entries(AMOUNTS).flatMap(([language, amounts]) =>
    Object.entries(amounts).flatMap(([amount, texts]) => texts.map((text) => [text, language, amount])),
  ),
)('“%s” in %s is %s', (text, language, amount) => {
  expect(hear(text, language)).toMatchObject({ amount, note: '' });
});

test.each([
  ['twelve fifty EATING OUT lunch with Ann', '12.50', 'Eating out', 'lunch with Ann'],
  ['pet food 30', '30', 'Pet food', ''],
  ['Cafe, $4, flat white.', '4', 'Café', 'flat white.'],
  ['20 bed and bath towels', '20', 'Bed & bath', 'towels'],
  ['car 2 45 diesel', '45', 'Car 2', 'diesel'],
  ['12 food 30 eggs', '12', 'Food', '30 eggs'],
  ['twelve dollars two coffees', '12', undefined, 'two coffees'],
  ['a $5 seafood snack', '5', undefined, 'a seafood snack'],
  ['a grand piano two grand', '2000', undefined, 'a grand piano'],
  ['a hundred and a tip', '100', undefined, 'and a tip'],
  ['2nd hand PS5 for 90', '90', undefined, '2nd hand PS5 for'],
  ['constructor', undefined, undefined, 'constructor'],
])('“%s” gives %s, %s and “%s”', (text, amount, name, note) => {
  const heard = hear(text);
  expect([heard.amount, heard.category?.name, heard.note]).toEqual([amount, name, note]);
});

test('other scripts match in any letter case', () => {
  expect(hear('ПРОДУКТЫ триста хлеб', 'ru')).toMatchObject({
    amount: '300',
    category: { name: 'Продукты' },
    note: 'хлеб',
  });
  expect(hear('ein Ticket STRASSE drei', 'de')).toMatchObject({
    amount: '3',
    category: { name: 'Straße' },
    note: 'ein Ticket',
  });
  expect(hear('昼食500円', 'ja', 0).amount).toBe('500');
});

test('in a currency without decimals “twelve fifty” is 1250, and spoken decimals are never rounded', () => {
  expect(['twelve fifty', '1:30', '12.5'].map((text) => hear(text, 'en', 0).amount)).toEqual(['1250', '130', '12.5']);
});

test('any number spelled out in English comes back', () => {
  const small =
    ' one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
      ' ',
    );
  const tens = '  twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
  const spell = (n) => {
    const [size, name] =
      Object.entries({ 100: 'hundred', 1000: 'thousand', 1000000: 'million' }).findLast(([each]) => n >= each) ?? [];
    if (size) return `${spell(Math.floor(n / size))} ${name} ${n % size ? 'and' : ''} ${spell(n % size)}`;
    return small[n] ?? `${tens[Math.floor(n / 10)]} ${small[n % 10]}`;
  };
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999_999_999 }), fc.integer({ min: 10, max: 99 }), (whole, cents) => {
      expect(hear(`market ${spell(whole)} euros ${spell(cents)} food`)).toMatchObject({
        amount: `${whole}.${cents}`,
        note: 'market',
      });
    }),
    { seed: 30, numRuns: 300 },
  );
});

test('any text gives a well-formed amount or none, and keeps its other words', () => {
  const word = fc.constantFrom(
    ...'a and oh point hundred million k twenty five cents $ 0 007 1:30 1,2,3 .5 food 😀'.split(' '),
  );
  const words = fc
    .array(fc.oneof(word, word, fc.string({ unit: 'binary' }), fc.bigInt().map(String)))
    .map((all) => all.join(' '));
  fc.assert(
    fc.property(words, words, fc.constantFrom('en', 'de', 'ru', 'ja'), (before, after, language) => {
      const { amount = '0', note } = hear(`${before} market ${after}`, language);
      expect(amount).toMatch(/^(0|[1-9]\d{0,14})(\.\d+)?$/);
      expect(note).toContain('market');
    }),
    { seed: 30, numRuns: 1000 },
  );
});

describe('filling an entry', () => {
  const ledger = ledgerOf(
    tablesWith({
      accounts: [account('Cash', 'EUR', '0.00')],
      categories: [...spending, category('Salary', { kind: 'income' })],
    }),
  );
  const said = (text, entry, mark = '.') =>
    dictate({ ...entryOf({ accountId: 'cash' }, mark), ...entry }, text, 'en', ledger, mark);

  test.each([
    ['salary 2000', {}, { amount: '2000', type: 'income', categoryId: 'salary' }],
    ['salary', { inherited: true }, { note: 'salary' }],
    ['5 food', { type: 'income', refund: true }, { amount: '5', type: 'income', categoryId: 'food' }],
    ['5 food', { type: 'transfer' }, { amount: '5', note: 'food' }],
    ['800 yen', { originalCurrencyCode: 'JPY' }, { originalAmount: '800' }],
    ['with Ann', { amount: '7', note: 'Lunch' }, { note: 'Lunch with Ann' }],
  ])('“%s” on %j', (text, entry, edits) => {
    const before = { ...entryOf({ accountId: 'cash' }, '.'), ...entry };
    const heard = said(text, entry);
    expect([{ ...before, ...heard.edits }, heard.takenAs]).toEqual([{ ...before, ...edits }, undefined]);
  });

  test('the amount takes the device’s decimal mark', () => expect(said('1.5', {}, ',').edits.amount).toBe('1,50'));
  test('naming another currency is pointed out', () => expect(said('$12').takenAs).toBe('EUR'));
  test('punctuation alone is nothing', () => expect(said(' . ')).toBeUndefined());
});
