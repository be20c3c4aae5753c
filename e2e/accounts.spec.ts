import { household } from '../src/ledger/testing/household';
import { account, category, operation, rate, tablesWith } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, reach, tap, test, touch } from './support/app';

const family = tablesWith({
  accounts: [
    account('Bank', 'EUR', '1000.00', { icon: 'business' }),
    account('Visa', 'EUR', '-200.00', { icon: 'card', color: '#E91E63' }),
    account('Dollars', 'USD', '50.00', { icon: 'cash', color: '#4CAF50' }),
    account('Yen', 'JPY', '0', { icon: 'airplane', color: '#FFC107' }),
    account('Dinars', 'KWD', '10.000', { color: '#673AB7' }),
  ],
  rates: [rate('USD', '0.9'), rate('JPY', '0.006'), rate('KWD', '3')],
  categories: [
    category('Food', { icon: 'cart' }),
    category('Salary', { kind: 'income', icon: 'briefcase', color: '#4CAF50' }),
  ],
  operations: [
    operation('1500.00', 'visa', { id: 'feast', date: '2027-02-20', categoryId: 'food', note: 'Wedding dinner' }),
    operation('2000.00', 'bank', { id: 'pay', type: 'income', date: '2027-02-26', categoryId: 'salary' }),
    operation('900.00', 'bank', {
      id: 'payoff',
      type: 'transfer',
      date: '2027-03-02',
      targetAccountId: 'visa',
      targetAmount: '900.00',
    }),
    operation('20.00', 'bank', {
      id: 'exchange',
      type: 'transfer',
      date: '2027-03-10',
      targetAccountId: 'yen',
      targetAmount: '3260',
    }),
    operation('1.275', 'dinars', { date: '2027-03-12', categoryId: 'food' }),
    operation('700.00', 'bank', { id: 'rent', date: '2027-04-01', note: 'Rent' }),
  ],
});

async function openAccounts(page, tables = family) {
  await openWith(page, tables);
  await tap(page, 'tab-accounts');
}

async function expectTexts(page, texts) {
  for (const [testId, text] of Object.entries(texts)) await expect(reach(page, testId)).toHaveText(text);
}

const chartDrawn = (page) => expect(reach(page, 'trend').locator('canvas')).toBeVisible({ timeout: 60_000 });

test('the tab explains the total of a household in four currencies with a credit card', async ({ page }) => {
  await openAccounts(page);
  await expectTexts(page, {
    'accounts-total': '€670.74',
    'total-today': 'Today: €1,370.74',
    'accounts-held': '€1,470.74',
    'accounts-owed': '€800.00',
    'subtotal-EUR': '€580.00',
    'account-balance-bank': '€1,380.00',
    'account-today-bank': 'Today: €2,080.00',
    'account-balance-visa': '-€800.00',
    'account-balance-yen': '¥3,260',
    'account-worth-yen': '≈ €19.56',
    'account-balance-dinars': /8\.725/,
  });
  await expect(reach(page, 'account-card-bank')).toBeInViewport({ ratio: 1 });
  await chartDrawn(page);
  await inspect(page, 'accounts');
});

test('the chart shows exact totals under a finger, and leaves vertical drags to the list', async ({ page }) => {
  await openAccounts(page);
  await chartDrawn(page);
  await expect(reach(page, 'trend')).toHaveAccessibleName(/from €875.00 .* to €1,370.74 .* Lowest -€625.00/);
  await tap(page, 'trend-period-week');
  await expectTexts(page, { 'trend-change': 'Past week: -€4.26' });

  const box = await reach(page, 'trend').boundingBox();
  const browser = await page.context().newCDPSession(page);
  const finger = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  const y = box.y + box.height - 10;
  await finger('touchStart', { x: 20, y });
  await expectTexts(page, { 'trend-tooltip': '€1,375.00Mar 8, 2027' });
  for (const x of [40, 80, 118]) await finger('touchMove', { x, y });
  await expectTexts(page, { 'trend-tooltip': '€1,374.56Mar 10, 2027' });
  await inspect(page, 'accounts-scrub');
  await finger('touchEnd');
  await expect(reach(page, 'trend-tooltip')).toBeHidden();

  await finger('touchStart', { x: 200, y });
  for (const up of [20, 50, 90]) await finger('touchMove', { x: 200, y: y - up });
  await expect(reach(page, 'trend-tooltip')).toBeHidden();
  await expect.poll(async () => (await reach(page, 'trend').boundingBox()).y).toBeLessThan(box.y - 30);
});

test('the figures do not wait for the chart, whose code loads only with the tab', async ({ page }) => {
  let asked = 0;
  await page.route('**/canvaskit.wasm', () => void asked++);
  await openWith(page, family);
  expect(asked).toBe(0);
  await tap(page, 'tab-accounts');
  await expect.poll(() => asked).toBe(1);
  await expectTexts(page, { 'accounts-total': '€670.74', 'trend-change': 'Past month: +€495.74' });
});

test('without WebGL the chart is put in words, and the tab works', async ({ page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await openAccounts(page);
  await expect(reach(page, 'trend-in-words')).toContainText('Lowest -€625.00', { timeout: 60_000 });
  await tap(page, 'trend-period-week');
  await expect(reach(page, 'trend-in-words')).toContainText('Lowest €1,370.74');
  await tap(page, 'account-card-visa');
  await expectTexts(page, { 'statement-balance': '-€800.00' });
});

test('a first account asks for its missing rate, which can be skipped, and a namesake is refused', async ({ page }) => {
  const fillIn = async (name, opening) => {
    await reach(page, 'account-name').fill(name);
    await tap(page, 'account-currency');
    await reach(page, 'currency-search').fill('JPY');
    await tap(page, 'currency-JPY');
    await reach(page, 'account-opening').fill(opening);
    await tap(page, 'form-save');
  };
  await openAccounts(page, tablesWith({}));
  await inspect(page, 'accounts-empty');
  await tap(page, 'add-first-account');
  await fillIn('Trip', '5000');
  await expect(reach(page, 'missing-rates')).toContainText('JPY');
  await chartDrawn(page);
  await inspect(page, 'accounts-no-rate');

  await tap(page, 'add-account');
  await fillIn('trip', '-12.5');
  await expect(reach(page, 'error')).toHaveText([/You already have “Trip” in JPY/, 'JPY has no decimals.']);
  await inspect(page, 'account-form-errors');
  await reach(page, 'account-name').fill('Loan');
  await reach(page, 'account-opening').fill('-1000');
  await reach(page, 'rate').fill('0.006');
  await tap(page, 'form-save');
  await expectTexts(page, { 'accounts-total': '€24.00', 'accounts-owed': '€6.00' });
  await expect(reach(page, 'missing-rates')).toBeHidden();
});

test('accounts are reordered, archived and brought back, and a used one cannot be deleted', async ({ page }) => {
  const cards = page.getByTestId(/^account-card-/);
  await openAccounts(page);
  await tap(page, 'reorder-accounts');
  await page.getByRole('button', { name: 'Move Visa up' }).tap();
  await inspect(page, 'accounts-reorder');
  await tap(page, 'close');
  await expect(cards).toHaveText([/Visa/, /Bank/, /Dollars/, /Yen/, /Dinars/]);

  await touch(reach(page, 'account-card-visa'), { holdMs: 900 });
  await expect(page.getByTestId(/^menu-/)).toHaveText([/Edit/, /Reconcile/, /Archive/]);
  await inspect(page, 'account-menu');
  await tap(page, 'menu-archive');
  await expect(cards.last()).toContainText('Visa');
  await expectTexts(page, { 'accounts-total': '€670.74' });
  await cards.last().evaluate((card) => card.scrollIntoView());
  await inspect(page, 'accounts-archived');
  await tap(page, 'account-card-visa');
  await inspect(page, 'statement-archived');
  await tap(page, 'bring-back', 'back');
  await expect(cards.first()).toContainText('Visa');
});

test('an unused account changes its currency from its statement, and its deletion can be undone', async ({ page }) => {
  await openAccounts(page);
  await tap(page, 'account-card-dollars', 'edit-account', 'account-currency', 'currency-EUR', 'form-save');
  await expectTexts(page, { 'statement-balance': '€50.00' });
  await inspect(page, 'statement-empty');
  await tap(page, 'account-options', 'menu-delete');
  await expectTexts(page, { 'accounts-total': '€625.74' });
  await tap(page, 'undo');
  await expectTexts(page, { 'accounts-total': '€675.74' });
});

test('a statement signs transfers from its own side, and reconciling leaves next month’s rent out', async ({
  page,
}) => {
  await openAccounts(page);
  await tap(page, 'account-card-yen');
  await expectTexts(page, { 'statement-line-exchange': /From Bank\+¥3,260.*€20.00.*Balance ¥3,260/ });
  await tap(page, 'back', 'account-card-bank');
  await expectTexts(page, {
    'statement-line-exchange': /To Yen-€20.00.*¥3,260.*Balance €2,080.00/,
    'month-2027-03-opening': '€3,000.00',
    'month-2027-03-inflow': '€0.00',
    'month-2027-03-outflow': '-€920.00',
    'month-2027-03-closing': '€2,080.00',
  });
  await inspect(page, 'statement');

  await tap(page, 'statement-reconcile');
  await reach(page, 'reconcile-actual').fill('2,072.50');
  await expectTexts(page, { 'reconcile-recorded': '€2,080.00', 'reconcile-difference': '-€7.50' });
  await inspect(page, 'reconcile');
  await tap(page, 'form-save');
  await expectTexts(page, { 'statement-balance': '€1,372.50', 'month-2027-03-closing': '€2,072.50' });
  await tap(page, 'undo');
  await expectTexts(page, { 'statement-balance': '€1,380.00' });
});

test('a statement adds to its account, transfers from it and edits its lines', async ({ page }) => {
  await openAccounts(page);
  await tap(page, 'account-card-visa', 'statement-add', 'key-5', 'save');
  await expectTexts(page, { 'statement-balance': '-€805.00' });
  await tap(page, 'statement-transfer', 'key-7', 'save');
  await expect(page.getByRole('button', { name: /^To Bank, -€7.00.*Balance -€812.00/ })).toBeInViewport();
  await tap(page, 'statement-line-feast', 'editor-delete');
  await expectTexts(page, { 'month-2027-03-opening': '-€200.00', 'statement-line-payoff': /Balance €700.00/ });
  await tap(page, 'back');
  await expectTexts(page, { 'account-balance-visa': '€688.00', 'total-today': 'Today: €2,865.74' });
  await chartDrawn(page);
  await inspect(page, 'accounts-returned');
});

test('a card’s debt typed without its minus is pointed out', async ({ page }) => {
  await openAccounts(page);
  await tap(page, 'account-card-visa', 'statement-reconcile');
  await reach(page, 'reconcile-actual').fill('800');
  await expect(page.getByText('type it with a minus')).toBeVisible();
  await inspect(page, 'reconcile-debt');
  await reach(page, 'reconcile-actual').fill('-800');
  await tap(page, 'form-save');
  await expectTexts(page, { toast: 'The balances agree', 'statement-balance': '-€800.00' });
});

test('a long statement grows as it scrolls, down to the opening balance', async ({ page }) => {
  const tables = household({ operations: 350, accounts: 1, days: 200 });
  await openAccounts(page, tables);
  await tap(page, 'trend-period-all');
  await chartDrawn(page);
  await inspect(page, 'accounts-all-time');
  await tap(page, `account-card-${tables.accounts[0].id}`);
  await expect(async () => {
    await reach(page, 'statement').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(reach(page, 'statement-opening')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100] });
  const oldest = tables.operations.reduce((a, b) => (a.createdAt < b.createdAt ? a : b));
  await expect(reach(page, `statement-line-${oldest.id}`)).toBeVisible();
  expect(await page.getByTestId(/^statement-line-/).count()).toBeLessThan(100);
});

test('the longest name and a twelve-digit amount stay on the screen', async ({ page }) => {
  const name = 'Gemeinschaftskonto Sparkasse Mittelrhein';
  const accounts = [
    account(name, 'KWD', '999999999999.999', { id: 'long' }),
    account('Loan', 'EUR', '-888888888888.88'),
  ];
  const operations = [
    operation('111111111111.111', 'long', {
      type: 'transfer',
      targetAccountId: 'loan',
      targetAmount: '333333333333.33',
    }),
  ];
  await openAccounts(page, tablesWith({ accounts, operations, rates: [rate('KWD', '3.1')] }));
  await chartDrawn(page);
  await expect(reach(page, 'account-balance-long')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'accounts-long');
  await tap(page, 'account-card-long');
  await expect(reach(page, 'month-2027-03-closing')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'statement-long');
});
