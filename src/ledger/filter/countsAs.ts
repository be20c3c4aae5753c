// What an operation counts as. Every total of income and spending goes by this.
import type { CategoryTree } from '../categoryTree';
import { minorOf, type Minor } from '../money/money';
import type { CategoryKind, Operation, OperationType } from '../records';

export type Nature = OperationType | 'refund' | 'adjustment';

export function natureOf({ type, adjustment, categoryId }: Operation, tree: CategoryTree): Nature {
  if (type === 'transfer') return type;
  if (adjustment) return 'adjustment';
  return type === 'income' && tree.resolve(categoryId)?.kind === 'expense' ? 'refund' : type;
}

export interface Counted {
  readonly kind: CategoryKind;
  /** In the account's currency. A refund is an expense below zero. */
  readonly minor: Minor;
}

/** Undefined for transfers and adjustments, which are neither income nor expense. */
export function countsAs(operation: Operation, tree: CategoryTree): Counted | undefined {
  const nature = natureOf(operation, tree);
  if (nature === 'transfer' || nature === 'adjustment') return undefined;
  const minor = minorOf(operation.amount);
  return nature === 'refund' ? { kind: 'expense', minor: minor.negate() } : { kind: nature, minor };
}
