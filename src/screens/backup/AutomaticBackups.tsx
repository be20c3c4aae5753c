import { useEffect, useState, type ReactNode } from 'react';
import { Group } from '../../components/Group';
import { reportingFailure } from '../../components/overlay/ask';
import { Row } from '../../components/Row';
import { useLedger } from '../../hooks/useLedger';
import { listAutomaticBackups, type AutomaticBackup } from '../../services/backups/automatic';
import { shelf } from '../../services/device/shelf';
import { showStamp } from '../../services/locale';
import { t } from '../../services/texts';
import { askToUnseal } from '../lock/askToUnseal';
import { restoreFrom } from './restoreFlow';

async function restore({ name, seal }: Pick<AutomaticBackup, 'name' | 'seal'>): Promise<void> {
  if (!seal || (await askToUnseal(seal))) await restoreFrom(() => shelf.read(name));
}

/** The automatic backups on this device. Tapping one restores it, after the usual question. */
export function AutomaticBackups(): ReactNode {
  const [backups, setBackups] = useState<AutomaticBackup[]>([]);
  // A restore or an import changes the ledger and adds a backup.
  const ledger = useLedger((whole) => whole);
  useEffect(() => void reportingFailure(() => listAutomaticBackups().then(setBackups)), [ledger]);
  if (backups.length === 0) return null;
  return (
    <Group heading={t('restore.automatic')}>
      {backups.map(({ name, madeAt, reason, seal }) => (
        <Row
          key={name}
          icon={seal ? 'lock-closed-outline' : 'time-outline'}
          label={showStamp(madeAt)}
          detail={seal ? t('lock.sealed', { reason: t(`restore.reasons.${reason}`) }) : t(`restore.reasons.${reason}`)}
          onPress={() => restore({ name, seal })}
          testID="automatic-backup"
        />
      ))}
    </Group>
  );
}
