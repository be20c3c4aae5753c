import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { t } from '../../services/texts';

export function TemplatesPage(): ReactNode {
  return <Screen title={t('templates.title')}>{null}</Screen>;
}
