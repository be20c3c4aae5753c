import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { useShowMoney } from '../../hooks/useShowMoney';
import { usesRates, type Totals } from '../../ledger/filter/totals';
import { t } from '../../services/texts';
import { RADIUS, SPACE } from '../../styles/tokens';

const FIGURES = ['spending', 'income', 'net'] as const;

/** The count and totals of everything that the filter matches. */
export function MatchSummary({ totals }: { totals: Totals }): ReactNode {
  const styles = useStyles();
  const showMoney = useShowMoney();
  return (
    <View style={styles.card}>
      <View style={styles.line}>
        <Words variant="labelStrong" aria-live="polite" testID="match-count">
          {t('operations.count', { count: totals.count })}
        </Words>
        {usesRates(totals) && (
          <Words variant="caption" tone="muted">
            {t('operations.atCurrentRates')}
          </Words>
        )}
      </View>
      <View style={styles.line}>
        {FIGURES.map((figure) => (
          <View key={figure} style={styles.figure}>
            <Words variant="caption" tone="muted">
              {t(`operations.${figure}`)}
            </Words>
            <Words
              variant="figure"
              tone={figure === 'income' && totals.income.minor.isPositive() ? 'income' : 'text'}
              testID={`match-${figure}`}
            >
              {showMoney(totals[figure], figure === 'net')}
            </Words>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.l,
    rowGap: SPACE.xs,
  },
  figure: { flexShrink: 1 },
}));
