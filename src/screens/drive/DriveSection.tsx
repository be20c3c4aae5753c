import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Group } from '../../components/Group';
import { Notice } from '../../components/Notice';
import { reportingFailure } from '../../components/overlay/ask';
import { Row } from '../../components/Row';
import { KEPT_ON_DRIVE } from '../../services/drive/backups';
import { driveConfigured, driveSession, isSignedIn } from '../../services/drive/session';
import { t } from '../../services/texts';
import { restoreFromDrive, signIn, signOut, syncNow, uploadBackup } from './driveFlows';
import { useSyncStatus } from './useSyncStatus';

/** Drive's part of the Backup & sync page. */
export function DriveSection(): ReactNode {
  const status = useSyncStatus();
  const { signedIn } = useStore(driveSession);
  useEffect(() => void isSignedIn(), []);

  return (
    <>
      <Group heading={t('drive.title')}>
        <Row
          icon="sync-outline"
          label={t('drive.syncNow')}
          detail={status}
          onPress={() => reportingFailure(syncNow)}
          testID="sync-now"
        />
        {driveConfigured && signedIn === false && (
          <Row
            icon="log-in-outline"
            label={t('drive.signIn')}
            detail={t('drive.signInHint')}
            onPress={() => reportingFailure(signIn)}
            testID="drive-sign-in"
          />
        )}
        {signedIn && (
          <Row
            icon="cloud-upload-outline"
            label={t('drive.upload')}
            detail={t('drive.uploadHint', { max: KEPT_ON_DRIVE })}
            onPress={() => reportingFailure(uploadBackup)}
            testID="drive-upload"
          />
        )}
        {signedIn && (
          <Row
            icon="cloud-download-outline"
            label={t('drive.download')}
            onPress={() => reportingFailure(restoreFromDrive)}
            testID="drive-download"
          />
        )}
        {signedIn && (
          <Row
            icon="log-out-outline"
            label={t('drive.signOut')}
            onPress={() => reportingFailure(signOut)}
            testID="drive-sign-out"
          />
        )}
      </Group>
      {!driveConfigured && <Notice text={t('drive.notConfigured')} testID="drive-not-configured" />}
    </>
  );
}
