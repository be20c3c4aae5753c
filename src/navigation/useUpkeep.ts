// What the app does by itself once its first screen is up.
import { useEffect } from 'react';
import { useLedger } from '../hooks/useLedger';
import { useToday } from '../hooks/useToday';
import { resumeDraft } from '../screens/editor/openEditor';
import { keepDailyBackup } from '../services/backups/automatic';
import { store } from '../services/store';

/** Long enough for the entry that the user opened the app to make. */
const QUIET_AFTER_MS = 8000;

// Damage shows through the store's status, and a full disk through the next save, so neither is reported here.
const ignore = (): void => undefined;

export function useUpkeep(): void {
  const complete = useLedger((ledger) => ledger.operations.complete);
  const today = useToday();
  useEffect(() => void resumeDraft().catch(ignore), []);
  useEffect(() => {
    const work = complete ? () => store.tidy().then(keepDailyBackup) : () => store.whole();
    const timer = setTimeout(() => work().catch(ignore), complete ? QUIET_AFTER_MS : 0);
    return () => clearTimeout(timer);
  }, [complete, today]);
}
