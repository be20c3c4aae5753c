// Hands a file to another app through the phone's share sheet.
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

async function share(name: string, mimeType: string, text: string): Promise<void> {
  const folder = new Directory(Paths.cache, 'shared');
  folder.create({ idempotent: true });
  // The other app may read its copy after the sheet has closed, so each copy stays until the next is made.
  for (const earlier of folder.list()) earlier.delete();
  const file = new File(folder, name);
  file.create();
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Undefined where the platform cannot share files. */
export const shareFile: typeof share | undefined = share;
