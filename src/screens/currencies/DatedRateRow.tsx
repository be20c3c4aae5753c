import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { runUndoable } from '../../components/overlay/undoable';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { quoteOf } from '../../ledger/impliedRate';
import { removeRate } from '../../ledger/rates';
import type { Rate } from '../../ledger/records';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { RADIUS, SPACE } from '../../styles/tokens';
import { quoteText } from './quoteText';
import { openRateForm } from './RateForm';

/** One rate of a currency's history. A tap corrects it. */
export function DatedRateRow({ rate, current }: { rate: Rate; current: boolean }): ReactNode {
  const styles = useStyles();
  const quote = quoteText(quoteOf(rate));
  const day = showDay(rate.date);
  const since = t(current ? 'currencies.currentSince' : 'currencies.since', { day });
  return (
    <View style={styles.row}>
      <Touch
        label={[quote, since]}
        onPress={() => openRateForm(rate.currencyCode, rate)}
        testID={`rate-of-${rate.date}`}
        style={styles.texts}
      >
        <Words variant="figure" tone={current ? 'accent' : 'text'}>
          {quote}
        </Words>
        <Words variant="label" tone="muted">
          {since}
        </Words>
      </Touch>
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={t('currencies.removeRate', { day })}
        onPress={() => runUndoable(removeRate(rate.id), t('currencies.rateRemoved', { quote }))}
        testID={`remove-rate-${rate.date}`}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', paddingEnd: SPACE.xs, borderRadius: RADIUS.card, backgroundColor: colors.well },
  texts: { flex: 1, gap: 2, paddingVertical: SPACE.m, paddingStart: SPACE.l },
}));
