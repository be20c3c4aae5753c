// Counts what has changed since the last sync. Clocks differ and a restore goes back in time, so stamps alone cannot tell.
import { str as checksum } from 'crc-32';
import { mapInSlices, type Pace } from '../pace';
import { TABLE_NAMES, type LedgerRecord, type Tables } from '../records';

/** What the user would call a change. A currency's record only comes along with an account or a rate. */
export function countedRecords(tables: Partial<Tables>): LedgerRecord[] {
  return TABLE_NAMES.flatMap((name): readonly LedgerRecord[] => (name === 'currencies' ? [] : (tables[name] ?? [])));
}

/** One number for the present version of each record. */
export function fingerprintsOf(tables: Tables, pace: Pace): Promise<number[]> {
  return mapInSlices(countedRecords(tables), pace, ({ id, updatedAt }) => checksum(id + updatedAt));
}

export async function countUnsynced(tables: Tables, synced: readonly number[], pace: Pace): Promise<number> {
  const known = new Set(synced);
  return (await fingerprintsOf(tables, pace)).filter((fingerprint) => !known.has(fingerprint)).length;
}
