import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { t } from '../../services/texts';

/** Stands in for a page whose subject a sync has deleted. */
export function GonePage({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <EmptyState icon="trash-outline" title={t('problems.gone')} />
    </Screen>
  );
}
