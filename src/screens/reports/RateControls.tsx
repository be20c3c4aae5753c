import type { ReactNode } from 'react';
import { Segments } from '../../components/form/Segments';
import { RATE_BASES } from '../../ledger/filter/sums';
import type { RateUse } from '../../ledger/reports/scope';
import { t } from '../../services/texts';
import { MissingRates } from '../currencies/MissingRates';
import { useRateBasis } from './reportView';

/** Says which rates a report lacks and, where it converts anything, which it goes by. */
export function RateControls({ report }: { report: RateUse }): ReactNode {
  const basis = useRateBasis();
  return (
    <>
      <MissingRates codes={report.missing} testID="report-missing-rates" />
      {report.converted && (
        <Segments
          label={t('reports.rates.title')}
          options={RATE_BASES.map((value) => ({ value, label: t(`reports.rates.${value}`) }))}
          value={basis}
          onChange={(value) => useRateBasis.setState(value, true)}
          testID="report-rates"
        />
      )}
    </>
  );
}
