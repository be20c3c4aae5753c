import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { isFiltering, type OperationFilter } from '../../ledger/filter/filter';
import { t } from '../../services/texts';
import { NothingListed } from '../operations/NothingListed';
import type { ReportKind } from './reportView';

const ICONS = {
  months: 'analytics-outline',
  categories: 'podium-outline',
  balances: 'wallet-outline',
  meters: 'speedometer-outline',
} as const;

interface Props {
  kind: ReportKind;
  filter: OperationFilter;
  /** Whether the ledger holds anything that the filter could be hiding. */
  hasAny: boolean;
}

export function NothingToReport({ kind, filter, hasAny }: Props): ReactNode {
  if (hasAny && isFiltering(filter)) return <NothingListed filter={filter} />;
  return <EmptyState icon={ICONS[kind]} title={t(`reports.${kind}.empty`)} hint={t(`reports.${kind}.emptyHint`)} />;
}
