// When this device last synced, and how much has changed on it since.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import type { Ledger } from '../../ledger/ledger';
import { showStamp } from '../../services/locale';
import { recallSync, syncMemory } from '../../services/sync/memory';
import { countUnsyncedChanges } from '../../services/sync/sync';
import { t } from '../../services/texts';

export function useSyncStatus(): string {
  const { lastSyncAt } = useStore(syncMemory.state).value;
  const ledger = useScreenLedger((whole) => whole);
  const [counted, setCounted] = useState<{ ledger: Ledger; lastSyncAt: string; count: number }>();
  useEffect(() => void recallSync(), []);
  useEffect(() => {
    if (!lastSyncAt || !ledger.operations.complete) return;
    let wanted = true;
    // Where the changes cannot be counted, no figure is shown.
    countUnsyncedChanges(ledger).then(
      (count) => wanted && setCounted({ ledger, lastSyncAt, count }),
      () => undefined,
    );
    return () => void (wanted = false);
  }, [ledger, lastSyncAt]);

  if (!lastSyncAt) return t('drive.neverSynced');
  const when = t('drive.lastSync', { date: showStamp(lastSyncAt) });
  if (counted?.ledger !== ledger || counted.lastSyncAt !== lastSyncAt) return when;
  return `${when}\n${counted.count > 0 ? t('drive.unsynced', { count: counted.count }) : t('drive.nothingUnsynced')}`;
}
