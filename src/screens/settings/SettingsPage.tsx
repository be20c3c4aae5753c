import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { t } from '../../services/texts';

export function SettingsPage(): ReactNode {
  return <Screen title={t('settings.title')}>{null}</Screen>;
}
