// What this device remembers about syncing. None of it enters a backup or the sync file.
import { z } from 'zod';
import type { Stamp } from '../../ledger/records';
import { DeviceValue } from '../../storage/deviceValue';
import { repository } from '../device/repository';

const SHAPE = z.object({
  lastSyncAt: z.string().optional(),
  driveFileId: z.string().optional(),
  account: z.object({ id: z.string(), email: z.string() }).optional(),
  /** When a backup that is to win the next sync was restored. */
  restoredAt: z.string().optional(),
});

type SyncMemory = z.infer<typeof SHAPE>;

export const syncMemory = new DeviceValue<SyncMemory>(repository, 'sync', SHAPE, {});

/** A device that cannot remember syncs as it would the first time, which loses nothing. */
export function recallSync(): Promise<SyncMemory> {
  return syncMemory.load().catch(() => ({}));
}

export async function rememberRestore(restoredAt: Stamp | undefined): Promise<void> {
  const memory = await recallSync();
  if (memory.restoredAt !== restoredAt) await syncMemory.update(() => ({ ...memory, restoredAt }));
}
