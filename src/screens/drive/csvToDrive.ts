// Saves a CSV export as a normal file in the user's Drive.
import { reportingFailure } from '../../components/overlay/ask';
import { showToast } from '../../components/overlay/Toast';
import type { NewFile } from '../../services/drive/drive';
import { t } from '../../services/texts';
import { withDrive } from './withDrive';

export { driveConfigured } from '../../services/drive/session';

/** Signs in where needed and shows the outcome itself, so it never rejects. */
export async function sendCsvToDrive(name: string, text: string): Promise<void> {
  const file: NewFile = { name, mime: 'text/csv', space: 'drive' };
  await reportingFailure(async () => {
    await withDrive(t('drive.uploading'), (drive) => drive.create(file, text), file.space);
    showToast({ text: t('drive.csvSaved', { name }) });
  });
}
