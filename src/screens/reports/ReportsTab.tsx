import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { t } from '../../services/texts';

export function ReportsTab(): ReactNode {
  return (
    <Screen tab title={t('common.tabs.reports')}>
      {null}
    </Screen>
  );
}
