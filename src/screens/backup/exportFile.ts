// Saving a file, as the user goes through it: pick a folder, pick another where it refuses, hear that it is saved.
import { askToConfirm } from '../../components/overlay/ask';
import { showToast } from '../../components/overlay/Toast';
import { Cancelled } from '../../ledger/pace';
import { saveFile } from '../../services/files/saveFile';
import { errorText, t } from '../../services/texts';

/** It never rejects: a failure has been shown by the time it resolves. */
export async function exportFile(name: string, mime: string, text: string): Promise<void> {
  try {
    await saveFile(name, mime, text);
    showToast({ text: t('backup.saved') });
  } catch (error) {
    if (error instanceof Cancelled) return;
    const question = { title: t('backup.notSaved'), body: errorText(error), confirmLabel: t('backup.otherFolder') };
    if (await askToConfirm(question)) await exportFile(name, mime, text);
  }
}
