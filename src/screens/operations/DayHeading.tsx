import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { lruMemoize } from 'reselect';
import { Icon } from '../../components/Icon';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { useToday } from '../../hooks/useToday';
import { shiftDay, type Day } from '../../ledger/days';
import type { OperationFilter } from '../../ledger/filter/filter';
import { selectTotals, usesRates } from '../../ledger/filter/totals';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { openRateForm } from '../currencies/RateForm';
import { ListHeading } from './ListHeading';

const dayBefore = lruMemoize((day: Day) => shiftDay(day, -1));

function dayText(day: Day, today: Day): string {
  if (day === today) return t('common.today');
  if (day === dayBefore(today)) return t('common.yesterday');
  return showDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'full');
}

/** A day, with the income less the spending of its matching operations. */
export const DayHeading = memo(function DayHeading({ day, filter }: { day: Day; filter: OperationFilter }): ReactNode {
  const totals = useScreenLedger((ledger) => selectTotals(ledger, filter, day));
  const showMoney = useShowMoney();
  const missing = totals?.missing ?? [];
  const [firstMissing] = missing;
  const without = firstMissing && t('operations.without', { codes: missing.join(', ') });
  return (
    <ListHeading text={dayText(day, useToday())} testID={`day-${day}`}>
      {firstMissing !== undefined && (
        <Touch
          label={[without, t('operations.enterRate')]}
          onPress={() => openRateForm(firstMissing)}
          style={styles.warning}
        >
          <Icon name="warning" size={14} tone="warning" />
          <Words variant="caption" tone="warning" style={styles.link}>
            {without}
          </Words>
        </Touch>
      )}
      {totals && totals.included.length > 0 && (
        <Words variant="figureSmall" tone="muted" testID={`day-total-${day}`} style={styles.total}>
          {usesRates(totals) && '≈\u00a0'}
          {showMoney(totals.net, true)}
        </Words>
      )}
    </ListHeading>
  );
});

const styles = StyleSheet.create({
  warning: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  link: { flexShrink: 1, textDecorationLine: 'underline' },
  total: { flexShrink: 1, marginStart: 'auto' },
});
