// One exchange of the whole ledger with Drive. The device changes last, so that a failure changes nothing on it.
import pRetry from 'p-retry';
import { readBackup } from '../../ledger/backup/read';
import { DEFAULT_PREFERENCES } from '../../ledger/backup/shapes';
import { writeBackup } from '../../ledger/backup/write';
import { selectReferenceCode } from '../../ledger/currencies';
import { tablesOf } from '../../ledger/ledger';
import { compareText } from '../../ledger/ordering';
import { stageOf, type Pace } from '../../ledger/pace';
import { EMPTY_TABLES, TABLE_NAMES, type Stamp, type Tables } from '../../ledger/records';
import { Refusal, refuse } from '../../ledger/refusal';
import { join } from '../../ledger/sync/join';
import { mergeIn, newsFor } from '../../ledger/sync/merge';
import { overrulingEarlier } from '../../ledger/sync/overrule';
import { countedRecords } from '../../ledger/sync/unsynced';
import type { LedgerStore } from '../../storage/ledgerStore';
import { Overtaken, type Drive, type DriveFile, type NewFile } from '../drive/drive';

export const SYNC_FILE: NewFile = { name: 'tallyhouse-sync.json', mime: 'application/json', space: 'appDataFolder' };

interface Exchange {
  readonly drive: Drive;
  readonly store: LedgerStore;
  readonly startedAt: Stamp;
  /** When a backup that is to win was restored. */
  readonly restoredAt?: Stamp;
  readonly pace: Pace;
}

interface Outcome {
  readonly fileId: string;
  /** What Drive holds now. */
  readonly shared: Tables;
  /** How many changes this device took in. */
  readonly received: number;
}

async function listSyncFiles(drive: Drive): Promise<DriveFile[]> {
  return (await drive.list(SYNC_FILE)).sort((a, b) => compareText(a.id, b.id));
}

const versionOf = (files: DriveFile[]): string => files.map(({ id, checksum }) => `${id} ${checksum}`).join();

async function readSyncFile(text: string, pace: Pace): Promise<Tables> {
  try {
    return (await readBackup(text, pace)).tables;
  } catch (error) {
    if (!(error instanceof Refusal) || error.problems[0]?.text === 'restore.newerSchema') throw error;
    throw new Refusal([{ text: 'drive.damaged' }, ...error.problems]);
  }
}

/** The file carries no preferences: each device keeps its own. */
async function writeSyncFile(shared: Tables, news: Tables, exportedAt: Stamp, pace: Pace): Promise<string> {
  const textOf = (tables: Tables, from: number, to: number): Promise<string> =>
    writeBackup({ exportedAt, tables, preferences: DEFAULT_PREFERENCES }, stageOf(pace, from, to));
  // A file that cannot be read would stop every device's sync, so whatever is new to it is read back first.
  await readBackup(await textOf({ ...shared, operations: news.operations }, 0, 0.2), stageOf(pace, 0.2, 0.7));
  return textOf(shared, 0.7, 1);
}

async function updateDrive({ drive, store, startedAt, restoredAt, pace }: Exchange): Promise<[string, Tables]> {
  const files = await listSyncFiles(drive);
  let remote = EMPTY_TABLES;
  for (const file of files) {
    const tables = await readSyncFile(await drive.download(file), stageOf(pace, 0.2, 0.55));
    remote = remote === EMPTY_TABLES ? tables : join(tables, remote);
  }

  const local = tablesOf(await store.whole());
  const shared = join(restoredAt ? overrulingEarlier(local, remote, restoredAt) : local, remote);
  if (!selectReferenceCode(shared)) refuse('drive.noLedger');
  await pace(0.6);
  const news = newsFor(remote, shared);
  const [kept, ...doubles] = files;
  if (kept && doubles.length === 0 && TABLE_NAMES.every((name) => news[name].length === 0)) return [kept.id, shared];

  const text = await writeSyncFile(shared, news, startedAt, stageOf(pace, 0.6, 0.85));
  // Drive has no conditional write. This narrows the race, and whoever still loses it sends everything again next time.
  if (versionOf(await listSyncFiles(drive)) !== versionOf(files)) throw new Overtaken();
  if (!kept) return [await drive.create(SYNC_FILE, text), shared];
  await drive.update(kept.id, SYNC_FILE, text);
  for (const { id } of doubles) await drive.remove(id);
  return [kept.id, shared];
}

export async function exchange(job: Exchange): Promise<Outcome> {
  const [fileId, shared] = await pRetry(() => updateDrive(job), {
    retries: 2,
    minTimeout: 0,
    shouldRetry: ({ error }) => error instanceof Overtaken,
  });
  const { change } = await job.store.run(mergeIn(shared));
  return { fileId, shared, received: countedRecords(change).length };
}
