import { template } from '../src/ledger/templates/testing/template';
import { account, category, tablesWith } from '../src/ledger/testing/samples';
import { expect, inspect, openWith, reach, tap, test } from './support/app';

const LONG = 'Joint savings for the summer house roof!';
const posted = (page) => page.getByTestId(/^operation-/);
const home = (...templates) =>
  tablesWith({
    accounts: [account('Bank', 'EUR', '1000.00'), account(LONG, 'EUR', '0.00', { id: 'old', archived: true })],
    categories: [category('Home', { icon: 'home' }), category('Salary', { kind: 'income', color: '#4CAF50' })],
    templates,
  });

test('acceptance 08: a monthly template due yesterday posts once and moves on a month', async ({ page }) => {
  await openWith(page, home(template('2027-03-16')));
  await page.clock.setSystemTime('2027-03-17T11:00:00Z');
  await page.reload();
  await expect(posted(page)).toHaveText([/800\.00/]);
  await page.reload();
  await tap(page, 'tab-more', 'more-templates');
  await expect(reach(page, 'template-rent')).toContainText('Next due Apr 16, 2027');
  await tap(page, 'back', 'tab-accounts');
  await expect(reach(page, 'account-balance-bank')).toHaveText('€200.00');
});

test('it posts after a restore, and when the day changes while the app is open', async ({ page }) => {
  await page.clock.install();
  await openWith(page, home(template('2027-01-01', { nextDue: '2027-03-14' })));
  await expect(posted(page)).toHaveCount(1);
  await page.clock.setSystemTime('2027-04-14T11:00:00Z');
  await page.clock.fastForward(31_000);
  await expect(posted(page)).toHaveCount(2);
});

test('a past start says how much it posts, and later edits leave that alone', async ({ page }) => {
  await openWith(page, home());
  await tap(page, 'tab-more', 'more-templates');
  await inspect(page, 'templates-empty');
  await tap(page, 'add-first-template', 'key-5', 'frequency-weekly');
  await reach(page, 'end-date').fill('2027-03-14');
  await tap(page, 'save');
  await expect(reach(page, 'error')).toHaveText('The end date is before the start date.');
  await inspect(page, 'template-error');
  await tap(page, 'remove-end');
  await reach(page, 'start-date').fill('2027-03-01');
  await expect(reach(page, 'editor-remarks')).toHaveText('3 dates are due and post on saving');
  await inspect(page, 'template-editor');
  await tap(page, 'save');
  await expect(page.getByText('Post 3 operations now?')).toBeVisible();
  await inspect(page, 'template-catch-up');
  await tap(page, 'confirm');
  const card = page.getByTestId(/^template-/);
  await card.tap();
  await tap(page, 'key-9', 'save');
  await expect(card).toContainText(/9\.00.*Weekly.*Next due Mar 22, 2027/);
  await card.tap();
  await tap(page, 'editor-delete');
  await expect(card).toHaveCount(0);
  await tap(page, 'back', 'tab-accounts');
  await expect(reach(page, 'account-balance-bank')).toHaveText('€985.00');
});

test('"Save as template" starts at the next occurrence and keeps the operation being typed', async ({ page }) => {
  await openWith(page, home());
  await tap(page, 'add-operation', 'key-8', 'save-as-template');
  await expect(reach(page, 'editor-remarks')).toHaveText('Next due Apr 15, 2027');
  await inspect(page, 'template-from-operation');
  await tap(page, 'save');
  await expect(reach(page, 'toast')).toContainText('Template saved');
  await tap(page, 'save');
  await expect(posted(page)).toHaveCount(1);
  await tap(page, 'tab-more', 'more-templates');
  await expect(page.getByTestId(/^template-/)).toContainText(/Home.*8\.00.*Apr 15, 2027/);
});

test('due templates show on Operations and More, to be confirmed or skipped', async ({ page }) => {
  await openWith(
    page,
    home(
      template('2027-02-01', { autoPost: false, categoryId: 'home' }),
      template('2027-03-31', { id: 'pay', type: 'income', categoryId: 'salary', amount: '2400.00', note: '' }),
      template('2027-03-01', { id: 'paused', accountId: 'old', amount: '999999999999.00', note: LONG }),
      template('2027-01-01', { id: 'ended', endDate: '2027-01-31', nextDue: '2027-02-01' }),
    ),
  );
  await expect(reach(page, 'templates-due')).toContainText('1 template is due.');
  await inspect(page, 'templates-notice');
  await tap(page, 'tab-more');
  await expect(reach(page, 'more-templates')).toContainText('1 due');
  await inspect(page, 'templates-badge');
  await tap(page, 'tab-operations', 'templates-due');
  await expect(reach(page, 'template-paused')).toContainText('Paused');
  await expect(reach(page, 'template-ended')).toContainText('Ended');
  await inspect(page, 'templates');
  await tap(page, 'skip-rent');
  await expect(reach(page, 'template-rent')).toContainText('Due Mar 1, 2027');
  await tap(page, 'confirm-rent');
  await expect(reach(page, 'toast')).toContainText('Posted for Mar 1, 2027');
  await tap(page, 'undo', 'confirm-rent', 'back');
  await expect(posted(page)).toHaveCount(1);
  await expect(reach(page, 'templates-due')).toHaveCount(0);
});
