import type { ReactNode } from 'react';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import type { Meter } from '../../ledger/records';
import { readingsOf } from '../../ledger/utilities/consumption';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { showQuantity } from './figures';
import { MeterHeading } from './MeterHeading';

export function LatestReading({ meter }: { meter: Meter }): ReactNode {
  const latest = useScreenLedger((ledger) => readingsOf(ledger, meter.id).at(-1));
  return (
    <MeterHeading
      meter={meter}
      detail={latest ? showDay(latest.date) : t('utilities.reading.none')}
      figure={latest && showQuantity(latest.value, meter.unit)}
      testID={`meter-latest-${meter.id}`}
    />
  );
}
