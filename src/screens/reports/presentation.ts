// What a report becomes: a chart, a table, and the same table as a file.
import type { ChartData, Series } from '../../components/chart/series';
import type { ShowMoney } from '../../hooks/useShowMoney';
import type { CsvRow } from '../../ledger/csv/write';
import type { RateBasis } from '../../ledger/filter/sums';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { amountText, moneyOf, type Money } from '../../ledger/money/money';
import type { RateUse } from '../../ledger/reports/scope';
import { t } from '../../services/texts';

export interface TableLine {
  readonly label: string;
  readonly figures: readonly string[];
}

export interface Table {
  readonly headings: TableLine;
  readonly length: number;
  /** From the oldest. Only the rows that are shown are put into words. */
  readonly rowAt: (at: number) => TableLine & { readonly id: string };
}

export interface MoneyColumn {
  readonly name: string;
  /** One for each step. */
  readonly amounts: readonly Money[];
}

/** Amounts in one currency over days or months. */
export interface MoneyGrid extends Pick<ChartData, 'steps' | 'showStep'> {
  readonly stepHeading: string;
  readonly code: CurrencyCode;
  readonly columns: readonly MoneyColumn[];
}

export function withUnit(heading: string, unit: string): string {
  return t('reports.withUnit', { heading, unit });
}

export function moneySeries(
  { id, name, color, amounts }: MoneyColumn & Pick<Series, 'id' | 'color'>,
  code: CurrencyCode,
  showMoney: ShowMoney,
): Series {
  return { id, name, color, values: amounts.map(amountText), showValue: (value) => showMoney(moneyOf(value, code)) };
}

function amountsAt({ columns }: MoneyGrid, at: number): Money[] {
  return columns.map(({ amounts }) => amounts[at] as Money);
}

export function moneyTable(grid: MoneyGrid, showMoney: ShowMoney): Table {
  return {
    headings: { label: grid.stepHeading, figures: grid.columns.map(({ name }) => name) },
    length: grid.steps.length,
    rowAt: (at) => {
      const id = grid.steps[at] as string;
      return { id, label: grid.showStep(id), figures: amountsAt(grid, at).map((amount) => showMoney(amount)) };
    },
  };
}

export function moneyCsv(grid: MoneyGrid): CsvRow[] {
  return [
    [grid.stepHeading, ...grid.columns.map(({ name }) => withUnit(name, grid.code))],
    ...grid.steps.map((step, at) => [step, ...amountsAt(grid, at).map(amountText)]),
  ];
}

/** A file is read far from the screen's warning, so it says itself which rates it used and what it left out. */
export function withRateColumns(rows: readonly CsvRow[], { converted, missing }: RateUse, basis: RateBasis): CsvRow[] {
  const notes: (readonly [heading: string, text: string])[] = [];
  if (converted) notes.push([t('reports.rates.title'), t(`reports.rates.${basis}`)]);
  if (missing.length > 0) notes.push([t('reports.leftOut'), missing.join(' ')]);
  return rows.map((row, at) => [...row, ...notes.map(([heading, text]) => (at === 0 ? heading : text))]);
}
