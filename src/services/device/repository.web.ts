// The browser's repository: IndexedDB, since AsyncStorage there stops at 5 MB. Two tabs may share it.
import type { Repository } from '../../storage/repository';
import { openTexts } from './browserDatabase';

const database = openTexts('tallyhouse');
const otherTabs = new BroadcastChannel('tallyhouse');

// Asks the browser not to evict the ledger when space runs low. Plain-HTTP pages have no such API.
void navigator.storage?.persist();

export const repository: Repository = {
  async read(keys) {
    const { store } = (await database).transaction('texts');
    return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
  },
  async write(key, value) {
    await (await database).put('texts', value, key);
  },
  keys: async () => (await database).getAllKeys('texts'),
  async commit({ pages, head, expectedHead, stale }) {
    const { store, done } = (await database).transaction('texts', 'readwrite', { durability: 'strict' });
    if (expectedHead !== undefined && ((await store.get(head[0])) ?? null) !== expectedHead) return false;
    await Promise.all([
      ...[...pages, head].map(([key, value]) => store.put(value, key)),
      ...stale.map((key) => store.delete(key)),
      done,
    ]);
    otherTabs.postMessage('commit');
    return true;
  },
  watch: (listener) => otherTabs.addEventListener('message', listener),
};
