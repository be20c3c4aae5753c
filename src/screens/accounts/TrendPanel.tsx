import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from '../../components/chart/LineChart';
import type { ChartData } from '../../components/chart/series';
import { Spinner } from '../../components/Spinner';
import { Words } from '../../components/Words';
import { useColors } from '../../context/Palette';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { useShowMoney, type ShowMoney } from '../../hooks/useShowMoney';
import { useToday } from '../../hooks/useToday';
import { selectHoldings, selectTotal } from '../../ledger/balances';
import { amountText, moneyOf } from '../../ledger/money/money';
import { totalTrend, type Trend, type TrendPeriod } from '../../ledger/totalTrend';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { MissingRates } from '../currencies/MissingRates';
import { HeaderPanel } from './HeaderPanel';
import { PeriodPicker } from './PeriodPicker';

const CHART_SHARE_OF_WINDOW = 0.17;

function chartOf({ points, change: { code } }: Trend, color: string, showMoney: ShowMoney): ChartData {
  const values = points.map(({ total }) => amountText(total));
  const showValue = (value: string): string => showMoney(moneyOf(value, code));
  return {
    steps: points.map(({ day }) => day),
    showStep: showDay,
    series: [{ id: 'total', name: t('accounts.total'), color, values, showValue }],
  };
}

/** The chart of the total, which continues the top bar. */
export function TrendPanel(): ReactNode {
  const { accent } = useColors();
  const showMoney = useShowMoney();
  const today = useToday();
  const height = Math.round(useWindowDimensions().height * CHART_SHARE_OF_WINDOW);
  const [period, setPeriod] = useState<TrendPeriod>('month');
  const ledger = useScreenLedger((whole) => whole);
  const trend = useMemo(() => totalTrend(ledger, period, today), [ledger, period, today]);
  const data = useMemo(() => trend && chartOf(trend, accent, showMoney), [trend, accent, showMoney]);
  // The tab names what today's figures leave out, but an account may have held money only earlier.
  const missingEarlier = trend?.missing.filter((code) => !selectHoldings(ledger).missing.includes(code)) ?? [];
  const periodName = t(`accounts.trend.long.${period}`);
  return (
    <HeaderPanel>
      <View style={styles.captions}>
        <Words variant="label" tone={trend?.change.minor.isPositive() ? 'income' : 'muted'} testID="trend-change">
          {trend
            ? t('accounts.trend.change', { period: periodName, amount: showMoney(trend.change, true) })
            : periodName}
        </Words>
        {trend?.last.total.minor.notEquals(selectTotal(ledger).total.minor) && (
          <Words variant="label" tone="muted" testID="total-today">
            {t('accounts.today', { amount: showMoney(trend.last.total) })}
          </Words>
        )}
      </View>
      {data ? (
        <LineChart data={data} height={height} testID="trend" />
      ) : (
        <View style={[styles.waiting, { height }]}>
          <Spinner />
        </View>
      )}
      {missingEarlier.length > 0 && (
        <View style={styles.missing}>
          <MissingRates codes={missingEarlier} testID="trend-missing-rates" />
        </View>
      )}
      <PeriodPicker value={period} onChange={setPeriod} />
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
    paddingHorizontal: SPACE.l,
  },
  waiting: { justifyContent: 'center' },
  missing: { paddingHorizontal: SPACE.l },
});
