// The app's one ledger store. Screens, the widget, sync and restore all write through it.
import { v4 as newId } from 'uuid';
import type { Device } from '../ledger/command';
import type { Ledger } from '../ledger/ledger';
import { LedgerStore } from '../storage/ledgerStore';
import { repository } from './device/repository';
import { shelf } from './device/shelf';
import { numberStyle } from './locale';

export const device: Device = { now: () => Date.now(), newId: () => newId(), decimalMark: numberStyle.decimalMark };

export const store = new LedgerStore(repository, shelf, device);

/** For event handlers. What is drawn reads through `useLedger`. */
export function currentLedger(): Ledger {
  return store.state.getState().ledger;
}
