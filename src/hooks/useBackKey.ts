import { useEffect, useEffectEvent } from 'react';
import { onBackKey } from '../services/device/backKey';

/** While `active`, Android's back button (Escape in a browser) calls `onBack`. The latest to become active wins. */
export function useBackKey(onBack: () => void, active = true): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => (active ? onBackKey(() => handle()) : undefined), [active]);
}
