// Sets and enters the password as a user does.
import type { Page } from '@playwright/test';
import { expect, reach, tap } from './app';

/** Fills the open password form and saves it. */
export async function choosePassword(page: Page, password: string, repeated = password) {
  await reach(page, 'new-password').fill(password);
  await reach(page, 'repeat-password').fill(repeated);
  await tap(page, 'form-save');
}

export async function setPassword(page: Page, password: string) {
  await tap(page, 'tab-more', 'more-settings', 'set-password');
  await choosePassword(page, password);
  await expect(reach(page, 'remove-password')).toBeVisible();
}

export async function enterPassword(page: Page, password: string) {
  await reach(page, 'password').fill(password);
  await reach(page, 'password').press('Enter');
}

/** Hides the page for this long, and shows it again. */
export async function leaveFor(page: Page, seconds: number) {
  const become = (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
  await page.evaluate(become, 'hidden');
  await page.clock.fastForward(seconds * 1000);
  await page.evaluate(become, 'visible');
}
