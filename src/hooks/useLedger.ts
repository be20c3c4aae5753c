// How screens read the ledger.
import { useStore } from 'zustand';
import type { Ledger } from '../ledger/ledger';
import { store } from '../services/store';

/** Redraws only when the selected value changes, so `select` must give the same object for the same ledger. */
export function useLedger<T>(select: (ledger: Ledger) => T): T {
  return useStore(store.state, (state) => select(state.ledger));
}
