import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { AfterUnlock } from '../components/overlay/AfterUnlock';
import { Covered } from '../components/overlay/Covered';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { closeAllOverlays } from '../components/overlay/stack';
import { hideToast } from '../components/overlay/Toast';
import { clearFilter } from '../hooks/useFilter';
import { forgotPassword } from '../screens/lock/forgotPassword';
import { LockPage } from '../screens/lock/LockPage';
import { isProtected, lockRecord } from '../services/lock/record';
import { useLocked, useVeiled, watchAbsence } from '../services/lock/session';
import { hideSwitcherPreview } from '../services/lock/switcherPreview';

/** Lays the lock over the whole app, its sheets and dialogs included. The app beneath keeps its state. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const locked = useLocked();
  const veiled = useVeiled();
  const guarded = useStore(lockRecord, isProtected);
  const [mounting, setMounting] = useState(0);
  useEffect(() => watchAbsence(), []);
  useEffect(() => (guarded ? hideSwitcherPreview() : undefined), [guarded]);

  const clearScreens = (): void => {
    closeAllOverlays('app');
    hideToast();
    clearFilter();
    setMounting((count) => count + 1);
  };
  return (
    <>
      <Covered covered={locked} unseen={locked || veiled}>
        <AfterUnlock key={mounting}>{children}</AfterUnlock>
      </Covered>
      {locked && (
        <OverlayHost layer="lock">
          <LockPage onForgot={() => forgotPassword(clearScreens)} />
        </OverlayHost>
      )}
    </>
  );
}
