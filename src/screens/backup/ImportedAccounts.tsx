import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FactLine } from '../../components/FactLine';
import { Words } from '../../components/Words';
import { selectShowMoney } from '../../hooks/useShowMoney';
import { selectAccounts } from '../../ledger/accounts';
import type { ImportPlan } from '../../ledger/csv/import';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';

/** What an import adds to each account, and which accounts it makes. */
export function ImportedAccounts({ plan: { basis, change, effects } }: { plan: ImportPlan }): ReactNode {
  const accounts = [...selectAccounts(basis), ...change.accounts];
  // With the new currencies, since one of them may share a symbol with a present one.
  const showMoney = selectShowMoney({ ...basis, accounts });
  return (
    <View style={styles.part}>
      <Words variant="bodyStrong" role="heading">
        {t('csv.preview.accounts')}
      </Words>
      {accounts.map((account) => {
        const { id, name, currencyCode: code } = account;
        const minor = effects.get(id);
        const label = change.accounts.includes(account) ? t('csv.preview.newAccount', { name, code }) : name;
        return (
          minor && <FactLine key={id} label={label} figure={showMoney({ minor, code }, true)} testID="import-effect" />
        );
      })}
      {change.accounts.length > 0 && (
        <Words variant="label" tone="muted">
          {t('csv.preview.openingBalances')}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ part: { gap: SPACE.s } });
