import { useMemo, type ReactNode } from 'react';
import { Group } from '../../components/Group';
import { Spinner } from '../../components/Spinner';
import { reportByCategory } from '../../ledger/reports/byCategory';
import { t } from '../../services/texts';
import { categoryCsv } from './categoryPresentation';
import { NothingToReport } from './NothingToReport';
import { withRateColumns } from './presentation';
import { RankedCategory } from './RankedCategory';
import { RateControls } from './RateControls';
import type { ReportViewProps } from './reportView';
import { RoundingNote } from './RoundingNote';
import { TableHeading } from './TableHeading';
import { TotalsCard } from './TotalsCard';

/** Expenses by category. The ranked bars are its chart and its table in one. */
export function CategoriesView({ ledger, scope }: ReportViewProps): ReactNode {
  const report = useMemo(() => reportByCategory(ledger, scope), [ledger, scope]);
  if (!report) return <Spinner />;
  const [largest] = report.rows;
  if (!largest) return <NothingToReport kind="categories" filter={scope.filter} hasAny={ledger.operations.count > 0} />;
  return (
    <>
      <TotalsCard scope={scope} totals={report.totals} />
      <RateControls report={report} />
      <TableHeading
        kind="categories"
        text={t('reports.categories.title')}
        csvRows={() => withRateColumns(categoryCsv(report), report, scope.basis)}
      />
      <Group>
        {report.rows.map((row) => (
          <RankedCategory key={row.id} row={row} fullShare={Number(largest.share)} />
        ))}
      </Group>
      {report.converted && <RoundingNote />}
    </>
  );
}
