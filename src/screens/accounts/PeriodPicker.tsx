import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import type { FieldBinding } from '../../hooks/useForm';
import { TREND_PERIODS, type TrendPeriod } from '../../ledger/totalTrend';
import { t } from '../../services/texts';
import { RADIUS, SPACE } from '../../styles/tokens';

export function PeriodPicker({ value, onChange }: FieldBinding<TrendPeriod>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('accounts.trend.period')} style={styles.row}>
      {TREND_PERIODS.map((period) => (
        <Touch
          key={period}
          role="radio"
          label={[t(`accounts.trend.short.${period}`), t(`accounts.trend.long.${period}`)]}
          aria-checked={period === value}
          onPress={() => onChange(period)}
          testID={`trend-period-${period}`}
          style={[styles.circle, period === value && styles.chosen]}
        >
          <Words variant="labelStrong" tone={period === value ? 'onFill' : 'muted'}>
            {t(`accounts.trend.short.${period}`)}
          </Words>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', padding: SPACE.s },
  circle: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.s, borderRadius: RADIUS.round },
  chosen: { backgroundColor: colors.accent },
}));
