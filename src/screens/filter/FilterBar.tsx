import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { changeFilter, clearFilter, useFilter } from '../../hooks/useFilter';
import { isFiltering } from '../../ledger/filter/filter';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { ChoicesChip } from './ChoicesChip';
import { PeriodChip } from './PeriodChip';

const PARTS = ['period', 'accountIds', 'categoryIds', 'currencyCodes'] as const;

interface Props {
  /** Whether a `SearchPanel` is in view. Without one a search shows as a chip, so that it never narrows figures unseen. */
  besideSearch?: boolean;
}

/** The shared filter as a row of chips. It belongs inside a screen's gutters, and scrolls out to the edges. */
export function FilterBar({ besideSearch = false }: Props): ReactNode {
  const filter = useFilter();
  const search = filter.search.trim();
  // Parts in force come first, and the row starts over when they change, so that none is scrolled out of sight.
  const inForce = PARTS.filter((part) => (part === 'period' ? filter.from || filter.to : filter[part].length > 0));
  return (
    <View style={styles.bar}>
      <ScrollView
        key={inForce.join()}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {!besideSearch && search !== '' && (
          <Chip
            chosen
            icon="close"
            label={t('operations.filter.quoted', { search })}
            onPress={() => changeFilter({ search: '' })}
            testID="filter-search"
          />
        )}
        {[...new Set([...inForce, ...PARTS])].map((part) =>
          part === 'period' ? (
            <PeriodChip key={part} period={filter} />
          ) : (
            <ChoicesChip key={part} part={part} chosen={filter[part]} />
          ),
        )}
      </ScrollView>
      {isFiltering(filter) && (
        <Button
          label={t('operations.filter.clear')}
          look="plain"
          onPress={clearFilter}
          testID="filter-clear"
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACE.l },
  chips: { gap: SPACE.s, paddingHorizontal: SPACE.l },
  clear: { paddingHorizontal: SPACE.l },
});
