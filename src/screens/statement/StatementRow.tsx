import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touch } from '../../components/Touch';
import { useLedger } from '../../hooks/useLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectAccountsById } from '../../ledger/accounts';
import { effectOn } from '../../ledger/balances';
import type { StatementLine } from '../../ledger/statement';
import { showDay } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { openEditor } from '../editor/openEditor';
import { CardFace } from '../operations/CardFace';
import { selectCardFacts, spokenFacts, type CardFacts } from '../operations/cardFacts';

/** An operation's card as one account sees it, with the balance after it. */
export function StatementRow({ operation, effect, balanceAfter }: StatementLine): ReactNode {
  const showMoney = useShowMoney();
  const listed = useLedger(selectCardFacts)(operation);
  const arriving = operation.type === 'transfer' && effect.minor.isPositive();
  const otherSide = useLedger(selectAccountsById).get(
    arriving ? operation.accountId : (operation.targetAccountId ?? ''),
  );
  const inOtherCurrency =
    otherSide && otherSide.currencyCode !== effect.code
      ? showMoney({ minor: effectOn(otherSide.id, operation).abs(), code: otherSide.currencyCode })
      : listed.otherAmount;
  const facts: CardFacts = {
    ...listed,
    title: otherSide ? t(`accounts.statement.${arriving ? 'from' : 'to'}`, { name: otherSide.name }) : listed.title,
    amount: showMoney(effect, true),
    place: [showDay(operation.date, 'short'), inOtherCurrency].filter(Boolean).join(' · '),
    otherAmount: t('accounts.statement.balanceAfter', { amount: showMoney(balanceAfter) }),
  };
  return (
    <Touch
      label={spokenFacts(facts)}
      onPress={() => openEditor({ action: 'edit', operation })}
      testID={`statement-line-${operation.id}`}
      style={styles.card}
    >
      <CardFace facts={facts} />
    </Touch>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: SPACE.l, marginTop: SPACE.s } });
