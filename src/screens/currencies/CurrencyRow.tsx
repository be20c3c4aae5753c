import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { rateFor, selectRateBook } from '../../ledger/conversion';
import { quoteOf } from '../../ledger/impliedRate';
import { currencyInfo, type CurrencyCode } from '../../ledger/money/iso4217';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { CurrencyMark } from './CurrencyMark';
import { openCurrencySheet } from './CurrencySheet';
import { currencyTitle } from './currencyTitle';
import { quoteText } from './quoteText';
import { rateAge } from './rateAge';
import { openRateForm } from './RateForm';

/** A currency with its current rate. The row opens its history, and the pencil a new rate. */
export function CurrencyRow({ code }: { code: CurrencyCode }): ReactNode {
  const rate = useLedger((ledger) => rateFor(selectRateBook(ledger), code));
  const today = useToday();
  const quote = rate ? quoteText(quoteOf(rate)) : t('currencies.noRate');
  const age = rate ? rateAge(rate.date, today) : t('currencies.leftOut');
  return (
    <View style={styles.row}>
      <Touch
        label={[currencyInfo(code).symbol, currencyTitle(code), quote, age]}
        onPress={() => openCurrencySheet(code)}
        testID={`currency-row-${code}`}
        style={styles.main}
      >
        <CurrencyMark code={code} />
        <View style={styles.texts}>
          <Words variant="label">{currencyTitle(code)}</Words>
          <Words variant={rate ? 'figure' : 'bodyStrong'} tone={rate ? 'accent' : 'warning'}>
            {quote}
          </Words>
          <Words variant="caption" tone="muted">
            {age}
          </Words>
        </View>
      </Touch>
      <IconButton
        icon="pencil"
        tone="muted"
        label={t('currencies.rateTitle', { code })}
        onPress={() => openRateForm(code)}
        testID={`new-rate-${code}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingStart: SPACE.l, paddingEnd: SPACE.s },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.m },
  texts: { flex: 1, gap: 2 },
});
