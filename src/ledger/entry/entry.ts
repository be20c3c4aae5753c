// A movement while it is being typed: which amounts it asks for, and how one field moves the others.
import { selectAccountsById, selectActiveAccounts } from '../accounts';
import { selectCategoryTree } from '../categoryTree';
import { convert, selectRateBook } from '../conversion';
import type { Ledger } from '../ledger';
import type { CurrencyCode } from '../money/iso4217';
import { amountText, moneyOf, type Money } from '../money/money';
import { asTyped, type DecimalMark } from '../money/parse';
import { calculateAmount } from '../money/sum';
import { movementInput, type MovementInput } from '../movement';
import type { Movement, Operation, OperationType } from '../records';
import { attempt } from '../refusal';
import { rankCategories } from './habits';

export interface Entry extends MovementInput {
  /** The user has set the second amount of an exchange, so it no longer follows the first by rate. */
  readonly typedOver: boolean;
  /** The amount came from an earlier record, so it means nothing in another currency. */
  readonly inherited: boolean;
  /** The amounts were brought from elsewhere, so a new first amount makes the second follow by rate again. */
  readonly carried: boolean;
  /** Its income is a refund, in an expense category. */
  readonly refund: boolean;
  /** A transfer's fee as typed; null where there is none. */
  readonly fee: string | null;
}

export type AmountField = 'amount' | 'targetAmount' | 'originalAmount' | 'fee';

export interface AskedAmount {
  readonly field: AmountField;
  readonly code: CurrencyCode;
  readonly text: string;
  /** Undefined while the text is no amount. */
  readonly money: Money | undefined;
  /** Worked out by rate rather than typed. */
  readonly estimated: boolean;
}

export function entryOf(movement: Partial<Movement>, mark: DecimalMark): Entry {
  const inherited = movement.amount !== undefined;
  return {
    ...movementInput(movement, mark),
    typedOver: inherited,
    inherited,
    carried: false,
    refund: false,
    fee: null,
  };
}

/** A saved operation or template, opened again. */
export function savedEntry(movement: Movement, ledger: Ledger, mark: DecimalMark): Entry {
  const category = selectCategoryTree(ledger).resolve(movement.categoryId);
  const refund = movement.type === 'income' && category?.kind === 'expense';
  return { ...entryOf({ ...movement, categoryId: category?.id }, mark), refund };
}

function codeOf(ledger: Ledger, accountId: string): CurrencyCode | undefined {
  return selectAccountsById(ledger).get(accountId)?.currencyCode;
}

/** The amounts that the entry needs, the one to type first at the start. */
export function askedAmounts(
  entry: Entry & { date?: string },
  ledger: Ledger,
  mark: DecimalMark,
): [AskedAmount, ...AskedAmount[]] {
  const book = selectRateBook(ledger);
  const typed = (field: AmountField, code: CurrencyCode): AskedAmount => {
    const text = entry[field] ?? '';
    return {
      field,
      code,
      text,
      money: attempt(() => moneyOf(calculateAmount(text, code, mark), code)),
      estimated: false,
    };
  };
  const exchange = (first: AskedAmount, field: AmountField, code: CurrencyCode): [AskedAmount, AskedAmount] => {
    if (entry.typedOver) return [first, typed(field, code)];
    const worth = first.money && convert(book, [{ ...first.money, day: entry.date }], code);
    const money = worth?.missing.length === 0 ? worth.total : undefined;
    return [first, { field, code, text: money ? asTyped(amountText(money), mark) : '', money, estimated: !!money }];
  };

  const code = codeOf(ledger, entry.accountId) ?? book.referenceCode;
  if (entry.type !== 'transfer') {
    const foreign = entry.originalCurrencyCode || code;
    return foreign === code ? [typed('amount', code)] : exchange(typed('originalAmount', foreign), 'amount', code);
  }
  const targetCode = codeOf(ledger, entry.targetAccountId) ?? code;
  const fee = entry.fee === null ? [] : [typed('fee', code)];
  const sent = typed('amount', code);
  return targetCode === code ? [sent, ...fee] : [...exchange(sent, 'targetAmount', targetCode), ...fee];
}

/** The entry with its amounts as they show, estimates included. */
export function asShown<T extends Entry>(entry: T, ledger: Ledger, mark: DecimalMark): T {
  return { ...entry, ...Object.fromEntries(askedAmounts(entry, ledger, mark).map(({ field, text }) => [field, text])) };
}

/** `first` is the field of the first asked amount. */
export function typeAmount(entry: Entry, field: AmountField, text: string, first: AmountField): Partial<Entry> {
  if (field === 'fee') return { fee: text };
  if (field !== first) return { [field]: text, typedOver: true, carried: false };
  return { [field]: text, typedOver: entry.typedOver && !entry.carried, carried: false, inherited: false };
}

export function swapSides(entry: Entry, ledger: Ledger, mark: DecimalMark): Partial<Entry> {
  const accounts = { accountId: entry.targetAccountId, targetAccountId: entry.accountId };
  const [sent, received] = askedAmounts(entry, ledger, mark);
  if (received?.field !== 'targetAmount') return accounts;
  return {
    ...accounts,
    amount: received.text,
    targetAmount: sent.text,
    typedOver: sent.text !== '',
    carried: true,
    fee: entry.fee && '',
  };
}

export function chooseAccount(entry: Entry, accountId: string, ledger: Ledger): Partial<Entry> {
  const code = codeOf(ledger, accountId);
  if (code === codeOf(ledger, entry.accountId)) return { accountId };
  const moved = { accountId, typedOver: false, fee: entry.fee && '' };
  if (code === entry.originalCurrencyCode)
    return { ...moved, amount: entry.originalAmount, originalAmount: '', originalCurrencyCode: '' };
  return entry.inherited ? { ...moved, amount: '', inherited: false } : moved;
}

export function chooseTarget(entry: Entry, targetAccountId: string, ledger: Ledger): Partial<Entry> {
  const sameCurrency = codeOf(ledger, targetAccountId) === codeOf(ledger, entry.targetAccountId);
  return sameCurrency ? { targetAccountId } : { targetAccountId, targetAmount: '', typedOver: false };
}

/** The currency of the price. What was typed becomes the price; what a saved operation cost stays its cost. */
export function choosePriceCurrency(entry: Entry, code: CurrencyCode, ledger: Ledger): Partial<Entry> {
  const own = code === codeOf(ledger, entry.accountId);
  const originalCurrencyCode = own ? '' : code;
  if (originalCurrencyCode === entry.originalCurrencyCode) return {};
  if (entry.inherited) return { originalCurrencyCode, originalAmount: '', typedOver: true };
  const price = entry.originalCurrencyCode ? entry.originalAmount : entry.amount;
  return { originalCurrencyCode, originalAmount: own ? '' : price, amount: own ? price : '', typedOver: false };
}

/** Another type, with a category or target account that fits it. */
export function chooseType(
  entry: Entry,
  type: OperationType,
  ledger: Ledger,
  recent: readonly Operation[],
): Partial<Entry> {
  if (type !== 'transfer') {
    const fitting = rankCategories(ledger, recent, entry.refund ? 'expense' : type).map(({ id }) => id);
    return { type, categoryId: fitting.includes(entry.categoryId) ? entry.categoryId : (fitting[0] ?? '') };
  }
  const others = selectActiveAccounts(ledger).flatMap(({ id }) => (id === entry.accountId ? [] : id));
  const usual = recent.find(
    ({ accountId, targetAccountId = '' }) => accountId === entry.accountId && others.includes(targetAccountId),
  );
  const target = others.includes(entry.targetAccountId)
    ? entry.targetAccountId
    : (usual?.targetAccountId ?? others[0] ?? '');
  return { type, originalCurrencyCode: '', originalAmount: '', ...chooseTarget(entry, target, ledger) };
}

/** Takes an earlier operation's note, category and account, and its amounts where none is typed yet. */
export function followEarlier(entry: Entry, earlier: Operation, ledger: Ledger, mark: DecimalMark): Partial<Entry> {
  const like = savedEntry(earlier, ledger, mark);
  const { note, categoryId, refund, accountId, targetAccountId } = like;
  const sides = earlier.type === 'transfer' ? (['accountId', 'targetAccountId'] as const) : (['accountId'] as const);
  const active = sides.every((side) => selectActiveAccounts(ledger).some(({ id }) => id === like[side]));
  if (active && entry.amount + entry.originalAmount === '') return { ...like, carried: true };
  // A typed amount never changes its currency unasked.
  const fits = active && sides.every((side) => codeOf(ledger, like[side]) === codeOf(ledger, entry[side]));
  return { note, categoryId, refund, ...(fits && { accountId, targetAccountId }) };
}
