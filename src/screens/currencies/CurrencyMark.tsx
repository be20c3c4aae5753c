import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Words } from '../../components/Words';
import { themed } from '../../context/Palette';
import { currencyInfo, type CurrencyCode } from '../../ledger/money/iso4217';
import { tint } from '../../styles/colors';
import { RADIUS, SIZE, SPACE } from '../../styles/tokens';

/** A currency's symbol on a disc, which is filled for the reference. */
export function CurrencyMark({ code, filled }: { code: CurrencyCode; filled?: boolean }): ReactNode {
  const styles = useStyles();
  const { symbol } = currencyInfo(code);
  return (
    <View aria-hidden style={[styles.disc, filled && styles.filled]}>
      <Words
        variant={symbol.length > 1 ? 'labelStrong' : 'title'}
        tone={filled ? 'onFill' : 'text'}
        allowFontScaling={false}
      >
        {symbol}
      </Words>
    </View>
  );
}

const useStyles = themed((colors) => ({
  disc: {
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    paddingHorizontal: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: tint(colors.accent),
  },
  filled: { backgroundColor: colors.accent },
}));
