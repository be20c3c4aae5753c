import { RANKS } from '../src/ledger/templates/occurrence';
import { account, operation, tablesWith } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, reach, tap, test } from './support/app';

test.use({ viewport: { width: 360, height: 640 } });

const cash = tablesWith({ accounts: [account('Cash', 'EUR', '100.00')] });
const edgesOf = (locator) => locator.evaluate((element) => element.getBoundingClientRect().toJSON());

test('a sheet makes room for the toast, and stays still when it goes', async ({ page }) => {
  await openWith(page, cash);
  await tap(page, 'tab-more', 'more-categories', 'add-common-categories');
  await expect(reach(page, 'undo')).toBeVisible();
  expect((await edgesOf(reach(page, 'toast'))).bottom).toBe(624);
  await inspect(page, 'toast-on-page');
  await tap(page, 'back', 'add-operation', 'key-5', 'save-and-next');
  const { bottom } = await edgesOf(reach(page, 'toast'));
  const sheetTop = async () => (await edgesOf(page.getByRole('dialog'))).top;
  await expect.poll(sheetTop).toBe(bottom + 8);
  await tap(page, 'undo');
  await expect(reach(page, 'toast')).toHaveCSS('pointer-events', 'none');
  await inspect(page, 'toast-over-sheet');
  await expect(reach(page, 'toast')).toHaveCount(0);
  expect(await sheetTop()).toBe(bottom + 8);
});

test('every refused Save brings its error into view', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await openWith(page, cash);
  await tap(page, 'tab-more', 'more-categories', 'add-category');
  for (const icon of ['Safe', 'Wallet']) {
    await page.getByRole('radio', { name: icon }).tap();
    await expect(reach(page, 'category-name')).not.toBeInViewport({ ratio: 1 });
    await tap(page, 'form-save');
    await expect(reach(page, 'category-name')).toBeInViewport({ ratio: 1 });
    await expect(reach(page, 'error')).toBeInViewport({ ratio: 1 });
  }
});

test('the total above the list fits at twelve digits, and names what it leaves out', async ({ page }) => {
  const accounts = [account('Bank', 'EUR', '-999999999999.99'), account('Trip', 'JPY', '5000')];
  await openWith(page, tablesWith({ accounts }));
  const total = await edgesOf(page.getByRole('heading', { name: '999,999,999,999.99' }));
  expect(total.height).toBeLessThan(32);
  await expect(page.getByText('Without JPY')).toBeVisible();
  await inspect(page, 'total-incomplete');
});

test('in a wide window the app and its sheets stay a centred column', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openWith(page, cash);
  expect(await edgesOf(page.getByRole('main'))).toMatchObject({ left: 400, right: 880 });
  await tap(page, 'add-operation');
  expect(await edgesOf(page.getByRole('dialog'))).toMatchObject({ left: 400, right: 880 });
  await inspect(page, 'wide-window');
});

test('with reduced motion, nothing is drawn on its way to its place', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWith(page, cash);
  const drawn = await page.evaluateHandle(() => {
    const transforms = new Set();
    new MutationObserver((changes) => changes.forEach(({ target }) => transforms.add(target.style.transform))).observe(
      document.body,
      { subtree: true, attributeFilter: ['style'] },
    );
    return transforms;
  });
  await tap(page, 'tab-more', 'add-operation', 'key-1');
  const transforms = await drawn.evaluate((all) => [...all]);
  expect(transforms).toContain('scale(1.15)');
  expect(['', 'scale(1)', 'scale(1.15)', 'translateY(32px)', 'translateY(0px)']).toEqual(
    expect.arrayContaining(transforms),
  );
});

test('a posting withdrawn by a sync is listed under its reason, not under a date', async ({ page }) => {
  await openWith(page, {
    ...cash,
    operations: [operation('5.00', 'cash', { deleted: true, updatedAt: RANKS.withdrawn })],
  });
  await tap(page, 'open-deleted');
  await expect(page.getByRole('heading', { name: 'Posted after their template was stopped' })).toBeVisible();
});
