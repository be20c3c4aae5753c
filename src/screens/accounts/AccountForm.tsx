import type { ReactNode } from 'react';
import { CurrencyField } from '../../components/form/CurrencyField';
import { FormSheet } from '../../components/form/FormSheet';
import { MoneyField } from '../../components/form/MoneyField';
import { SwatchField } from '../../components/form/SwatchField';
import { TextField } from '../../components/form/TextField';
import { present, type Close } from '../../components/overlay/stack';
import { useForm } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { saveAccount, type AccountInput } from '../../ledger/accounts';
import { selectRateBook, unitWorth } from '../../ledger/conversion';
import { asTyped } from '../../ledger/money/parse';
import type { Account } from '../../ledger/records';
import { currentLedger, device, store } from '../../services/store';
import { t } from '../../services/texts';
import { suggestedSwatch } from '../../styles/colors';
import { RateField } from '../currencies/RateField';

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
    rate: '',
    rateInverted: false,
  }));
  const code = form.values.currencyCode;
  const save = async (input: AccountInput): Promise<void> =>
    close((await store.run(saveAccount(input))).change.accounts?.[0]);
  return (
    <FormSheet
      title={t(account ? 'accounts.editTitle' : 'accounts.newTitle')}
      form={form}
      onClose={close}
      onSave={save}
    >
      <TextField label={t('common.name')} autoFocus={!account} {...form.bind('name')} testID="account-name" />
      <CurrencyField
        label={t('common.currency')}
        {...form.bind('currencyCode')}
        onChange={(currencyCode) => form.change({ currencyCode, rate: '' })}
        testID="account-currency"
      />
      {!unitWorth(book, code) && (
        <RateField
          code={code}
          base={book.referenceCode}
          rate={form.bind('rate')}
          inverted={form.bind('rateInverted')}
        />
      )}
      <MoneyField
        label={t('accounts.openingBalance')}
        code={code}
        signed
        placeholder="0"
        {...form.bind('openingBalance')}
        testID="account-opening"
      />
      <SwatchField {...form.bind('color')} />
    </FormSheet>
  );
}
