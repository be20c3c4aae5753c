// Steps on the Backup & sync page.
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, reach, tap } from './app';

export async function downloadFrom(page: Page, testId: string) {
  const started = page.waitForEvent('download');
  await tap(page, testId);
  const download = await started;
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** Looks at the Accounts tab, and comes back. */
export async function expectTotal(page: Page, total: string) {
  await tap(page, 'back', 'tab-accounts');
  await expect(reach(page, 'accounts-total')).toHaveText(total);
  await tap(page, 'tab-more', 'more-backup');
}
