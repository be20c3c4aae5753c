// The filter that the list, reports and export share. It is not stored, so every start shows the whole ledger.
import { create } from 'zustand';
import { selectAccounts } from '../ledger/accounts';
import { selectCategoryTree } from '../ledger/categoryTree';
import { NO_FILTER, UNCATEGORISED, type OperationFilter } from '../ledger/filter/filter';
import type { Ledger } from '../ledger/ledger';
import { store } from '../services/store';

export const useFilter = create<OperationFilter>(() => NO_FILTER);

export function changeFilter(edits: Partial<OperationFilter>): void {
  useFilter.setState(edits);
}

export function clearFilter(): void {
  useFilter.setState(NO_FILTER, true);
}

/** Drops the accounts and categories that are gone, and follows merged categories. */
function refitFilter(ledger: Ledger): void {
  const { accountIds, categoryIds, currencyCodes } = useFilter.getState();
  const accounts = selectAccounts(ledger);
  const { listed, resolve } = selectCategoryTree(ledger);
  const chosen = categoryIds.map((id) => resolve(id)?.id ?? id);
  changeFilter({
    accountIds: accountIds.filter((id) => accounts.some((account) => account.id === id)),
    categoryIds: [...listed.map(({ id }) => id), UNCATEGORISED].filter((id) => chosen.includes(id)),
    currencyCodes: currencyCodes.filter((code) => accounts.some((account) => account.currencyCode === code)),
  });
}

store.state.subscribe(({ ledger }, { ledger: before }) => {
  if (ledger.accounts !== before.accounts || ledger.categories !== before.categories) refitFilter(ledger);
});
