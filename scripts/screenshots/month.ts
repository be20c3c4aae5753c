// Logs a month of a two-currency household by taps, from a fresh install, and pictures the result for the README.
import { expect, openApp, reach, tap, test } from '../../e2e/support/app';
import { shiftDay } from '../../src/ledger/days';
import { TODAY } from '../../src/ledger/testing/samples';

const ACCOUNTS = [
  { name: 'Current account', opening: '1840.20' },
  { name: 'Credit card', opening: '-212.40' },
  { name: 'Swiss wallet', opening: '60', code: 'CHF', rate: '1.06' },
];

/** Days ago, category, amount, note and the account's place above. */
const MONTH = `
  29 Groceries 64.12 Market 0 | 28 Transport 49 Monthly_pass 0 | 27 Eating_out 18.4 Lunch 1 | 26 Groceries 23.75 Bakery 0
  24 Health 12.9 Pharmacy 1 | 23 Leisure 26 Cinema 1 | 22 Groceries 71.3 Market 0 | 20 Shopping 89.99 Boots 1
  19 Eating_out 7.6 Coffee 0 | 17 Salary 2950 February 0 | 16 Groceries 58.44 Market 0 | 14 Home 980 Rent 0
  13 Utilities 86.2 Electricity 0 | 12 Eating_out 42.5 Pizza 1 | 10 Groceries 66.08 Market 0 | 8 Transport 31.2 Fuel 1
  6 Groceries 19.35 Bakery 0 | 4 Leisure 14.99 Books 1 | 2 Transport 38 Train 0 | 1 Transfer 200 Weekend 0
  1 Eating_out 46.5 Fondue 2 | 1 Leisure 28 Museum 2 | 0 Transport 3.2 Tram 0 | 0 Groceries 54.8 Market 0`
  .trim()
  .split(/\s*[|\n]\s*/)
  .map((entry) => entry.split(' ').map((word) => word.replace('_', ' ')));

test('screenshots', async ({ page }) => {
  const keys = (amount: string) => tap(page, ...[...amount].map((key) => `key-${key === '.' ? 'point' : key}`));
  const picture = async (name: string, colorScheme: 'light' | 'dark') => {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(2500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };

  await openApp(page);
  await tap(page, 'currency-EUR', 'tab-accounts');
  for (const { name, opening, code, rate } of ACCOUNTS) {
    await tap(page, 'add-account');
    await reach(page, 'account-name').fill(name);
    await reach(page, 'account-opening').fill(opening);
    if (code) await tap(page, 'account-currency').then(() => reach(page, 'currency-search').fill(code));
    if (code) await tap(page, `currency-${code}`).then(() => reach(page, 'rate').fill(rate));
    await tap(page, 'form-save');
  }

  await tap(page, 'add-operation', 'add-common-categories');
  for (const [ago, category, amount, note, account] of MONTH) {
    await tap(page, `type-${{ Salary: 'income', Transfer: 'transfer' }[category] ?? 'expense'}`);
    await reach(page, 'account').selectOption({ index: Number(account) });
    await reach(page, 'date').fill(shiftDay(TODAY, -Number(ago)));
    if (category === 'Transfer') await reach(page, 'target-account').selectOption({ index: 2 });
    else await page.getByRole('radio', { name: category }).tap();
    await keys(amount);
    await reach(page, 'note').fill(note);
    await tap(page, 'save-and-next');
    await expect(reach(page, 'amount')).toHaveValue('');
  }
  await tap(page, 'close');

  await page.reload();
  await picture('operations', 'light');
  await tap(page, 'tab-accounts');
  await picture('accounts', 'light');
  await tap(page, 'tab-reports', 'report-categories');
  await picture('reports', 'dark');
  await tap(page, 'tab-operations', 'add-operation');
  await keys('12.40');
  await picture('editor', 'dark');
});
