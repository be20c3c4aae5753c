import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldError';
import { SelectorFace } from '../../components/form/SelectorFace';
import { SelectTrigger } from '../../components/form/SelectTrigger';
import { iconOr } from '../../components/Icon';
import { Words } from '../../components/Words';
import type { FieldBinding } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { selectAccountsById } from '../../ledger/accounts';
import { useAccountChoice } from './useAccountChoice';

interface Props extends FieldBinding<string> {
  label: string;
  /** Shares its line with another, so it shows its label and has no room for an icon. */
  narrow?: boolean;
  /** It takes an equal share of a row. */
  inRow: boolean;
  testID: string;
}

export function AccountSelect({ label, value, onChange, error, narrow, inRow, testID }: Props): ReactNode {
  const choice = useAccountChoice(value, onChange);
  const account = useLedger(selectAccountsById).get(value);
  const [only, ...others] = choice.options;
  return (
    <View style={inRow && styles.cell}>
      {narrow && (
        <Words variant="caption" tone="muted" aria-hidden>
          {label}
        </Words>
      )}
      {only && others.length === 0 ? (
        <Button
          label={only.label}
          look="outlined"
          icon="add"
          onPress={() => choice.onChange(only.value)}
          testID={`${testID}-create`}
        />
      ) : (
        <SelectTrigger label={label} {...choice} testID={testID}>
          <SelectorFace
            icon={narrow ? undefined : iconOr(account?.icon, 'wallet')}
            text={account?.name}
            wrong={!!error}
          />
        </SelectTrigger>
      )}
      <FieldError text={error} />
    </View>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1 } });
