import * as fc from 'fast-check';
import { damaged, expectSound } from '../backup/testing/damage';
import { NO_FILTER } from '../filter/filter';
import { Refusal } from '../refusal';
import { EVERY_KIND } from '../testing/everyKind';
import { ledgerOf, tablesWith, unhurried } from '../testing/samples';
import { operationsCsv } from './export';
import { Unanswered } from './questions';
import { importInto } from './testing/importing';

const PIECES = [...',;"\'\n\r\t .-+()09=\\\0\ufeff۵€😀', '000', 'e9', ' > ', ' (refund)', ' [JPY]', '__proto__'];

test('a damaged CSV file is refused, asked about, or gives a sound ledger to which it adds nothing more', async () => {
  const files = damaged(await operationsCsv(ledgerOf(EVERY_KIND), NO_FILTER, unhurried), PIECES);
  let accepted = 0;
  const property = fc.asyncProperty(files, fc.constantFrom(EVERY_KIND, tablesWith({})), async (text, tables) => {
    const result = await importInto(tables, text).catch((error) => {
      if (!(error instanceof Refusal || error instanceof Unanswered)) throw error;
    });
    if (!result) return;
    accepted += 1;
    await expectSound(result.after);
    expect((await importInto(result.after, text)).added).toEqual([]);
  });
  await fc.assert(property, { seed: 11, numRuns: 1500 });
  expect(accepted).toBeGreaterThan(100);
});
