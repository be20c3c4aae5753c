// The names of the category report's rows, and the report as a file.
import type { CsvRow } from '../../ledger/csv/write';
import { amountText } from '../../ledger/money/money';
import type { CategoryReport, Spending } from '../../ledger/reports/byCategory';
import { t } from '../../services/texts';
import { withUnit } from './presentation';

export function spendingName({ id, category }: Spending, parent?: Spending): string {
  const name = category?.name ?? t('common.uncategorised');
  return parent?.id === id ? t('reports.categories.itself', { name }) : name;
}

/** A parent's parts have a column of their own, so that adding up a column counts nothing twice. */
export function categoryCsv({ rows, totals: { spending } }: CategoryReport): CsvRow[] {
  return [
    [
      t('common.category'),
      withUnit(t('operations.spending'), spending.code),
      t('reports.categories.share'),
      t('reports.categories.subcategory'),
      withUnit(t('reports.categories.ofWhich'), spending.code),
    ],
    ...rows.flatMap((row) => [
      [spendingName(row), amountText(row.total), row.share ?? '', '', ''],
      ...row.parts.map((part) => [spendingName(row), '', '', spendingName(part, row), amountText(part.total)]),
    ]),
  ];
}
