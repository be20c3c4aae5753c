// Syncs this device's ledger, and keeps what the screen says about it.
import { z } from 'zod';
import { tablesOf, type Ledger } from '../../ledger/ledger';
import { breathe, Cancelled, type Pace } from '../../ledger/pace';
import { countUnsynced, fingerprintsOf } from '../../ledger/sync/unsynced';
import { shelf } from '../device/shelf';
import type { Drive, DriveAccount } from '../drive/drive';
import { device, store } from '../store';
import { exchange } from './exchange';
import { recallSync, syncMemory } from './memory';

/** A file, since a large ledger's fingerprints outgrow a stored value. */
const FINGERPRINTS = 'synced-fingerprints';

/** Resolves with the number of changes that came in. */
export async function syncLedger(
  drive: Drive,
  pace: Pace,
  mayChangeAccount: (before: DriveAccount, now: DriveAccount) => Promise<boolean>,
): Promise<number> {
  const account = await drive.account();
  const { account: before = account, restoredAt } = await recallSync();
  const sameAccount = before.id === account.id;
  if (!sameAccount && !(await mayChangeAccount(before, account))) throw new Cancelled();

  const startedAt = new Date(device.now()).toISOString();
  // A backup was chosen to win over this ledger's own history, never over another account's ledger.
  const outcome = await exchange({ drive, store, startedAt, restoredAt: sameAccount ? restoredAt : undefined, pace });
  // The ledger is synced by now, and a note that could not be saved only makes the screen ask for another sync.
  const ignore = (): void => undefined;
  await shelf.write(FINGERPRINTS, JSON.stringify(await fingerprintsOf(outcome.shared, breathe))).catch(ignore);
  await syncMemory.update(() => ({ account, lastSyncAt: startedAt, driveFileId: outcome.fileId })).catch(ignore);
  return outcome.received;
}

/** Rejects where no sync has left its fingerprints. */
export async function countUnsyncedChanges(ledger: Ledger): Promise<number> {
  const synced = z.array(z.number()).parse(JSON.parse(await shelf.read(FINGERPRINTS)));
  return countUnsynced(tablesOf(ledger), synced, breathe);
}
