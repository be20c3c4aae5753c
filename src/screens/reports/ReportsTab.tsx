import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen, useEndClearance } from '../../components/Screen';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { useToday } from '../../hooks/useToday';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { FilterBar } from '../filter/FilterBar';
import { useScreenFilter } from '../filter/useScreenFilter';
import { BalancesView } from './BalancesView';
import { CategoriesView } from './CategoriesView';
import { MetersView } from './MetersView';
import { MonthsView } from './MonthsView';
import { ReportChooser } from './ReportChooser';
import { useRateBasis, type ReportKind } from './reportView';

const VIEWS = { months: MonthsView, categories: CategoriesView, balances: BalancesView, meters: MetersView };

/** One report at a time, under the filter that the operations list uses. */
export function ReportsTab(): ReactNode {
  const [kind, setKind] = useState<ReportKind>('months');
  const ledger = useScreenLedger((whole) => whole);
  const filter = useScreenFilter();
  const basis = useRateBasis();
  const today = useToday();
  const scope = useMemo(() => ({ filter, basis, today }), [filter, basis, today]);
  const paddingBottom = useEndClearance(true);
  const Report = VIEWS[kind];
  return (
    <Screen tab scrolls={false} title={t('common.tabs.reports')}>
      <ReportChooser value={kind} onChange={setKind} />
      <ScrollView key={kind} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <FilterBar />
        <Report ledger={ledger} scope={scope} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.m, paddingTop: SPACE.m, paddingHorizontal: SPACE.l } });
