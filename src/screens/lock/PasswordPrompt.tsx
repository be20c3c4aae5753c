import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import type { Close } from '../../components/overlay/stack';
import { Words } from '../../components/Words';
import { useForm } from '../../hooks/useForm';
import type { Credential } from '../../services/lock/credential';
import { t } from '../../services/texts';
import { AttemptField } from './AttemptField';
import { useWait } from './useWait';

interface Props {
  purpose: 'remove' | 'unseal';
  credential: Credential;
  /** Does what the password was asked for, or refuses it. */
  onEnter: (typed: string) => Promise<void>;
  close: Close<true>;
}

/** A sheet that asks for an existing password. */
export function PasswordPrompt({ purpose, credential, onEnter, close }: Props): ReactNode {
  const form = useForm({ password: '' });
  const save = (): Promise<void> => onEnter(form.values.password).then(() => close(true));
  return (
    <FormSheet
      title={t(`lock.${purpose}.title`)}
      saveLabel={t(`lock.${purpose}.confirm`)}
      form={{ ...form, dirty: false }}
      onSave={save}
      onClose={close}
    >
      <Words tone="muted">{t(`lock.${purpose}.hint`)}</Words>
      <AttemptField
        label={t('lock.password')}
        wait={useWait(credential)}
        onSubmitEditing={() => void form.submit(save)}
        {...form.bind('password')}
      />
    </FormSheet>
  );
}
