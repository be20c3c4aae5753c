import { account, tablesWith } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, reach, tap, test } from './support/app';
import { choosePassword, enterPassword, leaveFor, setPassword } from './support/password';

test.beforeEach(async ({ page }) => {
  await openWith(page, tablesWith({ accounts: [account('Cash', 'EUR', '100.00')] }));
  await tap(page, 'tab-more', 'more-settings');
});

test('the theme follows the system until one is chosen, and a restart keeps the choice', async ({ page }) => {
  const ground = (color) => expect(page.locator('body')).toHaveCSS('background-color', color);
  const [light, dark] = ['rgb(240, 240, 240)', 'rgb(20, 20, 20)'];
  await inspect(page, 'settings');
  await expect(page.getByText('Home-screen widget')).toHaveCount(0);
  await page.emulateMedia({ colorScheme: 'dark' });
  await ground(dark);
  await tap(page, 'theme-light');
  await ground(light);
  await page.emulateMedia({ colorScheme: 'light' });
  await tap(page, 'theme-dark');
  await ground(dark);
  await page.reload();
  await ground(dark);
});

test('a password is set after a warning, and changed or removed only with the present one', async ({ page }) => {
  await tap(page, 'set-password');
  await expect(page.getByText('only be cleared by reinstalling the app or restoring a backup')).toBeVisible();
  await choosePassword(page, 'first', 'frist');
  await expect(reach(page, 'error')).toHaveText('The two passwords differ.');
  await choosePassword(page, 'first');

  await tap(page, 'set-password');
  await reach(page, 'password').fill('guess');
  await choosePassword(page, 'second');
  await expect(reach(page, 'error')).toHaveText('Wrong password');
  await inspect(page, 'settings-change');
  await reach(page, 'password').fill('first');
  await tap(page, 'form-save');
  await expect(reach(page, 'toast')).toHaveText('Password changed');

  await page.reload();
  await enterPassword(page, 'second');
  await tap(page, 'tab-more', 'more-settings', 'remove-password');
  await enterPassword(page, 'first');
  await expect(reach(page, 'error')).toHaveText('Wrong password');
  await inspect(page, 'settings-remove');
  await enterPassword(page, 'second');
  await expect(reach(page, 'toast')).toHaveText('Password removed');
  await page.reload();
  await expect(reach(page, 'add-operation')).toBeVisible();
});

test('a password set in one browser tab locks another that was open already', async ({ page, context }) => {
  const second = await context.newPage();
  await second.goto('/');
  await setPassword(second, 'first');
  await leaveFor(page, 60);
  await expect(reach(page, 'lock')).toBeVisible();
});
