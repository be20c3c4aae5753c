// "Forgot password", as the user goes through it. Its dialogs lie above the lock, and it offers no Undo.
import { Notice } from '../../components/Notice';
import { askToConfirm, reportingFailure } from '../../components/overlay/ask';
import { stopAppWork, withProgress } from '../../components/overlay/progress';
import { showToast } from '../../components/overlay/Toast';
import { readBackup } from '../../ledger/backup/read';
import type { Pace } from '../../ledger/pace';
import { pickText } from '../../services/files/pickText';
import { restoreWithoutPassword } from '../../services/lock/forgotten';
import { lockRecord } from '../../services/lock/record';
import { t } from '../../services/texts';
import { BackupSummary } from '../backup/BackupSummary';

const layer = 'lock';

export async function forgotPassword(clearScreens: () => void): Promise<void> {
  await reportingFailure(async () => {
    const explained = { title: t('lock.forgot'), body: t('lock.forgotHint'), confirmLabel: t('lock.chooseBackup') };
    if (!(await askToConfirm({ ...explained, layer }))) return;
    const text = await pickText();
    const backup = await withProgress(t('restore.checking'), (pace) => readBackup(text, pace), layer);
    const body = (
      <>
        <BackupSummary backup={backup} replaces={false} />
        <Notice tone="warning" text={t(lockRecord.getState() ? 'lock.replaces' : 'lock.replacesForGood')} />
      </>
    );
    const question = { title: t('restore.confirmTitle'), body, confirmLabel: t('restore.confirm'), danger: true };
    if (!(await askToConfirm({ ...question, layer }))) return;
    const restore = async (pace: Pace): Promise<void> => {
      // A sync that is still running would merge the replaced ledger back in.
      await stopAppWork(pace);
      await restoreWithoutPassword(backup, pace, clearScreens);
    };
    await withProgress(t('restore.restoring'), restore, layer);
    showToast({ text: t('lock.restored') });
  }, layer);
}
