import { truncate, writeFile } from 'node:fs/promises';
import { MAX_FILE_MEGABYTES } from '../src/ledger/limits';
import { EVERY_KIND } from '../src/ledger/testing/everyKind';
import { account, operation, tablesWith } from '../src/ledger/testing/samples';
import { backupOf, expect, inspect, openWith, pickFile, reach, tap, test } from './support/app';
import { downloadFrom, expectTotal } from './support/files';

const cash = tablesWith({ accounts: [account('Cash', 'EUR', '100.00')], operations: [operation('30.00', 'cash')] });

test.beforeEach(async ({ page }) => {
  await openWith(page, cash);
  await tap(page, 'tab-more', 'more-backup');
});

test('a backup is made in one tap, and brings its ledger back', async ({ page }) => {
  await inspect(page, 'backup-page');
  const { name, text } = await downloadFrom(page, 'create-backup');
  expect(name).toBe('tallyhouse-backup-2027-03-15.json');
  expect(JSON.parse(text)).toMatchObject({ schemaVersion: 1, tables: { operations: [{ amount: '30.00' }] } });
  expect(JSON.parse(text).tables.settings).toEqual({ theme: 'system', widgetAccountIds: [] });

  await pickFile(page, 'restore-backup', await backupOf(tablesWith({ accounts: [account('Bank', 'EUR', '5.00')] })));
  await tap(page, 'confirm');
  await expectTotal(page, '€5.00');
  await pickFile(page, 'restore-backup', text);
  await tap(page, 'confirm');
  await expectTotal(page, '€70.00');
});

test('a restore can be declined or undone, and leaves an automatic backup', async ({ page }) => {
  await pickFile(page, 'restore-backup', await backupOf(EVERY_KIND));
  await tap(page, 'cancel');
  await expectTotal(page, '€70.00');
  await pickFile(page, 'restore-backup', await backupOf(EVERY_KIND));
  await tap(page, 'confirm', 'undo');
  await expect(page.getByText('Before a restore')).toHaveCount(2);
  await expectTotal(page, '€70.00');
});

test('a wrong, cut-off, newer or oversized file is refused with its cause, and nothing changes', async ({
  page,
}, info) => {
  const backup = await backupOf(EVERY_KIND);
  for (const [content, cause] of [
    ['date,type,amount\n2027-01-05,expense,3', 'not a backup'],
    [backup.slice(0, backup.length / 2), 'cut off'],
    [backup.replace('"schemaVersion":1', '"schemaVersion":2'), 'newer version'],
    [Buffer.from(backup, 'latin1'), 'not UTF-8'],
  ] as const) {
    await pickFile(page, 'restore-backup', content);
    await expect(reach(page, 'error')).toContainText(cause);
    await tap(page, 'cancel');
  }

  const huge = info.outputPath('huge.json');
  await writeFile(huge, '');
  await truncate(huge, MAX_FILE_MEGABYTES * 2 ** 20 + 1);
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'restore-backup');
  await (await chooser).setFiles(huge);
  await expect(reach(page, 'error')).toContainText(`larger than ${MAX_FILE_MEGABYTES} MB`);
  await tap(page, 'cancel');
  await expectTotal(page, '€70.00');
});
