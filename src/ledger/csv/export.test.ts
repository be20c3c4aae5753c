import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { NO_FILTER } from '../filter/filter';
import { amountText, minorOf } from '../money/money';
import { anyHousehold } from '../testing/anyHousehold';
import { EVERY_KIND } from '../testing/everyKind';
import { account, category, ledgerOf, operation, tablesWith, unhurried } from '../testing/samples';
import { operationsCsv } from './export';
import { importInto, movementsOf } from './testing/importing';
import { csvText } from './write';

const exported = (tables, filter = NO_FILTER) => operationsCsv(ledgerOf(tables), filter, unhurried);

test('every kind of operation is written in the nine columns, oldest first', async () => {
  expect((await exported(EVERY_KIND)).split('\r\n')).toEqual([
    '\ufeffdate,type,amount,currency,account,category,target account,target amount,note',
    '2027-02-28,expense,35.00,EUR,Bank,Home,,,',
    '2027-03-01,expense,2.00,EUR,Cash,,,,',
    '2027-03-08,expense,120.00,EUR,Bank,Home,,,Lamp',
    '2027-03-08,income,1250.00,EUR,Bank,Salary,,,',
    '2027-03-14,expense,3.00,EUR,Cash,(adjustment),,,',
    '2027-03-14,income,80.00,EUR,Bank,Home (refund),,,',
    '2027-03-15,transfer,46.00,EUR,Bank,,Dollars,50.00,',
    '2027-03-15,expense,10.00,USD,Dollars,Food > Café,,,Crème brûlée',
    '2027-03-15,expense,12.50,EUR,Cash,Food,,,Market',
    '',
  ]);
});

test('a filtered export holds only the matches', async () => {
  const text = await exported(EVERY_KIND, { ...NO_FILTER, categoryIds: ['food'] });
  expect(parse(text.trim()).data.map((cells) => cells[2])).toEqual(['amount', '10.00', '12.50']);
});

test.each([
  ['tea, "big"\ncup', '"tea, ""big""\ncup"'],
  ['=2+3', `"'=2+3"`],
  ['=1\n+2', `"'=1\n+2"`],
  ['-2+3', `"'-2+3"`],
  ['@home', `"'@home"`],
  ["'=2+3", `"''=2+3"`],
  ["'tis", "'tis"],
  ['-12.50', '-12.50'],
])('the cell %j is written as %j', (cell, written) => {
  expect(csvText([[cell]])).toBe(`\ufeff${written}\r\n`);
});

/** The user knows the currency of each account, and is asked only where the name leaves one answer. */
async function expectRoundTrip(tables) {
  const text = await exported(tables);
  const { plan } = await importInto(tables, text);
  expect(plan.change).toEqual({ operations: [], accounts: [], categories: [] });

  const single = tables.accounts.filter(({ name }, _, all) => all.filter((each) => each.name === name).length === 1);
  const answers = Object.fromEntries(single.map(({ name, currencyCode }) => [`currency:${name}`, currencyCode]));
  expect((await importInto(tablesWith({}), text, { answers })).added).toEqual(movementsOf(tables));
}

test('a household’s export adds nothing to it, and gives an empty ledger the same movements', async () => {
  const withOperations = anyHousehold.filter(({ operations }) => operations.length > 0);
  await fc.assert(fc.asyncProperty(withOperations, expectRoundTrip), {
    seed: 5,
    numRuns: 15,
    examples: [[EVERY_KIND]],
  });
});

test('so it is with awkward names, notes and amounts', async () => {
  const pieces = ['a', 'я', '😀', ' ', ',', ';', '"', "'", '=', '-', '5', '\n', '\r\n', '\t', '\\', '>', ' > '];
  const piece = fc.constantFrom(...pieces, ' (refund)', '(adjustment)', ' [USD]', 'account');
  const note = fc.array(piece, { maxLength: 3 }).map((parts) => parts.join('').trim());
  const name = fc.oneof(fc.constant('cash'), note.filter(Boolean));
  const units = fc.constantFrom('1', '100', '1000', '1275', '100000', '999999999999999');
  const ledgers = fc.record({
    holders: fc.uniqueArray(fc.tuple(name, fc.constantFrom('EUR', 'USD', 'JPY', 'KWD')), {
      selector: String,
      minLength: 2,
    }),
    labels: fc.array(fc.tuple(name, fc.constantFrom('expense', 'income'), fc.boolean()), { minLength: 1 }),
    draws: fc.array(
      fc.tuple(fc.nat(4), fc.nat(), fc.nat(), units, units, note, fc.constantFrom('2027-01-02', '2027-02-01')),
      { minLength: 1 },
    ),
  });
  const property = fc.asyncProperty(ledgers, ({ holders, labels, draws }) => {
    const accounts = holders.map(([text, code], at) => account(text, code, '0', { id: `a${at}` }));
    const categories = labels.map(([text, kind, child], at) =>
      category(text, { id: `c${at}`, kind, parentId: child && at > 0 ? 'c0' : undefined }),
    );
    const amountOn = ({ currencyCode: code }, digits) => amountText({ minor: minorOf(digits), code });
    const operations = draws.map(([kind, first, second, sent, received, note, date]) => {
      const from = accounts[first % accounts.length];
      const to = accounts.filter((each) => each !== from)[second % (accounts.length - 1)];
      const filed = categories[second % categories.length];
      const fields = [
        {
          type: 'transfer',
          targetAccountId: to.id,
          targetAmount: amountOn(to, to.currencyCode === from.currencyCode ? sent : received),
        },
        { type: filed.kind, categoryId: filed.id },
        { type: 'income', categoryId: filed.id },
        { type: filed.kind, adjustment: true },
        { type: filed.kind },
      ];
      return operation(amountOn(from, sent), from.id, { note, date, ...fields[kind] });
    });
    return expectRoundTrip(tablesWith({ accounts, categories, operations }));
  });
  await fc.assert(property, { seed: 8, numRuns: 300 });
});

test('two accounts of one name and currency stay two', async () => {
  const tables = tablesWith({
    accounts: ['a', 'b', 'c'].map((id) => account(id === 'c' ? 'Cash (2)' : 'Cash', 'EUR', '0.00', { id })),
    operations: [operation('5.00', 'a', { type: 'transfer', targetAccountId: 'b', targetAmount: '5.00' })],
  });
  const text = await exported(tables);
  expect((await importInto(tables, text)).added).toEqual([]);
  expect((await importInto(tablesWith({}), text)).added).toEqual([
    '2027-03-15 | transfer | 5.00 EUR Cash | 5.00 EUR Cash (3)',
  ]);
});
