import { shiftDay } from '../src/ledger/days';
import { account, operation, rate, tablesWith, TODAY } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, reach, tap, test } from './support/app';

// 1,000 − 450 + 500 × 0.80 + 32,000 ÷ 160 + 8.725 × 3 = 1,176.175 EUR
const abroad = tablesWith({
  accounts: [
    account('Bank', 'EUR', '1000.00'),
    account('Card', 'EUR', '-400.00'),
    account('Dollars', 'USD', '500.00'),
    account('Yen', 'JPY', '32000'),
    account('Dinars', 'KWD', '10.000'),
  ],
  operations: [operation('50.00', 'card'), operation('1.275', 'dinars')],
  rates: [
    rate('USD', '0.9'),
    rate('USD', '0.8', { date: '2027-03-10' }),
    rate('JPY', '160', { inverted: true }),
    rate('KWD', '3', { date: '2027-03-14' }),
  ],
});

const toCurrencies = (page) => tap(page, 'tab-more', 'more-currencies');

async function saveRate(page, value) {
  await reach(page, 'rate').fill(value);
  await tap(page, 'form-save');
}

async function expectTotal(page, total) {
  await tap(page, 'back', 'tab-accounts');
  await expect(reach(page, 'accounts-total')).toHaveText(total);
}

test('a household in four currencies with a credit card changes its reference, and changes back', async ({ page }) => {
  await openWith(page, abroad);
  await toCurrencies(page);
  await expect(reach(page, 'currency-row-USD')).toContainText('1 USD = 0.8 EUR5 days old');
  await inspect(page, 'currencies');

  await tap(page, 'change-reference', 'currency-USD');
  await expect(reach(page, 'rate-JPY')).toHaveValue('128');
  await expect(reach(page, 'total-after')).toHaveText('$1,470.22');
  await inspect(page, 'reference-form');
  await reach(page, 'rate-KWD').fill('0');
  await tap(page, 'form-save');
  await expect(reach(page, 'error')).toHaveText('It must be above zero.');
  await reach(page, 'rate-KWD').fill('375');
  await tap(page, 'form-save', 'cancel', 'form-cancel', 'confirm');
  await expectTotal(page, '€1,176.18');

  await toCurrencies(page);
  await tap(page, 'currency-row-USD', 'make-reference', 'rate-KWD-flip');
  await expect(reach(page, 'rate-KWD')).toHaveValue('0.266667');
  await tap(page, 'rate-KWD-flip');
  await expect(reach(page, 'rate-KWD')).toHaveValue('3.75');
  await tap(page, 'form-save');
  await expect(reach(page, 'reference-currency')).toContainText('USD');
  await expectTotal(page, '$1,470.22');
  await expect(reach(page, 'account-balance-card')).toHaveText('-€450.00');

  await page.goto('/');
  await toCurrencies(page);
  await tap(page, 'change-reference', 'currency-EUR', 'form-save');
  await expect(reach(page, 'currency-row-JPY')).toContainText('1 EUR = 160 JPY2 months old');
  await expectTotal(page, '€1,176.18');
});

test('a reference that has no rate fills in the others from the one typed', async ({ page }) => {
  await openWith(page, { ...abroad, accounts: [...abroad.accounts, account('Vault', 'EUR', '999999990000.00')] });
  await toCurrencies(page);
  await tap(page, 'change-reference', 'currency-GBP');
  await inspect(page, 'reference-unrated');
  await reach(page, 'rate-EUR').fill('0.85');
  await expect(reach(page, 'rate-USD')).toHaveValue('0.68');
  await tap(page, 'form-save');
  await expectTotal(page, '£849,999,992,499.75');
});

test('past rates are added, corrected and removed, with undo and a question about a tenfold change', async ({
  page,
}) => {
  await openWith(page, abroad);
  await toCurrencies(page);
  await tap(page, 'currency-row-USD', 'add-rate');
  await reach(page, 'rate-date').fill('2027-04-01');
  await saveRate(page, '0.8.5');
  await expect(reach(page, 'error')).toHaveText(['“0.8.5” is not a number.', 'Choose today or an earlier day.']);
  await inspect(page, 'rate-refused');
  await reach(page, 'rate-date').fill('2027-02-01');
  await saveRate(page, '85');
  await expect(page.getByText('It was 1 USD = 0.9 EUR and would become 1 USD = 85 EUR.')).toBeVisible();
  await inspect(page, 'rate-tenfold');
  await tap(page, 'cancel');
  await saveRate(page, '0,85');
  await expect(reach(page, 'rate-of-2027-02-01')).toContainText('1 USD = 0.85 EUR');
  await inspect(page, 'rate-history');

  await tap(page, 'remove-rate-2027-03-10');
  await expect(reach(page, 'rate-of-2027-02-01')).toContainText('Current');
  await tap(page, 'undo', 'rate-of-2027-03-10');
  await inspect(page, 'rate-correction');
  await saveRate(page, '0.82');
  await expect(reach(page, 'rate-of-2027-03-10')).toContainText('0.82');
  await tap(page, 'close');
  await expectTotal(page, '€1,186.18');
});

test('the warning on the total leads through every missing rate', async ({ page }) => {
  await openWith(page, { ...abroad, rates: [] });
  await tap(page, 'tab-accounts', 'missing-rates');
  await reach(page, 'rate').fill('160');
  await tap(page, 'rate-flip', 'form-save');
  await expect(page.getByText('KWD rate, 2 of 3')).toBeVisible();
  await inspect(page, 'rate-missing');
  await tap(page, 'skip-rate');
  await expect(page.getByText('USD rate, 3 of 3')).toBeVisible();
  await saveRate(page, '0.8');
  await expect(reach(page, 'accounts-total')).toHaveText('€1,150.00');
  await expect(reach(page, 'missing-rates')).toContainText('Leaves out KWD:');
});

test('a currency is added without a rate, removed, and brought back', async ({ page }) => {
  await openWith(page, tablesWith({}));
  await toCurrencies(page);
  await inspect(page, 'currencies-one');
  await tap(page, 'add-currency');
  await reach(page, 'currency-search').fill('swiss');
  await tap(page, 'currency-CHF', 'form-cancel', 'currency-row-CHF');
  await inspect(page, 'rate-history-empty');
  await tap(page, 'remove-currency');
  await expect(page.getByTestId('currency-row-CHF')).toHaveCount(0);
  await tap(page, 'undo');
  await expect(reach(page, 'currency-row-CHF')).toContainText('No rate yet');
});

test('ten years of daily rates open without drawing them all', async ({ page }) => {
  const rates = Array.from({ length: 3650 }, (_, at) => rate('USD', `0.${9001 - at}`, { date: shiftDay(TODAY, -at) }));
  await openWith(page, { ...abroad, rates });
  await toCurrencies(page);
  await tap(page, 'currency-row-USD');
  await expect(reach(page, `rate-of-${TODAY}`)).toContainText('1 USD = 0.9001 EUR');
  await inspect(page, 'rate-history-long');
  expect(await page.getByTestId(/^rate-of-/).count()).toBeLessThan(100);
});
