// The store: opens the ledger, runs every read and write through one queue, and publishes what is saved.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Change, Command, Device, Receipt } from '../ledger/command';
import { selectReferenceCode } from '../ledger/currencies';
import { EMPTY_LEDGER, findOperation, StillLoading, type Ledger } from '../ledger/ledger';
import { breathe } from '../ledger/pace';
import type { Tables } from '../ledger/records';
import { refuse } from '../ledger/refusal';
import { decodeHead, emptyHead, generationsIn, HEAD_KEY } from './head';
import type { Repository, Shelf } from './repository';
import { Outdated, Unreadable, Volume } from './volume';

export interface LedgerState {
  /** `fresh` is a first launch. While `unreadable`, nothing is written but a restore. */
  readonly status: 'opening' | 'fresh' | 'ready' | 'unreadable';
  readonly ledger: Ledger;
  /** Why the ledger is unreadable. */
  readonly fault?: unknown;
}

/** A file that says a ledger exists, since the key-value store may wipe itself when it is damaged. */
const MARKER = 'ledger-exists';
const PAGES_PER_SLICE = 8;
/** About one frame's work on a phone. */
const BACKGROUND_PAGES_PER_SLICE = 2;

export class LedgerStore {
  readonly state: StoreApi<LedgerState> = createStore<LedgerState>(() => ({ status: 'opening', ledger: EMPTY_LEDGER }));
  private volume: Volume | undefined;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly repository: Repository,
    private readonly shelf: Shelf,
    private readonly device: Device,
  ) {
    repository.watch?.(() => void this.catchUp());
  }

  /**
   * Reads the head and the newest pages, unless that is done. It never rejects: failure is the `unreadable` status.
   * The other pages load once something calls `whole`. Only this call tries an unreadable ledger again.
   */
  open(): Promise<void> {
    if (this.state.getState().status === 'unreadable') this.state.setState({ status: 'opening' });
    return this.withVolume(async () => undefined).catch(() => undefined);
  }

  /**
   * The ledger with every page. They load in short slices, between which saves take their turn.
   * With a `pause` of its own the loading is background work, in shorter slices.
   */
  async whole(pause?: () => Promise<void>): Promise<Ledger> {
    for (let slice = 1; ; slice++) {
      const ledger = await this.withVolume(async (volume) => {
        await volume.loadMore(pause ? BACKGROUND_PAGES_PER_SLICE : PAGES_PER_SLICE);
        if (volume.complete) return this.publish(volume);
        // After 1, 4, 16… slices: recent periods get their figures early, and screens redraw only a few times.
        if (Math.log2(slice) % 2 === 0) this.publish(volume);
        return undefined;
      });
      if (ledger) return ledger;
      await (pause ?? breathe)();
    }
  }

  /**
   * Runs a command on the ledger as it stands at its turn. It resolves only once the change is on disk.
   * `newIds` were made for it beforehand, so no page needs to load to look for them.
   */
  async run(command: Command, newIds: readonly string[] = []): Promise<Receipt> {
    try {
      return await this.withVolume(async (volume) => {
        const receipt = await volume.commit(this.changeOf(command, volume.ledger(), new Set(newIds)));
        if (receipt.change.reference?.length) await this.mark();
        this.publish(volume);
        return receipt;
      });
    } catch (error) {
      if (!(error instanceof StillLoading)) throw error;
      await this.whole();
      return this.run(command, newIds);
    }
  }

  /**
   * Puts `tables` in place of the ledger. `keep` gets the whole ledger that is about to go, with no save in between,
   * and stops the replacement by rejecting. An unreadable ledger is set aside instead.
   */
  replace(tables: Tables, keep: (replaced: Ledger) => Promise<void>): Promise<void> {
    const startAnew = async (setAside: readonly string[], expectedHead: string | null | undefined): Promise<void> => {
      const volume = new Volume(this.repository, emptyHead(this.device.newId(), setAside), expectedHead);
      await volume.commit(tables);
      this.volume = volume;
      await this.mark();
      this.publish(volume);
      await volume.sweep().catch(() => undefined);
    };
    return this.withVolume(
      async (volume) => {
        while (!volume.complete) await volume.loadMore(PAGES_PER_SLICE);
        if (selectReferenceCode(volume.ledger())) await keep(volume.ledger());
        await startAnew(volume.head.setAside, volume.headText);
      },
      async () => {
        const [head] = await this.repository.read([HEAD_KEY]).catch(() => []);
        if (head) await this.repository.write(`set-aside/${this.device.newId()}`, head);
        await startAnew(generationsIn(await this.repository.keys()), undefined);
      },
    );
  }

  /** Housekeeping after a start: the marker, and what an interrupted commit left behind. */
  tidy(): Promise<void> {
    return this.withVolume(async (volume) => {
      if (selectReferenceCode(volume.ledger())) await this.mark();
      await volume.sweep();
    });
  }

  /** An operation whose id the command did not just make may stand on a page yet to load, and would be doubled. */
  private changeOf(command: Command, ledger: Ledger, made: Set<string>): Change {
    const newId = (): string => {
      const id = this.device.newId();
      made.add(id);
      return id;
    };
    const change = command(ledger, { ...this.device, newId });
    for (const { id } of change.operations ?? []) if (!made.has(id)) findOperation(ledger, id);
    return change;
  }

  /** The queue. A task that another window has overtaken runs again on the newer ledger. */
  private withVolume<T>(
    task: (volume: Volume) => Promise<T>,
    whenUnreadable: () => Promise<T> = () => refuse('start.unreadable'),
  ): Promise<T> {
    const turn = async (): Promise<T> => {
      if (this.state.getState().status === 'unreadable') return whenUnreadable();
      try {
        return await task(this.volume ?? (await this.openVolume()));
      } catch (error) {
        if (!(error instanceof Outdated || error instanceof Unreadable)) throw error;
        this.volume = undefined;
        if (!(error instanceof Unreadable)) return turn();
        this.state.setState({ status: 'unreadable', fault: error.cause });
        return whenUnreadable();
      }
    };
    const result = this.queue.then(turn);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async readHead(): Promise<Volume> {
    const [text = null] = await this.repository.read([HEAD_KEY]);
    if (text !== null) return new Volume(this.repository, decodeHead(text), text);
    const [keys, files] = await Promise.all([this.repository.keys(), this.shelf.list()]);
    if (generationsIn(keys).length > 0 || files.includes(MARKER)) refuse('start.wiped');
    return new Volume(this.repository, emptyHead(this.device.newId(), []), null);
  }

  private async openVolume(): Promise<Volume> {
    const volume = await this.readHead().catch((error: unknown) => Promise.reject(new Unreadable(error)));
    await volume.loadFirstPaint();
    this.volume = volume;
    this.publish(volume);
    return volume;
  }

  private catchUp(): Promise<void> {
    return this.withVolume(async (volume) => {
      const [head] = await this.repository.read([HEAD_KEY]);
      if (head !== volume.headText) throw new Outdated();
    }).catch(() => undefined);
  }

  /** The change is saved by now, so a marker that cannot be written waits for the next `tidy`. */
  private async mark(): Promise<void> {
    try {
      if (!(await this.shelf.list()).includes(MARKER)) await this.shelf.write(MARKER, '');
    } catch {}
  }

  private publish(volume: Volume): Ledger {
    const ledger = volume.ledger();
    this.state.setState({ status: selectReferenceCode(ledger) ? 'ready' : 'fresh', ledger, fault: undefined });
    return ledger;
  }
}
