import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { present, type Close } from '../../components/overlay/stack';
import { useForm } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { selectReferenceCode } from '../../ledger/currencies';
import type { CurrencyCode } from '../../ledger/money/iso4217';
import { saveRate } from '../../ledger/rates';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { RateField } from './RateField';

export async function openRateForm(code: CurrencyCode): Promise<void> {
  await present((close) => <RateForm code={code} close={close} />);
}

function RateForm({ code, close }: { code: CurrencyCode; close: Close }): ReactNode {
  const base = useLedger(selectReferenceCode);
  const form = useForm({ currencyCode: code, rate: '', inverted: false, date: useToday() });
  return (
    <FormSheet
      title={t('currencies.enterRate')}
      form={form}
      onClose={close}
      onSave={(input) => store.run(saveRate(input)).then(() => close())}
    >
      <RateField code={code} base={base} rate={form.bind('rate')} inverted={form.bind('inverted')} />
    </FormSheet>
  );
}
