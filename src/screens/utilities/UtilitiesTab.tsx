import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { selectPremises } from '../../ledger/utilities/places';
import { t } from '../../services/texts';
import { navigator } from '../navigator';
import { PremisesCard } from './PremisesCard';
import { openPremisesForm } from './PremisesForm';

async function addPremises(): Promise<void> {
  const saved = await openPremisesForm();
  if (saved && saved !== 'deleted') navigator.navigate('premises', { premisesId: saved.id });
}

export function UtilitiesTab(): ReactNode {
  const all = useScreenLedger(selectPremises);
  const add = t('utilities.premises.add');
  return (
    <Screen
      tab
      title={t('common.tabs.utilities')}
      actions={<IconButton icon="add-circle-outline" label={add} onPress={addPremises} testID="add-premises" />}
    >
      {all.length === 0 && (
        <EmptyState icon="home-outline" title={t('utilities.premises.empty')} hint={t('utilities.premises.emptyHint')}>
          <Button label={add} icon="add" onPress={addPremises} testID="add-first-premises" />
        </EmptyState>
      )}
      {all.map((premises) => (
        <PremisesCard key={premises.id} premises={premises} />
      ))}
      <Group>
        <Row
          icon="pricetags"
          label={t('utilities.tariff.title')}
          onPress={() => navigator.navigate('tariffs')}
          testID="open-tariffs"
        />
      </Group>
    </Screen>
  );
}
