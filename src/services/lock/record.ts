// What the lock stores. It is a file beside the automatic backups, so that wiping the key-value store, which leaves
// those backups, does not lift the lock. The key-value store holds a spare copy against damage to the file.
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { refuse } from '../../ledger/refusal';
import { DeviceValue } from '../../storage/deviceValue';
import { repository } from '../device/repository';
import { shelf } from '../device/shelf';
import { CREDENTIAL_SHAPE } from './credential';

const FILE = 'lock.json';

const SEAL_SHAPE = z.object({
  backup: z.string(),
  /** Null where the password was unreadable when the backup was sealed: nothing opens it. */
  password: CREDENTIAL_SHAPE.nullable(),
});

const RECORD_SHAPE = z.object({
  password: CREDENTIAL_SHAPE.nullable(),
  /** Whether the widget shows amounts in spite of the password. */
  widgetAmounts: z.boolean(),
  /** Automatic backups that open only with a password that was forgotten. */
  seals: z.array(SEAL_SHAPE),
});

export type Seal = z.infer<typeof SEAL_SHAPE>;
export type LockRecord = z.infer<typeof RECORD_SHAPE>;

export const NO_LOCK: LockRecord = { password: null, widgetAmounts: false, seals: [] };

/** Undefined until it has been read, and where it cannot be. Both count as having a password. */
export const lockRecord = createStore<LockRecord | undefined>(() => undefined);

const spare = new DeviceValue<LockRecord | null>(repository, 'lock', RECORD_SHAPE, null);

export function isProtected(record: LockRecord | undefined): boolean {
  return record?.password !== null;
}

async function readStored(): Promise<LockRecord | undefined> {
  const readSpare = (): Promise<LockRecord | null> => spare.load().catch(() => null);
  try {
    if (!(await shelf.list()).includes(FILE)) return (await readSpare()) ?? NO_LOCK;
    return RECORD_SHAPE.parse(JSON.parse(await shelf.read(FILE)));
  } catch {
    return (await readSpare()) ?? undefined;
  }
}

/** It never rejects. */
export async function loadLockRecord(): Promise<LockRecord | undefined> {
  const before = lockRecord.getState();
  const stored = await readStored();
  // A save that finished meanwhile is newer than what was read.
  if (lockRecord.getState() === before) lockRecord.setState(stored, true);
  return lockRecord.getState();
}

export async function requireLockRecord(): Promise<LockRecord> {
  return (await loadLockRecord()) ?? refuse('lock.unreadable');
}

export async function saveLockRecord(record: LockRecord): Promise<void> {
  await shelf.write(FILE, JSON.stringify(record));
  lockRecord.setState(record, true);
  // The file decides, so the change stands without its spare.
  await spare.update(() => record).catch(() => undefined);
}
