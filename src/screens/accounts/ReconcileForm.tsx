import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FactLine } from '../../components/FactLine';
import { DayField } from '../../components/form/DayField';
import { FormSheet } from '../../components/form/FormSheet';
import { MoneyField } from '../../components/form/MoneyField';
import { Notice } from '../../components/Notice';
import { present, type Close } from '../../components/overlay/stack';
import { showToast } from '../../components/overlay/Toast';
import { offerUndo } from '../../components/overlay/undoable';
import { Spinner } from '../../components/Spinner';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { useForm } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { useToday } from '../../hooks/useToday';
import { selectInterimBalances } from '../../ledger/balanceHistory';
import { differenceTo, reconcile, recordedBalance, type ReconcileInput } from '../../ledger/reconcile';
import type { Account } from '../../ledger/records';
import { attempt } from '../../ledger/refusal';
import { device, store } from '../../services/store';
import { t } from '../../services/texts';
import { RADIUS, SPACE } from '../../styles/tokens';

export function openReconcileForm(account: Account): void {
  void present((close) => <ReconcileForm account={account} close={close} />);
}

function ReconcileForm({ account: { id, name, currencyCode }, close }: { account: Account; close: Close }): ReactNode {
  const styles = useStyles();
  const showMoney = useShowMoney();
  const ledger = useLedger((whole) => whole);
  const form = useForm<ReconcileInput>({ accountId: id, actual: '', date: useToday() });
  const { actual, date } = form.values;
  const recorded = recordedBalance(ledger, id, date);
  const difference = recorded && attempt(() => differenceTo(actual, recorded, device.decimalMark));
  // Banks print a card's debt without a sign.
  const debtTurned = difference && recorded.minor.isNegative() && recorded.minor.plus(difference.minor).isPositive();

  const save = async (input: ReconcileInput): Promise<void> => {
    const receipt = await store.run(reconcile(input));
    close();
    if (receipt.change.operations?.length) offerUndo(receipt, t('accounts.reconcile.posted'));
    else showToast({ text: t('accounts.reconcile.agrees') });
  };
  return (
    <FormSheet
      title={t('accounts.reconcile.title')}
      form={form}
      onClose={close}
      onSave={save}
      saveLabel={t(difference?.minor.isZero() ? 'common.done' : 'accounts.reconcile.post')}
    >
      <MoneyField
        label={t('accounts.reconcile.actual')}
        code={currencyCode}
        signed
        autoFocus
        {...form.bind('actual')}
        testID="reconcile-actual"
      />
      {debtTurned && <Notice tone="warning" text={t('accounts.reconcile.debtSign')} />}
      {recorded ? (
        <View aria-live="polite" style={styles.facts}>
          <FactLine
            label={t('accounts.reconcile.recorded', { name })}
            figure={showMoney(recorded)}
            testID="reconcile-recorded"
          />
          <FactLine
            label={t('accounts.reconcile.difference')}
            figure={difference ? showMoney(difference, true) : '–'}
            testID="reconcile-difference"
          />
          <Words variant="caption" tone="muted">
            {t(difference?.minor.isZero() ? 'accounts.reconcile.agrees' : 'accounts.reconcile.explained')}
          </Words>
        </View>
      ) : (
        <Spinner />
      )}
      <DayField
        label={t('accounts.reconcile.date')}
        hint={selectInterimBalances(ledger, date)?.has(id) ? t('accounts.reconcile.laterLeftOut') : undefined}
        {...form.bind('date')}
        testID="reconcile-date"
      />
    </FormSheet>
  );
}

const useStyles = themed((colors) => ({
  facts: { gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.card, borderWidth: 1, borderColor: colors.border },
}));
