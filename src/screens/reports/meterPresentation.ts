// One meter's consumption as a chart, a table and a file.
import type { ChartData } from '../../components/chart/series';
import type { CsvRow } from '../../ledger/csv/write';
import type { Meter } from '../../ledger/records';
import type { MeterReport, Usage } from '../../ledger/reports/byMeter';
import { showDay, showNumber } from '../../services/locale';
import { t } from '../../services/texts';
import { showPeriod, showQuantity } from '../utilities/figures';
import { withUnit, type Table } from './presentation';

function headingsOf({ unit }: Meter): string[] {
  return [t('reports.meters.used'), t('reports.meters.perDay')].map((heading) =>
    withUnit(heading, t(`utilities.units.${unit}`)),
  );
}

export function meterChart({ meter, rows }: MeterReport, color: string): ChartData {
  const values = rows.map(({ used }) => used);
  return {
    steps: rows.map(({ to }) => to),
    showStep: showDay,
    spacedByDate: true,
    fromZero: true,
    series: [{ id: meter.id, name: meter.name, color, values, showValue: (value) => showQuantity(value, meter.unit) }],
  };
}

export function meterTable({ meter, rows }: MeterReport): Table {
  return {
    headings: { label: t('reports.meters.period'), figures: headingsOf(meter) },
    length: rows.length,
    rowAt: (at) => {
      const row = rows[at] as Usage;
      return {
        id: row.to,
        label: showPeriod(row.from, row.to),
        figures: [showNumber(row.used), showNumber(row.perDay)],
      };
    },
  };
}

export function meterCsv({ meter, premisesName, rows }: MeterReport): CsvRow[] {
  const names = [t('reports.meters.premises'), t('reports.meters.meter')];
  return [
    [...names, t('operations.filter.from'), t('operations.filter.to'), ...headingsOf(meter)],
    ...rows.map(({ from, to, used, perDay }) => [premisesName, meter.name, from, to, used, perDay]),
  ];
}
