// Puts a checked backup in place of the ledger.
import { readBackup } from '../../ledger/backup/read';
import type { Backup } from '../../ledger/backup/write';
import { tablesOf } from '../../ledger/ledger';
import { stageOf, type Pace } from '../../ledger/pace';
import type { Stamp } from '../../ledger/records';
import { overruling } from '../../ledger/sync/overrule';
import { shelf } from '../device/shelf';
import { preferences } from '../preferences';
import { store } from '../store';
import { rememberRestore } from '../sync/memory';
import { keepAutomaticBackup } from './automatic';

async function putInPlace(backup: Backup, pace: Pace, winsAt: Stamp | undefined): Promise<string | undefined> {
  let kept: string | undefined;
  await store.replace(backup.tables, async (replaced) => {
    kept = await keepAutomaticBackup(replaced, 'restore', pace);
  });
  // The ledger is restored by now, and a theme or a note that could not be saved must not say otherwise.
  await Promise.allSettled([rememberRestore(winsAt), preferences.update(() => backup.preferences)]);
  return kept;
}

/**
 * Resolves with the name of the automatic backup that holds the replaced ledger, where there was one. With `winsAt`,
 * the next sync undoes on every device what was changed up to that time; without, it merges those changes back.
 */
export async function restoreBackup(backup: Backup, pace: Pace, winsAt?: Stamp): Promise<string | undefined> {
  // What this device knows of is overruled at once, whatever clock stamped it. The sync sees to the rest.
  const replaced = winsAt && store.state.getState().status === 'ready' && tablesOf(await store.whole());
  return putInPlace(
    replaced ? { ...backup, tables: overruling(backup.tables, replaced, winsAt) } : backup,
    pace,
    winsAt,
  );
}

/** `wonAt` is the claim to win the next sync that the replaced ledger had itself, from an earlier restore. */
export async function undoRestore(kept: string, pace: Pace, wonAt?: Stamp): Promise<void> {
  await putInPlace(await readBackup(await shelf.read(kept), stageOf(pace, 0, 0.6)), stageOf(pace, 0.6, 1), wonAt);
}
