import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Spinner } from '../components/Spinner';
import { useCalendarWatch } from '../hooks/useToday';
import { FirstLaunch } from '../screens/start/FirstLaunch';
import { UnreadableData } from '../screens/start/UnreadableData';
import { store } from '../services/store';
import { Navigation } from './Navigation';
import { useLinks } from './useLinks';
import { useUpkeep } from './useUpkeep';

function OpenLedger(): ReactNode {
  useUpkeep();
  useLinks();
  return <Navigation />;
}

const SCREENS = { opening: Spinner, fresh: FirstLaunch, unreadable: UnreadableData, ready: OpenLedger };

/** Shows what the state of the stored ledger allows. */
export function Gate(): ReactNode {
  useCalendarWatch();
  const Shown = SCREENS[useStore(store.state, (state) => state.status)];
  return <Shown />;
}
