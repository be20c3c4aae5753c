// The repository on AsyncStorage, or on anything shaped like it. It relies on no batch being atomic, as on iOS.
import type { KeyValueStore, Repository } from './repository';

const PAGES_PER_WRITE = 32;

export function keyValueRepository(store: KeyValueStore): Repository {
  return {
    async read(keys) {
      // Android refuses an empty batch, and answers in its own order.
      const found = new Map(keys.length > 0 ? await store.multiGet(keys) : []);
      return keys.map((key) => found.get(key) ?? null);
    },
    write: (key, value) => store.multiSet([[key, value]]),
    keys: () => store.getAllKeys(),
    // A phone runs one copy of the app, widget included, so the head cannot have moved.
    async commit({ pages, head, stale }) {
      for (let start = 0; start < pages.length; start += PAGES_PER_WRITE) {
        await store.multiSet(pages.slice(start, start + PAGES_PER_WRITE));
      }
      await store.multiSet([head]);
      // The change is saved, so nobody waits for this; the next start removes what it leaves.
      if (stale.length > 0) store.multiRemove(stale).catch(() => undefined);
      return true;
    },
  };
}
