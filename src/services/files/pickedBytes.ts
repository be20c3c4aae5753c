import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Reads the picker's copy of the file and removes it, so that no second ledger lingers in the cache. */
export async function pickedBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  try {
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}
