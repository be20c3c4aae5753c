// How a screen reads what is costly to work out.
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { Ledger } from '../ledger/ledger';
import { currentLedger, store } from '../services/store';

/** Rows that outlived their accounts, as after a restore, could not be drawn. */
function onOtherAccounts(notify: () => void): () => void {
  return store.state.subscribe((now, before) => now.ledger.accounts !== before.ledger.accounts && notify());
}

/** Like `useLedger`, but a screen out of view does no work on a save, and catches up when it comes back. */
export function useScreenLedger<T>(select: (ledger: Ledger) => T): T {
  return useSyncExternalStore(useIsFocused() ? store.state.subscribe : onOtherAccounts, () => select(currentLedger()));
}
