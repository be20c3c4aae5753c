// Lets the user pick a file and reads it as text.
import { getDocumentAsync } from 'expo-document-picker';
import { checkSize } from '../../ledger/backup/size';
import { Cancelled } from '../../ledger/pace';
import { refuse } from '../../ledger/refusal';
import { pickedBytes } from './pickedBytes';

export async function pickText(): Promise<string> {
  // Any type: phones disagree on the MIME types of JSON and CSV, so the readers judge the content.
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false })).assets?.[0];
  if (!asset) throw new Cancelled();
  checkSize(asset.size ?? 0);
  const bytes = await pickedBytes(asset);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuse('problems.notUtf8');
  }
}
