import { account, category, operation, tablesWith } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, reach, tap, test } from './support/app';

const LONG = 'Haushaltsversicherungen und Nebenkosten!';
const kept = tablesWith({
  accounts: [account('Cash', 'EUR', '100.00')],
  categories: [
    category('Food', { icon: 'cart', color: '#4CAF50' }),
    category('Cafe', { parentId: 'food', icon: 'cafe' }),
    category(LONG, { id: 'long', parentId: 'food', color: '#9C27B0' }),
    category('Travel', { icon: 'airplane', color: '#03A9F4' }),
  ],
  operations: ['cafe', 'cafe', 'food'].map((categoryId) => operation('5.00', 'cash', { categoryId })),
});

async function openCategories(page, tables) {
  await openWith(page, tables);
  await tap(page, 'tab-more', 'more-categories');
  return page.getByTestId(/^category-row-/);
}

test('the empty list offers the common set, for both kinds', async ({ page }) => {
  const rows = await openCategories(page, tablesWith({}));
  await inspect(page, 'categories-empty');
  await tap(page, 'add-common-categories');
  await expect(rows).toHaveCount(11);
  await inspect(page, 'categories-common');
  await tap(page, 'category-kind-income');
  await expect(rows).toContainText(['Salary', 'Interest', 'Other income']);
  await tap(page, 'undo');
  await expect(page.getByText('No income categories yet')).toBeVisible();
});

test('a taken name is refused at the field, and is fine under a parent', async ({ page }) => {
  const rows = await openCategories(page, kept);
  await inspect(page, 'categories');
  await tap(page, 'add-category');
  await reach(page, 'category-name').fill('food');
  await page.getByRole('radio', { name: 'Pink' }).tap();
  await page.getByRole('radio', { name: 'Safe' }).tap();
  await tap(page, 'form-save');
  await expect(reach(page, 'error')).toHaveText('There is already a category “Food” here.');
  await expect(reach(page, 'error')).toBeInViewport();
  await inspect(page, 'category-refused');
  await page.getByTestId('category-parent').selectOption('travel');
  await expect(reach(page, 'category-preview')).toContainText('foodIn Travel');
  await expect(reach(page, 'error')).toHaveCount(0);
  await tap(page, 'form-save');
  await expect(rows).toContainText(['Food', 'Cafe', LONG, 'Travel', 'food']);
});

test('the order is changed among siblings and survives a restart', async ({ page }) => {
  const rows = await openCategories(page, kept);
  await tap(page, 'reorder-categories');
  await page.getByLabel('Move Travel up').tap();
  await expect(rows.first()).toContainText('Travel');
  await page.getByLabel('Move Cafe down').tap();
  await expect(rows.last()).toContainText('Cafe');
  await inspect(page, 'categories-reorder');
  await page.goto('/');
  await tap(page, 'tab-more', 'more-categories');
  await expect(rows).toContainText(['Travel', 'Food', LONG, 'Cafe']);
});

test('an unused category is deleted, one in use must be merged, and the merge can be undone', async ({ page }) => {
  const rows = await openCategories(page, kept);
  await tap(page, 'category-row-long');
  await inspect(page, 'category-form');
  await tap(page, 'delete-category');
  await expect(rows).toHaveCount(3);

  await tap(page, 'category-row-cafe', 'delete-category');
  await expect(reach(page, 'category-in-use')).toContainText('cannot be deleted');
  await inspect(page, 'category-merge');
  await tap(page, 'merge-into-travel');
  await inspect(page, 'category-merge-question');
  await tap(page, 'confirm');
  await expect(rows).toContainText(['Food1 operation', 'Travel2 operations']);
  await tap(page, 'undo');
  await expect(rows).toContainText(['Food3 operations', 'Cafe2 operations', 'Travel']);
});
