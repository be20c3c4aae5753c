// An operation in the editor: how it starts, what it will do to balances, and saving it.
import { z } from 'zod';
import { selectActiveAccounts } from '../accounts';
import { effectOn, selectBalances } from '../balances';
import { selectCategoryTree } from '../categoryTree';
import { stampAfter, todayOn, type Command, type Device } from '../command';
import { commonCategoryId } from '../commonCategories';
import type { Day } from '../days';
import type { Ledger } from '../ledger';
import type { Money } from '../money/money';
import { movementInput } from '../movement';
import { saveOperation } from '../operations';
import { OPERATION_TYPES, type Operation, type OperationType, type Stamp } from '../records';
import { attempt, checkFields, onRefusal, Refusal, refuse } from '../refusal';
import { chooseType, entryOf, savedEntry, type Entry } from './entry';
import { recentlyLogged } from './habits';

export interface Draft extends Entry {
  /** The operation being edited. */
  readonly id?: string;
  readonly date: Day;
  readonly startedAt: Stamp;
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
  startedAt: z.string(),
});

export type DraftRequest =
  | { action: 'add'; type?: OperationType; accountId?: string }
  | { action: 'edit' | 'copy' | 'refund'; operation: Operation };

export function startDraft(request: DraftRequest, lastAccountId: string, ledger: Ledger, device: Device): Draft {
  const now = { date: todayOn(device), startedAt: stampAfter(undefined, device) };
  if (request.action === 'add') {
    const recent = recentlyLogged(ledger);
    const active = selectActiveAccounts(ledger).map(({ id }) => id);
    const accountId =
      request.accountId ??
      [lastAccountId, ...recent.map((each) => each.accountId), ...active].find((id) => active.includes(id));
    const entry = entryOf({ accountId }, device.decimalMark);
    return { ...entry, ...chooseType(entry, request.type ?? 'expense', ledger, recent), ...now };
  }
  const { action, operation } = request;
  const draft = { ...savedEntry(operation, ledger, device.decimalMark), ...now };
  if (action === 'refund') return { ...draft, type: 'income', refund: true };
  return action === 'edit' ? { ...draft, id: operation.id, date: operation.date } : draft;
}

/** Saves the draft as it shows and, in the same commit, a transfer's fee as an expense. The draft's operation comes first. */
export function saveDraft(draft: Draft, feeNote: string): Command {
  return (ledger, device) => {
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
        draft.refund && tree.resolve(draft.categoryId)?.kind !== 'expense' && refuse('problems.refundCategory'),
    });
    return { operations: [...saved, ...fee] };
  };
}

/** Whether the app was killed between saving this new operation and forgetting its draft. Its day must have loaded. */
export function wasSaved(draft: Draft, { operations }: Ledger): boolean {
  const isIt = ({ createdAt, date, accountId, note, templateId }: Operation): boolean =>
    createdAt > draft.startedAt &&
    date === draft.date &&
    accountId === draft.accountId &&
    note === draft.note.trim() &&
    !templateId;
  return !draft.id && operations.pages.some((page) => page.live.some(isIt));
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
