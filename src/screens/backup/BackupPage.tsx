import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { t } from '../../services/texts';
import { DriveSection } from '../drive/DriveSection';

export function BackupPage(): ReactNode {
  return (
    <Screen title={t('backup.title')}>
      <DriveSection />
    </Screen>
  );
}
