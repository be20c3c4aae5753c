// The currencies in use: the reference, and each other one with its rate.
import type { ReactNode } from 'react';
import { askForCurrency } from '../../components/form/CurrencyField';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { reportingFailure } from '../../components/overlay/ask';
import { showToast } from '../../components/overlay/Toast';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useLedger } from '../../hooks/useLedger';
import { selectCurrencyCodes } from '../../ledger/currencies';
import { addCurrency } from '../../ledger/currencyList';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { CurrencyMark } from './CurrencyMark';
import { CurrencyRow } from './CurrencyRow';
import { currencyTitle } from './currencyTitle';
import { openRateForm } from './RateForm';
import { openReferenceForm } from './ReferenceForm';

export function CurrenciesPage(): ReactNode {
  const [reference, ...others] = useLedger(selectCurrencyCodes);
  if (!reference) return null;

  const add = async (): Promise<void> => {
    const code = await askForCurrency(t('currencies.add'));
    if (code === reference) showToast({ text: t('problems.rateOfReference', { code }) });
    else if (code && (await reportingFailure(() => store.run(addCurrency(code))))) await openRateForm(code);
  };
  const pickReference = async (): Promise<void> => {
    const code = await askForCurrency(t('currencies.reference'), reference);
    if (code && code !== reference) await openReferenceForm(code);
  };

  return (
    <Screen title={t('currencies.title')}>
      <Group heading={t('currencies.reference')}>
        <Row
          label={currencyTitle(reference)}
          detail={t('currencies.referenceHint')}
          leading={<CurrencyMark code={reference} filled />}
          trailing={<Icon name="checkmark-circle" tone="accent" />}
          testID="reference-currency"
        />
        <Row
          icon="swap-horizontal"
          label={t('currencies.changeReference')}
          onPress={pickReference}
          testID="change-reference"
        />
      </Group>
      <Group heading={t('currencies.others')}>
        {others.map((code) => (
          <CurrencyRow key={code} code={code} />
        ))}
        <Row
          icon="add"
          label={t('currencies.add')}
          detail={others.length === 0 ? t('currencies.addHint') : undefined}
          onPress={add}
          testID="add-currency"
        />
      </Group>
    </Screen>
  );
}
