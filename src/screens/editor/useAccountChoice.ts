// What a picker of accounts offers: the active ones with their balances, and a way to create one in place.
import type { OptionPickerProps } from '../../components/form/OptionPicker';
import { useLedger } from '../../hooks/useLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectBalances } from '../../ledger/balances';
import { t } from '../../services/texts';
import { openAccountForm } from '../accounts/AccountForm';

/** No id has a space. */
const CREATE = 'new account';

export function useAccountChoice(
  value: string,
  onChoose: (id: string) => void,
): Omit<OptionPickerProps<string>, 'label'> {
  const showMoney = useShowMoney();
  const options = useLedger(selectBalances)
    .filter(({ account }) => !account.archived || account.id === value)
    .map(({ account, balance }) => ({ value: account.id, label: `${account.name} · ${showMoney(balance)}` }));
  const onChange = async (picked: string): Promise<void> => {
    const id = picked === CREATE ? (await openAccountForm())?.id : picked;
    if (id) onChoose(id);
  };
  return { value, onChange, options: [...options, { value: CREATE, label: t('editor.newAccount') }] };
}
