import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { themed } from '../context/Palette';
import { searchCurrencies, type CurrencyCode } from '../ledger/money/iso4217';
import { currencyName } from '../services/currencyName';
import { t } from '../services/texts';
import { RADIUS, SPACE } from '../styles/tokens';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { SearchBox } from './SearchBox';
import { Touch } from './Touch';
import { Words } from './Words';

interface Props {
  /** Listed first. */
  suggested: readonly CurrencyCode[];
  /** Has a border and a tick. */
  chosen?: CurrencyCode;
  onPick: (code: CurrencyCode) => void;
}

/** Every ISO 4217 currency, searchable. */
export function CurrencySearch({ suggested, chosen, onPick }: Props): ReactNode {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  return (
    <View style={styles.box}>
      <SearchBox label={t('common.searchCurrencies')} value={query} onChange={setQuery} testID="currency-search" />
      <FlatList
        data={searchCurrencies(query, suggested, currencyName)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        windowSize={3}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState icon="search" title={t('common.noCurrency')} />}
        renderItem={({ item: { code, symbol } }) => (
          <Touch
            label={[symbol, code, currencyName(code)]}
            onPress={() => onPick(code)}
            testID={`currency-${code}`}
            style={[styles.row, code === chosen && styles.chosen]}
          >
            <Words variant={symbol.length > 2 ? 'labelStrong' : 'title'} centred style={styles.symbol}>
              {symbol}
            </Words>
            <View style={styles.texts}>
              <Words variant="bodyStrong">{code}</Words>
              <Words variant="label" tone="muted">
                {currencyName(code)}
              </Words>
            </View>
            {code === chosen && <Icon name="checkmark-circle" tone="accent" />}
          </Touch>
        )}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  box: { flex: 1, gap: SPACE.m },
  list: { gap: SPACE.s },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.accent },
  symbol: { minWidth: 44 },
  texts: { flex: 1 },
}));
