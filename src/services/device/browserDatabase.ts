// An IndexedDB database that holds one map of texts.
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Texts extends DBSchema {
  texts: { key: string; value: string };
}

export function openTexts(name: string): Promise<IDBPDatabase<Texts>> {
  return openDB<Texts>(name, 1, { upgrade: (database) => database.createObjectStore('texts') });
}
