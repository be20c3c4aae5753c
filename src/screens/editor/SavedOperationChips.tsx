import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { runUndoable } from '../../components/overlay/undoable';
import type { DraftRequest } from '../../ledger/entry/draft';
import { deleteOperations } from '../../ledger/operations';
import type { Operation } from '../../ledger/records';
import { t } from '../../services/texts';

interface Props {
  operation: Operation;
  /** Leaves this operation for a new one. */
  onStart: (request: DraftRequest) => void;
  onDeleted: () => void;
}

/** What can be done with an operation besides editing it. */
export function SavedOperationChips({ operation, onStart, onDeleted }: Props): ReactNode {
  const remove = async (): Promise<void> => {
    if (await runUndoable(deleteOperations([operation.id]), t('editor.deleted'))) onDeleted();
  };
  return (
    <>
      <Chip icon="trash-outline" label={t('common.delete')} onPress={remove} testID="editor-delete" />
      {!operation.adjustment && (
        <Chip
          icon="copy-outline"
          label={t('editor.copy')}
          onPress={() => onStart({ action: 'copy', operation })}
          testID="editor-copy"
        />
      )}
      {!operation.adjustment && operation.type === 'expense' && (
        <Chip
          icon="arrow-undo-outline"
          label={t('editor.refund')}
          onPress={() => onStart({ action: 'refund', operation })}
          testID="editor-refund"
        />
      )}
    </>
  );
}
