import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { t } from '../../services/texts';
import { DriveSection } from '../drive/DriveSection';
import { AutomaticBackups } from './AutomaticBackups';
import { BackupSection } from './BackupSection';
import { CsvSection } from './CsvSection';

export function BackupPage(): ReactNode {
  return (
    <Screen title={t('backup.title')}>
      <BackupSection />
      <CsvSection />
      <Notice text={t('backup.notEncrypted')} />
      <DriveSection />
      <AutomaticBackups />
    </Screen>
  );
}
