// Merges ledgers record by record. The versions of a record have one total order, so the order of merging never matters.
import stringify from 'safe-stable-stringify';
import type { Command } from '../command';
import { tablesOf } from '../ledger';
import { compareText } from '../ordering';
import { indexById, tablesFrom, type LedgerRecord, type Tables, type Template } from '../records';

type Version = LedgerRecord & Partial<Pick<Template, 'nextDue'>>;

function fieldsMatch<T extends object>(a: T, b: T): boolean {
  for (const field in a) if (a[field] !== b[field]) return false;
  return true;
}

/** Above zero where `a` wins, and zero only where both say the same. */
export function compareVersions(a: Version, b: Version): number {
  // Nearly every record is the same on both sides, and this is far quicker than writing both out.
  if (a === b || (fieldsMatch(a, b) && fieldsMatch(b, a))) return 0;
  return (
    compareText(a.updatedAt, b.updatedAt) ||
    Number(a.deleted) - Number(b.deleted) ||
    // Advancing a template keeps its stamp.
    compareText(a.nextDue ?? '', b.nextDue ?? '') ||
    compareText(stringify(a), stringify(b))
  );
}

/** The records of `offered` that `held` lacks, or has in a losing version. */
export function newsFor(held: Tables, offered: Tables): Tables {
  return tablesFrom((name) => {
    const present = indexById<LedgerRecord>(held[name]);
    return offered[name].filter((record) => {
      const known = present.get(record.id);
      return !known || compareVersions(record, known) > 0;
    });
  });
}

export function merge(a: Tables, b: Tables): Tables {
  const news = newsFor(a, b);
  return tablesFrom((name) =>
    news[name].length === 0 ? a[name] : [...indexById<LedgerRecord>([...a[name], ...news[name]]).values()],
  );
}

/** Merges into the ledger as it stands at the command's turn, so that an entry made during a sync survives. */
export function mergeIn(tables: Tables): Command {
  return (ledger) => newsFor(tablesOf(ledger), tables);
}
