// Automatic backups in the app's own files: one a day, and one before anything replaces or floods the ledger.
import { writeBackup } from '../../ledger/backup/write';
import { dayAt } from '../../ledger/days';
import { tablesOf, type Ledger } from '../../ledger/ledger';
import { breathe, type Pace } from '../../ledger/pace';
import type { Stamp } from '../../ledger/records';
import { shelf } from '../device/shelf';
import { preferences } from '../preferences';
import { device, store } from '../store';

export type BackupReason = 'daily' | 'restore' | 'import';

export interface AutomaticBackup {
  readonly name: string;
  readonly madeAt: Stamp;
  readonly reason: BackupReason;
}

/** Per reason, so that a run of restores cannot push out the daily ones. */
const KEPT = 3;
const FILE_NAME = /^backup-(\d+)-(daily|restore|import)\.json$/;

export function backupText(ledger: Ledger, pace: Pace): Promise<string> {
  const exportedAt = new Date(device.now()).toISOString();
  return writeBackup({ exportedAt, tables: tablesOf(ledger), preferences: preferences.value }, pace);
}

/** Newest first. */
export async function listAutomaticBackups(): Promise<AutomaticBackup[]> {
  return (await shelf.list())
    .sort()
    .reverse()
    .flatMap((name) => {
      const [, time, reason] = FILE_NAME.exec(name) ?? [];
      return time ? { name, madeAt: new Date(Number(time)).toISOString(), reason: reason as BackupReason } : [];
    });
}

/** Resolves with the new file's name. */
export async function keepAutomaticBackup(ledger: Ledger, reason: BackupReason, pace: Pace): Promise<string> {
  const older = (await listAutomaticBackups()).filter((backup) => backup.reason === reason);
  const name = `backup-${device.now()}-${reason}.json`;
  await shelf.write(name, await backupText(ledger, pace));
  for (const backup of older.slice(KEPT - 1)) if (backup.name !== name) await shelf.remove(backup.name);
  return name;
}

export async function keepDailyBackup(): Promise<void> {
  const today = dayAt(device.now());
  const backups = await listAutomaticBackups();
  if (backups.some(({ reason, madeAt }) => reason === 'daily' && dayAt(new Date(madeAt)) === today)) return;
  const ledger = await store.whole();
  if (ledger.accounts.length + ledger.premises.length > 0) await keepAutomaticBackup(ledger, 'daily', breathe);
}
