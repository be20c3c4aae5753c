import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { t } from '../../services/texts';
import { askForRates } from './RateForm';

/** Says which currencies a total leaves out, and leads through their rates. Nothing shows when none is missing. */
export function MissingRates({ codes, testID }: { codes: readonly CurrencyCode[]; testID?: string }): ReactNode {
  if (codes.length === 0) return null;
  return (
    <Notice
      tone="warning"
      text={t('currencies.missing', { codes: codes.join(', ') })}
      action={{ label: t('currencies.enterRates', { count: codes.length }), onPress: () => askForRates(codes) }}
      testID={testID}
    />
  );
}
