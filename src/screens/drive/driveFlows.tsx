// Syncing, and backups on Drive, as the user goes through them.
import { askToChoose, askToConfirm } from '../../components/overlay/ask';
import { showToast } from '../../components/overlay/Toast';
import { Words } from '../../components/Words';
import { Cancelled, stageOf } from '../../ledger/pace';
import { refuse } from '../../ledger/refusal';
import type { TextKey } from '../../locales/keys';
import { backupText } from '../../services/backups/automatic';
import { keepDriveBackup, listDriveBackups } from '../../services/drive/backups';
import type { DriveAccount } from '../../services/drive/drive';
import { signInToDrive, signOutOfDrive } from '../../services/drive/session';
import { showStamp } from '../../services/locale';
import { store } from '../../services/store';
import { SYNC_FILE } from '../../services/sync/exchange';
import { syncLedger } from '../../services/sync/sync';
import { t } from '../../services/texts';
import { restoreFrom } from '../backup/restoreFlow';
import { withDrive } from './withDrive';

function askToChangeAccount(before: DriveAccount, now: DriveAccount): Promise<boolean> {
  return askToConfirm({
    title: t('drive.otherAccountTitle'),
    body: <Words>{t('drive.otherAccount', { before: before.email, now: now.email })}</Words>,
    confirmLabel: t('drive.syncNow'),
    danger: true,
  });
}

export async function syncNow(): Promise<void> {
  const count = await withDrive(t('drive.syncing'), (drive, pace) => syncLedger(drive, pace, askToChangeAccount));
  showToast({ text: count > 0 ? t('drive.received', { count }) : t('drive.synced') });
}

export async function uploadBackup(): Promise<void> {
  await withDrive(t('drive.uploading'), async (drive, pace) =>
    keepDriveBackup(drive, await backupText(await store.whole(), stageOf(pace, 0, 0.6))),
  );
  showToast({ text: t('drive.uploaded') });
}

async function pickDriveBackup(whenNone: TextKey): Promise<string> {
  const files = await withDrive(t('drive.connecting'), listDriveBackups);
  if (files.length === 0) refuse(whenNone);
  const chosen = await askToChoose(
    t('drive.backups'),
    files.map(({ id, modifiedAt, bytes }) => ({
      value: id,
      icon: 'cloud-download-outline',
      label: showStamp(modifiedAt),
      detail: t('drive.kilobytes', { size: Math.ceil(bytes / 1000) }),
    })),
  );
  const file = files.find(({ id }) => id === chosen);
  if (!file) throw new Cancelled();
  return withDrive(t('drive.downloading'), (drive) => drive.download(file));
}

export function restoreFromDrive(): Promise<void> {
  return restoreFrom(() => pickDriveBackup('drive.noBackups'));
}

export async function signIn(): Promise<void> {
  await signInToDrive('appDataFolder');
  showToast({ text: t('drive.signedIn') });
}

export async function signOut(): Promise<void> {
  await signOutOfDrive();
  showToast({ text: t('drive.signedOut') });
}

/** Gives a device at its first launch the synced ledger or, where there is none, one of the backups on Drive. */
export async function connectDrive(): Promise<void> {
  try {
    const syncFiles = await withDrive(t('drive.connecting'), (drive) => drive.list(SYNC_FILE));
    await (syncFiles.length > 0 ? syncNow() : restoreFrom(() => pickDriveBackup('drive.noLedger')));
  } finally {
    // That screen has no way to sign out, and the next try may need another account.
    if (store.state.getState().status === 'fresh') await signOutOfDrive();
  }
}
