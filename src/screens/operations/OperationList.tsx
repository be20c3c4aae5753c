import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useEndClearance } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useFilter } from '../../hooks/useFilter';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { selectDayRows, type DayRow } from '../../ledger/dayGroups';
import { SPACE } from '../../styles/tokens';
import { DayHeading } from './DayHeading';
import { ListTop } from './ListTop';
import { NothingListed } from './NothingListed';
import { OperationCard } from './OperationCard';
import { useLagging } from './useLagging';
import { useLastAdded } from './useLastAdded';
import type { Selection } from './useSelection';

/** How many operations the list starts with, and gains each time its end comes near. */
const STEP = 100;
/** On, it would keep the old first card in place and push a new one out of sight above it. */
const FREE_POSITION = { disabled: true };

const keyOf = (row: DayRow): string => (typeof row === 'string' ? row : row.id);
const typeOf = (row: DayRow): string => typeof row;

/** The matching operations by day. */
export function OperationList({ selection: { ids, toggle } }: { selection: Selection }): ReactNode {
  // Typing stays ahead of the search.
  const filter = useLagging(useFilter());
  const [grown, setGrown] = useState({ filter, limit: STEP });
  if (grown.filter !== filter) setGrown({ filter, limit: STEP });
  const { rows, next } = useScreenLedger((ledger) => selectDayRows(ledger, filter, grown.limit));
  const [scrollEnabled, setScrollEnabled] = useState(true);
  const paddingBottom = useEndClearance(true);

  const list = useRef<FlashListRef<DayRow>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop(), [filter]);

  const addedId = useLastAdded();
  const listedAddedId = rows.some((row) => keyOf(row) === addedId) ? addedId : undefined;
  const reveal = useEffectEvent((id: string) => {
    const index = rows.findIndex((row) => keyOf(row) === id);
    if (index === 1) list.current?.scrollToTop();
    else void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  });
  useEffect(() => {
    if (listedAddedId) reveal(listedAddedId);
  }, [listedAddedId]);

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <DayHeading day={item} filter={filter} />
        ) : (
          <OperationCard
            operation={item}
            selected={ids?.has(item.id)}
            onToggle={toggle}
            setScrollEnabled={setScrollEnabled}
          />
        )
      }
      ListHeaderComponent={<ListTop filter={filter} selecting={ids !== undefined} addedId={addedId} />}
      ListEmptyComponent={next === 'end' ? <NothingListed filter={filter} /> : null}
      ListFooterComponent={next === 'loading' && rows.length > 0 ? <Spinner /> : null}
      onEndReached={() => next === 'more' && setGrown({ filter, limit: grown.limit + STEP })}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={FREE_POSITION}
      scrollEnabled={scrollEnabled}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={{ paddingHorizontal: SPACE.l, paddingBottom }}
      testID="operations-list"
    />
  );
}
