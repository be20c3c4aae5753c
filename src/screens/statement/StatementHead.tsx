import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../components/Disc';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { useShowMoney } from '../../hooks/useShowMoney';
import type { AccountBalance } from '../../ledger/balances';
import type { OperationType } from '../../ledger/records';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { bringBack } from '../accounts/accountMenu';
import { FittedFigure } from '../accounts/FittedFigure';
import { HeaderPanel } from '../accounts/HeaderPanel';
import { openReconcileForm } from '../accounts/ReconcileForm';
import { useBalanceNotes } from '../accounts/useBalanceNotes';
import { openEditor } from '../editor/openEditor';

/** The account's balance, and what can be logged in it. */
export function StatementHead({ subject }: { subject: AccountBalance }): ReactNode {
  const { account } = subject;
  const balance = useShowMoney()(subject.balance);
  const { worth, today } = useBalanceNotes()(subject);
  const add = (type: OperationType): void => openEditor({ action: 'add', type, accountId: account.id });
  const action = (name: string, icon: IconName, label: string, onPress: () => void): ReactNode => (
    <Touch label={label} onPress={onPress} testID={`statement-${name}`} style={styles.action}>
      <Disc icon={icon} color={account.color} size={48} />
      <Words variant="labelStrong">{label}</Words>
    </Touch>
  );
  return (
    <HeaderPanel>
      <View style={styles.content}>
        <View>
          <FittedFigure variant="figureHero" beside={2 * SPACE.l} centred testID="statement-balance">
            {balance}
          </FittedFigure>
          {[worth, today].filter(Boolean).map((note) => (
            <Words key={note} variant="figureSmall" tone="muted" centred>
              {note}
            </Words>
          ))}
        </View>
        {account.archived ? (
          <Notice
            text={t('accounts.statement.isArchived')}
            action={{ label: t('accounts.bringBack'), onPress: () => bringBack(account) }}
            testID="bring-back"
          />
        ) : (
          <View style={styles.actions}>
            {action('add', 'add', t('accounts.statement.add'), () => add('expense'))}
            {action('transfer', 'swap-horizontal', t('common.types.transfer'), () => add('transfer'))}
            {action('reconcile', 'checkmark-done', t('accounts.reconcile.title'), () => openReconcileForm(account))}
          </View>
        )}
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.l, paddingHorizontal: SPACE.l, paddingBottom: SPACE.l },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.s },
  action: { minWidth: '28%', alignItems: 'center', gap: SPACE.xs },
});
