import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FactLine } from '../../components/FactLine';
import { Group } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import type { Meter } from '../../ledger/records';
import { unbilledIntervals } from '../../ledger/utilities/charges';
import { totalUsed } from '../../ledger/utilities/consumption';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { showQuantity } from './figures';
import { LatestReading } from './LatestReading';
import { openMeterForm } from './MeterForm';
import { openReadingForm } from './ReadingForm';

export function MeterCard({ meter }: { meter: Meter }): ReactNode {
  const unbilled = useScreenLedger((ledger) => totalUsed(unbilledIntervals(ledger, meter)));
  return (
    <Group>
      <View style={styles.facts}>
        <LatestReading meter={meter} />
        {unbilled !== '0' && (
          <FactLine
            label={t('utilities.meter.unbilled')}
            figure={showQuantity(unbilled, meter.unit)}
            testID={`meter-unbilled-${meter.id}`}
          />
        )}
      </View>
      <View style={styles.actions}>
        <Button
          label={t('utilities.reading.add')}
          icon="add"
          look="plain"
          onPress={() => openReadingForm(meter)}
          testID={`add-reading-${meter.id}`}
          style={styles.main}
        />
        <IconButton
          icon="create-outline"
          tone="muted"
          label={t('utilities.meter.editNamed', { name: meter.name })}
          onPress={() => openMeterForm(meter.premisesId, meter)}
          testID={`edit-meter-${meter.id}`}
        />
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACE.m, padding: SPACE.l },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACE.xs },
  main: { flexShrink: 1 },
});
