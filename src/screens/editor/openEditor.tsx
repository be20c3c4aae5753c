// Opens the operation editor.
import type { ReactNode } from 'react';
import { DayField } from '../../components/form/DayField';
import { FormSheet } from '../../components/form/FormSheet';
import { Segments } from '../../components/form/Segments';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { present, type Close } from '../../components/overlay/stack';
import { offerUndo } from '../../components/overlay/undoable';
import { useForm } from '../../hooks/useForm';
import { useLedger } from '../../hooks/useLedger';
import { useToday } from '../../hooks/useToday';
import { selectActiveAccounts } from '../../ledger/accounts';
import { selectCategoryTree } from '../../ledger/categoryTree';
import { movementInput } from '../../ledger/movement';
import { saveOperation, type OperationInput } from '../../ledger/operations';
import { OPERATION_TYPES, type Operation, type OperationType } from '../../ledger/records';
import { device, store } from '../../services/store';
import { t } from '../../services/texts';

export type EditorRequest =
  | { action: 'add'; type?: OperationType; accountId?: string }
  | { action: 'edit' | 'copy' | 'refund'; operation: Operation };

export function openEditor(request: EditorRequest): void {
  void present((close) => <OperationForm request={request} close={close} />);
}

function OperationForm({ request, close }: { request: EditorRequest; close: Close }): ReactNode {
  const accounts = useLedger(selectActiveAccounts).map(({ id, name }) => ({ value: id, label: name }));
  const categories = useLedger(selectCategoryTree).listed.map(({ id, name }) => ({ value: id, label: name }));
  const edited = request.action === 'edit' ? request.operation : undefined;
  const today = useToday();
  const form = useForm<OperationInput>({
    ...movementInput(request.action === 'add' ? request : request.operation, device.decimalMark),
    id: edited?.id,
    date: edited?.date ?? today,
  });
  const save = async (input: OperationInput): Promise<void> => {
    offerUndo(await store.run(saveOperation(input)), t('editor.saved'));
    close();
  };
  return (
    <FormSheet title={t(edited ? 'editor.editTitle' : 'editor.newTitle')} form={form} onClose={close} onSave={save}>
      <Segments
        label={t('editor.newTitle')}
        options={OPERATION_TYPES.map((value) => ({ value, label: t(`common.types.${value}`) }))}
        {...form.bind('type')}
        testID="type"
      />
      <TextField label={t('editor.amount')} {...form.bind('amount')} testID="amount" />
      <SelectField label={t('common.account')} options={accounts} {...form.bind('accountId')} testID="account" />
      {form.values.type === 'transfer' ? (
        <>
          <SelectField
            label={t('editor.targetAccount')}
            options={accounts}
            {...form.bind('targetAccountId')}
            testID="target-account"
          />
          <TextField label={t('editor.targetAmount')} {...form.bind('targetAmount')} testID="target-amount" />
        </>
      ) : (
        <SelectField label={t('common.category')} options={categories} {...form.bind('categoryId')} testID="category" />
      )}
      <DayField label={t('common.date')} {...form.bind('date')} testID="date" />
      <TextField label={t('editor.note')} {...form.bind('note')} testID="note" />
    </FormSheet>
  );
}
