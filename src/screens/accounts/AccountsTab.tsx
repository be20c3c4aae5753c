import type { ReactNode } from 'react';
import { Disc } from '../../components/Disc';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { iconOr } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Words } from '../../components/Words';
import { useLedger } from '../../hooks/useLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectBalances, selectTotal } from '../../ledger/balances';
import { t } from '../../services/texts';
import { MissingRates } from '../currencies/MissingRates';
import { openAccountForm } from './AccountForm';
import { TotalHeading } from './TotalHeading';

export function AccountsTab(): ReactNode {
  const balances = useLedger(selectBalances);
  const { missing } = useLedger(selectTotal);
  const showMoney = useShowMoney();
  return (
    <Screen
      tab
      title={<TotalHeading testID="accounts-total" />}
      actions={
        <IconButton
          icon="add-circle-outline"
          label={t('accounts.add')}
          onPress={openAccountForm}
          testID="add-account"
        />
      }
    >
      <MissingRates codes={missing} testID="missing-rates" />
      {balances.length === 0 && (
        <EmptyState icon="wallet-outline" title={t('accounts.empty')} hint={t('accounts.emptyHint')} />
      )}
      <Group>
        {balances.map(({ account, balance }) => (
          <Row
            key={account.id}
            label={account.name}
            leading={<Disc icon={iconOr(account.icon, 'wallet')} color={account.color} />}
            trailing={
              <Words variant="figureLarge" testID={`account-balance-${account.id}`}>
                {showMoney(balance)}
              </Words>
            }
            onPress={() => openAccountForm(account)}
            testID={`account-card-${account.id}`}
          />
        ))}
      </Group>
    </Screen>
  );
}
