import { useState, type ReactNode } from 'react';
import { useLocked } from '../../services/lock/session';

/** What arrives while the app is locked waits, so that it takes neither focus nor the back key. Once drawn, it stays. */
export function AfterUnlock({ children }: { children: ReactNode }): ReactNode {
  const locked = useLocked();
  const [waiting, setWaiting] = useState(locked);
  if (waiting && !locked) setWaiting(false);
  return waiting ? null : children;
}
