import type { ReactNode } from 'react';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { useFilter } from '../../hooks/useFilter';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { isFiltering, NO_FILTER } from '../../ledger/filter/filter';
import { matchingOperations } from '../../ledger/filter/matching';
import { isLoadedFrom } from '../../ledger/ledger';
import { shareFile } from '../../services/files/shareFile';
import { t } from '../../services/texts';
import { driveConfigured, sendCsvToDrive } from '../drive/csvToDrive';
import { exportFile } from './exportFile';
import { sendChosenCsv, sendCsv, type Destination } from './exportFlows';
import { importCsv } from './importFlow';

const drive: Destination = (name, _mime, text) => sendCsvToDrive(name, text);

export function CsvSection(): ReactNode {
  const share = shareFile;
  const filter = useFilter();
  const filtering = isFiltering(filter);
  const count = useScreenLedger((ledger) =>
    filtering && isLoadedFrom(ledger.operations, filter.from) ? matchingOperations(ledger, filter).length : undefined,
  );
  return (
    <Group heading={t('csv.heading')}>
      <Row
        icon="document-text-outline"
        label={t('csv.export')}
        detail={t('csv.exportDetail')}
        onPress={() => sendCsv(exportFile, NO_FILTER)}
        testID="export-csv"
      />
      {filtering && (
        <Row
          icon="funnel-outline"
          label={t('csv.exportFiltered')}
          detail={count === undefined ? t('common.loading') : t('csv.matching', { count })}
          onPress={() => sendCsv(exportFile, filter)}
          testID="export-csv-filtered"
        />
      )}
      {share && (
        <Row
          icon="share-social-outline"
          label={t('csv.share')}
          onPress={() => sendChosenCsv(share, filter)}
          testID="share-csv"
        />
      )}
      {driveConfigured && (
        <Row
          icon="cloud-upload-outline"
          label={t('csv.toDrive')}
          onPress={() => sendChosenCsv(drive, filter)}
          testID="export-csv-drive"
        />
      )}
      <Row
        icon="download-outline"
        label={t('csv.import')}
        detail={t('csv.importDetail')}
        onPress={importCsv}
        testID="import-csv"
      />
    </Group>
  );
}
