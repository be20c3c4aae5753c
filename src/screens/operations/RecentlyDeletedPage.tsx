import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { runUndoable } from '../../components/overlay/undoable';
import { Screen, useEndClearance } from '../../components/Screen';
import { Spinner } from '../../components/Spinner';
import { useScreenLedger } from '../../hooks/useScreenLedger';
import { restoreOperations, selectDeletions } from '../../ledger/recentlyDeleted';
import type { Operation } from '../../ledger/records';
import { RANKS } from '../../ledger/templates/occurrence';
import { showStamp } from '../../services/locale';
import { t } from '../../services/texts';
import { SPACE } from '../../styles/tokens';
import { DeletedCard } from './DeletedCard';
import { ListHeading } from './ListHeading';

function headingOf(at: string): string {
  return at === RANKS.withdrawn
    ? t('operations.bin.withdrawn')
    : t('operations.bin.deletedAt', { time: showStamp(at) });
}

/** Deleted operations, the latest deletion first, each a tap from coming back. */
export function RecentlyDeletedPage(): ReactNode {
  const deletions = useScreenLedger(selectDeletions);
  const rows = useMemo(() => deletions?.flatMap((deletion) => [deletion, ...deletion.operations]), [deletions]);
  const paddingBottom = useEndClearance(false);

  const saving = useRef(false);
  const restore = async (operations: readonly Operation[]): Promise<void> => {
    if (saving.current) return;
    saving.current = true;
    const ids = operations.map(({ id }) => id);
    await runUndoable(restoreOperations(ids), t('operations.bin.restored', { count: ids.length }));
    saving.current = false;
  };

  return (
    <Screen title={t('operations.recentlyDeleted')} scrolls={false}>
      <FlashList
        data={rows ?? []}
        keyExtractor={(row) => ('at' in row ? row.at : row.id)}
        getItemType={(row) => ('at' in row ? 'heading' : 'card')}
        renderItem={({ item }) =>
          'at' in item ? (
            <ListHeading text={headingOf(item.at)}>
              {item.operations.length > 1 && (
                <Button
                  look="plain"
                  label={t('operations.bin.restoreAll', { count: item.operations.length })}
                  onPress={() => restore(item.operations)}
                  testID="restore-all"
                />
              )}
            </ListHeading>
          ) : (
            <DeletedCard operation={item} onRestore={() => restore([item])} />
          )
        }
        ListEmptyComponent={
          rows ? (
            <EmptyState icon="trash-outline" title={t('operations.bin.empty')} hint={t('operations.bin.emptyHint')} />
          ) : (
            <Spinner />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACE.l, paddingTop: SPACE.s, paddingBottom }}
      />
    </Screen>
  );
}
