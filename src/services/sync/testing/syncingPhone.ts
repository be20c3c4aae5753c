// A phone in memory with its own clock and its own connection to a fake drive.
import type { Command } from '../../../ledger/command';
import { tablesOf } from '../../../ledger/ledger';
import { compareText } from '../../../ledger/ordering';
import { tablesFrom, type Stamp, type Tables } from '../../../ledger/records';
import { TODAY, unhurried } from '../../../ledger/testing/samples';
import { MemoryPhone } from '../../../storage/testing/memory';
import { FakeDrive, type FakeFiles } from '../../drive/testing/fakeDrive';
import { exchange } from '../exchange';

export const DAY_MS = 86_400_000;

export const inIdOrder = (tables: Tables) =>
  tablesFrom((name) => [...tables[name]].sort((a, b) => compareText(a.id, b.id)));

/** What phones share: the true time, and one Google account. */
export class World {
  time = new Date(`${TODAY}T12:00:00`).getTime();
  ids = 0;
  readonly files: FakeFiles = new Map();
}

export class SyncingPhone extends MemoryPhone {
  readonly drive: FakeDrive;

  constructor(world: World, aheadMs = 0) {
    super({ now: () => ++world.time + aheadMs, newId: () => `id-${++world.ids}`, decimalMark: '.' });
    this.drive = new FakeDrive(world.files);
  }

  get tables() {
    return inIdOrder(tablesOf(this.ledger));
  }

  stamp = () => new Date(this.device.now()).toISOString();

  run = (command: Command) => this.store.run(command);

  restore = (tables: Tables) => this.store.replace(tables, unhurried);

  sync = (restoredAt?: Stamp) =>
    exchange({ drive: this.drive, store: this.store, startedAt: this.stamp(), restoredAt, pace: unhurried });
}
