import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FormSheet } from '../../components/form/FormSheet';
import { Notice } from '../../components/Notice';
import type { Close } from '../../components/overlay/stack';
import { showToast } from '../../components/overlay/Toast';
import { useForm } from '../../hooks/useForm';
import { setPassword, type PasswordInput } from '../../services/lock/password';
import { lockRecord } from '../../services/lock/record';
import { t } from '../../services/texts';
import { AttemptField } from '../lock/AttemptField';
import { PasswordField } from '../lock/PasswordField';
import { useWait } from '../lock/useWait';

/** Sets the password, or changes the current one. */
export function PasswordForm({ close }: { close: Close }): ReactNode {
  const current = useStore(lockRecord, (record) => record?.password ?? null);
  const form = useForm<PasswordInput>({ password: '', next: '', repeated: '' });
  const wait = useWait(current);
  const save = async (input: PasswordInput): Promise<void> => {
    await setPassword(input);
    close();
    showToast({ text: t(current ? 'settings.passwordChanged' : 'settings.passwordSet') });
  };
  return (
    <FormSheet
      title={t(current ? 'settings.changePassword' : 'settings.setPassword')}
      form={form}
      onSave={save}
      onClose={close}
    >
      <Notice tone="warning" text={t('settings.forgetWarning')} />
      {current && <AttemptField label={t('settings.currentPassword')} wait={wait} {...form.bind('password')} />}
      <PasswordField
        label={t('settings.newPassword')}
        autoComplete="new-password"
        autoFocus={!current}
        {...form.bind('next')}
        testID="new-password"
      />
      <PasswordField
        label={t('settings.repeatPassword')}
        autoComplete="new-password"
        onSubmitEditing={() => void form.submit(save)}
        {...form.bind('repeated')}
        testID="repeat-password"
      />
    </FormSheet>
  );
}
