import type { ReactNode } from 'react';
import { FactLine } from '../../components/FactLine';
import { Notice } from '../../components/Notice';
import { Words } from '../../components/Words';
import type { Backup } from '../../ledger/backup/write';
import { selectReferenceCode } from '../../ledger/currencies';
import { alive, type LedgerRecord } from '../../ledger/records';
import { showNumber, showStamp } from '../../services/locale';
import { t } from '../../services/texts';

const COUNTED = ['accounts', 'categories', 'operations', 'templates', 'readings'] as const;

/** What a backup holds, shown before it replaces anything. */
export function BackupSummary({
  backup: { exportedAt, tables },
  replaces,
}: {
  backup: Backup;
  replaces: boolean;
}): ReactNode {
  return (
    <>
      <Words>{t('restore.madeOn', { date: showStamp(exportedAt), code: selectReferenceCode(tables) })}</Words>
      {COUNTED.map((table) => (
        <FactLine
          key={table}
          label={t(`restore.counts.${table}`)}
          figure={showNumber(alive<LedgerRecord>(tables[table]).length)}
        />
      ))}
      {replaces && <Notice tone="warning" text={t('restore.replaces')} />}
    </>
  );
}
