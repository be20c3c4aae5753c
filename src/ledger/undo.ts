// Takes a saved change back, as a new edit, so that the undo syncs like any other.
import { stampAfter, tombstoneOf, type Command, type Receipt } from './command';
import { findOperation } from './ledger';
import { indexById, tablesFrom, type LedgerRecord } from './records';
import { refuse } from './refusal';

export function undo({ change, before }: Receipt): Command {
  return (ledger, device) =>
    tablesFrom((name) => {
      const saved: readonly LedgerRecord[] = change[name] ?? [];
      if (saved.length === 0) return [];
      const earlier = indexById<LedgerRecord>(before[name] ?? []);
      const present = name === 'operations' ? undefined : indexById<LedgerRecord>(ledger[name]);
      return saved.map(({ id, updatedAt }) => {
        const current = present ? present.get(id) : findOperation(ledger, id);
        if (current?.updatedAt !== updatedAt) refuse('problems.changedSince');
        const previous = earlier.get(id);
        return previous ? { ...previous, updatedAt: stampAfter(current, device) } : tombstoneOf(current, device);
      });
    });
}
