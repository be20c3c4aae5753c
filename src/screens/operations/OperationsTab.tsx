import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useBackKey } from '../../hooks/useBackKey';
import { useLedger } from '../../hooks/useLedger';
import { t } from '../../services/texts';
import { TotalHeading } from '../accounts/TotalHeading';
import { SearchPanel } from '../filter/SearchPanel';
import { BulkPanel } from './BulkPanel';
import { OperationList } from './OperationList';
import { SelectionHeading } from './SelectionHeading';
import { useSelection } from './useSelection';

/** The first tab. While selecting, the count and the bulk actions take the place of the total and the search. */
export function OperationsTab(): ReactNode {
  const { navigate } = useNavigation();
  const hasOperations = useLedger((ledger) => ledger.operations.count > 0);
  const selection = useSelection();
  const { ids, select, stop } = selection;
  useBackKey(stop, useIsFocused() && ids !== undefined);
  return (
    <Screen
      tab
      scrolls={false}
      title={ids ? <SelectionHeading count={ids.size} onSelect={select} /> : <TotalHeading namesMissing />}
      actions={
        ids ? (
          <IconButton icon="close" label={t('operations.bulk.stop')} onPress={stop} testID="select-stop" />
        ) : (
          hasOperations && (
            <IconButton
              icon="checkmark-circle-outline"
              tone="muted"
              label={t('operations.bulk.start')}
              onPress={() => select([])}
              testID="select-start"
            />
          )
        )
      }
    >
      {ids ? (
        <BulkPanel ids={ids} onDone={stop} />
      ) : (
        <SearchPanel>
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('operations.recentlyDeleted')}
            onPress={() => navigate('recentlyDeleted')}
            testID="open-deleted"
          />
        </SearchPanel>
      )}
      <OperationList selection={selection} />
    </Screen>
  );
}
