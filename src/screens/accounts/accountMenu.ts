// What can be done with an account, from its card or its statement.
import { askToChoose, type MenuItem } from '../../components/overlay/ask';
import { runUndoable } from '../../components/overlay/undoable';
import { deleteAccount, isAccountInUse, setArchived } from '../../ledger/accounts';
import type { Account } from '../../ledger/records';
import { currentLedger } from '../../services/store';
import { t } from '../../services/texts';
import { openAccountForm } from './AccountForm';
import { openReconcileForm } from './ReconcileForm';

type Choice = 'edit' | 'reconcile' | 'archive' | 'bring-back' | 'delete';

function choicesFor({ id, archived }: Account): MenuItem<Choice>[] {
  const items: (MenuItem<Choice> | false)[] = [
    { value: 'edit', label: t('common.edit'), icon: 'create-outline' },
    !archived && { value: 'reconcile', label: t('accounts.reconcile.title'), icon: 'checkmark-done' },
    archived
      ? { value: 'bring-back', label: t('accounts.bringBack'), icon: 'arrow-undo-outline' }
      : {
          value: 'archive',
          label: t('accounts.archive'),
          detail: t('accounts.archiveDetail'),
          icon: 'archive-outline',
        },
    !isAccountInUse(currentLedger(), id) && {
      value: 'delete',
      label: t('common.delete'),
      icon: 'trash-outline',
      danger: true,
    },
  ];
  return items.filter((item) => item !== false);
}

export function bringBack({ id, name }: Account): void {
  void runUndoable(setArchived(id, false), t('accounts.broughtBack', { name }));
}

/** Resolves with the account's id afterwards: a new one after a change of currency, and none once it is deleted. */
export async function openAccountMenu(account: Account): Promise<string | undefined> {
  const { id, name } = account;
  const choice = await askToChoose(name, choicesFor(account));
  if (choice === 'edit') return (await openAccountForm(account))?.id ?? id;
  if (choice === 'delete' && (await runUndoable(deleteAccount(id), t('accounts.deleted', { name })))) return undefined;
  if (choice === 'reconcile') openReconcileForm(account);
  if (choice === 'archive') void runUndoable(setArchived(id, true), t('accounts.archived', { name }));
  if (choice === 'bring-back') bringBack(account);
  return id;
}
