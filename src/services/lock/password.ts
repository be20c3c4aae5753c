// Setting, changing and removing the password.
import { checkFields, refuse } from '../../ledger/refusal';
import { checkPassword } from './attempts';
import { credentialFor } from './credential';
import { requireLockRecord, saveLockRecord, type LockRecord } from './record';

export interface PasswordInput {
  /** The present one, where there is one. */
  password: string;
  next: string;
  repeated: string;
}

/** Gives the lock's record to whoever knows the present password. */
export async function admit(typed: string): Promise<LockRecord> {
  const record = await requireLockRecord();
  if (record.password) await checkPassword(record.password, typed);
  return record;
}

export async function setPassword({ password, next, repeated }: PasswordInput): Promise<void> {
  checkFields({
    next: () => next.trim() !== '' || refuse('lock.empty'),
    repeated: () => repeated === next || refuse('lock.differs'),
  });
  await saveLockRecord({ ...(await admit(password)), password: await credentialFor(next) });
}

export async function removePassword(typed: string): Promise<void> {
  await saveLockRecord({ ...(await admit(typed)), password: null, widgetAmounts: false });
}

export async function allowWidgetAmounts(widgetAmounts: boolean): Promise<void> {
  await saveLockRecord({ ...(await requireLockRecord()), widgetAmounts });
}
