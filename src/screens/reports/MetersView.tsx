import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useColors } from '../../context/Palette';
import { isFiltering } from '../../ledger/filter/filter';
import { reportByMeter } from '../../ledger/reports/byMeter';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { showPeriod, showQuantity } from '../utilities/figures';
import { ChartCard } from './ChartCard';
import { FiguresCard } from './FiguresCard';
import { FigureTable } from './FigureTable';
import { meterChart, meterCsv, meterTable } from './meterPresentation';
import { NothingToReport } from './NothingToReport';
import type { ReportViewProps } from './reportView';
import { TableHeading } from './TableHeading';

/** Consumption, one meter at a time, since their units and sizes differ. */
export function MetersView({ ledger, scope }: ReportViewProps): ReactNode {
  const { filter } = scope;
  const { accent } = useColors();
  const [meterId, setMeterId] = useState<string>();
  const reports = useMemo(() => reportByMeter(ledger, filter), [ledger, filter]);
  const report = reports.find(({ meter }) => meter.id === meterId) ?? reports[0];
  const chart = useMemo(() => report && meterChart(report, accent), [report, accent]);
  if (!report || !chart)
    return <NothingToReport kind="meters" filter={filter} hasAny={reportByMeter(ledger, {}).length > 0} />;
  const { meter, total, backwards } = report;
  return (
    <>
      {isFiltering({ ...filter, from: undefined, to: undefined }) && (
        <Notice text={t('reports.meters.unfiltered')} testID="report-unfiltered" />
      )}
      <View role="radiogroup" aria-label={t('reports.meters.meter')} style={styles.meters}>
        {reports.map((each) => (
          <Chip
            key={each.meter.id}
            role="radio"
            label={t('reports.meters.named', { premises: each.premisesName, meter: each.meter.name })}
            chosen={each === report}
            onPress={() => setMeterId(each.meter.id)}
            testID={`report-meter-${each.meter.id}`}
          />
        ))}
      </View>
      <FiguresCard
        scope={scope}
        figures={[
          {
            id: 'used',
            icon: 'speedometer-outline',
            label: t('reports.meters.used'),
            text: showQuantity(total.used, meter.unit),
          },
          {
            id: 'per-day',
            icon: 'today-outline',
            label: t('reports.meters.perDay'),
            text: showQuantity(total.perDay, meter.unit),
          },
        ]}
        footnote={showPeriod(total.from, total.to)}
      />
      {backwards.length > 0 && (
        <Notice
          tone="warning"
          text={t('reports.meters.backwards', { days: backwards.map((day) => showDay(day)).join('; ') })}
        />
      )}
      <ChartCard
        title={t('reports.meters.title', { meter: meter.name, unit: t(`utilities.units.${meter.unit}`) })}
        data={chart}
      />
      <TableHeading kind="meters" csvRows={() => meterCsv(report)} />
      <FigureTable table={meterTable(report)} />
    </>
  );
}

const styles = StyleSheet.create({ meters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s } });
