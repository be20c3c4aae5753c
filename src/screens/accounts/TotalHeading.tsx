import type { ReactNode } from 'react';
import { Words } from '../../components/Words';
import { useLedger } from '../../hooks/useLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectTotal } from '../../ledger/balances';
import { t } from '../../services/texts';
import { SIZE, SPACE } from '../../styles/tokens';
import { FittedFigure } from './FittedFigure';

/** The gutters and two buttons. */
const BESIDE = 2 * (SPACE.l + SIZE.touch);

/** The total of all accounts, in a screen's top bar. */
export function TotalHeading({ testID }: { testID?: string }): ReactNode {
  const { total } = useLedger(selectTotal);
  const showMoney = useShowMoney();
  return (
    <>
      <Words variant="caption" tone="muted">
        {t('accounts.total')}
      </Words>
      <FittedFigure beside={BESIDE} variant="figureTotal" role="heading" testID={testID}>
        {showMoney(total)}
      </FittedFigure>
    </>
  );
}
