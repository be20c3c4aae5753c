// The head: the one stored value that names every page of every table. Replacing it is what commits a change.
import { str as checksum } from 'crc-32';
import { perTable, type TableName } from '../ledger/records';
import { refuse } from '../ledger/refusal';

export const HEAD_KEY = 'ledger';
const PAGE_PREFIX = 'page/';

const STORAGE_FORMAT = 1;
/** On iOS a value of this length has a file that is replaced atomically. Shrinking below it takes two steps. */
const OWN_FILE_LENGTH = 1025;

/** `high` and `low` are the slots of the page's first and last record, and `live` counts those not deleted. */
export type PageRef = readonly [serial: number, high: string, low: string, live: number, checksum: number];

export interface Head {
  /** Part of every page's key. A restore starts a new one, so that it overwrites nothing. */
  readonly generation: string;
  /** Generations that could not be read. Their pages are never removed. */
  readonly setAside: readonly string[];
  readonly nextSerial: number;
  readonly pages: Readonly<Record<TableName, readonly PageRef[]>>;
  /** What each account's operations add up to: a cache that gives balances before the pages load. */
  readonly tallies: readonly (readonly [accountId: string, net: string, count: number])[];
}

export function emptyHead(generation: string, setAside: readonly string[]): Head {
  return { generation, setAside, nextSerial: 0, pages: perTable(() => []), tallies: [] };
}

export function pageKey(generation: string, table: TableName, [serial]: PageRef): string {
  return `${PAGE_PREFIX}${generation}/${table}/${serial}`;
}

export function serialOf(key: string): number {
  return Number(key.split('/')[3]) || 0;
}

export function generationsIn(keys: readonly string[]): string[] {
  return [...new Set(keys.flatMap((key) => (key.startsWith(PAGE_PREFIX) ? key.split('/').slice(1, 2) : [])))];
}

/** `format checksum json`. */
export function encodeHead(head: Head): string {
  const json = JSON.stringify(head).padEnd(OWN_FILE_LENGTH);
  return `${STORAGE_FORMAT} ${checksum(json)} ${json}`;
}

export function decodeHead(text: string): Head {
  const [prefix = '', format, sum] = /^(\d+) (-?\d+) /.exec(text) ?? [];
  const json = text.slice(prefix.length);
  if (Number(format) > STORAGE_FORMAT) refuse('start.newerStorage');
  if (Number(format) !== STORAGE_FORMAT || checksum(json) !== Number(sum)) refuse('start.damagedIndex');
  return JSON.parse(json) as Head;
}
