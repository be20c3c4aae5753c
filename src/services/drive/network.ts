// A call over the network with a deadline, which `fetch` on Android does not have.
import { Cancelled } from '../../ledger/pace';
import { Unreachable } from './drive';

export const REPLY_WITHIN_MS = 20_000;

/** Any failure of `call` counts as unreachable, so it should resolve with whatever the server answers. */
export async function reaching<T>(
  call: (signal: AbortSignal) => Promise<T>,
  withinMs = REPLY_WITHIN_MS,
  cancel?: AbortSignal,
): Promise<T> {
  if (cancel?.aborted) throw new Cancelled();
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  const stopped = new Promise<never>((_, reject) => controller.signal.addEventListener('abort', reject));
  const timer = setTimeout(stop, withinMs);
  cancel?.addEventListener('abort', stop);
  try {
    return await Promise.race([call(controller.signal), stopped]);
  } catch {
    throw cancel?.aborted ? new Cancelled() : new Unreachable();
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener('abort', stop);
  }
}
