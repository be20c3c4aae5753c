import { useEffect, useState, type ReactNode } from 'react';
import { Group } from '../../components/Group';
import { reportingFailure } from '../../components/overlay/ask';
import { Row } from '../../components/Row';
import { useLedger } from '../../hooks/useLedger';
import { listAutomaticBackups, type AutomaticBackup } from '../../services/backups/automatic';
import { shelf } from '../../services/device/shelf';
import { showStamp } from '../../services/locale';
import { t } from '../../services/texts';
import { restoreFrom } from './restoreFlow';

/** The automatic backups on this device. Tapping one restores it, after the usual question. */
export function AutomaticBackups(): ReactNode {
  const [backups, setBackups] = useState<AutomaticBackup[]>([]);
  // A restore or an import changes the ledger and adds a backup.
  const ledger = useLedger((whole) => whole);
  useEffect(() => void reportingFailure(() => listAutomaticBackups().then(setBackups)), [ledger]);
  if (backups.length === 0) return null;
  return (
    <Group heading={t('restore.automatic')}>
      {backups.map(({ name, madeAt, reason }) => (
        <Row
          key={name}
          icon="time-outline"
          label={showStamp(madeAt)}
          detail={t(`restore.reasons.${reason}`)}
          onPress={() => restoreFrom(() => shelf.read(name))}
          testID="automatic-backup"
        />
      ))}
    </Group>
  );
}
