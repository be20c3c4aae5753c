// Puts a checked backup in place of the ledger.
import { readBackup } from '../../ledger/backup/read';
import type { Backup } from '../../ledger/backup/write';
import { stageOf, type Pace } from '../../ledger/pace';
import { shelf } from '../device/shelf';
import { preferences } from '../preferences';
import { store } from '../store';
import { keepAutomaticBackup } from './automatic';

/** Resolves with the name of the automatic backup that holds the replaced ledger, where there was one. */
export async function restoreBackup(backup: Backup, pace: Pace): Promise<string | undefined> {
  let kept: string | undefined;
  await store.replace(backup.tables, async (replaced) => {
    kept = await keepAutomaticBackup(replaced, 'restore', pace);
  });
  // The ledger is restored by now, and a theme that could not be saved must not say otherwise.
  await preferences.update(() => backup.preferences).catch(() => undefined);
  return kept;
}

export async function undoRestore(kept: string, pace: Pace): Promise<void> {
  await restoreBackup(await readBackup(await shelf.read(kept), stageOf(pace, 0, 0.6)), stageOf(pace, 0.6, 1));
}
