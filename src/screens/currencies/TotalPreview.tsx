import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FactLine } from '../../components/FactLine';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { useLedger } from '../../hooks/useLedger';
import { useShowMoney } from '../../hooks/useShowMoney';
import { selectBalances, selectTotal } from '../../ledger/balances';
import { convert, type Converted } from '../../ledger/conversion';
import { typedRateBook, type ReferenceInput } from '../../ledger/referenceChange';
import { device } from '../../services/store';
import { t } from '../../services/texts';
import { RADIUS, SPACE } from '../../styles/tokens';

/** The total of all accounts now, and as it will be under the typed rates. */
export function TotalPreview({ input }: { input: ReferenceInput }): ReactNode {
  const styles = useStyles();
  const showMoney = useShowMoney();
  const before = useLedger(selectTotal);
  const balances = useLedger(selectBalances).map(({ balance }) => balance);
  if (balances.length === 0) return null;
  const line = (when: 'before' | 'after', { total, missing }: Converted): ReactNode => (
    <View>
      <FactLine label={t(`currencies.total.${when}`)} figure={showMoney(total)} testID={`total-${when}`} />
      {missing.length > 0 && (
        <Words variant="caption" tone="warning">
          {t('currencies.missing', { codes: missing.join(', ') })}
        </Words>
      )}
    </View>
  );
  return (
    <View style={styles.card}>
      {line('before', before)}
      {line('after', convert(typedRateBook(input, device), balances))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: { gap: SPACE.s, padding: SPACE.m, borderRadius: RADIUS.card, backgroundColor: colors.well },
}));
