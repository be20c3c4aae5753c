import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { askToConfirm } from '../../components/overlay/ask';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { lockingBillId, spansUsing, type Span } from '../../ledger/utilities/billed';
import type { ListedReading } from '../../ledger/utilities/readingList';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { RADIUS, SPACE } from '../../styles/tokens';
import { navigator } from '../navigator';
import { showQuantity } from './figures';
import { MeterHeading } from './MeterHeading';
import { openReadingForm } from './ReadingForm';

async function offerBill(billId: string): Promise<void> {
  const wanted = await askToConfirm({
    title: t('utilities.reading.lockedTitle'),
    body: t('utilities.reading.locked'),
    confirmLabel: t('utilities.bill.open'),
    cancelLabel: t('common.close'),
  });
  if (wanted) navigator.navigate('bill', { billId });
}

function usedText({ meter, interval }: ListedReading): string {
  if (!interval) return t('utilities.reading.first');
  if (interval.backwards) return t('utilities.reading.backwards');
  return t('utilities.reading.used', { quantity: showQuantity(interval.used, meter.unit) });
}

export function ReadingRow({ listed, spans }: { listed: ListedReading; spans: readonly Span[] }): ReactNode {
  const styles = useStyles();
  const { meter, reading, interval } = listed;
  const billId = lockingBillId(spans, reading);
  const billed = spansUsing(spans, reading).length > 0 && t('utilities.reading.billed');
  const day = showDay(reading.date);
  const value = showQuantity(reading.value, meter.unit);
  const used = [usedText(listed), reading.replaced && t('utilities.reading.replaced')].filter(Boolean).join(' · ');
  return (
    <Touch
      label={[meter.name, day, value, used, billed]}
      onPress={() => (billId ? offerBill(billId) : openReadingForm(meter, reading))}
      testID={`reading-${meter.id}-${reading.date}`}
      style={styles.card}
    >
      <MeterHeading meter={meter} detail={day} figure={value} />
      <View style={styles.foot}>
        <Words variant="label" tone={interval?.backwards ? 'danger' : 'muted'} style={styles.used}>
          {used}
        </Words>
        {billed && (
          <>
            <Icon name="checkmark-circle" size={16} tone="income" />
            <Words variant="labelStrong" tone="income">
              {billed}
            </Words>
          </>
        )}
      </View>
    </Touch>
  );
}

const useStyles = themed((colors) => ({
  card: {
    gap: SPACE.s,
    marginTop: SPACE.s,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  foot: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  used: { flex: 1 },
}));
