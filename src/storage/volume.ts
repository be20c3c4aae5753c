// One stored ledger, opened: its head, the pages loaded so far, and commits to it. The store calls it one task at a time.
import { countInto } from '../ledger/balances';
import type { Change, Receipt } from '../ledger/command';
import type { Ledger, OperationLog, Tally } from '../ledger/ledger';
import { MAX_OPERATIONS } from '../ledger/limits';
import { minorOf } from '../ledger/money/money';
import {
  indexById,
  perTable,
  TABLE_NAMES,
  tablesFrom,
  type LedgerRecord,
  type Operation,
  type TableName,
} from '../ledger/records';
import { refuse } from '../ledger/refusal';
import { encodeHead, generationsIn, HEAD_KEY, pageKey, serialOf, type Head } from './head';
import { layoutOf } from './layouts';
import { decodePage, liveCountOf, pagesAt, rewrite, type Page } from './pages';
import type { Repository } from './repository';
import { operationPageOf, recordsOf } from './views';

/** Another window of the app has committed since this volume was opened. */
export class Outdated extends Error {}

/** Stored data could not be read; `cause` says why. */
export class Unreadable extends Error {
  constructor(override readonly cause: unknown) {
    super('Stored data could not be read');
  }
}

const FIRST_PAINT_OPERATIONS = 100;

const countLive = (pages: readonly Page[]): number => pages.reduce((sum, page) => sum + liveCountOf(page), 0);

function storedTallies(tallies: ReadonlyMap<string, Tally>): Head['tallies'] {
  return [...tallies].map(([id, { net, count }]) => [id, net.toString(), count] as const).sort();
}

export class Volume {
  private pages: Record<TableName, readonly Page[]>;
  private tallies: ReadonlyMap<string, Tally>;
  /** The same sums over the loaded pages alone. Once all have loaded, these are the truth. */
  private readonly counted = new Map<string, Tally>();
  private readonly records = perTable(() => new Map<string, LedgerRecord>());
  /** Runs ahead of the head's after a failed commit, which may have reached the disk all the same. */
  private nextSerial: number;
  private log: OperationLog | undefined;

  constructor(
    private readonly repository: Repository,
    public head: Head,
    public headText: string | null | undefined,
  ) {
    this.pages = perTable((table) => head.pages[table].map((ref) => ({ table, ref })));
    this.tallies = new Map(head.tallies.map(([id, net, count]) => [id, { net: minorOf(net), count }]));
    this.nextSerial = head.nextSerial;
  }

  get complete(): boolean {
    return this.pages.operations.every((page) => page.records);
  }

  ledger(): Ledger {
    this.log ??= this.operationLog();
    return perTable((table) => (table === 'operations' ? this.log : recordsOf(this.pages[table]))) as unknown as Ledger;
  }

  /** Loads every table but operations, and enough of the newest operations to fill a screen. */
  loadFirstPaint(): Promise<void> {
    const { operations, ...others } = this.pages;
    let seen = 0;
    const enough = operations.findIndex((page) => (seen += liveCountOf(page)) >= FIRST_PAINT_OPERATIONS);
    return this.load([...Object.values(others).flat(), ...(enough < 0 ? operations : operations.slice(0, enough + 1))]);
  }

  loadMore(pageCount: number): Promise<void> {
    return this.load(this.pages.operations.filter((page) => !page.records).slice(0, pageCount));
  }

  async commit(wanted: Change): Promise<Receipt> {
    const change = tablesFrom((table) => [...indexById<LedgerRecord>(wanted[table] ?? []).values()]);
    const before = tablesFrom((table) => change[table].flatMap(({ id }) => this.records[table].get(id) ?? []));
    if (TABLE_NAMES.every((table) => change[table].length === 0)) return { change, before };
    // A head goes first, so that pages without one always mean damage and never a first save cut short.
    if (this.headText === null) await this.switchHead(this.head, [], []);

    await this.load(
      TABLE_NAMES.flatMap((table) => {
        const slots = new Set([...change[table], ...before[table]].map(layoutOf(table).slot));
        return [...slots].flatMap((slot) => pagesAt(this.pages[table], slot));
      }),
    );
    const rewrites = perTable((table) =>
      rewrite(table, this.pages[table], { added: change[table], removed: before[table] }, () => this.nextSerial++),
    );
    if (countLive(rewrites.operations.pages) > MAX_OPERATIONS)
      refuse('problems.tooManyOperations', { max: MAX_OPERATIONS });
    const recount = (tallies: Map<string, Tally>): Map<string, Tally> => {
      countInto(tallies, change.operations, 1);
      countInto(tallies, before.operations, -1);
      return tallies;
    };
    const tallies = change.operations.length > 0 ? recount(new Map(this.tallies)) : this.tallies;

    const all = Object.values(rewrites);
    await this.switchHead(
      {
        ...this.head,
        nextSerial: this.nextSerial,
        pages: perTable((table) => rewrites[table].pages.map((page) => page.ref)),
        tallies: storedTallies(tallies),
      },
      all.flatMap(({ written }) => written).map(({ page, text }) => [this.keyOf(page), text]),
      all.flatMap(({ dropped }) => dropped).map((page) => this.keyOf(page)),
    );

    this.pages = perTable((table) => rewrites[table].pages);
    this.tallies = tallies;
    recount(this.counted);
    for (const table of TABLE_NAMES) this.remember(table, change[table]);
    return { change, before };
  }

  /** Removes pages that a replaced ledger or an interrupted commit left behind. */
  async sweep(): Promise<void> {
    const named = new Set(Object.values(this.pages).flatMap((pages) => pages.map((page) => this.keyOf(page))));
    const leftovers = (await this.repository.keys()).filter(
      (key) => !named.has(key) && generationsIn([key]).some((generation) => !this.head.setAside.includes(generation)),
    );
    if (leftovers.length === 0) return;
    // Removal is not waited for, so no later page may take a leftover's key.
    this.nextSerial = leftovers.reduce((next, key) => Math.max(next, serialOf(key) + 1), this.nextSerial);
    await this.switchHead({ ...this.head, nextSerial: this.nextSerial }, [], leftovers);
  }

  private keyOf({ table, ref }: Page): string {
    return pageKey(this.head.generation, table, ref);
  }

  private async switchHead(head: Head, pages: readonly [string, string][], stale: readonly string[]): Promise<void> {
    const text = encodeHead(head);
    const saved = await this.repository.commit({ pages, head: [HEAD_KEY, text], expectedHead: this.headText, stale });
    if (!saved) throw new Outdated();
    this.head = head;
    this.headText = text;
  }

  private remember(table: TableName, records: readonly LedgerRecord[]): void {
    for (const record of records) this.records[table].set(record.id, record);
    if (table === 'operations' && records.length > 0) this.log = undefined;
  }

  private async load(wanted: readonly Page[]): Promise<void> {
    const pages = [...new Set(wanted)].filter((page) => !page.records);
    if (pages.length === 0) return;
    try {
      const texts = await this.repository.read(pages.map((page) => this.keyOf(page)));
      pages.forEach((page, at) => {
        page.records = decodePage(page, texts[at]);
        this.remember(page.table, page.records);
        if (page.table === 'operations') countInto(this.counted, page.records as Operation[], 1);
      });
    } catch (error) {
      const [headNow] = await this.repository.read([HEAD_KEY]).catch(() => [this.headText]);
      throw headNow === this.headText ? new Unreadable(error) : new Outdated();
    }
    if (this.complete && String(storedTallies(this.counted)) !== String(storedTallies(this.tallies))) {
      this.tallies = new Map(this.counted);
    }
  }

  private operationLog(): OperationLog {
    const pages = this.pages.operations;
    const gap = pages.findIndex((page) => !page.records);
    return {
      pages: (gap < 0 ? pages : pages.slice(0, gap)).map((page) => operationPageOf(page)),
      complete: gap < 0,
      count: countLive(pages),
      tallies: this.tallies,
      loaded: (id) => this.records.operations.get(id) as Operation | undefined,
    };
  }
}
