// Checks a typed password. From the fifth failure on, each one is followed by a wait.
import { z } from 'zod';
import { refuse } from '../../ledger/refusal';
import { DeviceValue } from '../../storage/deviceValue';
import { repository } from '../device/repository';
import { device } from '../store';
import { matches, type Credential } from './credential';

const FREE_TRIES = 5;
const WAIT_MS = 30_000;

/** By salt, so that entering a new password does not clear the failed guesses at a forgotten one. */
const FAILURES_SHAPE = z.record(z.string(), z.object({ count: z.int(), at: z.number() }));

type Failures = z.infer<typeof FAILURES_SHAPE>;

const stored = new DeviceValue<Failures>(repository, 'lock-failures', FAILURES_SHAPE, {});

/** Kept in memory too, so that a full disk does not give unlimited tries. */
let failures: Failures = {};

/** An unreadable count is taken for a spent one. */
export async function loadFailures(password: Credential | null | undefined): Promise<void> {
  const spent = password ? { [password.salt]: { count: FREE_TRIES, at: device.now() } } : {};
  failures = { ...(await stored.load().catch(() => spent)) };
}

export function secondsToWait({ salt }: Credential): number {
  const failure = failures[salt];
  if (!failure || failure.count < FREE_TRIES) return 0;
  // A clock that was set back starts the wait again, instead of stretching it.
  failure.at = Math.min(failure.at, device.now());
  return Math.max(0, Math.ceil((failure.at + WAIT_MS - device.now()) / 1000));
}

/** Refuses at the field `password`. A failure is stored before it is told, so killing the app does not drop it. */
export async function checkPassword(credential: Credential, typed: string): Promise<void> {
  const count = secondsToWait(credential);
  if (count > 0) refuse('lock.wait', { count }, 'password');
  if (typed === '') refuse('lock.empty', undefined, 'password');
  const right = await matches(credential, typed);
  const { salt } = credential;
  if (right) delete failures[salt];
  else failures[salt] = { count: (failures[salt]?.count ?? 0) + 1, at: device.now() };
  await stored.update(() => failures).catch(() => undefined);
  if (!right) refuse('lock.wrong', undefined, 'password');
}
