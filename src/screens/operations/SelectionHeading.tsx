import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Words } from '../../components/Words';
import { useFilter } from '../../hooks/useFilter';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { matchingOperations } from '../../ledger/filter/matching';
import { isLoadedFrom } from '../../ledger/ledger';
import { t } from '../../services/texts';
import { SIZE } from '../../styles/tokens';

interface Props {
  count: number;
  onSelect: (ids: readonly string[]) => void;
}

/** How many are selected, with a button that selects every match, also those not yet scrolled to. */
export function SelectionHeading({ count, onSelect }: Props): ReactNode {
  const filter = useFilter();
  const ledger = useScreenLedger((whole) => whole);
  const loaded = isLoadedFrom(ledger.operations, filter.from);
  const matches = matchingOperations(ledger, filter);
  const all = count > 0 && count >= matches.length;
  return (
    <View style={styles.line}>
      <Words variant="title" role="heading" aria-live="polite" testID="select-count">
        {t('operations.bulk.selected', { count })}
      </Words>
      <Button
        look="plain"
        label={t(all ? 'operations.bulk.none' : 'operations.bulk.all')}
        disabled={!loaded}
        onPress={() => onSelect(all ? [] : matches.map(({ id }) => id))}
        testID="select-all"
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  button: { minHeight: SIZE.touch },
});
