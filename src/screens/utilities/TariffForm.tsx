import type { ReactNode } from 'react';
import { CurrencyField } from '../../components/form/CurrencyField';
import { DayField } from '../../components/form/DayField';
import { FormSheet } from '../../components/form/FormSheet';
import { Notice } from '../../components/Notice';
import { present, type Close } from '../../components/overlay/stack';
import { useForm } from '../../hooks/useForm';
import { todayOn } from '../../ledger/command';
import { firstDayOf } from '../../ledger/days';
import type { DecimalText } from '../../ledger/money/fraction';
import { asTyped } from '../../ledger/money/parse';
import type { Tariff } from '../../ledger/records';
import { deleteTariff, saveTariff, usualCurrency, type TariffInput } from '../../ledger/utilities/tariffs';
import { currentLedger, device, store } from '../../services/store';
import { t } from '../../services/texts';
import { DecimalField } from './DecimalField';
import { DeleteButton } from './DeleteButton';
import { showPrice } from './figures';
import { UtilityField } from './UtilityField';

/** A saved tariff to edit, or as much as is known of a new one. */
type Start = Pick<Tariff, 'regionId'> & Partial<Tariff>;

export function openTariffForm(start: Start): void {
  void present((close) => <TariffForm start={start} close={close} />);
}

function TariffForm({ start, close }: { start: Start; close: Close }): ReactNode {
  const form = useForm<TariffInput>(() => ({
    utility: 'electricity',
    currencyCode: usualCurrency(currentLedger(), start.regionId),
    validFrom: firstDayOf('month', todayOn(device)),
    ...start,
    unitPrice: asTyped(start.unitPrice ?? '', device.decimalMark),
    standingCharge: asTyped(start.standingCharge ?? '', device.decimalMark),
  }));
  const show = (price: DecimalText): string => showPrice(price, form.values.currencyCode);
  return (
    <FormSheet
      title={t(start.id ? 'utilities.tariff.edit' : 'utilities.tariff.add')}
      actions={
        start.id !== undefined && (
          <DeleteButton command={deleteTariff(start.id)} doneText={t('utilities.tariff.deleted')} onDeleted={close} />
        )
      }
      form={form}
      onClose={close}
      onSave={(input) => store.run(saveTariff(input)).then(() => close())}
    >
      {start.id !== undefined && <Notice text={t('utilities.tariff.editHint')} />}
      <UtilityField value={form.values.utility} onChange={(utility) => form.change({ ...form.values, utility })} />
      <DecimalField
        label={t('utilities.tariff.unitPrice')}
        hint={t('utilities.tariff.unitPriceHint')}
        show={show}
        {...form.bind('unitPrice')}
        testID="tariff-price"
      />
      <DecimalField
        label={t('utilities.tariff.standingCharge')}
        hint={t('utilities.tariff.standingHint')}
        placeholder="0"
        show={show}
        {...form.bind('standingCharge')}
        testID="tariff-standing"
      />
      <CurrencyField label={t('common.currency')} {...form.bind('currencyCode')} testID="tariff-currency" />
      <DayField label={t('utilities.tariff.validFrom')} {...form.bind('validFrom')} testID="tariff-from" />
    </FormSheet>
  );
}
