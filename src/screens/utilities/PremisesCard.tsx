import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import type { Premises } from '../../ledger/records';
import { overlappingBillIds } from '../../ledger/utilities/billed';
import { selectMeters, selectRegions } from '../../ledger/utilities/places';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { navigator } from '../navigator';
import { LatestReading } from './LatestReading';
import { PREMISES_ICONS } from './marks';
import { openReadingForm } from './ReadingForm';

/** Premises with their meters, each one tap from its next reading. */
export function PremisesCard({ premises }: { premises: Premises }): ReactNode {
  const region = useScreenLedger(selectRegions).find(({ id }) => id === premises.regionId);
  const meters = useScreenLedger(selectMeters).filter(({ premisesId }) => premisesId === premises.id);
  const overlap = useScreenLedger((ledger) => overlappingBillIds(ledger, premises.id).size > 0);
  return (
    <Group>
      <Row
        icon={PREMISES_ICONS[premises.type]}
        label={premises.name}
        detail={[t(`utilities.premises.types.${premises.type}`), region?.name].filter(Boolean).join(' · ')}
        onPress={() => navigator.navigate('premises', { premisesId: premises.id })}
        testID={`premises-${premises.id}`}
      />
      {overlap && (
        <View style={styles.warning}>
          <Notice tone="warning" text={t('utilities.bill.overlapHint')} testID="bills-overlap" />
        </View>
      )}
      {meters.map((meter) => (
        <View key={meter.id} style={styles.meter}>
          <View style={styles.reading}>
            <LatestReading meter={meter} />
          </View>
          <IconButton
            icon="add-circle-outline"
            tone="accent"
            label={t('utilities.reading.addFor', { name: meter.name })}
            onPress={() => openReadingForm(meter)}
            testID={`add-reading-${meter.id}`}
          />
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.m,
    paddingStart: SPACE.l,
    paddingEnd: SPACE.xs,
  },
  warning: { padding: SPACE.s },
  reading: { flex: 1 },
});
