// Checks what is typed for an operation or a template.
import { selectAccountsById } from './accounts';
import { selectCategoryTree } from './categoryTree';
import type { Ledger } from './ledger';
import type { CurrencyCode } from './money/iso4217';
import type { AmountText } from './money/money';
import { aboveZero, asTyped, type DecimalMark } from './money/parse';
import { calculateAmount } from './money/sum';
import type { Account, Movement, OperationType } from './records';
import { checkFields, refuse } from './refusal';
import { checkNote } from './text';

/** The fields as typed. What is not filled in is empty, and what the type does not use is ignored. */
export interface MovementInput {
  readonly type: OperationType;
  readonly amount: string;
  readonly accountId: string;
  readonly categoryId: string;
  readonly targetAccountId: string;
  readonly targetAmount: string;
  readonly originalAmount: string;
  readonly originalCurrencyCode: CurrencyCode;
  readonly note: string;
}

export function movementInput(movement: Partial<Movement>, mark: DecimalMark): MovementInput {
  return {
    type: movement.type ?? 'expense',
    amount: asTyped(movement.amount ?? '', mark),
    accountId: movement.accountId ?? '',
    categoryId: movement.categoryId ?? '',
    targetAccountId: movement.targetAccountId ?? '',
    targetAmount: asTyped(movement.targetAmount ?? '', mark),
    originalAmount: asTyped(movement.originalAmount ?? '', mark),
    originalCurrencyCode: movement.originalCurrencyCode ?? '',
    note: movement.note ?? '',
  };
}

function chosenId(account: Account | undefined): string {
  return account && !account.deleted ? account.id : refuse('problems.accountMissing');
}

export function checkMovement(input: MovementInput, ledger: Ledger, mark: DecimalMark): Movement {
  const { type } = input;
  const transfer = type === 'transfer';
  const account = selectAccountsById(ledger).get(input.accountId);
  const target = transfer ? selectAccountsById(ledger).get(input.targetAccountId) : undefined;
  const code = account?.currencyCode;
  const foreignCode = transfer || input.originalCurrencyCode === code ? '' : input.originalCurrencyCode;
  const amountIn = (currency: CurrencyCode, typed: string): AmountText =>
    typed.trim()
      ? aboveZero(calculateAmount(typed, currency, mark))
      : refuse('problems.amountEmpty', { code: currency });

  const checked = checkFields({
    accountId: () => chosenId(account),
    amount: () => (code ? amountIn(code, input.amount) : ''),
    categoryId: () => {
      if (transfer || !input.categoryId) return undefined;
      const category = selectCategoryTree(ledger).resolve(input.categoryId) ?? refuse('problems.gone');
      // The other way round is a refund.
      return type === 'expense' && category.kind === 'income' ? refuse('problems.incomeCategory') : category.id;
    },
    targetAccountId: () => {
      if (!transfer) return undefined;
      return target && target === account ? refuse('problems.sameAccount') : chosenId(target);
    },
    targetAmount: () =>
      target && target.currencyCode !== code ? amountIn(target.currencyCode, input.targetAmount) : undefined,
    originalAmount: () => (foreignCode ? amountIn(foreignCode, input.originalAmount) : undefined),
    note: () => checkNote(input.note),
  });
  return {
    ...checked,
    type,
    targetAmount: transfer ? (checked.targetAmount ?? checked.amount) : undefined,
    originalCurrencyCode: foreignCode || undefined,
  };
}
