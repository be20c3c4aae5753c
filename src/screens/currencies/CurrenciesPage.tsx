import type { ReactNode } from 'react';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useLedger } from '../../hooks/useLedger';
import { selectCurrencyCodes } from '../../ledger/currencies';
import { t } from '../../services/texts';
import { openRateForm } from './RateForm';

export function CurrenciesPage(): ReactNode {
  const codes = useLedger(selectCurrencyCodes);
  return (
    <Screen title={t('currencies.title')}>
      <Group>
        {codes.map((code, at) => (
          <Row key={code} label={code} onPress={at > 0 ? () => openRateForm(code) : undefined} />
        ))}
      </Group>
    </Screen>
  );
}
