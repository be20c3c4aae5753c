import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { selectRegions } from '../../ledger/utilities/places';
import { t } from '../../services/texts';
import { RegionCard } from './RegionCard';
import { openRegionForm } from './RegionForm';

export function TariffsPage(): ReactNode {
  const regions = useScreenLedger(selectRegions);
  const add = { label: t('utilities.region.add'), onPress: openRegionForm };
  return (
    <Screen
      title={t('utilities.tariff.title')}
      actions={<IconButton icon="add-circle-outline" {...add} testID="add-region" />}
    >
      {regions.length === 0 && (
        <EmptyState icon="map-outline" title={t('utilities.region.empty')} hint={t('utilities.region.emptyHint')}>
          <Button icon="add" {...add} testID="add-first-region" />
        </EmptyState>
      )}
      {regions.map((region) => (
        <RegionCard key={region.id} region={region} />
      ))}
    </Screen>
  );
}
