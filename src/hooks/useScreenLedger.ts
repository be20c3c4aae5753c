// How a screen reads what is costly to work out.
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { Ledger } from '../ledger/ledger';
import { currentLedger, store } from '../services/store';

const neverNotified: typeof store.state.subscribe = () => () => undefined;

/** Like `useLedger`, but a screen out of view does no work on a save, and catches up when it comes back. */
export function useScreenLedger<T>(select: (ledger: Ledger) => T): T {
  return useSyncExternalStore(useIsFocused() ? store.state.subscribe : neverNotified, () => select(currentLedger()));
}
