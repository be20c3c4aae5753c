import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FactLine } from '../../components/FactLine';
import { DayField } from '../../components/form/DayField';
import { FormSheet } from '../../components/form/FormSheet';
import { MoneyField } from '../../components/form/MoneyField';
import { SelectField } from '../../components/form/SelectField';
import { Toggle } from '../../components/form/Toggle';
import { Notice } from '../../components/Notice';
import { present, type Close } from '../../components/overlay/stack';
import { offerUndo } from '../../components/overlay/undoable';
import { themed } from '../../context/Palette';
import { useShowMoney } from '../../hooks/useShowMoney';
import { isReversed } from '../../ledger/filter/periods';
import type { Premises } from '../../ledger/records';
import { meterNames, postBill } from '../../ledger/utilities/bills';
import { paymentsFor } from '../../ledger/utilities/charges';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { useAccountChoice } from '../editor/useAccountChoice';
import { useCategoryChoice } from '../editor/useCategoryChoice';
import { MeterPreview } from './MeterPreview';
import { PeriodFields } from './PeriodFields';
import { useBillForm } from './useBillForm';

export function openBillForm(premises: Premises): void {
  void present((close) => <BillForm premises={premises} close={close} />);
}

function BillForm({ premises, close }: { premises: Premises; close: Close }): ReactNode {
  const styles = useStyles();
  const showMoney = useShowMoney();
  const { form, input, outcomes, exchanges } = useBillForm(premises);
  const accounts = useAccountChoice(input.accountId, (accountId) => form.change({ accountId }));
  const categories = useCategoryChoice('expense', input.categoryId, (categoryId) => form.change({ categoryId }));
  const totals = paymentsFor(outcomes, true);
  const blocked = outcomes.some(({ state }) => state === 'blocked');
  const save = async (): Promise<void> => {
    const receipt = await store.run(postBill(input));
    close();
    offerUndo(receipt, t('utilities.bill.posted', { count: totals.length }));
  };
  return (
    <FormSheet
      title={t('utilities.bill.new')}
      saveLabel={t('utilities.bill.create')}
      form={form}
      onClose={close}
      onSave={save}
    >
      <PeriodFields value={input} onChange={(period) => form.change({ period })} />
      {!isReversed(input) &&
        outcomes.map((outcome) => (
          <MeterPreview
            key={outcome.meter.id}
            outcome={outcome}
            regionId={premises.regionId}
            period={input}
            onMend={() => form.change({})}
          />
        ))}
      {!blocked && totals.length > 0 && (
        <View style={styles.totals}>
          {totals.map(({ key, cost }) => (
            <FactLine
              key={key}
              label={t(totals.length > 1 ? 'utilities.bill.totalIn' : 'utilities.bill.total', { code: cost.code })}
              figure={showMoney(cost)}
              testID="bill-total"
            />
          ))}
          {totals.length > 1 && <Notice text={t('utilities.bill.severalCurrencies')} />}
        </View>
      )}
      {paymentsFor(outcomes, false).length > totals.length && (
        <Toggle
          label={t('utilities.bill.combined')}
          hint={t('utilities.bill.combinedHint')}
          {...form.bind('combined')}
          testID="bill-combined"
        />
      )}
      <SelectField
        label={t('common.account')}
        icon="wallet-outline"
        {...accounts}
        error={form.errors.accountId}
        testID="bill-account"
      />
      {exchanges.map(({ payment, ...field }) => (
        <MoneyField
          key={payment.key}
          label={t('utilities.bill.paid', {
            code: field.code,
            names: meterNames(payment),
            cost: showMoney(payment.cost),
          })}
          {...field}
          testID="bill-paid"
        />
      ))}
      <SelectField
        label={t('common.category')}
        icon="pricetag-outline"
        {...categories}
        error={form.errors.categoryId}
        testID="bill-category"
      />
      <DayField label={t('utilities.bill.date')} {...form.bind('date')} testID="bill-date" />
    </FormSheet>
  );
}

const useStyles = themed((colors) => ({
  totals: {
    gap: SPACE.s,
    paddingVertical: SPACE.m,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
