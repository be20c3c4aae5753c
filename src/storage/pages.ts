// A table as a run of sorted pages: which pages a change touches, and what they become.
import { str as checksum } from 'crc-32';
import { alive, type LedgerRecord, type TableName } from '../ledger/records';
import { refuse } from '../ledger/refusal';
import type { PageRef } from './head';
import { layoutOf, type Layout } from './layouts';

export interface Page {
  readonly table: TableName;
  readonly ref: PageRef;
  /** Set once, when the page loads. */
  records?: readonly LedgerRecord[];
}

export interface NewPage {
  readonly page: Page;
  readonly text: string;
}

const MAX_RECORDS = 400;
/** Pages are cut with room to spare, so that the next save does not split them again. */
const FILL_RECORDS = 300;
/** A UTF-16 unit takes at most three bytes, which keeps every page within 256 KB. */
const MAX_TEXT_LENGTH = 85_000;

const highOf = (page: Page | undefined): string | undefined => page?.ref[1];
const lowOf = (page: Page | undefined): string => page?.ref[2] ?? '';
export const liveCountOf = (page: Page): number => page.ref[3];

export function decodePage({ table, ref }: Page, text: string | null | undefined): LedgerRecord[] {
  if (typeof text !== 'string') refuse('start.missingPage', { table });
  if (checksum(text) !== ref[4]) refuse('start.damagedPage', { table });
  return layoutOf(table).decode(text);
}

/** The pages that hold a slot, or else the one that would take it. */
export function pagesAt(pages: readonly Page[], slot: string): Page[] {
  let first = 0;
  let last = pages.length - 1;
  while (first < last) {
    const middle = (first + last) >> 1;
    if (lowOf(pages[middle]) <= slot) last = middle;
    else first = middle + 1;
  }
  while (highOf(pages[last + 1]) === slot) last += 1;
  return pages.slice(first, last + 1);
}

function loadedRecords(page: Page): readonly LedgerRecord[] {
  if (!page.records) throw new Error('A page was about to be rewritten before it had loaded');
  return page.records;
}

/** The last page at the record's slot that starts at or before it. */
function homeOf(pages: readonly Page[], record: LedgerRecord, layout: Layout): Page {
  return pagesAt(pages, layout.slot(record)).reduce((home, page) =>
    layout.compare(loadedRecords(page)[0] ?? record, record) <= 0 ? page : home,
  );
}

function cut(table: TableName, records: readonly LedgerRecord[], nextSerial: () => number): NewPage[] {
  const layout = layoutOf(table);
  const [first, last] = [records[0], records[records.length - 1]];
  if (!first || !last) return [];
  if (records.length <= MAX_RECORDS) {
    const text = layout.encode(records);
    if (text.length <= MAX_TEXT_LENGTH || records.length === 1) {
      const ref: PageRef = [nextSerial(), layout.slot(first), layout.slot(last), alive(records).length, checksum(text)];
      return [{ page: { table, ref, records }, text }];
    }
  }
  const parts = Math.max(2, Math.ceil(records.length / FILL_RECORDS));
  const edge = (part: number): number => Math.round((records.length * part) / parts);
  return Array.from({ length: parts }, (_, part) =>
    cut(table, records.slice(edge(part), edge(part + 1)), nextSerial),
  ).flat();
}

export interface Rewrite {
  readonly pages: readonly Page[];
  readonly written: readonly NewPage[];
  readonly dropped: readonly Page[];
}

/** Takes `removed` out and puts `added` in. The pages at their slots must have loaded; no other page is touched. */
export function rewrite(
  table: TableName,
  pages: readonly Page[],
  { added, removed }: { added: readonly LedgerRecord[]; removed: readonly LedgerRecord[] },
  nextSerial: () => number,
): Rewrite {
  if (added.length === 0) return { pages, written: [], dropped: [] };
  const layout = layoutOf(table);
  const written: NewPage[][] = [];
  const write = (records: LedgerRecord[]): Page[] => {
    const cutPages = cut(table, records.sort(layout.compare), nextSerial);
    written.push(cutPages);
    return cutPages.map(({ page }) => page);
  };
  if (pages.length === 0) return { pages: write([...added]), written: written.flat(), dropped: [] };

  const arrivals = new Map(removed.map((record): [Page, LedgerRecord[]] => [homeOf(pages, record, layout), []]));
  for (const record of added) {
    const home = homeOf(pages, record, layout);
    if (!arrivals.get(home)?.push(record)) arrivals.set(home, [record]);
  }
  const leaving = new Set(removed);
  const next = pages.flatMap((page) => {
    const arriving = arrivals.get(page);
    return arriving
      ? write(
          loadedRecords(page)
            .filter((record) => !leaving.has(record))
            .concat(arriving),
        )
      : page;
  });
  return { pages: next, written: written.flat(), dropped: [...arrivals.keys()] };
}
