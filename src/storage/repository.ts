// What the store needs from a device: a key-value store, and a few files that live outside it.

export type Entry = readonly [key: string, value: string];

export interface Commit {
  /** Values under new keys. They mean nothing until `head` names them. */
  readonly pages: readonly Entry[];
  /** The one write that makes the change count. It comes after every page. */
  readonly head: Entry;
  /** What the head's key held when the change was worked out; undefined replaces whatever is there. */
  readonly expectedHead: string | null | undefined;
  /** Keys that the new head no longer names. Failing to remove them does not fail the commit. */
  readonly stale: readonly string[];
}

export interface Repository {
  /** The values in the order of `keys`; null where there is none. */
  read(keys: readonly string[]): Promise<(string | null)[]>;
  write(key: string, value: string): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** False, with nothing written, where another window of the app has moved the head. */
  commit(commit: Commit): Promise<boolean>;
  /** Only where the app can be open twice: calls back after another window's commit. */
  watch?(listener: () => void): void;
}

/** Files of the app's own, which survive the key-value store being wiped. A file is written whole or not at all. */
export interface Shelf {
  list(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** The calls of AsyncStorage that the app makes. */
export interface KeyValueStore {
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly Entry[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
