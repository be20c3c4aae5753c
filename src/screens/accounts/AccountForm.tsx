import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurrencyField } from '../../components/form/CurrencyField';
import { FormSheet } from '../../components/form/FormSheet';
import { IconField } from '../../components/form/IconField';
import { MoneyField } from '../../components/form/MoneyField';
import { SwatchField } from '../../components/form/SwatchField';
import { TextField } from '../../components/form/TextField';
import { present, type Close } from '../../components/overlay/stack';
import { offerUndo } from '../../components/overlay/undoable';
import { useForm } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { saveAccount, type AccountInput } from '../../ledger/accounts';
import { selectRateBook, unitWorth } from '../../ledger/conversion';
import { asTyped } from '../../ledger/money/parse';
import type { Account } from '../../ledger/records';
import { currentLedger, device, store } from '../../services/store';
import { t } from '../../services/texts';
import { suggestedSwatch } from '../../styles/colors';
import { SPACE } from '../../styles/tokens';
import { RateField } from '../currencies/RateField';
import { AccountDisc } from './AccountDisc';

const ICONS = [
  'wallet',
  'cash',
  'card',
  'business',
  'trending-up',
  'lock-closed',
  'home',
  'car',
  'airplane',
  'briefcase',
  'people',
  'gift',
] as const;

/** Edits an account, or adds one. Resolves with the saved account. */
export function openAccountForm(account?: Account): Promise<Account | undefined> {
  return present<Account>((close) => <AccountForm account={account} close={close} />);
}

function AccountForm({ account, close }: { account?: Account; close: Close<Account> }): ReactNode {
  const book = useLedger(selectRateBook);
  const form = useForm(() => ({
    id: account?.id,
    name: account?.name ?? '',
    currencyCode: account?.currencyCode ?? book.referenceCode,
    openingBalance: asTyped(account?.openingBalance ?? '', device.decimalMark),
    color: account?.color ?? suggestedSwatch(currentLedger().accounts.length),
    icon: account?.icon ?? 'wallet',
    rate: '',
    rateInverted: false,
  }));
  const code = form.values.currencyCode;
  const save = async (input: AccountInput): Promise<void> => {
    const receipt = await store.run(saveAccount(input));
    close(receipt.change.accounts?.[0]);
    if (account) offerUndo(receipt, t('accounts.saved', { name: input.name.trim() }));
  };
  // The errors at the name and the opening balance depend on the currency, so they clear with it.
  const changeCurrency = (currencyCode: string): void => form.change({ ...form.values, currencyCode, rate: '' });
  return (
    <FormSheet
      title={t(account ? 'accounts.editTitle' : 'accounts.newTitle')}
      form={form}
      onClose={close}
      onSave={save}
    >
      <View style={styles.preview}>
        <AccountDisc account={form.values} size={64} />
      </View>
      <TextField label={t('common.name')} autoFocus={!account} {...form.bind('name')} testID="account-name" />
      <CurrencyField
        label={t('common.currency')}
        {...form.bind('currencyCode')}
        onChange={changeCurrency}
        testID="account-currency"
      />
      {!unitWorth(book, code) && (
        <RateField
          code={code}
          base={book.referenceCode}
          rate={form.bind('rate')}
          inverted={form.bind('rateInverted')}
          hint={t('accounts.rateHint', { code })}
        />
      )}
      <MoneyField
        label={t('accounts.openingBalance')}
        code={code}
        signed
        placeholder="0"
        hint={t('accounts.openingHint')}
        {...form.bind('openingBalance')}
        testID="account-opening"
      />
      <SwatchField {...form.bind('color')} />
      <IconField choices={ICONS} {...form.bind('icon')} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ preview: { alignItems: 'center', marginBottom: -SPACE.l } });
