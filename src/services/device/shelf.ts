// The app's own files on a phone.
import { Directory, File, Paths } from 'expo-file-system';
import type { Shelf } from '../../storage/repository';

const PARTIAL = '.partial';

const folder = (): Directory => new Directory(Paths.document, 'shelf');

const names = (): string[] =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : [];

let writing = 0;

export const shelf: Shelf = {
  list: async () => names().filter((name) => !name.endsWith(PARTIAL)),
  read: (name) => new File(folder(), name).text(),
  async write(name, text) {
    folder().create({ idempotent: true });
    // What a kill or a full disk cut short would otherwise take up room for good.
    if (writing === 0) for (const left of names()) if (left.endsWith(PARTIAL)) new File(folder(), left).delete();
    // A write is not atomic, so the file takes its name only once it is whole.
    const file = new File(folder(), name + PARTIAL);
    file.create({ overwrite: true });
    writing += 1;
    try {
      await file.write(text);
      await file.move(new File(folder(), name), { overwrite: true });
    } finally {
      writing -= 1;
    }
  },
  remove: async (name) => new File(folder(), name).delete(),
};
