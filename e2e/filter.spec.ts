import { EVERY_KIND } from '../src/ledger/testing/everyKind';
import { TODAY } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, reach, tap, test } from './support/app';
import { expectListed } from './support/list';

test('acceptance 05: filtering by one category lists only its operations', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  await tap(page, 'filter-category', 'filter-choice-home');
  await inspect(page, 'filter-categories');
  await tap(page, 'filter-done');
  await expectListed(page, ['refund', 'lamp', 'rent']);
  await expect(reach(page, 'match-count')).toHaveText('3 operations');
  await expect(reach(page, 'match-spending')).toHaveText('€75.00');
  await expect(reach(page, 'match-income')).toHaveText('€0.00');
  await inspect(page, 'filter-applied');
});

test('dates, accounts and currencies narrow together, and one tap clears them', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  await tap(page, 'filter-dates', 'filter-preset-lastMonth');
  await expectListed(page, ['rent']);
  await tap(page, 'filter-dates');
  await reach(page, 'filter-from').fill('2027-03-14');
  await reach(page, 'filter-to').fill(TODAY);
  await inspect(page, 'filter-dates');
  await tap(page, 'filter-done', 'filter-account', 'filter-choice-cash', 'filter-choice-dollars');
  await inspect(page, 'filter-accounts');
  await tap(page, 'filter-done');
  await expectListed(page, ['market', 'coffee', 'move', 'fix']);
  await tap(page, 'filter-currency', 'filter-choice-USD', 'filter-done');
  await expectListed(page, ['coffee', 'move']);
  await reach(page, 'search').fill('zebra');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await inspect(page, 'filter-nothing');
  await tap(page, 'filter-clear');
  await expect(reach(page, 'search')).toHaveValue('');
  await expect(reach(page, 'operation-market')).toBeVisible();
  await expect(reach(page, 'match-count')).toBeHidden();
});

test('search ignores case and accents and takes either decimal mark', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  await reach(page, 'search').pressSequentially('CREME');
  await expectListed(page, ['coffee']);
  await reach(page, 'search').fill('12,50');
  await expectListed(page, ['market']);
});

test('totals name a currency that they leave out', async ({ page }) => {
  await openWith(page, { ...EVERY_KIND, rates: [] });
  await reach(page, 'search').fill('food');
  await expect(reach(page, 'match-spending')).toHaveText('€12.50');
  await expect(reach(page, `day-${TODAY}`)).toContainText('Without USD');
  await inspect(page, 'filter-missing-rate');
});

test('on a slow phone, a tap straight after clearing the search does not break the list', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  const browser = await page.context().newCDPSession(page);
  for (const turns of [1, 2, 3]) {
    await reach(page, 'search').fill('market');
    await expectListed(page, ['market']);
    await browser.send('Emulation.setCPUThrottlingRate', { rate: 10 });
    await page.evaluate(async (count) => {
      document.querySelector('[data-testid="filter-clear"]').click();
      for (let turn = 0; turn < count; turn++) await scheduler.postTask(() => undefined);
      document.querySelector('[data-testid="select-start"]').click();
    }, turns);
    await browser.send('Emulation.setCPUThrottlingRate', { rate: 1 });
    await expect(reach(page, 'operation-coffee')).toBeVisible();
    await tap(page, 'select-stop');
  }
});
