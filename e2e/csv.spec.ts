import { account, category, operation, rate, tablesWith } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, pickFile, reach, tap, test } from './support/app';
import { downloadFrom, expectTotal } from './support/files';

const three = tablesWith({
  rates: [rate('USD', '0.92')],
  accounts: [account('Cash', 'EUR', '100.00'), account('Dollars', 'USD', '0.00')],
  categories: [category('Food'), category('Salary', { kind: 'income' })],
  operations: [
    operation('30.00', 'cash', { categoryId: 'food', date: '2027-03-01', note: 'tea, "big"\ncup' }),
    operation('900.00', 'cash', { type: 'income', categoryId: 'salary', date: '2027-03-02', note: '=2+3' }),
    operation('46.00', 'cash', { type: 'transfer', targetAccountId: 'dollars', targetAmount: '50.00' }),
  ],
});

const importRows = (page, ...rows: string[]) => pickFile(page, 'import-csv', rows.join('\r\n'), 'money.csv');

test.beforeEach(async ({ page }) => {
  await openWith(page, three);
  await tap(page, 'tab-more', 'more-backup');
});

test('acceptance 10: the exported CSV has a header and a row for each of three operations', async ({ page }) => {
  const { name, text } = await downloadFrom(page, 'export-csv');
  expect(name).toBe('tallyhouse-operations-2027-03-15.csv');
  expect(text.split('\r\n')).toEqual([
    '\ufeffdate,type,amount,currency,account,category,target account,target amount,note',
    '2027-03-01,expense,30.00,EUR,Cash,Food,,,"tea, ""big""\ncup"',
    `2027-03-02,income,900.00,EUR,Cash,Salary,,,"'=2+3"`,
    '2027-03-15,transfer,46.00,EUR,Cash,,Dollars,50.00,',
    '',
  ]);

  await importRows(page, text);
  await expect(reach(page, 'import-added')).toHaveText('0');
  await expect(reach(page, 'import-present')).toHaveText('3');
  await inspect(page, 'import-nothing');
  await tap(page, 'confirm');
  await expectTotal(page, '€970.00');
});

test('a filter narrows only the filtered export', async ({ page }) => {
  await tap(page, 'back', 'tab-operations');
  await reach(page, 'search').fill('tea');
  await expect(page.getByTestId(/^operation-op/)).toHaveCount(1);
  await tap(page, 'tab-more', 'more-backup');
  await expect(reach(page, 'export-csv-filtered')).toContainText('1 operation matches');
  await inspect(page, 'backup-filtered');
  expect((await downloadFrom(page, 'export-csv-filtered')).text.match(/^2027-.{5}/gm)).toEqual(['2027-03-01']);
  expect((await downloadFrom(page, 'export-csv')).text.match(/^2027/gm)).toHaveLength(3);
});

test('a spreadsheet is asked about, previewed, imported after a backup, and undone', async ({ page }) => {
  await importRows(
    page,
    '\ufeffDate;Amount;Account;Category',
    '01.02.2027;-3,40;cash;Snacks',
    '02.02.2027;1.200;Bank;Salary',
  );
  await expect(page.getByText('Row 2: which day is “01.02.2027”?')).toBeVisible();
  await inspect(page, 'import-day-order');
  await tap(page, 'menu-dmy');
  await expect(page.getByText('Which currency is “Bank” in?')).toBeVisible();
  await inspect(page, 'import-currency');
  await tap(page, 'currency-EUR');
  await expect(reach(page, 'import-effect')).toHaveText([/^[-−]€3\.40$/, '+€1,200.00']);
  await expect(page.getByText('Feb 1, 2027')).toBeVisible();
  await inspect(page, 'import-preview');
  await tap(page, 'confirm');
  await expect(reach(page, 'toast')).toContainText('2 operations imported');
  await expect(page.getByText('Before an import')).toBeVisible();
  await tap(page, 'back', 'tab-accounts');
  await expect(reach(page, 'accounts-total')).toHaveText('€2,166.60');
  await tap(page, 'undo');
  await expect(reach(page, 'accounts-total')).toHaveText('€970.00');
  await expect(page.getByTestId(/^account-balance-/)).toHaveCount(2);
});

test('the preview follows its switches, and what it shows is what is imported', async ({ page }) => {
  await importRows(
    page,
    'date,amount,currency,account,category,note,Balance',
    '2027-03-01,-30,EUR,Cash,Food,Tea,70',
    '2027-03-03,4,EUR,Cash,Food,,74',
    '2027-03-04,999999999000,EUR,Savings for the house by a northern sea,Family > Inheritance,,',
  );
  await expect(reach(page, 'import-added')).toHaveText('3');
  await expect(page.getByText('These columns are not read: Balance')).toBeVisible();
  await inspect(page, 'import-switches');
  await tap(page, 'import-lookalikes');
  await expect(reach(page, 'import-added')).toHaveText('2');
  await tap(page, 'import-refunds');
  await expect(page.getByText('Food, Family, Family › Inheritance')).toBeVisible();
  await tap(page, 'confirm');
  await expectTotal(page, '€999,999,999,974.00');
});

test('one bad cell refuses the file, by row and column', async ({ page }) => {
  await importRows(page, 'date,amount,account', '2027-03-01,-5,Cash', '2027-03-01,five,Cash');
  await expect(reach(page, 'error')).toContainText('Row 3, column “amount”: “five” is not a number.');
  await inspect(page, 'import-refused');
  await tap(page, 'cancel');
  await expectTotal(page, '€970.00');
});
