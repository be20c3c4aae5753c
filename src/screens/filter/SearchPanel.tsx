import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchBox } from '../../components/SearchBox';
import { changeFilter, useFilter } from '../../hooks/useFilter';
import { t } from '../../services/texts';
import { HeaderPanel } from './HeaderPanel';

/** The shared filter's search field, under the top bar. Its children stand beside the field. */
export function SearchPanel({ children }: { children?: ReactNode }): ReactNode {
  const typed = useFilter((filter) => filter.search);
  return (
    <HeaderPanel>
      <View style={styles.field}>
        <SearchBox
          label={t('operations.filter.search')}
          value={typed}
          onChange={(search) => changeFilter({ search })}
          testID="search"
        />
      </View>
      {children}
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
