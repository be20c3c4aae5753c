// Makes a restored backup win a merge, by turning the restore into ordinary edits and deletions.
import { indexById, tablesFrom, type LedgerRecord, type Operation, type Stamp, type Tables } from '../records';
import { occurrenceOf } from '../templates/occurrence';
import { dueAutomatically } from '../templates/posting';
import { dueDays } from '../templates/schedule';
import { checkSameCurrencies, justAfter } from './join';
import { compareVersions } from './merge';

/** The backup's templates would post these again. A tombstone would stop that, and the rent would go missing. */
function withRepeatedPosts(backup: Tables, other: Tables, restoredAt: Stamp): Tables {
  const day = restoredAt.slice(0, 10);
  const [held, posted] = [indexById(backup.operations), indexById(other.operations)];
  const repeated = dueAutomatically(backup.templates, day)
    .flatMap((template) => dueDays(template, day).map((due) => occurrenceOf(template, due)))
    .filter(({ id }) => posted.has(id) && !held.has(id));
  return { ...backup, operations: backup.operations.concat(repeated) };
}

type Version = LedgerRecord & Partial<Pick<Operation, 'createdAt' | 'templateId'>>;

/** `backup`, stamped to beat every record of `other` that is not `spared`. */
export function overruling(
  backup: Tables,
  other: Tables,
  restoredAt: Stamp,
  spared: (record: Version) => boolean = () => false,
): Tables {
  checkSameCurrencies(backup, other);
  const ours = withRepeatedPosts(backup, other, restoredAt);
  return tablesFrom((name) => {
    const records = indexById<LedgerRecord>(ours[name]);
    for (const theirs of other[name]) {
      if (spared(theirs)) continue;
      const kept = records.get(theirs.id) ?? { ...theirs, deleted: true };
      const stands = kept.updatedAt > theirs.updatedAt || compareVersions(kept, theirs) === 0;
      const updatedAt = theirs.updatedAt < restoredAt ? restoredAt : justAfter(theirs);
      records.set(kept.id, stands ? kept : { ...kept, updatedAt });
    }
    return [...records.values()];
  });
}

/** The same against Drive at the next sync, where what other devices have done since the restore still counts. */
export function overrulingEarlier(local: Tables, remote: Tables, restoredAt: Stamp): Tables {
  // The stamp of a template's post is a rank and not a time, so its creation and its template are asked too.
  const laterTemplates = indexById(remote.templates.filter(({ updatedAt }) => updatedAt > restoredAt));
  const isLater = ({ updatedAt, createdAt = '', templateId = '' }: Version): boolean =>
    updatedAt > restoredAt || createdAt > restoredAt || laterTemplates.has(templateId);
  return overruling(local, remote, restoredAt, isLater);
}
