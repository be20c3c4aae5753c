import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { BillPeriod, MeterOutcome } from '../../ledger/utilities/charges';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { LineSum } from './LineSum';
import { MeterHeading } from './MeterHeading';
import { openReadingForm } from './ReadingForm';
import { openTariffForm } from './TariffForm';

interface Props {
  outcome: MeterOutcome;
  regionId: string;
  period: BillPeriod;
  /** The user sets out to add what is missing, so an error about it is out of date. */
  onMend: () => void;
}

/** What a new bill would charge for a meter, or why it cannot and the way on from there. */
export function MeterPreview({ outcome, regionId, period, onMend }: Props): ReactNode {
  const { meter } = outcome;
  if (outcome.state === 'charged') {
    return outcome.lines.map((line) => <LineSum key={line.id} meter={meter} line={line} code={outcome.code} />);
  }
  const reason = t(`utilities.bill.${outcome.why}`, { name: meter.name });
  const addTariff = (): void => {
    onMend();
    openTariffForm({ regionId, utility: meter.utility, validFrom: period.from });
  };
  const addReading = (): void => {
    onMend();
    openReadingForm(meter);
  };
  return (
    <View testID={`bill-${outcome.state}-${meter.id}`} style={styles.box}>
      <MeterHeading meter={meter} detail={outcome.state === 'skipped' ? reason : undefined} />
      {outcome.state === 'blocked' && <Notice tone="warning" text={reason} />}
      {outcome.why === 'noTariff' && (
        <Button
          label={t('utilities.tariff.addFor', { date: showDay(period.to) })}
          onPress={addTariff}
          icon="add"
          look="outlined"
          testID="bill-add-tariff"
        />
      )}
      {outcome.why === 'tooFew' && (
        <Button
          label={t('utilities.reading.add')}
          icon="add"
          look="outlined"
          onPress={addReading}
          testID="bill-add-reading"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: SPACE.s } });
