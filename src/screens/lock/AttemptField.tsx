import type { ReactNode } from 'react';
import type { TextFieldProps } from '../../components/form/TextField';
import { Words } from '../../components/Words';
import { t } from '../../services/texts';
import { PasswordField } from './PasswordField';

/** Takes an existing password. While `wait` seconds are left, it takes nothing and counts down. */
export function AttemptField({ wait, ...field }: TextFieldProps & { wait: number }): ReactNode {
  const open = wait === 0;
  return (
    <>
      <PasswordField
        // A new field after the wait takes the focus again.
        key={String(open)}
        autoFocus={open}
        readOnly={!open}
        aria-disabled={!open}
        autoComplete="current-password"
        blurOnSubmit={false}
        testID="password"
        {...field}
      />
      {!open && (
        <Words variant="label" tone="warning" role="timer" testID="password-wait">
          {t('lock.wait', { count: wait })}
        </Words>
      )}
    </>
  );
}
