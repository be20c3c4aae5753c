import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { FactLine } from '../../components/FactLine';
import { useEndClearance } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import type { AccountBalance } from '../../ledger/balances';
import { moneyOf } from '../../ledger/money/money';
import { statementOf } from '../../ledger/statement';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { MonthSummary } from './MonthSummary';
import { StatementHead } from './StatementHead';
import { StatementRow } from './StatementRow';

const WINDOW_STEP = 100;
/** Otherwise the list holds its first line in place, and a new one arrives out of sight above it. */
const FOLLOW_THE_TOP = { disabled: true };

/** The newest lines of a statement, and more as its end scrolls near. */
export function StatementList({ subject }: { subject: AccountBalance }): ReactNode {
  const { account } = subject;
  const showMoney = useShowMoney();
  const paddingBottom = useEndClearance(false);
  const log = useScreenLedger((ledger) => ledger.operations);
  const [wanted, setWanted] = useState(WINDOW_STEP);
  const { entries, lineCount, whole } = useMemo(() => statementOf(log, subject, wanted), [log, subject, wanted]);
  const start = (
    <View style={styles.start}>
      <FactLine
        label={t('accounts.openingBalance')}
        figure={showMoney(moneyOf(account.openingBalance, account.currencyCode))}
        testID="statement-opening"
      />
      {lineCount === 0 && (
        <EmptyState
          icon="receipt-outline"
          title={t('accounts.statement.empty')}
          hint={account.archived ? undefined : t('accounts.statement.emptyHint')}
        />
      )}
    </View>
  );
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => (entry.kind === 'month' ? entry.month : entry.operation.id)}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (item.kind === 'month' ? <MonthSummary {...item} /> : <StatementRow {...item} />)}
      ListHeaderComponent={<StatementHead subject={subject} />}
      ListFooterComponent={whole ? start : <Spinner />}
      onEndReached={() => setWanted(lineCount + WINDOW_STEP)}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      contentContainerStyle={{ paddingBottom }}
      testID="statement"
    />
  );
}

const styles = StyleSheet.create({ start: { paddingHorizontal: 2 * SPACE.l, paddingTop: SPACE.xl } });
