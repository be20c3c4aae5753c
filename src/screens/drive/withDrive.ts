// Work on Drive, as the user goes through it: sign in where needed, then wait behind a dialog that can cancel.
import { withProgress } from '../../components/overlay/progress';
import type { Pace } from '../../ledger/pace';
import { googleDrive } from '../../services/drive/client';
import type { Drive, NewFile } from '../../services/drive/drive';
import { signInToDrive } from '../../services/drive/session';

export async function withDrive<T>(
  title: string,
  task: (drive: Drive, pace: Pace) => Promise<T>,
  space: NewFile['space'] = 'appDataFolder',
): Promise<T> {
  const tokens = await signInToDrive(space);
  return withProgress(title, (pace, signal) => task(googleDrive(tokens, signal), pace));
}
