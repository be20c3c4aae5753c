import { household } from '../src/ledger/testing/household';
import { account, operation, tablesWith } from '../src/ledger/testing/samples';
import { backupOf, expect, inspect, openApp, openWith, pickFile, reach, tap, test } from './support/app';

const cash = tablesWith({ accounts: [account('Cash', 'EUR', '100.00')], operations: [operation('30.00', 'cash')] });

async function addAccount(page, name, opening) {
  await tap(page, 'tab-accounts', 'add-account');
  await reach(page, 'account-name').fill(name);
  await reach(page, 'account-opening').fill(opening);
}

test('acceptance 01: a fresh install asks for the currency, then shows the empty list', async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId(/^currency-[A-Z]{3}$/).first()).toContainText('USD');
  await inspect(page, 'first-launch');
  await reach(page, 'currency-search').fill('euro');
  await tap(page, 'currency-EUR');
  await expect(page.getByText('No operations yet. Tap + to add one.')).toBeVisible();
  await inspect(page, 'operations-empty');
  await page.reload();
  await expect(page.getByText('€0.00')).toBeVisible();
});

test('half a backup is refused with its cause, and the app stays at the first launch', async ({ page }) => {
  await openApp(page);
  await pickFile(page, 'restore-backup', (await backupOf(cash)).slice(0, 300));
  await expect(reach(page, 'error')).toContainText('cut off');
  await inspect(page, 'restore-refused');
  await page.reload();
  await expect(reach(page, 'currency-search')).toBeVisible();
});

test('wiped storage is reported, not taken for a fresh install, and a backup brings the ledger back', async ({
  page,
}) => {
  await openWith(page, cash);
  await page.goto('/metadata.json');
  await page.evaluate(() => new Promise((done) => (indexedDB.deleteDatabase('tallyhouse').onsuccess = done)));
  await page.goto('/');
  await expect(reach(page, 'error')).toContainText('This device held a ledger');
  await inspect(page, 'unreadable');
  await pickFile(page, 'restore-backup', await backupOf(cash));
  await expect(reach(page, 'confirm')).toBeVisible();
  await inspect(page, 'restore-confirm');
  await tap(page, 'confirm', 'tab-accounts');
  await expect(reach(page, 'account-balance-cash')).toHaveText('€70.00');
});

test('two browser tabs that save at once both keep their change', async ({ page, context }) => {
  await openWith(page, cash);
  const second = await context.newPage();
  await second.goto('/');
  await addAccount(page, 'First', '5');
  await addAccount(second, 'Second', '7');
  await inspect(page, 'account-form');
  await Promise.all([tap(page, 'form-save'), tap(second, 'form-save')]);
  for (const tab of [page, second]) await expect(reach(tab, 'accounts-total')).toHaveText('€82.00');
});

test('another ledger restores under a filtered list, and Undo brings the first back', async ({ page }) => {
  const other = tablesWith({ accounts: [account('Yen', 'JPY', '0')], operations: [operation('800', 'yen')] }, 'JPY');
  const cards = page.getByTestId(/^operation-/);
  await openWith(page, cash);
  await tap(page, 'filter-account', 'filter-choice-cash', 'filter-done');
  await expect(cards).toContainText('€30.00');
  await tap(page, 'tab-accounts', 'tab-reports', 'tab-more', 'more-backup');
  await pickFile(page, 'restore-backup', await backupOf(other));
  await tap(page, 'confirm', 'back', 'tab-operations');
  await expect(cards).toContainText('¥800');
  await tap(page, 'undo');
  await expect(cards).toContainText('€30.00');
});

test('the list draws no more cards while a page covers it', async ({ page }) => {
  await openWith(page, household({ operations: 300 }));
  await tap(page, 'tab-more', 'more-backup');
  await inspect(page, 'page-over-list');
  expect(await page.getByTestId(/^operation-/).count()).toBeLessThan(30);
});
