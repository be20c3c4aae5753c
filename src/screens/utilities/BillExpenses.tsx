import type { ReactNode } from 'react';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectAccountsById } from '../../ledger/accounts';
import { moneyOf } from '../../ledger/money/money';
import { expensesOf } from '../../ledger/utilities/bills';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { openEditor } from '../editor/openEditor';

/** What a bill posted, as it stands now. Each opens in the editor. */
export function BillExpenses({ billId }: { billId: string }): ReactNode {
  const ledger = useScreenLedger((whole) => whole);
  const showMoney = useShowMoney();
  if (!ledger.operations.complete) return <Spinner />;
  const expenses = expensesOf(ledger, billId);
  if (expenses.length === 0) return <Notice text={t('utilities.bill.noExpenses')} />;
  return (
    <Group heading={t('utilities.bill.expenses')}>
      {expenses.map((operation) => {
        const account = selectAccountsById(ledger).get(operation.accountId);
        return (
          account && (
            <Row
              key={operation.id}
              label={`${showMoney(moneyOf(operation.amount, account.currencyCode))} · ${account.name}`}
              detail={[showDay(operation.date), operation.note].filter(Boolean).join(' · ')}
              onPress={() => openEditor({ action: 'edit', operation })}
              testID="bill-expense"
            />
          )
        );
      })}
    </Group>
  );
}
