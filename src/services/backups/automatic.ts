// Automatic backups in the app's own files: one a day, and one before anything replaces or floods the ledger.
import { writeBackup } from '../../ledger/backup/write';
import { dayAt } from '../../ledger/days';
import { tablesOf, type Ledger } from '../../ledger/ledger';
import type { Pace } from '../../ledger/pace';
import type { Stamp } from '../../ledger/records';
import { shelf } from '../device/shelf';
import { loadLockRecord, type Seal } from '../lock/record';
import { preferences } from '../preferences';
import { whenQuiet } from '../quiet';
import { device, store } from '../store';

export type BackupReason = 'daily' | 'restore' | 'import';

export interface AutomaticBackup {
  readonly name: string;
  readonly madeAt: Stamp;
  readonly reason: BackupReason;
  /** A sealed backup opens only with its password, and is never pushed out by newer ones. */
  readonly seal?: Seal;
}

/** Per reason, so that a run of restores cannot push out the daily ones. */
const KEPT = 3;
const FILE_NAME = /^backup-(\d+)-(daily|restore|import)\.json$/;

const beingWritten = new Set<string>();

export function backupText(ledger: Ledger, pace: Pace): Promise<string> {
  const exportedAt = new Date(device.now()).toISOString();
  return writeBackup({ exportedAt, tables: tablesOf(ledger), preferences: preferences.value }, pace);
}

/** Those still being written too. */
export async function automaticBackupNames(): Promise<string[]> {
  return [...new Set([...beingWritten, ...(await shelf.list())])].filter((name) => FILE_NAME.test(name));
}

/** Newest first. While the lock's record is unreadable, all count as sealed. */
export async function listAutomaticBackups(): Promise<AutomaticBackup[]> {
  const lock = await loadLockRecord();
  return (await shelf.list())
    .sort()
    .reverse()
    .flatMap((name) => {
      const [, time, reason] = FILE_NAME.exec(name) ?? [];
      const seal = lock ? lock.seals.find(({ backup }) => backup === name) : { backup: name, password: null };
      return time ? { name, madeAt: new Date(Number(time)).toISOString(), reason: reason as BackupReason, seal } : [];
    });
}

/** Resolves with the new file's name. */
export async function keepAutomaticBackup(ledger: Ledger, reason: BackupReason, pace: Pace): Promise<string> {
  const name = `backup-${device.now()}-${reason}.json`;
  beingWritten.add(name);
  try {
    const older = (await listAutomaticBackups()).filter((backup) => backup.reason === reason && !backup.seal);
    await shelf.write(name, await backupText(ledger, pace));
    for (const backup of older.slice(KEPT - 1)) if (backup.name !== name) await shelf.remove(backup.name);
    return name;
  } finally {
    beingWritten.delete(name);
  }
}

export async function keepDailyBackup(): Promise<void> {
  const today = dayAt(device.now());
  const backups = await listAutomaticBackups();
  if (backups.some(({ reason, madeAt }) => reason === 'daily' && dayAt(new Date(madeAt)) === today)) return;
  const ledger = await store.whole();
  if (ledger.accounts.length + ledger.premises.length > 0) await keepAutomaticBackup(ledger, 'daily', whenQuiet);
}
