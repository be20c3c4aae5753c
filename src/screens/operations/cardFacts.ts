// What an operation's card says, in words.
import { createSelector } from 'reselect';
import { iconOr, type IconName } from '../../components/Icon';
import { selectShowMoney } from '../../hooks/useShowMoney';
import { selectAccountsById } from '../../ledger/accounts';
import { effectOn } from '../../ledger/balances';
import { selectCategoryTree } from '../../ledger/categoryTree';
import { natureOf, type Nature } from '../../ledger/filter/countsAs';
import type { Ledger } from '../../ledger/ledger';
import { moneyOf } from '../../ledger/money/money';
import type { Account, Category, Operation } from '../../ledger/records';
import { t } from '../../services/texts';
import type { Tone } from '../../styles/colors';

interface Identity {
  readonly title: string;
  readonly icon: IconName;
  readonly color: string;
}

export interface CardFacts extends Identity {
  readonly amount: string;
  readonly tone: Tone;
  readonly note: string;
  /** The account, or both of a transfer. */
  readonly place: string;
  readonly marks: readonly { readonly icon: IconName; readonly label: string }[];
  /** What arrived in another currency, or what a foreign purchase cost in its own. */
  readonly otherAmount?: string;
}

const TONES = {
  expense: 'text',
  income: 'income',
  refund: 'income',
  transfer: 'transfer',
  adjustment: 'muted',
} as const;
const MARK_ICONS = { refund: 'arrow-undo', template: 'repeat', bill: 'flash' } as const;

function identityOf(nature: Nature, { color }: Account, category: Category | undefined): Identity {
  if (nature === 'transfer') return { title: t('common.types.transfer'), icon: 'swap-horizontal', color };
  if (nature === 'adjustment') return { title: t('operations.card.adjustment'), icon: 'options', color };
  if (!category) return { title: t('common.uncategorised'), icon: 'help', color };
  return { title: category.name, icon: iconOr(category.icon, 'pricetag'), color: category.color };
}

export const selectCardFacts = createSelector(
  [selectAccountsById, (ledger: Ledger) => selectCategoryTree(ledger), (ledger: Ledger) => selectShowMoney(ledger)],
  (accounts, tree, showMoney) =>
    (operation: Operation): CardFacts => {
      const { targetAmount, originalAmount, originalCurrencyCode, templateId, utilityBillId } = operation;
      const account = accounts.get(operation.accountId);
      if (!account) throw new Error('An operation names an account that the ledger does not hold');
      const code = account.currencyCode;
      const target = accounts.get(operation.targetAccountId ?? '');
      const nature = natureOf(operation, tree);
      const arrived =
        target && targetAmount && target.currencyCode !== code && moneyOf(targetAmount, target.currencyCode);
      const original = originalAmount && originalCurrencyCode && moneyOf(originalAmount, originalCurrencyCode);
      const marks = [nature === 'refund' && 'refund', !!templateId && 'template', !!utilityBillId && 'bill'] as const;
      return {
        ...identityOf(nature, account, tree.resolve(operation.categoryId)),
        amount: target
          ? showMoney(moneyOf(operation.amount, code))
          : showMoney({ minor: effectOn(account.id, operation), code }, true),
        tone: TONES[nature],
        note: operation.note,
        place: target ? t('operations.card.route', { from: account.name, to: target.name }) : account.name,
        marks: marks.flatMap((mark) => (mark ? { icon: MARK_ICONS[mark], label: t(`operations.card.${mark}`) } : [])),
        otherAmount: arrived ? `→ ${showMoney(arrived)}` : original ? showMoney(original) : undefined,
      };
    },
);

/** The card's texts in their order, for a screen reader. */
export function spokenFacts({ title, amount, note, place, marks, otherAmount }: CardFacts): (string | undefined)[] {
  return [title, amount, note, place, ...marks.map(({ label }) => label), otherAmount];
}
