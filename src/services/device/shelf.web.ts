// The app's own files in a browser: a second database, apart from the ledger's.
import type { Shelf } from '../../storage/repository';
import { openTexts } from './browserDatabase';

const database = openTexts('tallyhouse-files');

export const shelf: Shelf = {
  list: async () => (await database).getAllKeys('texts'),
  read: async (name) => (await (await database).get('texts', name)) ?? Promise.reject(new Error(`No file ${name}`)),
  async write(name, text) {
    await (await database).put('texts', text, name);
  },
  remove: async (name) => (await database).delete('texts', name),
};
