// Restoring, as the user goes through it: check the file, show what it holds, replace, offer to undo.
import { askToChoose, askToConfirm, reportingFailure } from '../../components/overlay/ask';
import { withProgress } from '../../components/overlay/progress';
import { showToast } from '../../components/overlay/Toast';
import { readBackup } from '../../ledger/backup/read';
import { Cancelled } from '../../ledger/pace';
import { restoreBackup, undoRestore } from '../../services/backups/restore';
import { device, store } from '../../services/store';
import { recallSync } from '../../services/sync/memory';
import { t } from '../../services/texts';
import { BackupSummary } from './BackupSummary';

async function askWhetherBackupWins(): Promise<boolean> {
  const choice = await askToChoose(t('drive.afterRestore.title'), [
    {
      value: 'merge',
      icon: 'git-merge-outline',
      label: t('drive.afterRestore.merge'),
      detail: t('drive.afterRestore.mergeHint'),
    },
    {
      value: 'win',
      icon: 'arrow-undo-outline',
      label: t('drive.afterRestore.win'),
      detail: t('drive.afterRestore.winHint'),
      danger: true,
    },
  ]);
  if (!choice) throw new Cancelled();
  return choice === 'win';
}

/** `fetchText` gets the backup from wherever it is. */
export async function restoreFrom(fetchText: () => Promise<string>): Promise<void> {
  await reportingFailure(async () => {
    const text = await fetchText();
    const backup = await withProgress(t('restore.checking'), (pace) => readBackup(text, pace));
    const replaces = store.state.getState().status === 'ready';
    const body = <BackupSummary backup={backup} replaces={replaces} />;
    const question = { title: t('restore.confirmTitle'), body, confirmLabel: t('restore.confirm'), danger: replaces };
    if (!(await askToConfirm(question))) return;
    const { lastSyncAt, restoredAt: wonAt } = await recallSync();
    const winsAt = lastSyncAt && (await askWhetherBackupWins()) ? new Date(device.now()).toISOString() : undefined;

    const kept = await withProgress(t('restore.restoring'), (pace) => restoreBackup(backup, pace, winsAt));
    // A sync's dialog takes the toast away, so an undo always comes before Drive has heard of the restore.
    const onUndo = kept
      ? () => reportingFailure(() => withProgress(t('restore.restoring'), (pace) => undoRestore(kept, pace, wonAt)))
      : undefined;
    showToast({ text: t('restore.done'), onUndo });
  });
}
