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

interface Props {
  /** For a screen whose notice of missing rates scrolls out of view. */
  namesMissing?: boolean;
  testID?: string;
}

/** The total of all accounts, in a screen's top bar. */
export function TotalHeading({ namesMissing, testID }: Props): ReactNode {
  const { total, missing } = useLedger(selectTotal);
  const showMoney = useShowMoney();
  return (
    <>
      <Words variant="caption" tone="muted">
        {t('accounts.total')}
      </Words>
      <FittedFigure beside={BESIDE} variant="figureTotal" role="heading" testID={testID}>
        {showMoney(total)}
      </FittedFigure>
      {namesMissing && missing.length > 0 && (
        <Words variant="caption" tone="warning">
          {t('operations.without', { codes: missing.join(', ') })}
        </Words>
      )}
    </>
  );
}
