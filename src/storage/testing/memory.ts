// A phone's storage in memory, with Android's limits and a switch that makes any write fail.
import type { Device } from '../../ledger/command';
import type { Tables } from '../../ledger/records';
import { testDevice } from '../../ledger/testing/samples';
import { keyValueRepository } from '../keyValueRepository';
import { LedgerStore } from '../ledgerStore';
import type { Entry, KeyValueStore, Shelf } from '../repository';

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

export class MemoryKeyValues implements KeyValueStore {
  values = new Map<string, string>();
  /** Every key written or removed counts one down; at zero, writes fail. A batch is not atomic, as on iOS. */
  writesLeft = Infinity;
  /** The size of the database, past which writes fail as on a full disk. */
  capacityBytes = Infinity;
  readKeys: string[] = [];
  writtenKeys: string[] = [];

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => {
      this.readKeys.push(key);
      const value = this.values.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_MAX_VALUE_BYTES) throw new Error('Row too big for CursorWindow');
      return [key, value] as const;
    });
  }

  async multiSet(entries: readonly Entry[]) {
    for (const [key, value] of entries) {
      this.spendWrite();
      if (this.capacityBytes < Infinity && this.bytes() + Buffer.byteLength(value) > this.capacityBytes) {
        throw new Error('database or disk is full');
      }
      this.writtenKeys.push(key);
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.spendWrite();
      this.values.delete(key);
    }
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  bytes() {
    return [...this.values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  }

  private spendWrite() {
    if (this.writesLeft <= 0) throw new Error('The write failed');
    this.writesLeft -= 1;
  }
}

export class MemoryShelf implements Shelf {
  files = new Map<string, string>();
  list = async () => [...this.files.keys()];
  read = async (name: string) => this.files.get(name) ?? Promise.reject(new Error(`No file ${name}`));
  write = async (name: string, text: string) => void this.files.set(name, text);
  remove = async (name: string) => void this.files.delete(name);
}

export class MemoryPhone {
  disk = new MemoryKeyValues();
  shelf = new MemoryShelf();
  store: LedgerStore;

  constructor(readonly device: Device = testDevice()) {
    this.store = this.newStore();
  }

  static async holding(tables: Tables, device?: Device) {
    const phone = new MemoryPhone(device);
    await phone.store.replace(tables, async () => undefined);
    return phone;
  }

  get status() {
    return this.store.state.getState().status;
  }

  get ledger() {
    return this.store.state.getState().ledger;
  }

  /** Starts the app again on what is stored, as far as its first paint. */
  async restart() {
    this.disk.writesLeft = Infinity;
    this.store = this.newStore();
    await this.store.open();
  }

  private newStore() {
    return new LedgerStore(keyValueRepository(this.disk), this.shelf, this.device);
  }
}
