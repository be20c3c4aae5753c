// Drives the app as a user does. Every test fails on an uncaught error or on a request that leaves this machine.
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { backupOf } from '../../src/ledger/backup/testing/damage';
import type { Tables } from '../../src/ledger/records';
import { TODAY } from '../../src/ledger/testing/samples';

export { backupOf, expect };

export const test = base.extend({
  page: async ({ page }, run) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('request', (request) => /^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url()) && faults.push(request.url()));
    await run(page);
    expect(faults).toEqual([]);
  },
});

/** Opens the app at noon of the samples' `TODAY`, with the clock running. */
export async function openApp(page: Page) {
  await page.clock.setSystemTime(`${TODAY}T11:00:00Z`);
  await page.goto('/');
}

/** The one with this test id that a user can reach: not on a hidden tab, and not under a sheet. */
export function reach(page: Page, testId: string): Locator {
  return page.locator(`[data-testid="${testId}"]:visible:not([aria-hidden="true"] *)`);
}

export async function tap(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await reach(page, testId).tap();
}

export async function pickFile(page: Page, testId: string, content: string | Buffer, name = 'backup.json') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, testId);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Opens the app and restores this ledger from the first launch. */
export async function openWith(page: Page, tables: Tables) {
  await openApp(page);
  await pickFile(page, 'restore-backup', await backupOf(tables));
  await tap(page, 'confirm');
  await expect(reach(page, 'add-operation')).toBeVisible({ timeout: 60_000 });
}

/** Puts a finger on the element, moves it sideways by `dx` or holds it still, and lifts it. */
export async function touch(target: Locator, { dx = 0, holdMs = 0 }) {
  const page = target.page();
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const at = (share: number) => [{ x: box.x + box.width / 2 + dx * share, y: box.y + box.height / 2 }];
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; dx !== 0 && step <= 10; step++) {
    await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 10) });
  }
  await page.waitForTimeout(holdMs);
  await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await browser.detach();
}

const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'menuitem'];
const CONTROLS = ['button', 'input', 'select', 'textarea', ...ROLES.map((role) => `[role="${role}"]`)].join();

/** By their size in the layout, since a pressed control is drawn smaller. */
function controlsTooSmall(page: Page) {
  return page
    .locator(`:is(${CONTROLS}):visible:not([aria-hidden="true"], [aria-hidden="true"] *)`)
    .evaluateAll((controls: HTMLElement[]) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(({ ariaLabel, offsetWidth, offsetHeight }) => `${ariaLabel}: ${offsetWidth} by ${offsetHeight}`),
    );
}

/** Checks the size of every control, then runs axe in dark and light. With SHOTS set to a folder, it saves pictures. */
export async function inspect(page: Page, name: string) {
  expect.soft(await controlsTooSmall(page), `${name}, controls under 44 by 44`).toEqual([]);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(250);
    if (process.env.SHOTS) await page.screenshot({ path: `${process.env.SHOTS}/${name}-${colorScheme}.png` });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    const found = serious.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.replace(/ class=".*?"/g, '')} ${failureSummary}`),
    );
    expect.soft(found.slice(0, 3), `${name}, ${colorScheme}`).toEqual([]);
  }
}
