// The filter that the list, reports and export share. It is not stored, so every start shows the whole ledger.
import { create } from 'zustand';
import { NO_FILTER, type OperationFilter } from '../ledger/filter/filter';

export const useFilter = create<OperationFilter>(() => NO_FILTER);

export function changeFilter(edits: Partial<OperationFilter>): void {
  useFilter.setState(edits);
}

export function clearFilter(): void {
  useFilter.setState(NO_FILTER, true);
}
