// Backups on Drive. They share one name, and each upload is a new file.
import { compareText } from '../../ledger/ordering';
import type { Drive, DriveFile, NewFile } from './drive';

const BACKUP_FILE: NewFile = { name: 'tallyhouse-backup.json', mime: 'application/json', space: 'appDataFolder' };

/** The user cannot see these files to delete them, yet they count against the account's storage. */
export const KEPT_ON_DRIVE = 10;

/** Newest first. */
export async function listDriveBackups(drive: Drive): Promise<DriveFile[]> {
  return (await drive.list(BACKUP_FILE)).sort((a, b) => compareText(b.modifiedAt, a.modifiedAt));
}

export async function keepDriveBackup(drive: Drive, text: string): Promise<void> {
  const older = await listDriveBackups(drive);
  await drive.create(BACKUP_FILE, text);
  // The backup is safe by now, and an old one that stays goes next time.
  await Promise.allSettled(older.slice(KEPT_ON_DRIVE - 1).map(({ id }) => drive.remove(id)));
}
