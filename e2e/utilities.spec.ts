import { rate, tablesWith } from '../src/ledger/testing/samples';
import { home, homeWithWater, Phone, POWER, reading, tariff, WATER } from '../src/ledger/utilities/testing/home';
import { expect, inspect, openWith, reach, tap, test } from './support/app';

async function save(page, fields) {
  for (const [testId, text] of Object.entries(fields)) await reach(page, testId).fill(text);
  await tap(page, 'form-save');
}

async function openFlat(page, tables) {
  await openWith(page, tables);
  await tap(page, 'tab-utilities', 'premises-flat');
}

test('acceptance 06: a low reading asks whether the meter was replaced, and declining rejects it', async ({ page }) => {
  await openFlat(page, home({ readings: [reading('02-28', '1200')] }));
  await tap(page, 'add-reading-power');
  await expect(reach(page, 'reading-previous')).toHaveText('1,200 kWh');
  await save(page, { 'reading-value': '1150' });
  await expect(page.getByText('Meter replaced?')).toBeVisible();
  await inspect(page, 'meter-replaced');
  await tap(page, 'cancel');
  await expect(reach(page, 'error')).toHaveText('A reading cannot be lower than the previous one, 1200.');
  await tap(page, 'form-cancel', 'confirm');
  await expect(reach(page, 'meter-latest-power')).toHaveText('1,200 kWh');

  await tap(page, 'add-reading-power');
  await save(page, { 'reading-value': '25' });
  await tap(page, 'confirm');
  await expect(reach(page, 'meter-unbilled-power')).toHaveText('25 kWh');
});

test('acceptance 07: a bill posts an expense of 35 and marks both readings billed', async ({ page }) => {
  await openFlat(page, home());
  await tap(page, 'create-bill');
  await expect(reach(page, 'bill-line-power')).toContainText('150 kWh × 0.20 EUR + 5.00 EUR standing charge');
  await tap(page, 'form-save', 'open-readings');
  await expect(reach(page, 'reading-power-2027-01-01')).toContainText('Billed');
  await expect(reach(page, 'reading-power-2027-01-31')).toContainText('Billed');
  await page.reload();
  await expect(page.getByTestId(/^operation-[\da-f]{8}-/)).toContainText('€35.00');
  await tap(page, 'tab-accounts');
  await expect(reach(page, 'account-balance-cash')).toHaveText('€65.00');
});

test('a new user gets from the empty tab to a first bill, adding what is missing on the way', async ({ page }) => {
  await openWith(page, tablesWith({}));
  await tap(page, 'tab-utilities');
  await inspect(page, 'utilities-empty');
  await tap(page, 'add-first-premises');
  await save(page, { 'premises-name': 'Home' });
  await expect(reach(page, 'error')).toHaveText('Choose a region, or add a new one.');
  await inspect(page, 'premises-form');
  await tap(page, 'add-region');
  await save(page, { 'region-name': 'North' });
  await tap(page, 'premises-type-house', 'form-save', 'add-meter', 'utility-gas');
  await inspect(page, 'meter-form');
  await tap(page, 'form-save', 'create-bill', 'form-save');
  await expect(reach(page, 'error')).toContainText('Nothing to bill');
  await inspect(page, 'bill-nothing');
  await tap(page, 'bill-add-reading');
  await save(page, { 'reading-value': '100', 'reading-date': '2027-02-01' });
  await tap(page, 'bill-add-reading');
  await save(page, { 'reading-value': '112,5' });
  await expect(reach(page, 'undo')).toBeVisible();
  await expect(reach(page, 'bill-add-tariff')).toBeVisible();
  await tap(page, 'form-save');
  await expect(reach(page, 'error')).toContainText('No tariff for this region and utility');
  await inspect(page, 'bill-no-tariff');
  await tap(page, 'bill-add-tariff');
  await save(page, { 'tariff-price': '0.8124', 'tariff-standing': '3' });
  await expect(reach(page, 'bill-total')).toHaveText('€13.16');
  await reach(page, 'bill-account').selectOption('new account');
  await save(page, { 'account-name': 'Bank' });
  await reach(page, 'bill-category').selectOption('new category');
  await save(page, { 'category-name': 'Heating' });
  await expect(reach(page, 'bill-total')).toBeVisible();
  await tap(page, 'form-save', 'past-bill');
  await expect(reach(page, 'bill-expense')).toContainText(/€13\.16 · Bank.*Home: Gas/);
});

test('a combined expense leads to its bill, and deleting that takes the expense and frees the readings', async ({
  page,
}) => {
  await openFlat(page, homeWithWater());
  await tap(page, 'create-bill', 'bill-combined');
  await inspect(page, 'bill-form');
  await tap(page, 'form-save', 'back');
  await inspect(page, 'utilities-tab');
  await tap(page, 'tab-operations');
  await page.getByText('Elm Street: Power, Water').tap();
  await tap(page, 'key-1', 'editor-bill', 'cancel', 'editor-bill', 'confirm');
  await expect(reach(page, 'bill-total')).toHaveText('€50.00');
  await inspect(page, 'bill');
  await tap(page, 'delete', 'confirm');
  await expect(page.getByText('No operations yet. Tap + to add one.')).toBeVisible();
  await tap(page, 'tab-utilities', 'premises-flat');
  await expect(reach(page, 'meter-unbilled-water')).toHaveText('7.5 m³');
  await inspect(page, 'premises');
});

test('a tariff in another currency is offered at the rate, and posts what was really paid', async ({ page }) => {
  await openFlat(page, { ...homeWithWater('USD'), rates: [rate('USD', '0.9')] });
  await tap(page, 'create-bill');
  await expect(reach(page, 'bill-paid')).toHaveValue('13.50');
  await reach(page, 'bill-paid').fill('13.72');
  await inspect(page, 'bill-currencies');
  await tap(page, 'form-save');
  await expect(reach(page, 'past-bill')).toHaveCount(2);
  await tap(page, 'back', 'tab-accounts');
  await expect(reach(page, 'account-balance-cash')).toHaveText('€51.28');
});

test('readings are listed by period, edited and deleted, and a date takes only one', async ({ page }) => {
  const phone = new Phone(homeWithWater());
  phone.bill();
  phone.read('03-10', '1300');
  await openFlat(page, phone.tables);
  await tap(page, 'open-readings');
  await inspect(page, 'readings');
  await reach(page, 'period-to').fill('2027-02-01');
  await reach(page, 'period-from').fill('2027-03-01');
  await expect(reach(page, 'error')).toHaveText('The start is after the end. Change either date.');
  await expect(reach(page, 'period-to')).toHaveValue('2027-02-01');
  await tap(page, 'period-thisMonth', 'reading-power-2027-03-10');
  await save(page, { 'reading-date': '2027-01-31' });
  await expect(reach(page, 'error')).toHaveText('This meter already has a reading on that date.');
  await reach(page, 'reading-date').fill('2027-03-12');
  await tap(page, 'reading-replaced');
  await reach(page, 'reading-value').fill('345');
  await reach(page, 'reading-new-start').fill('300');
  await expect(reach(page, 'reading-consumption')).toHaveText('45 kWh');
  await inspect(page, 'reading-form');
  await tap(page, 'form-save');
  await expect(reach(page, 'period-used-power')).toHaveText('45 kWh');
  await tap(page, 'reading-power-2027-03-12', 'delete');
  await expect(page.getByText('No readings in this period')).toBeVisible();
  await inspect(page, 'readings-empty');
});

test('a dated tariff takes over from its day, and a region in use stays', async ({ page }) => {
  await openWith(page, home());
  await tap(page, 'tab-utilities', 'open-tariffs', 'add-tariff-north');
  await save(page, { 'tariff-price': '0.3', 'tariff-from': '2026-01-01' });
  await expect(reach(page, 'error')).toContainText('already has a tariff');
  await inspect(page, 'tariff-form');
  await save(page, { 'tariff-from': '2027-01-31' });
  await tap(page, 'edit-region-north', 'delete');
  await expect(reach(page, 'error')).toContainText('“Elm Street” is in this region.');
  await tap(page, 'cancel', 'form-cancel');
  await inspect(page, 'tariffs');
  await tap(page, 'back', 'premises-flat', 'create-bill');
  await expect(reach(page, 'bill-total')).toHaveText('€45.00');
});

test('overlapping bills from two phones are flagged until one goes, with long names and figures', async ({ page }) => {
  const name = 'Erdgeschosswohnung Nachtspeicherheizung2';
  const tables = home({
    premises: [{ ...home().premises[0], name }],
    meters: [{ ...POWER, name }, WATER],
    tariffs: [tariff({ unitPrice: '1.234567' })],
    readings: [...home().readings, reading('02-28', '123456789012.345')],
  });
  const phone = new Phone(tables);
  phone.bill();
  phone.merge(new Phone(tables).bill({ to: '2027-01-31' }));
  await openWith(page, phone.tables);
  await tap(page, 'tab-utilities');
  await expect(reach(page, 'bills-overlap')).toBeVisible();
  await inspect(page, 'long-tab');
  await tap(page, 'premises-flat');
  await reach(page, 'past-bill').last().scrollIntoViewIfNeeded();
  await inspect(page, 'long-premises');
  await reach(page, 'past-bill').first().tap();
  await expect(reach(page, 'bills-overlap')).toBeVisible();
  await inspect(page, 'long-bill');
  await tap(page, 'delete', 'confirm');
  await expect(reach(page, 'past-bill')).not.toContainText('Overlaps');
});
