// Checks a file's records against the tables read before them, and gives amounts their currency's decimals.
import type { CurrencyCode } from '../money/iso4217';
import type { AmountText } from '../money/money';
import { parseAmount } from '../money/parse';
import type { Account, Category, Movement } from '../records';
import { refuse } from '../refusal';

export function fileAmount(text: string, code: CurrencyCode): AmountText {
  return parseAmount(text, code, '.');
}

/** The record that `field` points to. */
export function linked<T>(records: ReadonlyMap<string, T>, id: string | undefined, field: string): T {
  return records.get(id ?? '') ?? refuse('restore.brokenLink', undefined, field);
}

/** The movement's amounts and links, as the ledger keeps them. */
export function linkMovement(
  movement: Movement,
  accounts: ReadonlyMap<string, Account>,
  categories: ReadonlyMap<string, Category>,
): Partial<Movement> {
  const account = linked(accounts, movement.accountId, 'accountId');
  const amount = fileAmount(movement.amount, account.currencyCode);
  const { categoryId, originalAmount, originalCurrencyCode } = movement;
  if (movement.type !== 'transfer') {
    if (movement.targetAccountId) refuse('restore.notATransfer', undefined, 'targetAccountId');
    if (!originalAmount !== !originalCurrencyCode) refuse('restore.badValue', undefined, 'originalAmount');
    return {
      amount,
      accountId: account.id,
      categoryId: categoryId && linked(categories, categoryId, 'categoryId').id,
      targetAmount: undefined,
      originalAmount: originalAmount && originalCurrencyCode && fileAmount(originalAmount, originalCurrencyCode),
    };
  }

  const target = linked(accounts, movement.targetAccountId, 'targetAccountId');
  if (target === account) refuse('problems.sameAccount', undefined, 'targetAccountId');
  const oneCurrency = target.currencyCode === account.currencyCode;
  const given = movement.targetAmount ?? (oneCurrency ? amount : refuse('restore.badValue', undefined, 'targetAmount'));
  const targetAmount = fileAmount(given, target.currencyCode);
  if (oneCurrency && targetAmount !== amount) refuse('restore.unequalTransfer', undefined, 'targetAmount');
  return { amount, targetAmount, categoryId: undefined, originalAmount: undefined, originalCurrencyCode: undefined };
}
