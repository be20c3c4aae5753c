// The questions behind each bulk action. Each resolves to whether a change was saved.
import { Disc } from '../../components/Disc';
import { askToChoose, askToConfirm } from '../../components/overlay/ask';
import { present } from '../../components/overlay/stack';
import { offerUndo, runUndoable } from '../../components/overlay/undoable';
import { selectAccountsById } from '../../ledger/accounts';
import { changedBy, editOperations, type BulkField } from '../../ledger/bulkEdits';
import { deleteOperations } from '../../ledger/operations';
import { breathe } from '../../ledger/pace';
import { refuse } from '../../ledger/refusal';
import { currentLedger, store } from '../../services/store';
import { t } from '../../services/texts';
import { SELECT_CHOICES, type Choice } from '../filter/choices';
import { BulkDateForm } from './BulkDateForm';

type Ids = readonly string[];

async function save(ids: Ids, field: BulkField, value: string): Promise<void> {
  // Lets the busy sign be drawn before a large change holds the thread.
  await breathe();
  const receipt = await store.run(editOperations(ids, field, value));
  const changed = receipt.change.operations?.length ?? 0;
  offerUndo(
    receipt,
    changed === ids.length
      ? t('operations.bulk.changed', { count: changed })
      : t('operations.bulk.changedSome', { changed, selected: ids.length }),
  );
}

/** Offers the choices that would change any of the operations, and says beforehand where one changes only some. */
async function chooseAndSave(
  ids: Ids,
  field: 'categoryId' | 'accountId',
  choices: readonly Choice[],
): Promise<boolean> {
  const ledger = currentLedger();
  const operations = ids.flatMap((id) => ledger.operations.loaded(id) ?? []);
  const items = choices.flatMap(({ value, label, detail, disc, parent }) => {
    const changing = changedBy(ledger, operations, field, value).length;
    if (changing === 0) return [];
    const details = [
      detail ?? choices.find((choice) => choice.value === parent)?.label,
      changing < ids.length && t('operations.bulk.changesSome', { changing, selected: ids.length }),
    ];
    return { value, label, detail: details.filter(Boolean).join(' · '), leading: disc && <Disc {...disc} size={32} /> };
  });
  if (items.length === 0) refuse(`operations.bulk.${field}.noneFits`);
  const value = await askToChoose(t(`operations.bulk.${field}.title`), items);
  if (value) await save(ids, field, value);
  return value !== undefined;
}

export function changeCategoryOf(ids: Ids): Promise<boolean> {
  return chooseAndSave(ids, 'categoryId', SELECT_CHOICES.categoryIds(currentLedger()));
}

export function changeAccountOf(ids: Ids): Promise<boolean> {
  const ledger = currentLedger();
  const accounts = selectAccountsById(ledger);
  const active = SELECT_CHOICES.accountIds(ledger).filter(({ value }) => !accounts.get(value)?.archived);
  return chooseAndSave(ids, 'accountId', active);
}

export async function changeDateOf(ids: Ids): Promise<boolean> {
  const saved = await present<true>((close) => (
    <BulkDateForm onSave={(date) => save(ids, 'date', date).then(() => close(true))} onClose={close} />
  ));
  return saved ?? false;
}

export async function deleteAll(ids: Ids): Promise<boolean> {
  const count = ids.length;
  const confirmed = await askToConfirm({
    title: t('operations.bulk.deleteTitle', { count }),
    body: t('operations.bulk.deleteBody'),
    confirmLabel: t('common.delete'),
    danger: true,
  });
  await breathe();
  return confirmed && runUndoable(deleteOperations(ids), t('operations.deleted', { count }));
}
