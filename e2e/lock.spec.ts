import { account, operation, tablesWith } from '../src/ledger/testing/samples';
import { backupOf, expect, inspect, openWith, pickFile, reach, tap, test } from './support/app';
import { enterPassword, leaveFor, setPassword } from './support/password';

const cash = tablesWith({ accounts: [account('Cash', 'EUR', '100.00')], operations: [operation('30.00', 'cash')] });
const other = tablesWith({ accounts: [account('Other', 'EUR', '5.00')] });

async function wipeLedger(page) {
  await page.goto('/metadata.json');
  await page.evaluate(() => new Promise((done) => (indexedDB.deleteDatabase('tallyhouse').onsuccess = done)));
}

test.beforeEach(async ({ page }) => {
  await openWith(page, cash);
  await setPassword(page, 'open sesame');
});

test('acceptance 09: five wrong passwords disable input for 30 s, across a restart', async ({ page }) => {
  await page.reload();
  await expect(reach(page, 'password')).toBeFocused();
  await expect(page.locator('body')).not.toContainText('€');
  await inspect(page, 'lock');
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  for (let tries = 0; tries < 5; tries++) {
    await enterPassword(page, 'guess');
    await expect(reach(page, 'error')).toHaveText('Wrong password');
  }
  await expect(reach(page, 'password')).toBeDisabled();
  await expect(reach(page, 'password-wait')).toContainText('30 seconds');
  await inspect(page, 'lock-wait');
  await page.clock.setFixedTime(now + 29_500);
  await page.reload();
  await expect(reach(page, 'password-wait')).toContainText('1 second.');
  await expect(reach(page, 'password')).not.toBeEditable();
  await expect(reach(page, 'unlock')).toBeDisabled();
  await page.clock.setFixedTime(now + 30_000);
  await enterPassword(page, 'open sesame');
  await expect(reach(page, 'add-operation')).toBeVisible();
});

test('after a minute away the lock covers a sheet and its dialog, and no key reaches them', async ({ page }) => {
  await tap(page, 'back', 'add-operation', 'key-4', 'key-2');
  await leaveFor(page, 50);
  await tap(page, 'close');
  await leaveFor(page, 60);
  await expect(reach(page, 'password')).toBeFocused();
  expect(await page.locator('body').innerText()).not.toMatch(/€|Cash|Discard/);
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/€|Cash|Discard/);
  for (const key of ['Escape', ...Array(6).fill('Tab')]) {
    await page.keyboard.press(key);
    await expect(page.locator('#root :focus:not([data-testid="lock"] *)')).toHaveCount(0);
  }
  await enterPassword(page, 'open sesame');
  await tap(page, 'cancel');
  await expect(reach(page, 'amount')).toHaveValue('42');
});

test('a forgotten password is cleared by a backup, and the replaced ledger opens only with it', async ({ page }) => {
  await tap(page, 'back', 'add-operation', 'key-4');
  await leaveFor(page, 60);
  await tap(page, 'forgot-password');
  await inspect(page, 'lock-forgot');
  await pickFile(page, 'confirm', 'date,amount');
  await expect(reach(page, 'error')).toContainText('not a backup');
  await tap(page, 'cancel', 'forgot-password');
  await pickFile(page, 'confirm', await backupOf(other));
  await expect(page.getByText('signs out of Google Drive')).toBeVisible();
  await inspect(page, 'lock-restore');
  await tap(page, 'confirm');
  await expect(reach(page, 'toast')).toHaveText('Backup restored and password removed');
  await expect(page.locator('body')).not.toContainText('Cash');

  await page.reload();
  await tap(page, 'tab-accounts');
  await expect(reach(page, 'accounts-total')).toHaveText('€5.00');
  await wipeLedger(page);
  await page.goto('/');
  await expect(reach(page, 'automatic-backup').first()).toContainText('Needs the old password');
  await inspect(page, 'lock-sealed');
  await reach(page, 'automatic-backup').first().tap();
  await enterPassword(page, 'guess');
  await expect(reach(page, 'error')).toHaveText('Wrong password');
  await inspect(page, 'lock-unseal');
  await enterPassword(page, 'open sesame');
  await tap(page, 'confirm', 'tab-accounts');
  await expect(reach(page, 'accounts-total')).toHaveText('€70.00');
});

test('wiped storage does not lift the lock, and neither does damage to the lock’s own file', async ({ page }) => {
  await wipeLedger(page);
  await page.goto('/');
  await enterPassword(page, 'open sesame');
  await expect(reach(page, 'error')).toContainText('This device held a ledger');
  await page.evaluate(async () => {
    const { target } = await new Promise((done) => (indexedDB.open('tallyhouse-files').onsuccess = done));
    const change = target.result.transaction('texts', 'readwrite');
    change.objectStore('texts').put('{"pass', 'lock.json');
    await new Promise((done) => (change.oncomplete = done));
  });
  await page.reload();
  await tap(page, 'unlock');
  await expect(reach(page, 'error')).toContainText('The stored password could not be read');
  await inspect(page, 'lock-unreadable');
});
