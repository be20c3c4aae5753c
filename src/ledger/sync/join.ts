// The ledger that a sync leaves on Drive: the merge, and what only the two sides together can settle.
import { referenceRecord } from '../currencies';
import { MAX_OPERATIONS } from '../limits';
import { alive, indexById, type LedgerRecord, type Reference, type Stamp, type Tables } from '../records';
import { refuse } from '../refusal';
import { settleTemplates } from '../templates/settle';
import { merge } from './merge';

/** A reference stamped before this was chosen at a first launch and never changed. */
const FIRST_LAUNCH_BEFORE = '1971';

export function justAfter(...records: LedgerRecord[]): Stamp {
  return new Date(Math.max(...records.map(({ updatedAt }) => Date.parse(updatedAt))) + 1).toISOString();
}

/** Only an edited backup can give one account two currencies. Merging the two would relabel its amounts. */
export function checkSameCurrencies(ours: Tables, theirs: Tables): void {
  const known = indexById(theirs.accounts);
  for (const { id, name, currencyCode: code } of ours.accounts) {
    const otherCode = known.get(id)?.currencyCode ?? code;
    if (otherCode !== code) refuse('drive.currencyClash', { name, code, otherCode });
  }
}

/** Of two first-launch choices Drive's stands, unless its ledger is still empty and this device's is not. */
function settledFirstChoice(local: Tables, remote: Tables): Reference[] | undefined {
  const [[ours], [theirs]] = [local.reference, remote.reference];
  if (!ours || !theirs || ours.currencyCode === theirs.currencyCode) return undefined;
  const stamp = justAfter(ours, theirs);
  const kept = remote.accounts.length === 0 && local.accounts.length > 0 ? ours : theirs;
  return stamp < FIRST_LAUNCH_BEFORE ? [referenceRecord(kept.currencyCode, stamp)] : undefined;
}

export function join(local: Tables, remote: Tables): Tables {
  checkSameCurrencies(local, remote);
  const merged = settleTemplates(merge(local, remote));
  if (alive(merged.operations).length > MAX_OPERATIONS) refuse('problems.tooManyOperations', { max: MAX_OPERATIONS });
  return { ...merged, reference: settledFirstChoice(local, remote) ?? merged.reference };
}
