// The countdown after too many wrong passwords.
import { useSyncExternalStore } from 'react';
import { secondsToWait } from '../../services/lock/attempts';
import type { Credential } from '../../services/lock/credential';

const CHECK_EVERY_MS = 250;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The seconds until this password can be tried again. */
export function useWait(credential: Credential | null | undefined): number {
  return useSyncExternalStore(subscribe, () => (credential ? secondsToWait(credential) : 0));
}
