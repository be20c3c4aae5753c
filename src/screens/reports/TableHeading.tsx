import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useToday } from '../../hooks/useToday';
import { CSV_MIME, csvText, type CsvRow } from '../../ledger/csv/write';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { exportFile } from '../backup/exportFile';
import { ListHeading } from '../operations/ListHeading';
import type { ReportKind } from './reportView';

interface Props {
  kind: ReportKind;
  text?: string;
  csvRows: () => readonly CsvRow[];
}

/** The line above a report's table, with its export. */
export function TableHeading({ kind, text = t('reports.table'), csvRows }: Props): ReactNode {
  const today = useToday();
  return (
    <ListHeading text={text}>
      <Button
        label={t('reports.exportCsv')}
        icon="download-outline"
        look="plain"
        onPress={() => void exportFile(`tallyhouse-${kind}-${today}.csv`, CSV_MIME, csvText(csvRows()))}
        testID="report-export"
        style={styles.button}
      />
    </ListHeading>
  );
}

const styles = StyleSheet.create({ button: { marginEnd: -SPACE.m, marginVertical: -SPACE.xs } });
