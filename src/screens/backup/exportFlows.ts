// Writing a backup or a CSV file, and sending it to where the user wants it.
import { askToChoose, reportingFailure } from '../../components/overlay/ask';
import { withProgress } from '../../components/overlay/progress';
import { todayOn } from '../../ledger/command';
import { operationsCsv } from '../../ledger/csv/export';
import { CSV_MIME } from '../../ledger/csv/write';
import { isFiltering, NO_FILTER, type OperationFilter } from '../../ledger/filter/filter';
import { backupText } from '../../services/backups/automatic';
import { device, store } from '../../services/store';
import { t } from '../../services/texts';

export type Destination = (name: string, mime: string, text: string) => Promise<void>;

export function sendBackup(to: Destination): Promise<void> {
  return reportingFailure(async () => {
    const text = await withProgress(t('backup.writing'), async (pace) => backupText(await store.whole(), pace));
    await to(`tallyhouse-backup-${todayOn(device)}.json`, 'application/json', text);
  });
}

export function sendCsv(to: Destination, filter: OperationFilter): Promise<void> {
  return reportingFailure(async () => {
    const text = await withProgress(t('csv.writing'), async (pace) => operationsCsv(await store.whole(), filter, pace));
    await to(`tallyhouse-${isFiltering(filter) ? 'filtered' : 'operations'}-${todayOn(device)}.csv`, CSV_MIME, text);
  });
}

/** A filter set on another tab never narrows a file unasked. */
export async function sendChosenCsv(to: Destination, filter: OperationFilter): Promise<void> {
  if (!isFiltering(filter)) return sendCsv(to, filter);
  const scope = await askToChoose(t('csv.which'), [
    { value: 'all', label: t('csv.all'), icon: 'list' },
    { value: 'filtered', label: t('csv.filtered'), icon: 'funnel-outline' },
  ]);
  if (scope) await sendCsv(to, scope === 'all' ? NO_FILTER : filter);
}
