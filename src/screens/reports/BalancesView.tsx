import { useMemo, type ReactNode } from 'react';
import type { ChartData } from '../../components/chart/series';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { useShowMoney, type ShowMoney } from '../../hooks/useShowMoney';
import { reportByAccount, type AccountReport } from '../../ledger/reports/byAccount';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { ChartCard } from './ChartCard';
import { FiguresCard } from './FiguresCard';
import { FigureTable } from './FigureTable';
import { NothingToReport } from './NothingToReport';
import { moneyCsv, moneySeries, moneyTable, withRateColumns, withUnit, type MoneyGrid } from './presentation';
import { RateControls } from './RateControls';
import type { ReportViewProps } from './reportView';
import { RoundingNote } from './RoundingNote';
import { TableHeading } from './TableHeading';

function gridOf({ days, lines, totals, change }: AccountReport): MoneyGrid {
  const columns = lines.map(({ account, balances }) => ({ name: account.name, amounts: balances }));
  if (lines.length > 1) columns.push({ name: t('reports.balances.total'), amounts: totals });
  return { stepHeading: t('common.date'), steps: days, showStep: showDay, code: change.code, columns };
}

function chartOf({ days, lines, change }: AccountReport, showMoney: ShowMoney): ChartData {
  const series = lines.map(({ account, balances }) =>
    moneySeries({ ...account, amounts: balances }, change.code, showMoney),
  );
  return { steps: days, showStep: showDay, spacedByDate: true, series };
}

/** Once converted, namesakes in two currencies can be told apart only by naming the currency. */
function withDistinctNames(report: AccountReport): AccountReport {
  const lines = report.lines.map(({ account, balances }) => {
    const shared = report.lines.some((other) => other.account !== account && other.account.name === account.name);
    return { account: shared ? { ...account, name: `${account.name} · ${account.currencyCode}` } : account, balances };
  });
  return { ...report, lines };
}

/** Balance over time per account. */
export function BalancesView({ ledger, scope }: ReportViewProps): ReactNode {
  const { filter } = scope;
  const showMoney = useShowMoney();
  const report = useMemo(() => {
    const found = reportByAccount(ledger, scope);
    return found && withDistinctNames(found);
  }, [ledger, scope]);
  const chart = useMemo(() => report && chartOf(report, showMoney), [report, showMoney]);
  if (!report || !chart) return <Spinner />;
  if (report.lines.length === 0 && report.missing.length > 0) return <RateControls report={report} />;
  if (report.lines.length === 0)
    return <NothingToReport kind="balances" filter={filter} hasAny={ledger.accounts.length > 0} />;
  const { start, end } = report;
  const grid = gridOf(report);
  return (
    <>
      {(filter.categoryIds.length > 0 || filter.search.trim() !== '') && (
        <Notice text={t('reports.balances.unfiltered')} testID="report-unfiltered" />
      )}
      <FiguresCard
        scope={scope}
        figures={[
          { id: 'start', icon: 'flag-outline', label: showDay(start.day), text: showMoney(start.total) },
          { id: 'end', icon: 'wallet-outline', label: showDay(end.day), text: showMoney(end.total) },
        ]}
        footnote={t('reports.balances.change', { amount: showMoney(report.change, true) })}
      />
      <RateControls report={report} />
      <ChartCard title={withUnit(t('reports.balances.title'), grid.code)} data={chart} />
      <TableHeading kind="balances" csvRows={() => withRateColumns(moneyCsv(grid), report, scope.basis)} />
      <FigureTable table={moneyTable(grid, showMoney)} />
      {report.converted && <RoundingNote />}
    </>
  );
}
