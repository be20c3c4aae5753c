import { EVERY_KIND } from '../src/ledger/testing/everyKind';
import { expect, inspect, openApp, openWith, reach, tap, test } from './support/app';

const USERS = [
  {
    locale: 'de-DE',
    code: 'EUR',
    search: 'euro',
    currency: 'Euro',
    account: 'Girokonto',
    category: 'Einkäufe',
    typed: '2.480,75',
    today: 'Heute',
    balance: '7.519,25 €',
    month: 'März 2027',
    count: '1 Buchung',
  },
  {
    locale: 'ru-RU',
    code: 'RUB',
    search: 'рубль',
    currency: 'Российский рубль',
    account: 'Карта',
    category: 'Продукты',
    typed: '2 480,75',
    today: 'Сегодня',
    balance: '7 519,25 ₽',
    month: 'Март 2027',
    count: '1 операция',
  },
];

for (const { locale, code, search, currency, account, category, typed, today, balance, month, count } of USERS) {
  test.describe(locale, () => {
    test.use({ locale });

    test('a new user logs an expense in their own language and number style', async ({ page }) => {
      await openApp(page);
      await reach(page, 'currency-search').fill(search);
      await expect(reach(page, `currency-${code}`)).toContainText(currency);
      await expect(page.locator('html')).toHaveAttribute('lang', locale.slice(0, 2));
      await tap(page, `currency-${code}`, 'add-operation', 'account-create');
      await reach(page, 'account-name').fill(account);
      await reach(page, 'account-opening').fill('10000');
      await tap(page, 'form-save', 'add-common-categories');
      await page.getByRole('radio', { name: category }).tap();
      await tap(page, 'amount');
      // The field selects its text one timer tick after it gains focus, sooner than a person's first key.
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
      await page.keyboard.type(typed);
      await expect(reach(page, 'editor-remarks')).toContainText(balance);
      await inspect(page, `${locale}-editor`);
      await tap(page, 'save');
      await expect(page.getByTestId(/^operation-/)).toContainText(typed);
      await expect(reach(page, 'day-2027-03-15')).toContainText(today);

      await page.reload();
      await tap(page, 'tab-accounts');
      await expect(page.getByTestId(/^account-balance-/)).toHaveText(balance);
      await page.getByTestId(/^account-card-/).tap();
      await expect(reach(page, 'statement')).toContainText(month);
      await tap(page, 'back', 'tab-more', 'more-categories');
      await expect(page.getByTestId(/^category-row-/).filter({ hasText: category })).toContainText(count);
    });
  });
}

test.describe('a language that the app lacks', () => {
  test.use({ locale: 'fr-FR' });

  test('gets English texts and dates, and keeps its own number style', async ({ page }) => {
    await openWith(page, EVERY_KIND);
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await tap(page, 'tab-accounts', 'account-card-bank');
    await expect(reach(page, 'statement')).toContainText('March 2027');
    await expect(reach(page, 'statement')).toContainText('Balance 2 029,00 €');
  });
});
