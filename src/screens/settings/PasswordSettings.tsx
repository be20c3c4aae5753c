import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Group } from '../../components/Group';
import { present } from '../../components/overlay/stack';
import { showToast } from '../../components/overlay/Toast';
import { Row } from '../../components/Row';
import type { Credential } from '../../services/lock/credential';
import { removePassword } from '../../services/lock/password';
import { lockRecord } from '../../services/lock/record';
import { t } from '../../services/texts';
import { PasswordPrompt } from '../lock/PasswordPrompt';
import { PasswordForm } from './PasswordForm';

async function askToRemove(current: Credential): Promise<void> {
  const removed = await present<true>((close) => (
    <PasswordPrompt purpose="remove" credential={current} onEnter={removePassword} close={close} />
  ));
  if (removed) showToast({ text: t('settings.passwordRemoved') });
}

export function PasswordSettings(): ReactNode {
  const current = useStore(lockRecord, (record) => record?.password ?? null);
  return (
    <Group heading={t('lock.password')}>
      <Row
        icon="lock-closed-outline"
        label={t(current ? 'settings.changePassword' : 'settings.setPassword')}
        detail={t('settings.passwordHint')}
        onPress={() => present((close) => <PasswordForm close={close} />)}
        testID="set-password"
      />
      {current && (
        <Row
          icon="lock-open-outline"
          label={t('lock.remove.title')}
          danger
          onPress={() => askToRemove(current)}
          testID="remove-password"
        />
      )}
    </Group>
  );
}
