// Which templates are due, and posting, confirming and skipping their occurrences.
import { selectActiveAccounts } from '../accounts';
import { nextVersion, requireLive, stampAfter, todayOn, type Change, type Command } from '../command';
import type { Day } from '../days';
import { findOperation, type Ledger } from '../ledger';
import { MAX_OPERATIONS } from '../limits';
import { alive, type Movement, type Template } from '../records';
import { refuse } from '../refusal';
import { occurrenceOf } from './occurrence';
import { advancedPast, countDue, dueDays, isDue } from './schedule';

export function isPaused(ledger: Ledger, { type, accountId, targetAccountId }: Movement): boolean {
  const active = selectActiveAccounts(ledger).map(({ id }) => id);
  return !active.includes(accountId) || (type === 'transfer' && !!targetAccountId && !active.includes(targetAccountId));
}

export function dueAutomatically(templates: readonly Template[], today: Day): Template[] {
  return alive(templates).filter((template) => template.autoPost && isDue(template, today));
}

export function awaitsConfirmation(ledger: Ledger, template: Template, today: Day): boolean {
  return !template.deleted && !template.autoPost && isDue(template, today) && !isPaused(ledger, template);
}

/** A paused template's days pass unposted, so that bringing its account back does not post the whole gap. */
export function autoPosts(templates: readonly Template[], ledger: Ledger, today: Day): Change {
  const due = dueAutomatically(templates, today);
  const running = due.filter((template) => !isPaused(ledger, template));
  if (running.reduce((sum, template) => sum + countDue(template, today), 0) > MAX_OPERATIONS)
    refuse('problems.tooManyOperations', { max: MAX_OPERATIONS });
  return {
    templates: due.map((template) => advancedPast(template, today)),
    operations: running
      .flatMap((template) => dueDays(template, today).map((day) => occurrenceOf(template, day)))
      .filter(({ id }) => !findOperation(ledger, id)),
  };
}

export const postDue: Command = (ledger, device) => autoPosts(ledger.templates, ledger, todayOn(device));

function requireDueOn(ledger: Ledger, id: string, day: Day): Template {
  const template = requireLive(ledger.templates, id);
  return template.nextDue === day && isDue(template, day) ? template : refuse('templates.noLongerDue');
}

export function skipOccurrence(id: string, day: Day): Command {
  return (ledger) => ({ templates: [advancedPast(requireDueOn(ledger, id, day), day)] });
}

export function confirmOccurrence(id: string, day: Day): Command {
  return (ledger, device) => {
    const template = requireDueOn(ledger, id, day);
    const templates = [advancedPast(template, day)];
    const operation = occurrenceOf(template, day, stampAfter(undefined, device));
    const existing = findOperation(ledger, operation.id);
    if (!existing) return { templates, operations: [operation] };
    // An undone confirmation leaves a tombstone, and confirming again is the user's own edit of it.
    return { templates, operations: existing.deleted ? [{ ...operation, ...nextVersion(existing, device) }] : [] };
  };
}
