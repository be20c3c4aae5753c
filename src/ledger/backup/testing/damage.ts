// Damaged copies of a file, and what must hold for any ledger that a reader lets in.
import * as fc from 'fast-check';
import { selectBalances, selectTotal } from '../../balances';
import type { Tables } from '../../records';
import { naiveBalances } from '../../testing/household';
import { ledgerOf, STAMPS, unhurried } from '../../testing/samples';
import { readBackup } from '../read';
import { DEFAULT_PREFERENCES } from '../shapes';
import { writeBackup } from '../write';

/** The text with a few stretches cut out, and one of `pieces` in place of each. */
export function damaged(text: string, pieces: readonly string[]): fc.Arbitrary<string> {
  const cut = fc.constantFrom(0, 0, 1, 1, 2, 5, 40, text.length);
  const edit = fc.tuple(fc.noBias(fc.nat(text.length)), cut, fc.constantFrom('', ...pieces));
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce((rest, [at, length, piece]) => rest.slice(0, at) + piece + rest.slice(at + length), text),
    );
}

export function backupOf(tables: Tables): Promise<string> {
  return writeBackup({ exportedAt: STAMPS.updatedAt, tables, preferences: DEFAULT_PREFERENCES }, unhurried);
}

/** Its figures can be worked out, and its own backup gives the same ones. */
export async function expectSound(tables: Tables) {
  const restored = ledgerOf((await readBackup(await backupOf(tables), unhurried)).tables);
  const balances = selectBalances(restored).map(({ account, balance }) => [account.id, String(balance.minor)]);
  expect(naiveBalances(tables)).toMatchObject(Object.fromEntries(balances));
  expect(String(selectTotal(restored).total.minor)).toBe(String(selectTotal(ledgerOf(tables)).total.minor));
}
