import type { ReactNode } from 'react';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { pickText } from '../../services/files/pickText';
import { shareFile } from '../../services/files/shareFile';
import { t } from '../../services/texts';
import { exportFile } from './exportFile';
import { sendBackup } from './exportFlows';
import { restoreFrom } from './restoreFlow';

export function BackupSection(): ReactNode {
  const share = shareFile;
  return (
    <Group heading={t('backup.heading')}>
      <Row
        icon="save-outline"
        label={t('backup.create')}
        detail={t('backup.createDetail')}
        onPress={() => sendBackup(exportFile)}
        testID="create-backup"
      />
      {share && (
        <Row
          icon="share-social-outline"
          label={t('backup.share')}
          onPress={() => sendBackup(share)}
          testID="share-backup"
        />
      )}
      <Row
        icon="refresh-outline"
        label={t('restore.action')}
        detail={t('backup.restoreDetail')}
        onPress={() => restoreFrom(pickText)}
        testID="restore-backup"
      />
    </Group>
  );
}
