import { account, category, operation, rate, tablesWith } from '../src/ledger/testing/samples';
import { expect, inspect, openApp, openWith, reach, tap, test } from './support/app';

const cards = (page) => page.getByTestId(/^operation-/);
const keys = (page, digits) =>
  tap(
    page,
    ...[...digits].map((key) => `key-${{ '.': 'point', '+': 'plus', '*': 'times', '/': 'divide' }[key] ?? key}`),
  );

const NAMES = [
  'Groceries',
  'Eating out',
  'Transport',
  'Home',
  'Health',
  'Shopping',
  'Leisure',
  'Travel',
  'Gifts',
  'Pets',
];
const categories = NAMES.map((name, at) => category(name, { id: `c${at}`, sortOrder: -at }));
const home = tablesWith({
  accounts: [account('Cash', 'EUR', '100.00'), account('Yen', 'JPY', '0'), account('Dollars', 'USD', '50.00')],
  categories,
  rates: [rate('JPY', '160', { inverted: true })],
});
/** The earlier a category stands in NAMES, the more it has been used. */
const used = {
  ...home,
  operations: categories.flatMap(({ id }, at) =>
    Array.from({ length: 10 - at }, () =>
      operation('1.00', 'cash', { categoryId: id, date: '2027-03-01', note: `Shop ${at}` }),
    ),
  ),
};

test('acceptance 02: an expense lowers the balance, and its card has the category’s colour', async ({ page }) => {
  await openApp(page);
  await tap(page, 'currency-EUR', 'add-operation');
  await inspect(page, 'editor-new-user');
  await tap(page, 'account-create');
  await reach(page, 'account-name').fill('Cash');
  await reach(page, 'account-opening').fill('100');
  await tap(page, 'form-save', 'add-common-categories');
  await page.getByRole('radio', { name: 'Eating out' }).tap();
  await keys(page, '30');
  await expect(reach(page, 'editor-remarks')).toHaveText('Cash after saving: €70.00');
  await inspect(page, 'editor');
  await tap(page, 'save');
  await expect(reach(page, 'card-edge')).toHaveCSS('background-color', 'rgb(255, 152, 0)');
  await page.reload();
  await tap(page, 'tab-accounts');
  await expect(page.getByTestId(/^account-balance-/)).toHaveText('€70.00');
});

test('acceptance 03: a transfer across currencies moves each side’s own amount', async ({ page }) => {
  await openWith(page, tablesWith({ accounts: [account('Dollars', 'USD', '50.00'), account('Euros', 'EUR', '0.00')] }));
  await tap(page, 'add-operation', 'type-transfer');
  await keys(page, '50');
  await tap(page, 'save');
  await expect(reach(page, 'error')).toHaveText('Enter the amount in EUR.');
  await tap(page, 'target-amount');
  await keys(page, '46');
  await inspect(page, 'editor-transfer');
  await tap(page, 'save', 'tab-accounts');
  await expect(reach(page, 'account-balance-dollars')).toHaveText('$0.00');
  await expect(reach(page, 'account-balance-euros')).toHaveText('€46.00');
});

test.describe('on a 360×640 screen', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  for (const [count, chip, name] of [
    [2, undefined, 'Groceries'],
    [3, 'category-chip-c7', 'Travel'],
  ]) {
    test(`an expense in ${name} takes ${count} taps besides its digits, with no scrolling`, async ({ page }) => {
      await openWith(page, used);
      await page.evaluate(() => {
        window.taps = 0;
        addEventListener('touchend', ({ target }) => target.closest('[data-testid^=key-]') ?? window.taps++, true);
      });
      await tap(page, 'add-operation');
      for (const id of [
        'amount',
        'save',
        'key-7',
        'note',
        ...categories.slice(0, 8).map((each) => `category-chip-${each.id}`),
      ]) {
        await expect(reach(page, id)).toBeInViewport({ ratio: 0.99 });
      }
      await keys(page, '7.25');
      await tap(page, ...(chip ? [chip] : []), 'save');
      await expect(cards(page).filter({ hasText: '7.25' })).toContainText(name);
      expect(await page.evaluate(() => window.taps)).toBe(count);
    });
  }
});

test('a sum shows its result before saving, and a bad amount keeps the form', async ({ page }) => {
  await openWith(page, home);
  await tap(page, 'add-operation');
  await keys(page, '5/0');
  await tap(page, 'save');
  await expect(reach(page, 'error')).toHaveText('A number cannot be divided by zero.');
  await inspect(page, 'editor-error');
  await tap(page, 'key-erase');
  await keys(page, '3');
  await expect(reach(page, 'amount-result')).toHaveText('= €1.67');
  await expect(reach(page, 'error')).toHaveCount(0);
});

test('a hardware keyboard types at once, also after a click on a key, and Enter saves', async ({ page }) => {
  await openWith(page, home);
  await tap(page, 'add-operation');
  await expect(reach(page, 'amount')).toBeFocused();
  await page.keyboard.type('12.40+');
  await reach(page, 'key-3').click();
  await page.keyboard.type('*2.10\n');
  await expect(cards(page)).toContainText('18.70');
});

test('"Save and add another" keeps the date and account, and an earlier note fills the rest', async ({ page }) => {
  await openWith(page, home);
  await tap(page, 'add-operation', 'date-yesterday', 'category-chip-c4');
  await reach(page, 'account').selectOption('dollars');
  await reach(page, 'note').fill('Corner pharmacy');
  await keys(page, '4');
  await tap(page, 'save-and-next');
  await expect(reach(page, 'amount')).toHaveValue('');
  await expect(reach(page, 'date')).toHaveValue('2027-03-14');
  await expect(reach(page, 'account')).toHaveValue('dollars');
  await tap(page, 'category-chip-c5');
  await reach(page, 'note').fill('pha');
  await inspect(page, 'editor-suggestion');
  await tap(page, 'note-suggestion', 'save');
  await expect(cards(page).filter({ hasText: /Health.*4\.00.*Corner pharmacy/ })).toHaveCount(2);
});

test('a transfer with a fee and a purchase in another currency are prefilled by rate, and undo takes both parts back', async ({
  page,
}) => {
  await openWith(page, home);
  await tap(page, 'tab-accounts', 'add-operation', 'type-transfer');
  await keys(page, '20');
  await expect(reach(page, 'target-amount')).toHaveValue('3200');
  await tap(page, 'target-amount');
  await keys(page, '3260');
  await tap(page, 'toggle-fee');
  await keys(page, '1.5');
  await expect(reach(page, 'editor-remarks')).toContainText('1 EUR = 163 JPY');
  await inspect(page, 'editor-fee');
  await tap(page, 'save');
  await expect(reach(page, 'account-balance-cash')).toHaveText('€78.50');
  await tap(page, 'undo');
  await expect(reach(page, 'account-balance-cash')).toHaveText('€100.00');

  await tap(page, 'add-operation');
  await keys(page, '800');
  await tap(page, 'other-currency', 'currency-JPY');
  await inspect(page, 'editor-foreign');
  await tap(page, 'save');
  await expect(reach(page, 'account-balance-cash')).toHaveText('€95.00');
});

test('an operation is edited, refunded and deleted from its editor', async ({ page }) => {
  await openWith(page, { ...home, operations: [operation('120.00', 'cash', { id: 'shoes', categoryId: 'c0' })] });
  await tap(page, 'operation-shoes');
  await inspect(page, 'editor-edit');
  await keys(page, '90');
  await tap(page, 'save', 'operation-shoes', 'editor-refund');
  await expect(reach(page, 'type-income')).toHaveText('Refund');
  await keys(page, '80');
  await expect(reach(page, 'editor-remarks')).toHaveText('Cash after saving: €90.00');
  await tap(page, 'save', 'operation-shoes', 'editor-delete', 'tab-accounts');
  await expect(reach(page, 'account-balance-cash')).toHaveText('€180.00');
});

test('a draft survives a restart, and closing it asks first', async ({ page }) => {
  await openWith(page, home);
  await tap(page, 'add-operation');
  await keys(page, '12.5');
  await tap(page, 'close', 'cancel');
  await page.reload();
  await expect(reach(page, 'amount')).toHaveValue('12.5');
  await tap(page, 'close', 'confirm', 'tab-accounts');
  await page.reload();
  await expect(reach(page, 'add-operation')).toBeVisible();
});

test.describe('with no fixed time zone', () => {
  test.use({ timezoneId: '' });

  test('what is logged on 1 March at 06:00 in Tokyo stays on 1 March in Los Angeles', async ({ page, context }) => {
    const browser = await context.newCDPSession(page);
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await openWith(page, home);
    await page.clock.setSystemTime('2027-03-01T06:00:00+09:00');
    await tap(page, 'add-operation', 'key-5', 'save');
    await expect(cards(page)).toHaveCount(1);
    await browser.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await page.reload();
    expect(await page.evaluate(() => new Date().getDate())).toBe(28);
    await expect(page.getByText(/Mar(ch)? 1\b/).first()).toBeVisible();
  });
});
