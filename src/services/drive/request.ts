// One authorised call to Drive, and what each of its refusals means.
import { z } from 'zod';
import { refuse } from '../../ledger/refusal';
import { Busy, Overtaken, type Tokens } from './drive';
import { reaching } from './network';

export interface Call {
  readonly url: string;
  readonly method?: 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  readonly headers?: Readonly<Record<string, string>>;
  readonly body?: string | Uint8Array<ArrayBuffer>;
  /** The size of the file that travels, which extends the deadline. */
  readonly bytes?: number;
}

export interface Reply {
  readonly status: number;
  readonly text: string;
  readonly location: string | null;
}

export type Send = (call: Call) => Promise<Reply>;

/** The slowest connection that is waited for: 50 KB a second. */
const BYTES_PER_MS = 50;
const RATE_LIMITS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const ERROR_SHAPE = z.object({
  error: z.object({ message: z.string(), errors: z.array(z.object({ reason: z.string() })).default([]) }),
});

/** Undefined where something between here and Drive, such as a proxy, has answered in its place. */
function jsonIn<T>({ text }: Reply, shape: z.ZodType<T>): T | undefined {
  try {
    return shape.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function bodyOf<T>(reply: Reply, shape: z.ZodType<T>): T {
  return jsonIn(reply, shape) ?? refuse('drive.oddReply');
}

async function fail(reply: Reply, tokens: Tokens): Promise<never> {
  const { status } = reply;
  const { message: reason = `HTTP ${status}`, errors = [] } = jsonIn(reply, ERROR_SHAPE)?.error ?? {};
  const because = (wanted: string): boolean => errors.some((error) => error.reason === wanted);
  if (status === 401 || because('insufficientPermissions')) {
    await tokens.forget();
    refuse(status === 401 ? 'drive.signInAgain' : 'drive.unticked');
  }
  if (status === 404) throw new Overtaken();
  if (status === 429 || status >= 500 || RATE_LIMITS.some(because)) throw new Busy(reason);
  return refuse(because('storageQuotaExceeded') ? 'drive.full' : 'drive.refused', { reason });
}

export function sender(tokens: Tokens, replyWithinMs: number, cancel: AbortSignal): Send {
  const sendWith = (token: string, { url, headers, bytes = 0, ...rest }: Call): Promise<Reply> =>
    reaching(
      async (signal) => {
        const response = await fetch(url, {
          ...rest,
          headers: { ...headers, Authorization: `Bearer ${token}` },
          signal,
        });
        return { status: response.status, text: await response.text(), location: response.headers.get('Location') };
      },
      replyWithinMs + bytes / BYTES_PER_MS,
      cancel,
    );
  return async (call) => {
    const first = await sendWith(await tokens.current(), call);
    const reply = first.status === 401 ? await sendWith(await tokens.renew(), call) : first;
    return reply.status < 300 ? reply : fail(reply, tokens);
  };
}
