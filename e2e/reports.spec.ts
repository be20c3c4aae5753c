import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { shiftDay } from '../src/ledger/days';
import { METERED, reading } from '../src/ledger/reports/testing/metered';
import { EVERY_KIND } from '../src/ledger/testing/everyKind';
import { household } from '../src/ledger/testing/household';
import { account, category, operation, rate, tablesWith, TODAY } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, reach, tap, test } from './support/app';

// Each test inspects several screens, and draws its charts without a graphics card.
test.slow();

async function exported(page: Page) {
  const download = page.waitForEvent('download');
  await tap(page, 'report-export');
  return (await readFile(await (await download).path(), 'utf8')).trim().split('\r\n');
}

async function inspectChart(page: Page, name: string) {
  await expect(reach(page, 'report-chart').locator('canvas')).toBeVisible({ timeout: 30_000 });
  await reach(page, 'report-chart')
    .locator('../../..')
    .evaluate((card) => card.scrollIntoView());
  await inspect(page, name);
}

test('months follow the shared filter and the choice of rates, agree with the list, and export', async ({ page }) => {
  await openWith(page, { ...EVERY_KIND, rates: [rate('USD', '0.8'), rate('USD', '0.9', { date: '2027-03-16' })] });
  await tap(page, 'tab-reports');
  await expect(reach(page, 'report-spending')).toHaveText('€98.50');
  await tap(page, 'report-rates-daily');
  await expect(reach(page, 'report-spending')).toHaveText('€97.50');
  await inspect(page, 'reports-months');
  expect(await exported(page)).toEqual([
    'Month,Spending (EUR),Income (EUR),Net (EUR),Exchange rates',
    '2027-02,35.00,0.00,-35.00,Rate of the day',
    '2027-03,62.50,1250.00,1187.50,Rate of the day',
  ]);
  await tap(page, 'report-rates-current', 'report-period', 'filter-preset-thisMonth');
  await expect(reach(page, 'report-spending')).toHaveText('€63.50');
  await inspectChart(page, 'reports-one-month');
  const plot = (await reach(page, 'report-chart').boundingBox())!;
  const label = (await reach(page, 'report-chart').locator('..').getByText('Mar 2027').boundingBox())!;
  expect(label.x + label.width / 2).toBeCloseTo(plot.x + plot.width / 2, 0);
  await tap(page, 'tab-operations');
  await expect(reach(page, 'match-spending')).toHaveText('€63.50');
});

test('a parent opens to its children, and a row to operations that can be edited', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  await tap(page, 'tab-reports', 'report-categories', 'report-row-food');
  await expect(reach(page, 'report-part-cafe')).toHaveAccessibleName('Café, €9.00, 9.1%');
  await reach(page, 'report-export').evaluate((button) => button.scrollIntoView());
  await inspect(page, 'reports-categories');
  expect(await exported(page)).toEqual([
    'Category,Spending (EUR),Share (%),Subcategory,Of which (EUR),Exchange rates',
    'Home,75.00,76.1,,,Current rates',
    'Food,21.50,21.8,,,Current rates',
    'Food,,,"Food, no subcategory",12.50,Current rates',
    'Food,,,Café,9.00,Current rates',
    'Uncategorised,2.00,2.0,,,Current rates',
  ]);
  await tap(page, 'report-all-food');
  await expect(reach(page, 'report-operation-market')).toBeVisible();
  await inspect(page, 'reports-operations');
  await tap(page, 'report-operation-coffee', 'key-2', 'key-0', 'save');
  await expect(reach(page, 'report-operation-coffee')).toContainText('-$20.00');
  await tap(page, 'close');
  await expect(reach(page, 'report-part-cafe')).toContainText('€18.00');
});

test('balances start from the true balance, whatever category is chosen', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  await tap(page, 'tab-reports', 'report-balances', 'filter-category', 'filter-choice-food', 'filter-done');
  await expect(reach(page, 'report-unfiltered')).toBeVisible();
  await expect(reach(page, 'report-end')).toHaveText('€2,192.50');
  await inspectChart(page, 'reports-balances');
  await tap(page, 'report-period', 'filter-preset-today');
  expect(await exported(page)).toEqual([
    'Date,Cash (EUR),Bank (EUR),Dollars (EUR),Total (EUR),Exchange rates',
    '2027-03-14,95.00,2075.00,45.00,2215.00,Current rates',
    '2027-03-15,82.50,2029.00,81.00,2192.50,Current rates',
  ]);
});

test('each meter shows its consumption in its own unit', async ({ page }) => {
  await openWith(page, tablesWith(METERED));
  await tap(page, 'tab-reports', 'report-meters');
  await expect(reach(page, 'report-used')).toHaveText('65 kWh');
  await tap(page, 'report-meter-water');
  await expect(reach(page, 'report-used')).toHaveText('0.2 m³');
  await inspectChart(page, 'reports-one-interval');
  expect(await exported(page)).toEqual([
    'Premises,Meter,From,To,Used (m³),Per day (m³)',
    'Flat,Water,2027-02-01,2027-02-11,0.2,0.02',
  ]);
});

test('a missing rate is named in each report and in its file', async ({ page }) => {
  await openWith(page, { ...EVERY_KIND, rates: [] });
  await tap(page, 'tab-reports');
  await expect(reach(page, 'report-spending')).toHaveText('€89.50');
  await inspect(page, 'reports-missing-rate');
  for (const kind of ['months', 'categories', 'balances']) {
    await tap(page, `report-${kind}`);
    await expect(reach(page, 'report-missing-rates')).toContainText('USD');
    expect((await exported(page)).slice(0, 2).join('\n')).toMatch(/,Left out for want of a rate\n.*,USD$/);
  }
});

test('an empty report says what to do next', async ({ page }) => {
  await openWith(page, tablesWith({}));
  await tap(page, 'tab-reports');
  const hints = {
    months: 'its month shows',
    categories: 'where the money goes',
    balances: 'under Accounts',
    meters: 'two readings',
  };
  for (const [kind, hint] of Object.entries(hints)) {
    await tap(page, `report-${kind}`);
    await expect(page.getByText(hint)).toBeVisible();
  }
  await inspect(page, 'reports-empty');
});

test('a reversed range gets a message at its field, and applies once it is put right', async ({ page }) => {
  await openWith(page, EVERY_KIND);
  await tap(page, 'tab-reports', 'report-period');
  await reach(page, 'filter-from').fill('2027-03-01');
  await reach(page, 'filter-to').fill('2027-01-31');
  await expect(reach(page, 'error')).toContainText('The end is before the start');
  await expect(reach(page, 'filter-done')).toBeDisabled();
  await expect(page.getByTestId('report-spending')).toHaveText('€63.50');
  await inspect(page, 'reports-reversed');
  await reach(page, 'filter-from').fill('2027-01-01');
  await tap(page, 'filter-done');
  await expect(page.getByText('Nothing matches').last()).toBeVisible();
  await expect(reach(page, 'report-spending')).toBeHidden();
});

test('ten years fit the charts, and the file holds the rows that the table has yet to show', async ({ page }) => {
  const readings = Array.from({ length: 120 }, (_, at) =>
    reading('power', shiftDay(TODAY, at - 119, 'month'), String(Math.round(at * 220 + 150 * Math.sin(at / 1.91)))),
  );
  await openWith(page, { ...household({ operations: 3000 }), ...METERED, readings });
  await tap(page, 'tab-reports');
  for (const kind of ['meters', 'balances', 'months']) {
    await tap(page, `report-${kind}`);
    await inspectChart(page, `reports-ten-years-${kind}`);
  }
  await expect(reach(page, 'report-row-2025-01')).toBeHidden();
  await tap(page, 'report-more');
  await expect(reach(page, 'report-row-2025-01')).toBeVisible();
  expect(await exported(page)).toHaveLength(1 + 121);
});

test('long names and twelve digits below zero stay whole, and a name is never a formula', async ({ page }) => {
  const name = '=Gemeinschaftskonto Haushalt und Urlaube';
  await openWith(
    page,
    tablesWith({
      accounts: [account(name, 'EUR', '-999999999999.99', { id: 'long' }), account('Cash', 'EUR', '5.00')],
      categories: [category(name, { id: 'long' }), category('Home')],
      operations: [
        operation('123456789012.34', 'long', { categoryId: 'long', date: '2026-11-05' }),
        operation('523456789012.34', 'cash', { type: 'income', categoryId: 'home', date: '2027-02-05' }),
      ],
    }),
  );
  await tap(page, 'tab-reports');
  await expect(reach(page, 'report-spending')).toHaveText('-€400,000,000,000.00');
  await inspectChart(page, 'reports-long-months');
  await tap(page, 'report-balances');
  await inspectChart(page, 'reports-long-balances');
  await tap(page, 'report-categories');
  await inspect(page, 'reports-long-categories');
  expect((await exported(page))[1]).toContain(`'${name}`);
});
