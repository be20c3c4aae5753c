import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';
import { clearFilter } from '../../hooks/useFilter';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { selectTotal } from '../../ledger/balances';
import { isFiltering, type OperationFilter } from '../../ledger/filter/filter';
import { selectMatcher } from '../../ledger/filter/matching';
import { selectTotals } from '../../ledger/filter/totals';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { MissingRates } from '../currencies/MissingRates';
import { FilterBar } from '../filter/FilterBar';
import { DueNotice } from '../templates/DueNotice';
import { PostingFailure } from '../templates/PostingFailure';
import { MatchSummary } from './MatchSummary';

interface Props {
  filter: OperationFilter;
  selecting: boolean;
  /** The operation last added under this filter. */
  addedId: string | undefined;
}

/** What scrolls above the first day: the filter, notices and the totals of what matches. */
export function ListTop({ filter, selecting, addedId = '' }: Props): ReactNode {
  const filtering = isFiltering(filter);
  const hasOperations = useScreenLedger((ledger) => ledger.operations.count > 0);
  const { missing } = useScreenLedger(selectTotal);
  const totals = useScreenLedger((ledger) => (filtering ? selectTotals(ledger, filter) : undefined));
  const addedIsHidden = useScreenLedger((ledger) => {
    const added = filtering && addedId !== '' && ledger.operations.loaded(addedId);
    return !!added && !added.deleted && !selectMatcher(ledger, filter).matches(added);
  });
  return (
    <View style={styles.top}>
      {(hasOperations || filtering) && <FilterBar besideSearch={!selecting} />}
      <PostingFailure />
      <DueNotice />
      {addedIsHidden && (
        <Notice
          text={t('operations.hiddenByFilter')}
          action={{ label: t('operations.filter.clearAll'), onPress: clearFilter }}
          testID="hidden-by-filter"
        />
      )}
      <MissingRates codes={[...new Set([...missing, ...(totals?.missing ?? [])])]} />
      {filtering && !totals && <Spinner />}
      {totals && totals.count > 0 && <MatchSummary totals={totals} />}
    </View>
  );
}

const styles = StyleSheet.create({ top: { gap: SPACE.s, paddingTop: SPACE.m, paddingBottom: SPACE.xs } });
