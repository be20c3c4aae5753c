import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { t } from '../../services/texts';
import { openRateForm } from './RateForm';

/** Says which currencies a total leaves out, and offers to enter a rate. Nothing shows when none is missing. */
export function MissingRates({ codes, testID }: { codes: readonly CurrencyCode[]; testID?: string }): ReactNode {
  const [first] = codes;
  if (!first) return null;
  return (
    <Notice
      tone="warning"
      text={t('currencies.missing', { codes: codes.join(', ') })}
      action={{ label: t('currencies.enterRate'), onPress: () => openRateForm(first) }}
      testID={testID}
    />
  );
}
