import * as fc from 'fast-check';
import { Refusal } from '../refusal';
import { EVERY_KIND } from '../testing/everyKind';
import { unhurried } from '../testing/samples';
import { readBackup } from './read';
import { backupOf, damaged, expectSound } from './testing/damage';

const VALUES = [
  ...[undefined, null, true, false, 0, -1, 1.5, 1e21, [], [null], {}, '', ' ', '__proto__', 'x'.repeat(300)],
  ...['0', '-0', '-1', '1e3', '0.001', '0.000000000001', '999999999999999', '007', 'eur', 'USD', 'JPY', 'XAU'],
  ...['cash', 'dollars', 'food', 'cafe', 'salary', 'income', 'expense', 'transfer'],
  ...['2027-02-30', '1900-01-01T00:00:00+14:00', '2199-12-31T23:59:59-12:00', '2027-01-01T08:00Z'],
];
const OPTIONAL_FIELDS = ['mergedInto', 'parentId', 'categoryId', 'targetAccountId', 'targetAmount', 'adjustment'];

async function expectRefusedOrSound(files) {
  let accepted = 0;
  const property = fc.asyncProperty(files, async (text) => {
    const backup = await readBackup(text, unhurried).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
    });
    if (!backup) return;
    accepted += 1;
    await expectSound(backup.tables);
  });
  await fc.assert(property, { seed: 12, numRuns: 1000 });
  expect(accepted).toBeGreaterThan(20);
}

test('a backup with damaged text is refused or sound', async () => {
  await expectRefusedOrSound(damaged(await backupOf(EVERY_KIND), [...'{}[]",:.-09\\\0', 'null']));
});

test('a backup with a wrong value in any field is refused or sound', async () => {
  const text = await backupOf(EVERY_KIND);
  const edit = fc.tuple(fc.nat(), fc.nat(), fc.constantFrom(...VALUES));
  const files = fc.array(edit, { minLength: 1, maxLength: 2 }).map((edits) => {
    const file = JSON.parse(text);
    const records = [file, file.tables, ...Object.values(file.tables).flat()];
    for (const [which, field, value] of edits) {
      const record = records[which % records.length];
      const fields = [...Object.keys(record), ...OPTIONAL_FIELDS];
      record[fields[field % fields.length]] = value;
    }
    return JSON.stringify(file);
  });
  await expectRefusedOrSound(files);
});
