import type { Page } from '@playwright/test';
import { account, operation, tablesWith, TODAY } from '../src/ledger/testing/samples';
import { driveError } from '../src/services/drive/testing/standIn';
import { expect, inspect, openApp, openWith, reach, tap } from './support/app';
import { airplaneMode, test } from './support/drive';
import { card } from './support/list';

const LEDGER = tablesWith({
  accounts: [account('Cash', 'EUR', '100.00')],
  operations: [operation('30.00', 'cash', { id: 'market' })],
});

const openSyncPage = (page: Page) => tap(page, 'tab-more', 'more-backup');
const openList = (page: Page) => tap(page, 'back', 'tab-operations');

async function syncNow(page: Page) {
  await tap(page, 'sync-now');
  await expect(reach(page, 'toast')).toContainText('Synced');
  await expect(reach(page, 'sync-now')).toContainText('No changes here since then');
}

async function syncFromList(page: Page) {
  await openSyncPage(page);
  await syncNow(page);
  await openList(page);
}

async function setAmount(page: Page, digits: string) {
  await card(page, 'market').tap();
  await tap(page, ...[...digits].map((digit) => `key-${digit}`), 'save');
  await expect(card(page, 'market')).toContainText(`€${digits}.00`);
}

test('acceptance 11: phone B shows the edit that phone A made after its own', async ({
  phone: a,
  secondPhone: b,
  google,
}) => {
  await openWith(a, LEDGER);
  await syncFromList(a);
  await openApp(b);
  await expect(reach(b, 'connect-drive')).toBeVisible();
  await inspect(b, 'drive-first-launch');
  await tap(b, 'connect-drive');

  await setAmount(b, '41');
  await a.clock.setSystemTime(`${TODAY}T12:00:00Z`);
  await setAmount(a, '25');
  await syncFromList(a);
  await openSyncPage(b);
  await expect(reach(b, 'sync-now')).toContainText(/Last synced Mar 15, 2027.*1 change not yet synced/s);
  await inspect(b, 'drive-signed-in');
  await syncNow(b);
  await openList(b);
  await expect(card(b, 'market')).toContainText('€25.00');
  await b.reload();
  await tap(b, 'tab-accounts');
  await expect(reach(b, 'account-balance-cash')).toHaveText('€75.00');
  expect(google.files.map(({ name }) => name)).toEqual(['tallyhouse-sync.json']);
});

test('acceptance 12: in airplane mode, Sync now says so and changes nothing', async ({ phone: page, google }) => {
  await openWith(page, LEDGER);
  await syncFromList(page);
  const onDrive = structuredClone(google.files);
  await airplaneMode(page);
  await setAmount(page, '25');
  await openSyncPage(page);
  await tap(page, 'sync-now');
  await expect(reach(page, 'error')).toContainText('Sync unavailable offline.');
  await inspect(page, 'drive-offline');
  await tap(page, 'cancel');
  await expect(reach(page, 'sync-now')).toContainText('1 change not yet synced');
  await openList(page);
  await expect(card(page, 'market')).toContainText('€25.00');
  expect(google.files).toEqual(onDrive);
});

test('a build without a client id says so, and offline gives the offline message', async ({ page }) => {
  await openWith(page, LEDGER);
  await openSyncPage(page);
  await expect(reach(page, 'drive-not-configured')).toBeVisible();
  await inspect(page, 'drive-not-configured');
  await tap(page, 'sync-now');
  await expect(reach(page, 'error')).toContainText('not set up in this build');
  await airplaneMode(page);
  await tap(page, 'cancel', 'sync-now');
  await expect(reach(page, 'error')).toContainText('Sync unavailable offline.');
});

test('a denied sign-in, a full Drive and a cancelled wait each leave the ledger unsynced', async ({
  phone: page,
  google,
}) => {
  await openWith(page, LEDGER);
  await openSyncPage(page);
  google.consentError = 'access_denied';
  const closed = page.waitForEvent('popup').then((popup) => popup.waitForEvent('close'));
  await tap(page, 'sync-now');
  await closed;
  await inspect(page, 'drive-signed-out');
  expect(google.count(/drive\/v3/)).toBe(0);

  google.consentError = undefined;
  google.fail(/upload\//, driveError(403, 'storageQuotaExceeded'));
  await tap(page, 'sync-now');
  await expect(reach(page, 'error')).toContainText('storage is full');
  google.fail(/about/, 'hang');
  await tap(page, 'cancel', 'sync-now', 'cancel-progress');
  await expect(reach(page, 'sync-now')).toContainText('Not synced yet');
  expect(google.files).toEqual([]);
});

test('syncing with another Google account asks first', async ({ phone: page, google }) => {
  await openWith(page, LEDGER);
  await openSyncPage(page);
  await syncNow(page);
  google.user = 'bob';
  await tap(page, 'drive-sign-out');
  await expect(reach(page, 'drive-sign-in')).toBeVisible();
  await tap(page, 'sync-now');
  await expect(page.getByText(/ann@example.com.*bob@example.com/)).toBeVisible();
  await inspect(page, 'drive-other-account');
  await tap(page, 'cancel', 'sync-now');
  expect(google.files.map(({ user }) => user)).toEqual(['ann']);
  await tap(page, 'confirm');
  await expect.poll(() => google.files.map(({ user }) => user)).toEqual(['ann', 'bob']);
});

for (const [outcome, taps, amount] of [
  ['has newer changes merged back', ['menu-merge'], '€25.00'],
  ['can be made to win', ['menu-win'], '€30.00'],
  ['no longer wins once it is undone', ['menu-win', 'undo'], '€25.00'],
] as const) {
  test(`a backup restored from Drive ${outcome}`, async ({ phone: a, secondPhone: b, google }) => {
    await openWith(a, LEDGER);
    await openSyncPage(a);
    await syncNow(a);
    await tap(a, 'drive-upload');
    await expect(reach(a, 'toast')).toContainText('Backup uploaded');
    await openApp(b);
    await tap(b, 'connect-drive');
    await setAmount(b, '25');
    await syncFromList(b);

    await a.clock.setSystemTime(`${TODAY}T12:00:00Z`);
    await tap(a, 'drive-download', `menu-${google.files[1].id}`, 'confirm');
    await expect(reach(a, 'menu-win')).toBeVisible();
    if (amount === '€30.00') await inspect(a, 'drive-after-restore');
    await tap(a, ...taps);
    await syncNow(a);
    await syncFromList(b);
    await openList(a);
    for (const phone of [a, b]) await expect(card(phone, 'market')).toContainText(amount);
  });
}

test('a first launch says when the account holds no ledger, and offers its backups when it has only those', async ({
  phone: a,
  secondPhone: b,
  google,
}) => {
  await openWith(a, LEDGER);
  await openSyncPage(a);
  await tap(a, 'drive-sign-in', 'drive-upload');
  await expect(reach(a, 'toast')).toContainText('Backup uploaded');
  await openApp(b);
  google.user = 'bob';
  await tap(b, 'connect-drive');
  await expect(reach(b, 'error')).toContainText('holds no ledger yet');
  google.user = 'ann';
  await tap(b, 'cancel', 'connect-drive');
  await expect(b.getByText('Backups on Drive')).toBeVisible();
  await inspect(b, 'drive-backups');
  await tap(b, `menu-${google.files[0].id}`, 'confirm');
  await expect(card(b, 'market')).toContainText('€30.00');
});

test('a CSV export signs in and becomes a normal file in My Drive', async ({ phone: page, google }) => {
  await openWith(page, LEDGER);
  await openSyncPage(page);
  await tap(page, 'export-csv-drive');
  await expect(reach(page, 'toast')).toContainText('saved to My Drive');
  await expect(reach(page, 'drive-sign-out')).toBeVisible();
  expect(google.files.map(({ parents, text }) => [parents, text.split('\r\n')[1]])).toEqual([
    [undefined, '2027-03-15,expense,30.00,EUR,Cash,,,,'],
  ]);
});
