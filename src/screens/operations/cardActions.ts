// What can be done with one operation from its card.
import { askToChoose, type MenuItem } from '../../components/overlay/ask';
import { runUndoable } from '../../components/overlay/undoable';
import { deleteOperations } from '../../ledger/operations';
import type { Operation } from '../../ledger/records';
import { t } from '../../services/texts';
import { openEditor } from '../editor/openEditor';
import type { CardFacts } from './cardFacts';

type CardAction = 'edit' | 'copy' | 'refund' | 'delete';

export function actOn(operation: Operation, action: CardAction): void {
  if (action === 'delete') void runUndoable(deleteOperations([operation.id]), t('operations.deleted', { count: 1 }));
  else openEditor({ action, operation });
}

export function askWhatToDo(
  { type, adjustment }: Operation,
  { title, amount }: CardFacts,
): Promise<CardAction | 'select' | undefined> {
  const items: MenuItem<CardAction | 'select'>[] = [
    { value: 'copy', label: t('operations.copy'), icon: 'copy-outline' },
    { value: 'refund', label: t('operations.refund'), icon: 'arrow-undo-outline' },
    { value: 'select', label: t('operations.select'), icon: 'checkmark-circle-outline' },
    { value: 'delete', label: t('common.delete'), icon: 'trash-outline', danger: true },
  ];
  const refundable = type === 'expense' && !adjustment;
  return askToChoose(
    `${title} · ${amount}`,
    items.filter(({ value }) => refundable || value !== 'refund'),
  );
}
