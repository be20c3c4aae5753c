// Background work waits while the user is tapping, so that logging is as quick straight after a start as later.
import { breathe } from '../ledger/pace';

const QUIET_AFTER_MS = 800;

let lull: Promise<void> | undefined;

export function noteTap(): void {
  lull = new Promise((resolve) => setTimeout(resolve, QUIET_AFTER_MS));
}

/** The `Pace` of work that nobody has asked for. */
export async function whenQuiet(): Promise<void> {
  await breathe();
  for (let awaited; awaited !== lull;) await (awaited = lull);
}
