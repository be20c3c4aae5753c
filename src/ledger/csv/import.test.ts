import { MemoryPhone } from '../../storage/testing/memory';
import { selectBalances } from '../balances';
import { MAX_IMPORTED_NAMES, MAX_OPERATIONS } from '../limits';
import { amountText } from '../money/money';
import { saveOperation } from '../operations';
import { Cancelled } from '../pace';
import { EVERY_KIND } from '../testing/everyKind';
import { account, tablesWith, typedOperation, unhurried } from '../testing/samples';
import { undo } from '../undo';
import { applyImport, FIRST_CHOICES, planImport, StalePlan } from './import';
import { readCsv } from './read';
import { importInto } from './testing/importing';

const HEADER = 'date,type,amount,currency,account,category,target account,target amount,note';
const file = (...rows) => [HEADER, ...rows, ''].join('\n');
const short = (...rows) => ['date;amount;account', ...rows, ''].join('\n');
const added = async (text, choices?, tables = EVERY_KIND) => (await importInto(tables, text, choices)).added;

test.each([
  ['a mark, semicolons and decimal commas', '\ufeffdate;type;amount;account\r\n25.01.2027;expense;3,40;Cash\r\n'],
  ['tabs, another order and letter case', 'ACCOUNT\tAmount\t Date \ncash\t-3.4\t1/25/2027'],
  ['a title and empty rows', 'sep=;\nOur money, 2027;;\n;;\ndate;amount;account\n\n2027-01-25;-3,40;Cash\n;;\n'],
  ['carriage returns alone', 'date,amount,account\r2027-01-25,-3.40,Cash\r'],
  ['mixed line ends and quotes', '"date","amount","account"\n"2027-01-25","-3.40","Cash"\r\n\r\n'],
  ['a delimiter after each row', short('2027-01-25;-3.40;Cash;')],
  ['the header twice', short('\ufeffdate;amount;account', '2027-01-25;-3.40;Cash')],
  ...['(3.40)', '3.40-', '－３．４０', '−3,40', '-€3.40', '-3,40 €', '€ (3.40)', 'EUR -3.40', "'-3.40"].map((cell) => [
    cell,
    short(`2027-01-25;${cell};Cash`),
  ]),
  ...[
    '2027/1/25',
    '20270125',
    '25 Jan 2027',
    '25-Jan-27',
    'Monday, January 25th, 2027',
    '1/25/27 11:30 PM',
    '2027-01-25T23:30:00-08:00',
  ].map((cell) => [cell, short(`${cell};-3.40;Cash`)]),
])('a file with %s gives 3.40 on 25 January', async (_, text) => {
  expect(await added(text)).toEqual(['2027-01-25 | expense | 3.40 EUR Cash']);
});

test('one row settles the day order and the decimal mark for all', async () => {
  expect(await added(short('01/02/2027;-1.250;Cash', '13/02/2027;3,4;Cash'))).toEqual([
    '2027-02-01 | expense | 1250.00 EUR Cash',
    '2027-02-13 | income | 3.40 EUR Cash',
  ]);
});

const bothSigns = file('2027-01-24,expense,9,EUR,Cash,Food,,,', '2027-01-25,expense,-4,EUR,Cash,Food,,,');

test.each([
  ['dayOrder', 'dmy', short('01/02/2027;-1;Cash'), '2027-02-01 | expense | 1.00 EUR Cash'],
  ['dayOrder', 'mdy', short('01.02.2027;-1;Cash'), '2027-01-02 | expense | 1.00 EUR Cash'],
  ['dayOrder', 'ymd', short('27-01-25;-1;Cash'), '2027-01-25 | expense | 1.00 EUR Cash'],
  ['decimalMark', ',', short('2027-01-25;-1,250;Cash'), '2027-01-25 | expense | 1.25 EUR Cash'],
  ['decimalMark', '.', short('2027-01-25;-1,250;Cash'), '2027-01-25 | expense | 1250.00 EUR Cash'],
  [
    'decimalMark',
    '.',
    short('2027-01-23;1.5;Cash', '2027-01-24;1,5;Cash', '2027-01-25;-1,250;Cash'),
    '2027-01-25 | expense | 1250.00 EUR Cash',
  ],
  ['direction', 'expense', short('2027-01-25;4;Cash'), '2027-01-25 | expense | 4.00 EUR Cash'],
  ['refundSign', 'negative', bothSigns, '2027-01-25 | refund | 4.00 EUR Cash | Food'],
  ['refundSign', 'none', bothSigns, '2027-01-25 | expense | 4.00 EUR Cash | Food'],
  ['account:', 'dollars', 'date,amount\n2027-01-25,-4', '2027-01-25 | expense | 4.00 USD Dollars'],
  ['account:JPY', 'Imported', 'date,amount,currency\n2027-01-25,-4,jpy', '2027-01-25 | expense | 4 JPY Imported'],
  ['currency:Card', 'GBP', short('2027-01-25;-4;Card'), '2027-01-25 | expense | 4.00 GBP Card'],
  [
    'currency:Yen',
    'JPY',
    file('2027-01-25,transfer,20,EUR,Cash,,Yen,3260,'),
    '2027-01-25 | transfer | 20.00 EUR Cash | 3260 JPY Yen',
  ],
])('%s is asked for, and the answer %s is followed', async (topic, answer, text, last) => {
  await expect(added(text)).rejects.toThrow(`leaves open: ${topic}`);
  expect((await added(text, { answers: { [topic]: answer } })).at(-1)).toBe(last);
});

test('a name shared across currencies is settled by the row where it can be', async () => {
  const wallets = (...codes) => tablesWith({ accounts: codes.map((id) => account('Cash', id, '0.00', { id })) });
  const exchange = file('2027-01-25,transfer,46,EUR,Cash,,Cash,50,');
  expect(await added(exchange, {}, wallets('EUR', 'USD'))).toEqual([
    '2027-01-25 | transfer | 46.00 EUR Cash | 50.00 USD Cash',
  ]);
  await expect(added(exchange, {}, wallets('EUR', 'USD', 'GBP'))).rejects.toMatchObject({
    question: { among: ['GBP', 'USD'] },
  });
  await expect(added(short('2027-01-25;-4;Cash'), {}, wallets('EUR', 'USD'))).rejects.toThrow('currency:Cash');
});

const GOOD = '2027-01-25,expense,3.40,EUR,Cash,Food,,,';

test.each([
  ['date', 'csv.badDate', '2027-02-29,expense,1,EUR,Cash,,,,'],
  ['date', 'csv.badDate', '46412,expense,1,EUR,Cash,,,,'],
  ['date', 'csv.emptyCell', ',expense,1,EUR,Cash,,,,'],
  ['type', 'csv.badType', '2027-01-25,constructor,1,EUR,Cash,,,,'],
  ['amount', 'problems.notANumber', '2027-01-25,expense,$1,EUR,Cash,,,,'],
  ['amount', 'csv.exponent', '2027-01-25,expense,1.23457E+11,EUR,Cash,,,,'],
  ['date', 'csv.badDate', 'Total,,3.40,,,,,,'],
  ['amount', 'problems.notAboveZero', '2027-01-25,expense,0,EUR,Cash,,,,'],
  ['amount', 'problems.tooManyDecimals', '2027-01-25,expense,1.234,EUR,Cash,,,,'],
  ['amount', 'problems.noDecimals', '2027-01-25,expense,12.5,JPY,Yen,,,,'],
  ['amount', 'csv.negativeIncome', '2027-01-25,income,-1,EUR,Cash,,,,'],
  ['currency', 'problems.unknownCurrency', '2027-01-25,expense,1,EURO,Cash,,,,'],
  ['account', 'csv.emptyCell', '2027-01-25,expense,1,EUR,,,,,'],
  ['account', 'problems.tooLong', `2027-01-25,expense,1,EUR,${'a'.repeat(41)},,,,`],
  ['category', 'csv.deepCategory', '2027-01-25,expense,1,EUR,Cash,a > b > c,,,'],
  ['category', 'csv.refundCategory', '2027-01-25,refund,1,EUR,Cash,,,,'],
  ['targetAccount', 'csv.onlyTransfers', '2027-01-25,expense,1,EUR,Cash,,Bank,,'],
  ['targetAccount', 'csv.emptyCell', '2027-01-25,transfer,1,EUR,Cash,,,,'],
  ['targetAccount', 'problems.sameAccount', '2027-01-25,transfer,1,EUR,Cash,,cash,,'],
  ['targetAmount', 'problems.amountEmpty', '2027-01-25,transfer,1,EUR,Cash,,Dollars,,'],
  ['targetAmount', 'restore.unequalTransfer', '2027-01-25,transfer,1,EUR,Cash,,Bank,2,'],
  ['note', 'problems.tooLong', GOOD + 'a'.repeat(201)],
  [undefined, 'csv.extraCells', `${GOOD}tea, big`],
  [undefined, 'csv.extraCells', '2027-01-25,expense,3,40,EUR,Cash,Food,,,'],
  [undefined, 'csv.badQuotes', `${GOOD}"tea`],
  [undefined, 'csv.longRow', `${GOOD}"${'a\n'.repeat(500_000)}`],
])('row 3 is refused at %s with %s', async (column, text, row) => {
  await expect(added(file(GOOD, row))).rejects.toMatchObject({ row: 3, column, problems: [{ text }] });
});

const numbered = (count, row) => [HEADER, ...Array.from({ length: count }, (_, at) => row(at))].join('\n');

test.each([
  ['restore.emptyFile', '\n'],
  ['csv.noHeader', GOOD],
  ['csv.noRows', file()],
  ['csv.isJson', '{"schemaVersion":1}'],
  ['problems.notUtf8', [...file(GOOD)].join('\0')],
  ['csv.repeatedColumn', 'date,amount,Amount\n2027-01-25,1,2'],
  ['csv.cutOff', `${file(GOOD)}2027-01-25,expense,3`],
  ['csv.mixedDates', short('13/01/2027;-1;Cash', '01/13/2027;-1;Cash')],
  ['csv.transferSigns', file('2027-01-25,transfer,-1,EUR,Cash,,Bank,,', '2027-01-25,transfer,1,EUR,Bank,,Cash,,')],
  ['csv.tooManyRows', `date,amount${'\n1,1'.repeat(MAX_OPERATIONS + 1)}`],
  ['csv.tooManyAccounts', numbered(MAX_IMPORTED_NAMES, (at) => `2027-01-25,expense,1,EUR,${at},,,,`)],
  ['csv.tooManyCategories', numbered(MAX_IMPORTED_NAMES, (at) => `2027-01-25,expense,1,EUR,Cash,${at},,,`)],
])('a file is refused with %s', async (problem, text) => {
  await expect(added(text)).rejects.toThrow(problem);
});

test('rows with line breaks are read whole, wherever a long file is cut for pacing', async () => {
  const note = (at) => `tea, "big"\r\n${at}`;
  const text = numbered(9000, (at) => `${GOOD}"${note(at).replaceAll('"', '""')}"\r`);
  const { rows } = await readCsv(`${text}\n`, unhurried);
  expect(rows.map((row) => [row.number, row.note])).toEqual(
    Array.from({ length: 9000 }, (_, at) => [at + 2, note(at)]),
  );
  await expect(readCsv(text, () => Promise.reject(new Cancelled()))).rejects.toThrow(Cancelled);
});

test('equal rows are counted, so a third coffee is added beside two', async () => {
  const { after, plan: first } = await importInto(EVERY_KIND, file(GOOD, GOOD));
  const { plan } = await importInto(after, file(GOOD, GOOD, GOOD));
  expect([first.change.operations.length, plan.present, plan.lookalikes, plan.change.operations.length]).toEqual([
    2, 2, 0, 1,
  ]);
});

test('a row that differs only in its note can be left out', async () => {
  const text = file('2027-03-08,expense,120,EUR,Bank,Home,,,Desk lamp');
  expect((await importInto(EVERY_KIND, text)).plan).toMatchObject({ lookalikes: 1, change: { operations: [{}] } });
  expect(await added(text, { addLookalikes: false })).toEqual([]);
});

test('an income in an expense category is a refund unless the user says otherwise, and a child needs no parent', async () => {
  const text = file('2027-01-25,income,4,EUR,Cash,CAFE,,,');
  expect(await added(text)).toEqual(['2027-01-25 | refund | 4.00 EUR Cash | Food/Café']);
  expect(await added(text, { impliesRefunds: false })).toEqual(['2027-01-25 | income | 4.00 EUR Cash | CAFE']);
});

test('an import is one change, which can be undone, and is not applied to a ledger that has moved on', async () => {
  const phone = await MemoryPhone.holding(tablesWith({ accounts: [account('Cash', 'EUR', '100.00')] }));
  const balances = () => selectBalances(phone.ledger).map(({ balance }) => amountText(balance));
  const csv = await readCsv(file(GOOD, '2027-01-25,transfer,20,EUR,Cash,,Yen [JPY],3260,'), unhurried);
  const plan = async () =>
    planImport(csv, { ledger: await phone.store.whole(), device: phone.device, choices: FIRST_CHOICES }, unhurried);

  const receipt = await phone.store.run(applyImport(await plan()));
  await phone.restart();
  expect(balances()).toEqual(['76.60', '3260']);
  await phone.store.run(undo(receipt));
  expect(balances()).toEqual(['100.00']);

  const outdated = await plan();
  expect(outdated.change.operations).toHaveLength(2);
  await phone.store.run(saveOperation(typedOperation({ amount: '1', accountId: 'cash' })));
  await expect(phone.store.run(applyImport(outdated))).rejects.toThrow(StalePlan);
  expect(balances()).toEqual(['99.00']);
});
