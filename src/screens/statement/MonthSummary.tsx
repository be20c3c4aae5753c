import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Spinner } from '../../components/Spinner';
import { Words } from '../../components/Words';
import { useShowMoney } from '../../hooks/useShowMoney';
import { MONTH_FIGURES, type StatementMonth } from '../../ledger/statement';
import { showMonth } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { CaptionedFigure } from '../accounts/CaptionedFigure';

/** Past this many characters the four figures no longer fit across a small phone, and stand two by two. */
const ROW_LENGTH = 31;

export function MonthSummary({ month, figures }: StatementMonth): ReactNode {
  const showMoney = useShowMoney();
  const { fontScale } = useWindowDimensions();
  const crowded =
    figures &&
    MONTH_FIGURES.map((name) => showMoney(figures[name], name === 'inflow')).join('').length * fontScale > ROW_LENGTH;
  return (
    <View style={styles.summary}>
      <Words variant="heading" role="heading">
        {showMonth(month)}
      </Words>
      {figures ? (
        <View style={styles.figures}>
          {MONTH_FIGURES.map((name) => (
            <CaptionedFigure
              key={name}
              caption={t(`accounts.statement.${name}`)}
              figure={showMoney(figures[name], name === 'inflow')}
              tone={name === 'inflow' && figures.inflow.minor.isPositive() ? 'income' : 'text'}
              style={crowded && styles.half}
              testID={`month-${month}-${name}`}
            />
          ))}
        </View>
      ) : (
        <Spinner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.xs, paddingHorizontal: SPACE.xl, paddingTop: SPACE.xxl, paddingBottom: SPACE.xs },
  half: { minWidth: '48%' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
    rowGap: SPACE.xs,
  },
});
