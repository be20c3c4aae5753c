import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { t } from '../../services/texts';

export function RecentlyDeletedPage(): ReactNode {
  return <Screen title={t('operations.recentlyDeleted')}>{null}</Screen>;
}
