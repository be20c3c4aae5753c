import { useMemo, type ReactNode } from 'react';
import type { ChartData } from '../../components/chart/series';
import { Spinner } from '../../components/Spinner';
import { useColors } from '../../context/Palette';
import { useShowMoney, type ShowMoney } from '../../hooks/useShowMoney';
import { reportByMonth, type MonthReport } from '../../ledger/reports/byMonth';
import { showMonth } from '../../services/locale';
import { t } from '../../services/texts';
import type { Colors } from '../../styles/colors';
import { ChartCard } from './ChartCard';
import { FigureTable } from './FigureTable';
import { NothingToReport } from './NothingToReport';
import {
  moneyCsv,
  moneySeries,
  moneyTable,
  withRateColumns,
  withUnit,
  type MoneyColumn,
  type MoneyGrid,
} from './presentation';
import { RateControls } from './RateControls';
import type { ReportViewProps } from './reportView';
import { RoundingNote } from './RoundingNote';
import { TableHeading } from './TableHeading';
import { TotalsCard } from './TotalsCard';

const FIGURES = ['spending', 'income', 'net'] as const;

function columnOf({ rows }: MonthReport, figure: (typeof FIGURES)[number]): MoneyColumn & { id: string } {
  return { id: figure, name: t(`operations.${figure}`), amounts: rows.map(({ totals }) => totals[figure]) };
}

function gridOf(report: MonthReport): MoneyGrid {
  return {
    stepHeading: t('reports.months.month'),
    steps: report.rows.map(({ month }) => month),
    showStep: (month) => showMonth(month, 'short'),
    code: report.totals.net.code,
    columns: FIGURES.map((figure) => columnOf(report, figure)),
  };
}

function chartOf(report: MonthReport, colors: Colors, showMoney: ShowMoney): ChartData {
  const { steps, showStep, code } = gridOf(report);
  const lines = [
    { ...columnOf(report, 'spending'), color: colors.accent },
    { ...columnOf(report, 'income'), color: colors.income },
  ];
  return { steps, showStep, fromZero: true, series: lines.map((line) => moneySeries(line, code, showMoney)) };
}

/** Income against expense by month. */
export function MonthsView({ ledger, scope }: ReportViewProps): ReactNode {
  const colors = useColors();
  const showMoney = useShowMoney();
  const report = useMemo(() => reportByMonth(ledger, scope), [ledger, scope]);
  const chart = useMemo(() => report && chartOf(report, colors, showMoney), [report, colors, showMoney]);
  if (!report || !chart) return <Spinner />;
  if (report.rows.length === 0)
    return <NothingToReport kind="months" filter={scope.filter} hasAny={ledger.operations.count > 0} />;
  const grid = gridOf(report);
  return (
    <>
      <TotalsCard scope={scope} totals={report.totals} />
      <RateControls report={report} />
      <ChartCard title={withUnit(t('reports.months.title'), grid.code)} data={chart} />
      <TableHeading kind="months" csvRows={() => withRateColumns(moneyCsv(grid), report, scope.basis)} />
      <FigureTable table={moneyTable(grid, showMoney)} />
      {report.converted && <RoundingNote />}
    </>
  );
}
