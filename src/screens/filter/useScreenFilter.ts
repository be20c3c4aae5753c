// The shared filter, for a screen that does costly work with it.
import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useFilter } from '../../hooks/useFilter';
import type { OperationFilter } from '../../ledger/filter/filter';

const unheard: typeof useFilter.subscribe = () => () => undefined;

/** A screen out of view does no work while a search is typed elsewhere, and catches up when it comes back. */
export function useScreenFilter(): OperationFilter {
  return useSyncExternalStore(useIsFocused() ? useFilter.subscribe : unheard, useFilter.getState);
}
