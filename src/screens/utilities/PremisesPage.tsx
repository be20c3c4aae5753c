import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { selectMeters, selectPremises } from '../../ledger/utilities/places';
import { t } from '../../services/texts';
import type { Routes } from '../routes';
import { openBillForm } from './BillForm';
import { GonePage } from './GonePage';
import { MeterCard } from './MeterCard';
import { openMeterForm } from './MeterForm';
import { PastBills } from './PastBills';
import { openPremisesForm } from './PremisesForm';

export function PremisesPage({ route, navigation }: NativeStackScreenProps<Routes, 'premises'>): ReactNode {
  const { premisesId } = route.params;
  const premises = useScreenLedger(selectPremises).find(({ id }) => id === premisesId);
  const meters = useScreenLedger(selectMeters).filter((meter) => meter.premisesId === premisesId);
  if (!premises) return <GonePage title={t('utilities.premises.title')} />;
  const edit = async (): Promise<void> => {
    if ((await openPremisesForm(premises)) === 'deleted') navigation.goBack();
  };
  const addMeter = { label: t('utilities.meter.add'), onPress: () => openMeterForm(premisesId), testID: 'add-meter' };
  return (
    <Screen
      title={premises.name}
      actions={
        <IconButton icon="create-outline" label={t('utilities.premises.edit')} onPress={edit} testID="edit-premises" />
      }
    >
      {meters.length === 0 ? (
        <EmptyState icon="speedometer-outline" title={t('utilities.meter.empty')} hint={t('utilities.meter.emptyHint')}>
          <Button icon="add" {...addMeter} />
        </EmptyState>
      ) : (
        <>
          {meters.map((meter) => (
            <MeterCard key={meter.id} meter={meter} />
          ))}
          <Button
            label={t('utilities.bill.create')}
            icon="receipt-outline"
            onPress={() => openBillForm(premises)}
            testID="create-bill"
          />
          <Group>
            <Row
              icon="list"
              label={t('utilities.reading.title')}
              onPress={() => navigation.navigate('readings', { premisesId })}
              testID="open-readings"
            />
            <Row icon="add" trailing={null} {...addMeter} />
          </Group>
        </>
      )}
      <PastBills premisesId={premisesId} />
    </Screen>
  );
}
