// What the widget says. Balances come from the stored sums, so no page of operations has to load for it.
import { selectShowMoney } from '../hooks/useShowMoney';
import { selectBalances } from '../ledger/balances';
import { isProtected, type LockRecord } from '../services/lock/record';
import { t } from '../services/texts';
import type { LedgerState } from '../storage/ledgerStore';

export interface WidgetLine {
  readonly name: string;
  readonly color: string;
  /** Absent while amounts are hidden. */
  readonly amount?: string;
}

export type WidgetContent = { readonly message: string } | { readonly lines: readonly WidgetLine[] };

export function widgetContent(
  { status, ledger }: LedgerState,
  accountIds: readonly string[],
  lock: LockRecord | undefined,
): WidgetContent {
  if (status !== 'ready') return { message: t(status === 'opening' ? 'common.loading' : `widget.${status}`) };
  const hidden = isProtected(lock) && !lock?.widgetAmounts;
  const lines = selectBalances(ledger)
    .filter(({ account }) => !account.archived && accountIds.includes(account.id))
    .map(({ account: { name, color }, balance }) => ({
      name,
      color,
      amount: hidden ? undefined : selectShowMoney(ledger)(balance),
    }));
  return lines.length > 0 ? { lines } : { message: t('widget.noAccounts') };
}
