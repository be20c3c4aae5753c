import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { changeFilter, clearFilter, useFilter } from '../../hooks/useFilter';
import { isFiltering } from '../../ledger/filter/filter';
import { t } from '../../services/texts';
import { SIZE, SPACE } from '../../styles/tokens';
import { ChoicesChip } from './ChoicesChip';
import { PeriodChip } from './PeriodChip';

const LISTS = ['accountIds', 'categoryIds', 'currencyCodes'] as const;

interface Props {
  /** Whether a `SearchPanel` is in view. Without one a search shows as a chip, so that it never narrows figures unseen. */
  besideSearch?: boolean;
}

/** The shared filter as chips, inside a screen's gutters. In force they wrap, so that no part of it is out of sight. */
export function FilterBar({ besideSearch = false }: Props): ReactNode {
  const filter = useFilter();
  const search = filter.search.trim();
  const chips = (
    <>
      <PeriodChip period={filter} />
      {LISTS.map((part) => (
        <ChoicesChip key={part} part={part} chosen={filter[part]} />
      ))}
    </>
  );
  return isFiltering(filter) ? (
    <View style={styles.wrapped}>
      {chips}
      {!besideSearch && search !== '' && (
        <Chip
          chosen
          icon="close"
          label={t('operations.filter.quoted', { search })}
          onPress={() => changeFilter({ search: '' })}
          testID="filter-search"
        />
      )}
      <Button
        label={t('operations.filter.clear')}
        look="plain"
        onPress={clearFilter}
        testID="filter-clear"
        style={styles.clear}
      />
    </View>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.line}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  clear: { minHeight: SIZE.touch, marginStart: 'auto' },
  strip: { flexGrow: 0, marginHorizontal: -SPACE.l },
  line: { gap: SPACE.s, paddingHorizontal: SPACE.l },
});
