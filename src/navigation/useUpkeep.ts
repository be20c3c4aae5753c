// What the app does by itself once its first screen is up.
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useLedger } from '../hooks/useLedger';
import { useToday } from '../hooks/useToday';
import { warmLedger } from '../ledger/reports/warmLedger';
import { resumeDraft } from '../screens/editor/openEditor';
import { postOrShowFailure } from '../screens/templates/autoPosting';
import { keepDailyBackup } from '../services/backups/automatic';
import { whenQuiet } from '../services/quiet';
import { currentLedger, store } from '../services/store';

/** Long enough for the entry that the user opened the app to make. */
const QUIET_AFTER_MS = 8000;

// Damage shows through the store's status, and a full disk through the next save, so neither is reported here.
const ignore = (): void => undefined;

export function useUpkeep(): void {
  const complete = useLedger((ledger) => ledger.operations.complete);
  const templates = useLedger((ledger) => ledger.templates);
  const accounts = useLedger((ledger) => ledger.accounts);
  const categories = useLedger((ledger) => ledger.categories);
  const today = useToday();
  useEffect(() => void resumeDraft().catch(ignore), []);
  // A restore, a sync or an undo can each bring a template that is due.
  useEffect(postOrShowFailure, [templates, today]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && postOrShowFailure());
    return () => subscription.remove();
  }, []);
  useEffect(() => {
    const work = complete ? () => store.tidy().then(keepDailyBackup) : () => store.whole(whenQuiet);
    const timer = setTimeout(() => work().catch(ignore), complete ? QUIET_AFTER_MS : 0);
    return () => clearTimeout(timer);
  }, [complete, today]);
  // The cached sums depend on the accounts and categories.
  useEffect(() => {
    if (complete) warmLedger(currentLedger(), whenQuiet).catch(ignore);
  }, [complete, accounts, categories]);
}
