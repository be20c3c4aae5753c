import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { reportingFailure } from '../../components/overlay/ask';
import { driveConfigured } from '../../services/drive/session';
import { t } from '../../services/texts';
import { connectDrive } from './driveFlows';

/** Lets a second phone start from the ledger on Drive. */
export function ConnectDriveButton(): ReactNode {
  if (!driveConfigured) return null;
  return (
    <Button
      label={t('drive.connect')}
      icon="cloud-outline"
      look="outlined"
      onPress={() => reportingFailure(connectDrive)}
      testID="connect-drive"
    />
  );
}
