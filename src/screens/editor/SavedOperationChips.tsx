import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { closeAllOverlays, useOverlays } from '../../components/overlay/stack';
import { runUndoable } from '../../components/overlay/undoable';
import { useLedger } from '../../hooks/useLedger';
import type { DraftRequest } from '../../ledger/entry/draft';
import { deleteOperations } from '../../ledger/operations';
import type { Operation } from '../../ledger/records';
import { selectBills } from '../../ledger/utilities/places';
import { t } from '../../services/texts';
import { navigator } from '../navigator';

interface Props {
  operation: Operation;
  /** Leaves this operation unless the user keeps editing: for a new one or, without a request, for none. */
  onStart: (request?: DraftRequest) => Promise<void>;
  onDeleted: () => void;
}

/** What can be done with an operation besides editing it. */
export function SavedOperationChips({ operation, onStart, onDeleted }: Props): ReactNode {
  const remove = async (): Promise<void> => {
    if (await runUndoable(deleteOperations([operation.id]), t('editor.deleted'))) onDeleted();
  };
  const bill = useLedger(selectBills).find(({ id }) => id === operation.utilityBillId);
  const openBill = async (billId: string): Promise<void> => {
    const editor = useOverlays.getState().at(-1);
    await onStart();
    if (useOverlays.getState().at(-1) === editor) return;
    closeAllOverlays();
    navigator.navigate('bill', { billId });
  };
  return (
    <>
      {bill && (
        <Chip
          icon="flash-outline"
          label={t('utilities.bill.open')}
          onPress={() => openBill(bill.id)}
          testID="editor-bill"
        />
      )}
      <Chip icon="trash-outline" label={t('common.delete')} onPress={remove} testID="editor-delete" />
      <Chip
        icon="copy-outline"
        label={t('editor.copy')}
        onPress={() => onStart({ action: 'copy', operation })}
        testID="editor-copy"
      />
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
