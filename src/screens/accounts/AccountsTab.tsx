import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen, useEndClearance } from '../../components/Screen';
import { Words } from '../../components/Words';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectBalances, selectHoldings, type AccountBalance } from '../../ledger/balances';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { MissingRates } from '../currencies/MissingRates';
import { openAccountForm } from './AccountForm';
import { openAccountOrder } from './AccountOrder';
import { BalanceCard } from './BalanceCard';
import { HoldingsSummary } from './HoldingsSummary';
import { TotalHeading } from './TotalHeading';
import { TrendPanel } from './TrendPanel';
import { useBalanceNotes } from './useBalanceNotes';

export function AccountsTab(): ReactNode {
  const balances = useScreenLedger(selectBalances);
  const holdings = useScreenLedger(selectHoldings);
  const showMoney = useShowMoney();
  const notesOf = useBalanceNotes();
  const paddingBottom = useEndClearance(true);
  const active = balances.filter(({ account }) => !account.archived);
  const archived = balances.filter(({ account }) => account.archived);
  const card = (each: AccountBalance): ReactNode => (
    <BalanceCard key={each.account.id} account={each.account} balance={showMoney(each.balance)} {...notesOf(each)} />
  );
  return (
    <Screen
      tab
      scrolls={false}
      title={<TotalHeading testID="accounts-total" />}
      actions={
        <>
          {active.length > 1 && (
            <IconButton
              icon="swap-vertical"
              label={t('common.reorder')}
              onPress={openAccountOrder}
              testID="reorder-accounts"
            />
          )}
          <IconButton
            icon="add-circle-outline"
            label={t('accounts.add')}
            onPress={openAccountForm}
            testID="add-account"
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        {balances.length > 0 ? (
          <TrendPanel />
        ) : (
          <EmptyState icon="wallet-outline" title={t('accounts.empty')} hint={t('accounts.emptyHint')}>
            <Button label={t('accounts.add')} icon="add" onPress={openAccountForm} testID="add-first-account" />
          </EmptyState>
        )}
        <View style={styles.cards}>
          <MissingRates codes={holdings.missing} testID="missing-rates" />
          <HoldingsSummary holdings={holdings} />
          {active.map(card)}
          {archived.length > 0 && (
            <View style={styles.heading}>
              <Words variant="bodyStrong" role="heading">
                {t('accounts.archivedHeading')}
              </Words>
              <Words variant="caption" tone="muted">
                {t('accounts.archivedHint')}
              </Words>
            </View>
          )}
          {archived.map(card)}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.l, paddingHorizontal: SPACE.l, paddingTop: SPACE.l },
  heading: { marginTop: SPACE.s, marginHorizontal: SPACE.xs },
});
