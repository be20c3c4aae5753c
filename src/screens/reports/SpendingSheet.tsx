import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/overlay/Sheet';
import { Spinner } from '../../components/Spinner';
import { themed } from '../../context/Palette';
import { useFilter } from '../../hooks/useFilter';
import { useLedger } from '../../hooks/useLedger';
import { isLoadedFrom } from '../../ledger/ledger';
import { operationsBehind, type Spending } from '../../ledger/reports/byCategory';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { DatedCard } from './DatedCard';

/** The operations behind a row. They show in a sheet so that the shared filter, and the report, stay as they are. */
export function SpendingSheet({ title, row, close }: { title: string; row: Spending; close: () => void }): ReactNode {
  const styles = useStyles();
  const ledger = useLedger((whole) => whole);
  const filter = useFilter();
  const operations = useMemo(() => operationsBehind(ledger, filter, row), [ledger, filter, row]);
  return (
    <Sheet fills title={title} onClose={close}>
      <View style={styles.ground}>
        {isLoadedFrom(ledger.operations, filter.from) ? (
          <FlashList
            data={operations}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <DatedCard operation={item} />}
            ListEmptyComponent={<EmptyState icon="receipt-outline" title={t('reports.categories.nothingLeft')} />}
            contentContainerStyle={styles.list}
          />
        ) : (
          <Spinner />
        )}
      </View>
    </Sheet>
  );
}

const useStyles = themed((colors) => ({
  ground: { flex: 1, marginHorizontal: -SPACE.l, backgroundColor: colors.page },
  list: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
}));
