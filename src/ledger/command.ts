// Commands: the one way in which a ledger changes. A command checks its input and returns the records to save.
import { v5 as uuidV5 } from 'uuid';
import { dayAt, type Day } from './days';
import type { Ledger } from './ledger';
import type { DecimalMark } from './money/parse';
import type { LedgerRecord, Stamp, Tables } from './records';
import { refuse } from './refusal';

/** What a command takes from the device. */
export interface Device {
  readonly now: () => number;
  readonly newId: () => string;
  readonly decimalMark: DecimalMark;
}

/** Records to add, or to put in place of those with the same ids. It is saved whole or not at all. */
export type Change = Partial<Tables>;

/** Pure, since it may be run again on a newer ledger. It throws a `Refusal` for bad input. */
export type Command = (ledger: Ledger, device: Device) => Change;

/** What a saved command did: `before` holds the versions that `change` replaced. */
export interface Receipt {
  readonly change: Change;
  readonly before: Change;
}

/** Ranks below every edit by a user. */
export const EARLIEST_STAMP: Stamp = new Date(0).toISOString();

const ID_NAMESPACE = '7b1f0c52-6a0e-4f43-8d1b-52c3e9a4d7f6';

/** An id that is the same on every phone, for a record that two phones may both make. */
export function derivedId(...parts: string[]): string {
  return uuidV5(parts.join('/'), ID_NAMESPACE);
}

export function todayOn(device: Device): Day {
  return dayAt(device.now());
}

/** The stamp of an edit: later than the version that it replaces, whatever the clock says. */
export function stampAfter(previous: LedgerRecord | undefined, device: Device): Stamp {
  return new Date(Math.max(device.now(), previous ? Date.parse(previous.updatedAt) + 1 : 0)).toISOString();
}

/** The id and stamps of a live record that replaces `previous`, or of a new one. */
export function nextVersion(previous: LedgerRecord | undefined, device: Device): LedgerRecord {
  return { id: previous?.id ?? device.newId(), updatedAt: stampAfter(previous, device), deleted: false };
}

export function revised<T extends LedgerRecord>(record: T, edits: Partial<T>, device: Device): T {
  return { ...record, ...edits, updatedAt: stampAfter(record, device) };
}

export function tombstoneOf<T extends LedgerRecord>(record: T, device: Device): T {
  return { ...record, deleted: true, updatedAt: stampAfter(record, device) };
}

/** The live record with this id. It is refused where a sync or another window has deleted it meanwhile. */
export function requireLive<T extends LedgerRecord>(records: readonly T[], id: string): T {
  return records.find((record) => record.id === id && !record.deleted) ?? refuse('problems.gone');
}
