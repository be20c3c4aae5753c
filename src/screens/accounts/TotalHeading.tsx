import type { ReactNode } from 'react';
import { Words } from '../../components/Words';
import { useLedger } from '../../hooks/useLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectTotal } from '../../ledger/balances';
import { t } from '../../services/texts';

/** The total of all accounts, in a screen's top bar. */
export function TotalHeading({ testID }: { testID?: string }): ReactNode {
  const { total } = useLedger(selectTotal);
  const showMoney = useShowMoney();
  return (
    <>
      <Words variant="caption" tone="muted">
        {t('accounts.total')}
      </Words>
      <Words variant="figureTotal" role="heading" testID={testID}>
        {showMoney(total)}
      </Words>
    </>
  );
}
