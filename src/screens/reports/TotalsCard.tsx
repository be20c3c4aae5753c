import type { ReactNode } from 'react';
import { useShowMoney } from '../../hooks/useShowMoney';
import type { Totals } from '../../ledger/filter/totals';
import type { Scope } from '../../ledger/reports/scope';
import { t } from '../../services/texts';
import { FiguresCard } from './FiguresCard';

/** Spending, income and net of everything that the filter matches. */
export function TotalsCard({ scope, totals }: { scope: Scope; totals: Totals }): ReactNode {
  const showMoney = useShowMoney();
  return (
    <FiguresCard
      scope={scope}
      figures={[
        { id: 'spending', icon: 'arrow-down', label: t('operations.spending'), text: showMoney(totals.spending) },
        { id: 'income', icon: 'arrow-up', label: t('operations.income'), text: showMoney(totals.income) },
      ]}
      footnote={t('reports.months.net', { amount: showMoney(totals.net, true) })}
    />
  );
}
