// Squares merged templates with what a phone that was behind has posted from them.
import type { Day } from '../days';
import { indexById, type Tables, type Template } from '../records';
import { isUntouchedAutoPost, occurrenceId, RANKS } from './occurrence';
import { advancedPast, hasEnded } from './schedule';

/** No time zone is further behind UTC. The result must not depend on the zone of the phone that works it out. */
const WESTMOST_MS = 12 * 3_600_000;

function stoppedBefore({ deleted, updatedAt, endDate }: Template, day: Day): boolean {
  if (endDate !== undefined && endDate < day) return true;
  return deleted && new Date(Date.parse(updatedAt) - WESTMOST_MS).toISOString().slice(0, 10) < day;
}

/**
 * Deletes untouched auto-posts dated after their template was deleted or ended, and moves `nextDue` past what is
 * posted. Whatever the stopping phone had posted lies before its `nextDue`, and stays. Other records keep their identity.
 */
export function settleTemplates(tables: Tables): Tables {
  const templatesById = indexById(tables.templates);
  const postedAhead = new Set<string>();
  const operations = tables.operations.map((operation) => {
    const template = templatesById.get(operation.templateId ?? '');
    if (!template || operation.deleted || operation.date < template.nextDue) return operation;
    if (stoppedBefore(template, operation.date) && isUntouchedAutoPost(operation))
      return { ...operation, deleted: true, updatedAt: RANKS.withdrawn };
    postedAhead.add(operation.id);
    return operation;
  });
  const templates = tables.templates.map((merged) => {
    let template = merged;
    while (!template.deleted && !hasEnded(template) && postedAhead.has(occurrenceId(template.id, template.nextDue)))
      template = advancedPast(template, template.nextDue);
    return template;
  });
  return { ...tables, operations, templates };
}
