import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touch } from '../../components/Touch';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import type { Account } from '../../ledger/records';
import { nudge } from '../../services/haptics';
import { RADIUS, SPACE } from '../../styles/tokens';
import { AccountDisc } from './AccountDisc';
import { openAccountMenu } from './accountMenu';
import { FittedFigure } from './FittedFigure';
import type { BalanceNotes } from './useBalanceNotes';

interface Props extends BalanceNotes {
  account: Account;
  /** As text, so that a save redraws only the cards whose figures moved. */
  balance: string;
}

const RING = 50;

/** A tap opens the statement; holding it opens the menu that the statement also has. */
export const BalanceCard = memo(function BalanceCard({ account, balance, worth, today }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, name, currencyCode, archived } = account;
  const note = (kind: keyof BalanceNotes, text?: string): ReactNode =>
    text !== undefined && (
      <Words variant="figureSmall" tone="muted" testID={`account-${kind}-${id}`} style={styles.figure}>
        {text}
      </Words>
    );
  return (
    <Touch
      label={[name, currencyCode, balance, worth, today]}
      onPress={() => navigation.navigate('statement', { accountId: id })}
      onLongPress={() => {
        nudge('firm');
        void openAccountMenu(account);
      }}
      testID={`account-card-${id}`}
      style={[styles.card, archived ? styles.flat : styles.raised]}
    >
      <View style={[styles.ring, { borderColor: account.color }]}>
        <AccountDisc account={account} size={RING - SPACE.s} />
      </View>
      <View style={styles.texts}>
        <View style={styles.names}>
          <Words variant="bodyStrong">{name}</Words>
          <Words variant="caption" tone="muted">
            {currencyCode}
          </Words>
        </View>
        <View style={styles.figures}>
          <FittedFigure
            beside={4 * SPACE.l + RING + SPACE.m}
            variant="figureLarge"
            testID={`account-balance-${id}`}
            style={styles.figure}
          >
            {balance}
          </FittedFigure>
          {note('worth', worth)}
          {note('today', today)}
        </View>
      </View>
    </Touch>
  );
});

const useStyles = themed((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, padding: SPACE.l, borderRadius: RADIUS.raised },
  raised: { backgroundColor: colors.card, boxShadow: colors.shadow },
  flat: { backgroundColor: colors.panel },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.round },
  // A long amount moves beneath the name rather than being cut.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s },
  names: { flexGrow: 1, flexBasis: 100 },
  figures: { marginStart: 'auto', maxWidth: '100%' },
  figure: { textAlign: 'right' },
}));
