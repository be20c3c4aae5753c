// An operation in the editor: how it starts, what it will do to balances, and saving it.
import { z } from 'zod';
import { selectActiveAccounts } from '../accounts';
import { effectOn, selectBalances } from '../balances';
import { selectCategoryTree } from '../categoryTree';
import { todayOn, type Command, type Device } from '../command';
import { commonCategoryId } from '../commonCategories';
import type { Day } from '../days';
import type { Ledger } from '../ledger';
import type { Money } from '../money/money';
import { movementInput } from '../movement';
import { requireOperation, saveOperation } from '../operations';
import { OPERATION_TYPES, type Operation, type OperationType, type Stamp } from '../records';
import { attempt, checkFields, onRefusal, Refusal, refuse } from '../refusal';
import { chooseAccount, chooseType, entryOf, savedEntry, type Entry } from './entry';
import { recentlyLogged } from './habits';

export interface Draft extends Entry {
  /** The operation being edited. */
  readonly id?: string;
  /** The version of it that the draft started from. */
  readonly basis?: Stamp;
  /** The id that a new operation gets, so that no draft is ever saved twice. */
  readonly newId: string;
  readonly date: Day;
  readonly adjustment?: boolean;
}

export const DRAFT_SHAPE: z.ZodType<Draft> = z.object({
  id: z.string().optional(),
  type: z.enum(OPERATION_TYPES),
  amount: z.string(),
  accountId: z.string(),
  categoryId: z.string(),
  targetAccountId: z.string(),
  targetAmount: z.string(),
  originalAmount: z.string(),
  originalCurrencyCode: z.string(),
  note: z.string(),
  fee: z.string().nullable(),
  typedOver: z.boolean(),
  inherited: z.boolean(),
  refund: z.boolean(),
  date: z.string(),
  carried: z.boolean(),
  basis: z.string().optional(),
  newId: z.string(),
  adjustment: z.boolean().optional(),
});

export type DraftRequest =
  | { action: 'add'; type?: OperationType; accountId?: string }
  | { action: 'edit' | 'copy' | 'refund'; operation: Operation };

export function startDraft(request: DraftRequest, lastAccountId: string, ledger: Ledger, device: Device): Draft {
  const fresh = { date: todayOn(device), newId: device.newId() };
  const recent = recentlyLogged(ledger);
  const active = selectActiveAccounts(ledger).map(({ id }) => id);
  const paidFrom = recent.flatMap(({ type, accountId }) => (type === 'transfer' ? [] : accountId));
  const usual = [lastAccountId, ...paidFrom, ...active].find((id) => active.includes(id)) ?? '';
  if (request.action === 'add') {
    const blank = entryOf({ accountId: request.accountId ?? usual }, device.decimalMark);
    return { ...blank, ...chooseType(blank, request.type ?? 'expense', ledger, recent), ...fresh };
  }

  const { id, updatedAt, date, adjustment } = request.operation;
  const entry = { ...savedEntry(request.operation, ledger, device.decimalMark), ...fresh, adjustment };
  if (request.action === 'edit') return { ...entry, id, basis: updatedAt, date };
  // Nothing new goes into an archived account.
  return {
    ...entry,
    carried: true,
    targetAccountId: active.includes(entry.targetAccountId) ? entry.targetAccountId : '',
    ...(!active.includes(entry.accountId) && chooseAccount(entry, usual, ledger)),
    ...(request.action === 'refund' && { type: 'income', refund: true }),
  };
}

/** Saves the draft as it shows and, in the same commit, a transfer's fee as an expense. The draft's operation comes first. */
export function saveDraft(draft: Draft, feeNote: string): Command {
  return (ledger, device) => {
    const overtaken = draft.id ? requireOperation(ledger, draft.id).updatedAt !== draft.basis : wasSaved(draft, ledger);
    if (overtaken) refuse('problems.savedElsewhere');
    const tree = selectCategoryTree(ledger);
    const saveFee = (amount: string): readonly Operation[] | undefined => {
      const fees = tree.resolve(commonCategoryId('fees'));
      const fields = movementInput(
        { accountId: draft.accountId, categoryId: fees?.deleted ? undefined : fees?.id, note: feeNote },
        device.decimalMark,
      );
      return onRefusal(
        () => saveOperation({ ...fields, amount, date: draft.date })(ledger, device).operations,
        (problems) => {
          throw new Refusal(problems.map((each) => (each.field === 'amount' ? { ...each, field: 'fee' } : each)));
        },
      );
    };
    const { saved = [], fee = [] } = checkFields({
      saved: () => saveOperation(draft)(ledger, device).operations,
      fee: () => (draft.type === 'transfer' && draft.fee?.trim() ? saveFee(draft.fee) : undefined),
      categoryId: () =>
        draft.refund &&
        draft.type === 'income' &&
        tree.resolve(draft.categoryId)?.kind !== 'expense' &&
        refuse('problems.refundCategory'),
    });
    return { operations: [...saved, ...fee] };
  };
}

/** Whether this new operation is saved already: just before a kill, or in another window. Its day must have loaded. */
export function wasSaved(draft: Draft, { operations }: Ledger): boolean {
  return operations.loaded(draft.newId) !== undefined;
}

/** An account's balance once the draft is saved; undefined while the draft is incomplete. */
export function balanceAfter(draft: Draft, accountId: string, ledger: Ledger, device: Device): Money | undefined {
  const balance = selectBalances(ledger).find(({ account }) => account.id === accountId)?.balance;
  const replaced = draft.id ? ledger.operations.loaded(draft.id) : undefined;
  if (!balance || (draft.id && !replaced)) return undefined;
  const without = replaced && !replaced.deleted ? balance.minor.minus(effectOn(accountId, replaced)) : balance.minor;
  const saved = attempt(() => saveDraft(draft, '')(ledger, device).operations);
  return saved && { ...balance, minor: saved.reduce((sum, each) => sum.plus(effectOn(accountId, each)), without) };
}
