// After a transfer to or from the reference currency, the offer to keep its rate.
import { reportingFailure } from '../../components/overlay/ask';
import type { ToastAction } from '../../components/overlay/Toast';
import { todayOn } from '../../ledger/command';
import { newRateIn, quoteOf } from '../../ledger/impliedRate';
import { asTyped } from '../../ledger/money/parse';
import type { Operation } from '../../ledger/records';
import { currentLedger, device } from '../../services/store';
import { t } from '../../services/texts';
import { enterRate } from './enterRate';
import { quoteText } from './quoteText';

/** None for a transfer dated ahead, whose rate is only a guess. */
export function impliedRateOffer(operation: Operation): ToastAction | undefined {
  const terms = newRateIn(operation, currentLedger());
  if (!terms || operation.date > todayOn(device)) return undefined;
  const input = { ...terms, rate: asTyped(terms.value, device.decimalMark), date: operation.date };
  return {
    label: t('currencies.useRate', { quote: quoteText(quoteOf(terms)) }),
    onPress: () => void reportingFailure(() => enterRate(input)),
    testID: 'use-implied-rate',
  };
}
