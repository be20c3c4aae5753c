import type { ReactNode } from 'react';
import type { Form } from '../../hooks/useForm';
import { t } from '../../services/texts';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Notice } from '../Notice';
import { askToConfirm } from '../overlay/ask';
import { Sheet, type SheetProps } from '../overlay/Sheet';

interface Props<Values> extends Omit<SheetProps, 'footer'> {
  form: Form<Values>;
  /** Saves and closes. Whatever it throws is shown, and the form stays as typed. */
  onSave: (values: Values) => Promise<unknown>;
  saveLabel?: string;
}

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: t('common.discardTitle'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    danger: true,
  });
}

/** Leaves at once where nothing is typed, after a question where something is, and never during a save. */
export async function leaveForm({ busy, dirty }: { busy: boolean; dirty: boolean }, close: () => void): Promise<void> {
  if (!busy && (!dirty || (await askToDiscard()))) close();
}

/** A sheet with Cancel and Save, which asks before it throws typed text away. */
export function FormSheet<Values>({
  form,
  onSave,
  onClose,
  saveLabel = t('common.save'),
  ...sheet
}: Props<Values>): ReactNode {
  const leave = (): Promise<void> => leaveForm(form, onClose);
  return (
    <Sheet
      {...sheet}
      onClose={leave}
      footer={
        <>
          {form.errors.form !== undefined && <Notice tone="danger" text={form.errors.form} />}
          <ButtonRow>
            <Button label={t('common.cancel')} look="outlined" tone="text" onPress={leave} testID="form-cancel" />
            <Button label={saveLabel} disabled={form.busy} onPress={() => form.submit(onSave)} testID="form-save" />
          </ButtonRow>
        </>
      }
    />
  );
}
