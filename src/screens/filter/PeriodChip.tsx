import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { present } from '../../components/overlay/stack';
import { useToday } from '../../hooks/useToday';
import type { Period } from '../../ledger/filter/filter';
import { t } from '../../services/texts';
import { PeriodSheet } from './PeriodSheet';
import { periodText } from './periodText';

/** Names the filter's dates, and opens their sheet. */
export function PeriodChip({ period }: { period: Period }): ReactNode {
  const today = useToday();
  const chosen = Boolean(period.from || period.to);
  return (
    <Chip
      label={chosen ? periodText(period, today) : t('common.date')}
      chosen={chosen}
      onPress={() => void present((close) => <PeriodSheet close={close} />)}
      testID="filter-dates"
    />
  );
}
