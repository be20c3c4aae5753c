import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { clearFilter } from '../../hooks/useFilter';
import { isFiltering, type OperationFilter } from '../../ledger/filter/filter';
import { t } from '../../services/texts';

/** Tells an empty ledger from a filter that lets nothing through. */
export function NothingListed({ filter }: { filter: OperationFilter }): ReactNode {
  if (!isFiltering(filter)) return <EmptyState icon="receipt-outline" title={t('operations.empty')} />;
  return (
    <EmptyState icon="search-outline" title={t('operations.nothingMatches')} hint={t('operations.nothingMatchesHint')}>
      <Button label={t('operations.filter.clearAll')} look="plain" onPress={clearFilter} />
    </EmptyState>
  );
}
