import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { chooseAccount, chooseTarget, swapSides } from '../../ledger/entry/entry';
import { currentLedger, device } from '../../services/store';
import { t } from '../../services/texts';
import { AccountSelect } from './AccountSelect';
import type { EntryForm } from './entryForm';

/** The account or, for a transfer, both accounts. */
export function AccountLine({ form: { values, errors, change } }: { form: EntryForm }): ReactNode {
  const transfer = values.type === 'transfer';
  const sideBySide = useWindowDimensions().fontScale <= 1.4;
  const chooseSource = (id: string): void => {
    const target = id === values.targetAccountId ? values.accountId : values.targetAccountId;
    change({ ...chooseAccount(values, id, currentLedger()), ...chooseTarget(values, target, currentLedger()) });
  };
  return (
    <View style={sideBySide && styles.line}>
      <AccountSelect
        label={t(transfer ? 'editor.sourceAccount' : 'common.account')}
        value={values.accountId}
        error={errors.accountId}
        onChange={chooseSource}
        narrow={transfer}
        inRow={sideBySide}
        testID="account"
      />
      {transfer && (
        <>
          <View style={sideBySide ? styles.swap : styles.centred}>
            <IconButton
              icon="swap-horizontal"
              tone="transfer"
              label={t('editor.swap')}
              onPress={() => change(swapSides(values, currentLedger(), device.decimalMark))}
              testID="swap"
            />
          </View>
          <AccountSelect
            label={t('editor.targetAccount')}
            value={values.targetAccountId}
            error={errors.targetAccountId}
            onChange={(id) => change(chooseTarget(values, id, currentLedger()))}
            narrow
            inRow={sideBySide}
            testID="target-account"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  swap: { marginTop: 16 },
  centred: { alignSelf: 'center' },
});
