import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { t } from '../../services/texts';

export function StatementPage(): ReactNode {
  return <Screen title={t('common.account')}>{null}</Screen>;
}
