// The operation that a template posts for one day. Every phone gives it the same id, so two phones make one.
import { derivedId } from '../command';
import type { Day } from '../days';
import type { Operation, Stamp, Template } from '../records';

/** Stamps that only rank the versions of an occurrence. All lie far below any edit by a user. */
export const RANKS = {
  automatic: '1970-01-01T00:00:00.000Z',
  withdrawn: '1971-01-01T00:00:00.000Z',
  confirmed: '1972-01-01T00:00:00.000Z',
} as const;

export function occurrenceId(templateId: string, day: Day): string {
  return derivedId('occurrence', templateId, day);
}

/** Posted automatically, unless the user confirmed it at `confirmedAt`. */
export function occurrenceOf(template: Template, date: Day, confirmedAt?: Stamp): Operation {
  const { id, updatedAt, frequency, startDate, endDate, nextDue, autoPost, ...movement } = template;
  // A millisecond for each second of the template's stamp: of two phones' posts, the newer template's wins.
  const lead = Math.max(0, Date.parse(updatedAt) / 1000);
  return {
    ...movement,
    id: occurrenceId(id, date),
    templateId: id,
    date,
    createdAt: confirmedAt ?? `${date}T00:00:00.000Z`,
    updatedAt: new Date(Date.parse(confirmedAt ? RANKS.confirmed : RANKS.automatic) + lead).toISOString(),
  };
}

export function isUntouchedAutoPost({ id, templateId = '', date, updatedAt }: Operation): boolean {
  return updatedAt < RANKS.withdrawn && id === occurrenceId(templateId, date);
}
