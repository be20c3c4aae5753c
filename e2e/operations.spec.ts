import type { Page } from '@playwright/test';
import { newestFirst } from '../src/ledger/ordering';
import { EVERY_KIND } from '../src/ledger/testing/everyKind';
import { household } from '../src/ledger/testing/household';
import { account, category, operation, rate, tablesWith, TODAY } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, reach, tap, test, touch } from './support/app';
import { card, expectListed, listedIds } from './support/list';

const ONLY_LAMP = { ...EVERY_KIND, operations: EVERY_KIND.operations.filter(({ id }) => id === 'lamp') };

const hold = (page: Page, id: string, holdMs = 800) => touch(card(page, id), { holdMs });

test('acceptance 04: a copy of last week’s operation is dated today', async ({ page }) => {
  await openWith(page, ONLY_LAMP);
  await hold(page, 'lamp');
  await inspect(page, 'list-menu');
  await tap(page, 'menu-copy', 'save');
  await expectListed(page, [expect.any(String), 'lamp']);
  const [copy] = await listedIds(page);
  await expect(card(page, copy)).toHaveAccessibleName('Home, -€120.00, Lamp, Bank');
  await expect(reach(page, `day-total-${TODAY}`)).toHaveText('-€120.00');
  await expect(reach(page, 'day-total-2027-03-08')).toHaveText('-€120.00');
});

test('cards say what each operation is, in its colour, under its day’s total', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  await expect(card(page, 'market')).toHaveAccessibleName('Food, -€12.50, Market, Cash, JPY 2,040');
  await expect(card(page, 'move')).toHaveAccessibleName('Transfer, €46.00, Bank → Dollars, → $50.00');
  await expect(card(page, 'refund')).toHaveAccessibleName('Home, +€80.00, Bank, Refund');
  await expect(card(page, 'fix')).toHaveAccessibleName('Balance adjustment, -€3.00, Cash');
  await expect(card(page, 'market').getByTestId('card-edge')).toHaveCSS('background-color', 'rgb(255, 152, 0)');
  await expect(card(page, 'move').getByTestId('card-edge')).toHaveCSS('background-color', 'rgb(63, 81, 181)');
  await expect(reach(page, `day-total-${TODAY}`)).toHaveText('≈ -€21.50');
  await inspect(page, 'list');
});

test('a swipe left deletes, with undo; a swipe right copies; a short one does nothing', async ({ page }) => {
  await openWith(page, ONLY_LAMP);
  await touch(card(page, 'lamp'), { dx: -50 });
  await page.waitForTimeout(500);
  await expectListed(page, ['lamp']);
  await touch(card(page, 'lamp'), { dx: -150, holdMs: 100 });
  await expect(page.getByText('No operations yet. Tap + to add one.')).toBeVisible();
  await inspect(page, 'list-empty');
  await tap(page, 'undo');
  await touch(card(page, 'lamp'), { dx: 150, holdMs: 100 });
  await tap(page, 'save');
  await expectListed(page, [expect.any(String), 'lamp']);
});

test('lifting the finger just after the menu opens chooses nothing', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  await hold(page, 'move', 600);
  await page.waitForTimeout(300);
  await expect(reach(page, 'menu-copy')).toBeVisible();
  await expect(reach(page, 'menu-refund')).toBeHidden();
  await tap(page, 'close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await card(page, 'move').tap();
  await expect(reach(page, 'save')).toBeVisible();
});

test('several operations change category, account and date, each with undo', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  await hold(page, 'market');
  await tap(page, 'menu-select', 'operation-move');
  await expect(reach(page, 'select-count')).toHaveText('2 selected');
  await inspect(page, 'list-selecting');
  await tap(page, 'bulk-category');
  await expect(reach(page, 'menu-salary')).toBeHidden();
  await inspect(page, 'list-bulk-category');
  await tap(page, 'menu-home');
  await expect(reach(page, 'toast')).toContainText('Changed 1 of the 2 selected');
  await expect(card(page, 'market')).toContainText('Home');
  await tap(page, 'undo');
  await expect(card(page, 'market')).toContainText('Food');

  await tap(page, 'select-start', 'operation-coffee', 'bulk-account');
  await expect(reach(page, 'error')).toContainText('same currency');
  await tap(page, 'cancel', 'operation-market', 'bulk-account');
  await expect(reach(page, 'menu-bank')).toBeVisible();
  await expect(reach(page, 'menu-cash')).toBeHidden();
  await tap(page, 'menu-bank');
  await expect(card(page, 'market')).toContainText('Bank');
  await expect(card(page, 'coffee')).toContainText('Dollars');

  await tap(page, 'select-start', 'operation-market', 'operation-coffee', 'bulk-date');
  await reach(page, 'bulk-day').fill('2027-03-14');
  await inspect(page, 'list-bulk-date');
  await tap(page, 'form-save');
  await expect(reach(page, 'day-total-2027-03-14')).toHaveText('≈ +€58.50');
});

test('all matches are deleted, also those never scrolled to, and come back after a restart', async ({ page }) => {
  const tables = household({ operations: 3000 });
  const count = tables.operations.filter(({ note }) => note.includes('taxi')).length;
  await openWith(page, tables);
  await reach(page, 'search').fill('taxi');
  await tap(page, 'select-start', 'select-all');
  await expect(reach(page, 'select-count')).toHaveText(`${count} selected`);
  await tap(page, 'bulk-delete', 'confirm');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.reload();
  await tap(page, 'open-deleted');
  await expect(reach(page, 'restore-all')).toHaveText(`Restore all ${count}`);
  await inspect(page, 'deleted');
  await tap(page, 'restore-all');
  await expect(page.getByText('Nothing has been deleted')).toBeVisible();
  await inspect(page, 'deleted-empty');
  await tap(page, 'back');
  await reach(page, 'search').fill('taxi');
  await expect(reach(page, 'match-count')).toHaveText(`${count} operations`);
});

test('a finger scrolls the list, it grows to its last operation, and a new card comes into view', async ({ page }) => {
  const tables = household({ operations: 450 });
  const oldest = [...tables.operations].sort(newestFirst).at(-1)!;
  await openWith(page, tables);
  const list = reach(page, 'operations-list');
  const browser = await page.context().newCDPSession(page);
  for (let y = 420; y >= 200; y -= 20) {
    await browser.send('Input.dispatchTouchEvent', {
      type: y === 420 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: 180, y }],
    });
  }
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => list.evaluate((view) => view.scrollTop)).toBeGreaterThan(100);
  await expect(async () => {
    await list.evaluate((view) => (view.scrollTop = view.scrollHeight));
    await expect(card(page, oldest.id)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await hold(page, oldest.id);
  await tap(page, 'menu-copy', 'save');
  await expect(reach(page, `day-${TODAY}`)).toBeInViewport();
  const [top] = await listedIds(page);
  expect(tables.operations.map(({ id }) => id)).not.toContain(top);
  await expect(card(page, top)).toBeInViewport({ ratio: 1 });
});

test('a new operation that the filter hides is pointed out', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  await tap(page, 'filter-dates', 'filter-preset-lastMonth');
  await expect(card(page, 'rent')).toContainText('Recurring');
  await hold(page, 'rent');
  await tap(page, 'menu-copy', 'save', 'hidden-by-filter');
  await expect(reach(page, `day-total-${TODAY}`)).toHaveText('≈ -€56.50');
});

test('long names and amounts stay inside their card', async ({ page }) => {
  const name = 'Gemeinschaftliches Haushaltskonto Berlin';
  const amount = '999999999999.99';
  await openWith(
    page,
    tablesWith({
      rates: [rate('KWD', '2.9871')],
      accounts: [account(name, 'EUR', '0.00', { id: 'a' }), account(name, 'KWD', '0.000', { id: 'b' })],
      categories: [category('Коммунальные услуги и обслуживание дома', { id: 'c' })],
      operations: [
        operation(amount, 'a', { id: 'move', type: 'transfer', targetAccountId: 'b', targetAmount: `${amount}9` }),
        operation(amount, 'a', { id: 'big', categoryId: 'c', note: 'long note '.repeat(19), templateId: 't' }),
      ],
    }),
  );
  await tap(page, 'filter-account', 'filter-choice-a', 'filter-done');
  await expect(card(page, 'big').getByText('-€999,999,999,999.99')).toBeInViewport({ ratio: 1 });
  await inspect(page, 'list-long');
});
