import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen, useEndClearance } from '../../components/Screen';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import type { Period } from '../../ledger/filter/filter';
import { billedSpans } from '../../ledger/utilities/billed';
import { listReadings } from '../../ledger/utilities/readingList';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import type { Routes } from '../routes';
import { ReadingRow } from './ReadingRow';
import { ReadingsHead } from './ReadingsHead';

export function ReadingsPage({ route }: NativeStackScreenProps<Routes, 'readings'>): ReactNode {
  const ledger = useScreenLedger((whole) => whole);
  const paddingBottom = useEndClearance(false);
  const [period, setPeriod] = useState<Period>({});
  const listed = listReadings(ledger, route.params.premisesId, period);
  return (
    <Screen title={t('utilities.reading.title')} scrolls={false}>
      <FlashList
        data={listed}
        keyExtractor={({ reading }) => reading.id}
        renderItem={({ item }) => <ReadingRow listed={item} spans={billedSpans(ledger, item.meter)} />}
        ListHeaderComponent={<ReadingsHead value={period} onChange={setPeriod} listed={listed} />}
        ListEmptyComponent={
          <EmptyState
            icon="speedometer-outline"
            title={t('utilities.reading.empty')}
            hint={t('utilities.reading.emptyHint')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: SPACE.l, paddingBottom }}
      />
    </Screen>
  );
}
