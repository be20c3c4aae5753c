// Whether the app is locked now: from launch, and after a minute in the background.
import { AppState, Keyboard } from 'react-native';
import { create } from 'zustand';
import { device } from '../store';
import { loadFailures } from './attempts';
import { admit } from './password';
import { isProtected, loadLockRecord, lockRecord, type LockRecord } from './record';

const AWAY_LIMIT_MS = 60_000;

export const useLocked = create<boolean>(() => true);

/** A protected app is veiled as it leaves, so that its last frame is not what shows on return, before it can lock. */
export const useVeiled = create<boolean>(() => false);

/** Runs before the first frame, and never rejects. */
export async function lockAtLaunch(): Promise<void> {
  const record = await loadLockRecord();
  await loadFailures(record?.password);
  useLocked.setState(isProtected(record));
  useVeiled.setState(false);
}

export async function unlock(typed: string): Promise<void> {
  await admit(typed);
  useLocked.setState(false);
}

/** Gives the function that says whether the absence that starts now has lasted too long. */
function timeAbsence(): () => boolean {
  const [clock, uptime] = [device.now(), performance.now()];
  // The clock can be set back, and uptime stands still while the phone sleeps, so either one can time out.
  return () => device.now() < clock || Math.max(device.now() - clock, performance.now() - uptime) >= AWAY_LIMIT_MS;
}

function lockIfProtected(record: LockRecord | undefined): void {
  if (!isProtected(record) || useLocked.getState()) return;
  Keyboard.dismiss();
  useLocked.setState(true);
}

/** Watches until the returned function is called. */
export function watchAbsence(): () => void {
  let timedOut: (() => boolean) | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') timedOut ??= timeAbsence();
    if (state === 'active' && timedOut?.()) {
      lockIfProtected(lockRecord.getState());
      // Another browser tab may have set a password meanwhile.
      void loadLockRecord().then(lockIfProtected);
    }
    if (state === 'active') timedOut = undefined;
    useVeiled.setState(isProtected(lockRecord.getState()) && state !== 'active');
  });
  return () => subscription.remove();
}
