import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '../../context/Palette';
import { useShowMoney } from '../../hooks/useShowMoney';
import type { Holdings } from '../../ledger/balances';
import { t } from '../../services/texts';
import { RADIUS, SPACE } from '../../styles/tokens';
import { CaptionedFigure } from './CaptionedFigure';

/** What the total is made of. A part that would only repeat the total is left out. */
export function HoldingsSummary({ holdings: { held, owed, subtotals } }: { holdings: Holdings }): ReactNode {
  const styles = useStyles();
  const showMoney = useShowMoney();
  const owes = owed.minor.isPositive();
  const foreign = subtotals.some(({ code }) => code !== held.code);
  if (!owes && !foreign) return null;
  const heldPercent = owes ? held.minor.times(100).divide(held.minor.plus(owed.minor)).toJSNumber() : 100;
  return (
    <View style={styles.summary}>
      {owes && (
        <View>
          <View style={styles.row}>
            <CaptionedFigure caption={t('accounts.held')} figure={showMoney(held)} testID="accounts-held" />
            <CaptionedFigure
              caption={t('accounts.owed')}
              figure={showMoney(owed)}
              style={styles.atEnd}
              testID="accounts-owed"
            />
          </View>
          <View style={styles.bar}>
            {held.minor.isPositive() && <View style={[styles.share, styles.held, { flexGrow: heldPercent }]} />}
            <View style={[styles.share, styles.owed, { flexGrow: 100 - heldPercent }]} />
          </View>
        </View>
      )}
      {foreign && (
        <View style={styles.row}>
          {subtotals.map((sum) => (
            <CaptionedFigure
              key={sum.code}
              caption={sum.code}
              figure={showMoney(sum)}
              testID={`subtotal-${sum.code}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  summary: { gap: SPACE.m, paddingHorizontal: SPACE.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.l, rowGap: SPACE.xs },
  atEnd: { marginStart: 'auto', alignItems: 'flex-end' },
  bar: { flexDirection: 'row', gap: 2, marginTop: SPACE.xs },
  share: { height: 6, minWidth: 6, borderRadius: RADIUS.round },
  held: { backgroundColor: colors.income },
  owed: { backgroundColor: colors.danger },
}));
