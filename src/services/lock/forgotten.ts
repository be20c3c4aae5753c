// Clears a forgotten password, at the price of the ledger that it protects.
import type { Backup } from '../../ledger/backup/write';
import type { Pace } from '../../ledger/pace';
import { refuse } from '../../ledger/refusal';
import { automaticBackupNames } from '../backups/automatic';
import { restoreBackup } from '../backups/restore';
import { signOutOfDrive } from '../drive/session';
import { editorMemory } from '../editorMemory';
import { loadLockRecord, NO_LOCK, saveLockRecord, type LockRecord, type Seal } from './record';
import { useLocked } from './session';

/** A backup that is sealed already keeps its own password. */
async function sealsForAll({ password, seals }: LockRecord): Promise<Seal[]> {
  const open = (await automaticBackupNames()).filter((name) => !seals.some(({ backup }) => backup === name));
  return [...seals, ...open.map((backup) => ({ backup, password }))];
}

/**
 * The password goes last, in the same write that seals the replaced ledger, so a kill at any step leaves the app locked.
 * `clearScreens` drops whatever the app beneath the lock still holds of that ledger.
 */
export async function restoreWithoutPassword(backup: Backup, pace: Pace, clearScreens: () => void): Promise<void> {
  const record = await loadLockRecord();
  await signOutOfDrive();
  // Sealed before the restore too, since the backup that it makes would push out an older one.
  if (record) await saveLockRecord({ ...record, seals: await sealsForAll(record) });
  try {
    await restoreBackup(backup, pace);
  } catch (error) {
    if (record) await saveLockRecord(record);
    throw error;
  }
  clearScreens();
  try {
    await editorMemory.update(() => ({ draft: null, lastAccountId: '' }));
    await saveLockRecord({ ...NO_LOCK, seals: await sealsForAll(record ?? NO_LOCK) });
  } catch {
    refuse('lock.notCleared');
  }
  useLocked.setState(false);
}
