// The lines beneath an account's balance: its worth in the reference currency, and today's balance.
import { useLedger } from '../../hooks/useLedger';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { useToday } from '../../hooks/useToday';
import { selectInterimBalances } from '../../ledger/balanceHistory';
import type { AccountBalance } from '../../ledger/balances';
import { convert, selectRateBook } from '../../ledger/conversion';
import { t } from '../../services/texts';

export interface BalanceNotes {
  /** Only for an account in another currency than the reference. */
  worth?: string;
  /** Only for an account with future-dated operations. */
  today?: string;
}

export function useBalanceNotes(): (of: AccountBalance) => BalanceNotes {
  const showMoney = useShowMoney();
  const book = useLedger(selectRateBook);
  const day = useToday();
  const interim = useScreenLedger((ledger) => selectInterimBalances(ledger, day));
  return ({ account, balance }) => {
    const balanceToday = interim?.get(account.id);
    const today = balanceToday && t('accounts.today', { amount: showMoney(balanceToday) });
    if (balance.code === book.referenceCode) return { today };
    const { total, missing } = convert(book, [balance]);
    return { today, worth: missing.length > 0 ? t('accounts.noRate') : `≈\u00a0${showMoney(total)}` };
  };
}
