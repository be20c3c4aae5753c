// Saves a file in a folder that the user picks, such as one on the SD card.
import { Directory, type File } from 'expo-file-system';
import { Cancelled } from '../../ledger/pace';
import { refuse } from '../../ledger/refusal';

/** Android's code, and iOS's. */
const PICKER_CLOSED: readonly unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** Nothing is ever overwritten. Android numbers a namesake by itself, but iOS refuses it. */
function freeName(folder: Directory, name: string): string {
  const taken = new Set(folder.list().map((entry) => entry.name));
  let free = name;
  for (let copy = 2; taken.has(free); copy += 1) free = name.replace(/(\.\w+)?$/, `-${copy}$1`);
  return free;
}

/** It rejects with a `Refusal` where the folder does not take the file, and another might. */
export async function saveFile(name: string, mime: string, text: string): Promise<void> {
  let file: File | undefined;
  try {
    const folder = await Directory.pickDirectoryAsync();
    file = folder.createFile(freeName(folder, name), mime);
    await file.write(text);
  } catch (error) {
    const { code, message } = error as Error & { code?: string };
    if (PICKER_CLOSED.includes(code)) throw new Cancelled();
    try {
      // Half a file would pass for a whole one.
      file?.delete();
    } catch {}
    refuse('backup.folderRefused', { reason: message });
  }
}
