// The app's own files on a phone.
import { Directory, File, Paths } from 'expo-file-system';
import type { Shelf } from '../../storage/repository';

const PARTIAL = '.partial';

const folder = (): Directory => new Directory(Paths.document, 'shelf');

export const shelf: Shelf = {
  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
          .filter((name) => !name.endsWith(PARTIAL))
      : [],
  read: (name) => new File(folder(), name).text(),
  async write(name, text) {
    folder().create({ idempotent: true });
    // A write is not atomic, so the file takes its name only once it is whole.
    const file = new File(folder(), name + PARTIAL);
    file.create({ overwrite: true });
    await file.write(text);
    await file.move(new File(folder(), name), { overwrite: true });
  },
  remove: async (name) => new File(folder(), name).delete(),
};
