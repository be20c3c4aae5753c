// Restoring, as the user goes through it: check the file, show what it holds, replace, offer to undo.
import { askToConfirm, reportingFailure } from '../../components/overlay/ask';
import { withProgress } from '../../components/overlay/progress';
import { showToast } from '../../components/overlay/Toast';
import { readBackup } from '../../ledger/backup/read';
import { restoreBackup, undoRestore } from '../../services/backups/restore';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { BackupSummary } from './BackupSummary';

/** `fetchText` gets the backup from wherever it is. */
export async function restoreFrom(fetchText: () => Promise<string>): Promise<void> {
  await reportingFailure(async () => {
    const text = await fetchText();
    const backup = await withProgress(t('restore.checking'), (pace) => readBackup(text, pace));
    const replaces = store.state.getState().status === 'ready';
    const body = <BackupSummary backup={backup} replaces={replaces} />;
    if (
      !(await askToConfirm({
        title: t('restore.confirmTitle'),
        body,
        confirmLabel: t('restore.confirm'),
        danger: replaces,
      }))
    )
      return;

    const kept = await withProgress(t('restore.restoring'), (pace) => restoreBackup(backup, pace));
    const onUndo = kept
      ? () => reportingFailure(() => withProgress(t('restore.restoring'), (pace) => undoRestore(kept, pace)))
      : undefined;
    showToast({ text: t('restore.done'), onUndo });
  });
}
