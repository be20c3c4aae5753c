import type { ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { askToConfirm } from '../../components/overlay/ask';
import { runUndoable } from '../../components/overlay/undoable';
import type { Command } from '../../ledger/command';
import { Refusal } from '../../ledger/refusal';
import { currentLedger, device } from '../../services/store';
import { t } from '../../services/texts';

interface Props {
  command: Command;
  /** Asked first, where other records go with this one. */
  question?: { title: string; body: string };
  doneText: string;
  onDeleted: () => void;
}

/** What cannot be deleted gets its reason at once, without a question first. */
function isRefused(command: Command): boolean {
  try {
    command(currentLedger(), device);
    return false;
  } catch (error) {
    return error instanceof Refusal;
  }
}

export function DeleteButton({ command, question, doneText, onDeleted }: Props): ReactNode {
  const label = t('common.delete');
  const remove = async (): Promise<void> => {
    if (question && !isRefused(command) && !(await askToConfirm({ ...question, confirmLabel: label, danger: true })))
      return;
    if (await runUndoable(command, doneText)) onDeleted();
  };
  return <IconButton icon="trash-outline" tone="danger" label={label} onPress={remove} testID="delete" />;
}

/** The texts for deleting something that has a name. */
export function deletionTexts(
  kind: 'premises' | 'meter' | 'region',
  name: string,
): Pick<Props, 'question' | 'doneText'> {
  return {
    question: { title: t('utilities.deleteTitle', { name }), body: t(`utilities.${kind}.deleteBody`) },
    doneText: t('utilities.deleted', { name }),
  };
}
