import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { present } from '../../components/overlay/stack';
import { useToday } from '../../hooks/useToday';
import type { Day } from '../../ledger/days';
import type { Period } from '../../ledger/filter/filter';
import { presetOf } from '../../ledger/filter/periods';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { PeriodSheet } from './PeriodSheet';

function periodText(period: Period, today: Day): string {
  const preset = presetOf(period, today);
  if (preset) return t(preset === 'always' ? 'common.date' : `operations.filter.presets.${preset}`);
  const [from = '', to = ''] = [period.from, period.to].map((day) => day && showDay(day));
  if (from === to) return from;
  return t(`operations.filter.${from && to ? 'between' : from ? 'since' : 'until'}`, { from, to });
}

/** Names the filter's dates, and opens their sheet. */
export function PeriodChip({ period }: { period: Period }): ReactNode {
  return (
    <Chip
      label={periodText(period, useToday())}
      chosen={Boolean(period.from || period.to)}
      onPress={() => void present((close) => <PeriodSheet close={close} />)}
      testID="filter-dates"
    />
  );
}
