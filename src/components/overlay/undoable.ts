// Saving from a button or a menu: the failure is shown, and the success can be undone.
import type { Command, Receipt } from '../../ledger/command';
import { undo } from '../../ledger/undo';
import { store } from '../../services/store';
import { t } from '../../services/texts';
import { reportingFailure } from './ask';
import { showToast, type ToastAction } from './Toast';

export function offerUndo(receipt: Receipt, text: string, offer?: ToastAction): void {
  const onUndo = (): void =>
    void reportingFailure(async () => {
      await store.run(undo(receipt));
      showToast({ text: t('common.undone') });
    });
  showToast({ text, onUndo, offer });
}

/** Whether the command was saved. */
export async function runUndoable(command: Command, text: string): Promise<boolean> {
  const receipt = await reportingFailure(() => store.run(command));
  if (receipt) offerUndo(receipt, text);
  return receipt !== undefined;
}
