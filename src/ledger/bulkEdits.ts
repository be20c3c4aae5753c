// One change to many operations. It passes over those that it does not fit, so no amount or meaning shifts unasked.
import { selectAccounts, selectAccountsById } from './accounts';
import { selectCategoryTree } from './categoryTree';
import { requireLive, revised, type Command } from './command';
import { checkDay } from './days';
import { natureOf, type Nature } from './filter/countsAs';
import { UNCATEGORISED } from './filter/filter';
import type { Ledger } from './ledger';
import { requireOperation } from './operations';
import { alive, type CategoryKind, type Operation } from './records';
import { refuse } from './refusal';

export type BulkField = 'categoryId' | 'accountId' | 'date';

/** What each kind of category takes. A refund without a category would turn into income. */
const NATURES: Record<CategoryKind | 'none', readonly Nature[]> = {
  expense: ['expense', 'refund'],
  income: ['income'],
  none: ['expense', 'income'],
};

/** Which operations can take a value. */
const FITS: Record<BulkField, (ledger: Ledger, value: string) => (operation: Operation) => boolean> = {
  categoryId: (ledger, id) => {
    const tree = selectCategoryTree(ledger);
    const natures = NATURES[id === UNCATEGORISED ? 'none' : requireLive(tree.listed, id).kind];
    return (operation) => natures.includes(natureOf(operation, tree));
  },
  accountId: (ledger, id) => {
    const accounts = selectAccountsById(ledger);
    const { currencyCode } = requireLive(selectAccounts(ledger), id);
    // A transfer has two accounts, and an adjustment corrects the one that it was made for.
    return ({ type, adjustment, accountId }) =>
      type !== 'transfer' && !adjustment && accounts.get(accountId)?.currencyCode === currencyCode;
  },
  date: (_, day) => {
    checkDay(day);
    return () => true;
  },
};

function storedAs(value: string): string | undefined {
  return value === UNCATEGORISED ? undefined : value;
}

/** One that has the value already is not stamped again, since that could beat a real edit from another phone. */
export function changedBy(
  ledger: Ledger,
  operations: readonly Operation[],
  field: BulkField,
  value: string,
): Operation[] {
  const fits = FITS[field](ledger, value);
  const stored = storedAs(value);
  return alive(operations).filter((operation) => operation[field] !== stored && fits(operation));
}

export function editOperations(ids: readonly string[], field: BulkField, value: string): Command {
  return (ledger, device) => {
    const changing = changedBy(
      ledger,
      ids.map((id) => requireOperation(ledger, id)),
      field,
      value,
    );
    if (changing.length === 0) refuse('operations.bulk.nothingToChange');
    return { operations: changing.map((operation) => revised(operation, { [field]: storedAs(value) }, device)) };
  };
}
