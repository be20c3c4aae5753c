import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { selectBalances } from '../../ledger/balances';
import { t } from '../../services/texts';
import { openAccountForm } from '../accounts/AccountForm';
import { openAccountMenu } from '../accounts/accountMenu';
import type { Routes } from '../routes';
import { StatementList } from './StatementList';

export function StatementPage({ route, navigation }: NativeStackScreenProps<Routes, 'statement'>): ReactNode {
  const subject = useScreenLedger(selectBalances).find(({ account }) => account.id === route.params.accountId);
  if (!subject) {
    return (
      <Screen title={t('common.account')}>
        <EmptyState icon="wallet-outline" title={t('problems.gone')} />
      </Screen>
    );
  }
  const { account } = subject;
  // A change of currency gives the account a new id.
  const follow = (accountId?: string): void => (accountId ? navigation.setParams({ accountId }) : navigation.goBack());
  return (
    <Screen
      title={account.name}
      scrolls={false}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('accounts.editTitle')}
            onPress={() => openAccountForm(account).then((saved = account) => follow(saved.id))}
            testID="edit-account"
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('accounts.options')}
            onPress={() => openAccountMenu(account).then(follow)}
            testID="account-options"
          />
        </>
      }
    >
      <StatementList subject={subject} />
    </Screen>
  );
}
