// What the user has narrowed the ledger to. The list, reports and export share one filter.
import type { Day } from '../days';
import type { CurrencyCode } from '../money/iso4217';

/** Both ends count, and a missing one is open. */
export interface Period {
  readonly from?: Day;
  readonly to?: Day;
}

/** An operation must meet every part, and any one entry of a list. An empty part lets everything through. */
export interface OperationFilter extends Period {
  readonly accountIds: readonly string[];
  readonly categoryIds: readonly string[];
  readonly currencyCodes: readonly CurrencyCode[];
  readonly search: string;
}

/** Stands among category ids for income and expenses that have no category. */
export const UNCATEGORISED = 'uncategorised';

export const NO_FILTER: OperationFilter = { accountIds: [], categoryIds: [], currencyCodes: [], search: '' };

export function isFiltering({ from, to, accountIds, categoryIds, currencyCodes, search }: OperationFilter): boolean {
  return Boolean(from || to || accountIds.length || categoryIds.length || currencyCodes.length || search.trim());
}
