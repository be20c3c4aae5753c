// Listing, adding, editing and deleting templates. What a template has posted is never touched.
import { createSelector } from 'reselect';
import { nextVersion, requireLive, todayOn, tombstoneOf, type Command } from '../command';
import { checkDay, shiftDay, type Day } from '../days';
import type { Ledger } from '../ledger';
import { checkMovement, type MovementInput } from '../movement';
import { compareText } from '../ordering';
import { alive, type Frequency, type Template } from '../records';
import { checkFields, refuse } from '../refusal';
import { occurrenceId } from './occurrence';
import { autoPosts } from './posting';
import { advancedPast, hasEnded, occurrenceFrom, type Schedule } from './schedule';

export interface ScheduleInput {
  /** The template to edit; none adds one. */
  readonly id?: string;
  readonly frequency: Frequency;
  readonly startDate: Day;
  /** Empty for no end. */
  readonly endDate: Day;
  readonly autoPost: boolean;
  /** The date of the operation that the template is made from, which stands for its first occurrence. */
  readonly loggedOn?: Day;
}

/** The soonest due first, and ended ones last. */
export const selectTemplates = createSelector(
  [(ledger: Ledger) => ledger.templates],
  (templates): readonly Template[] =>
    alive(templates).sort(
      (a, b) =>
        Number(hasEnded(a)) - Number(hasEnded(b)) || compareText(a.nextDue, b.nextDue) || compareText(a.id, b.id),
    ),
);

export function checkSchedule(input: ScheduleInput, ledger: Ledger, today: Day): Schedule {
  const dates = checkFields({
    startDate: () => checkDay(input.startDate),
    endDate: () => {
      if (!input.endDate) return undefined;
      return checkDay(input.endDate) < input.startDate ? refuse('templates.endBeforeStart') : input.endDate;
    },
  });
  const rhythm = { ...dates, frequency: input.frequency };
  const dueFrom = (day: Day): Schedule => ({ ...rhythm, nextDue: occurrenceFrom(rhythm, day) });
  if (!input.id) {
    if (input.loggedOn !== rhythm.startDate) return dueFrom(rhythm.startDate);
    return dueFrom(input.loggedOn < today ? today : shiftDay(input.loggedOn, 1));
  }
  const { frequency, startDate, nextDue } = requireLive(ledger.templates, input.id);
  if (frequency === rhythm.frequency && startDate === rhythm.startDate) return { ...rhythm, nextDue };
  if (nextDue === startDate) return dueFrom(rhythm.startDate);
  // A new rhythm does not reach back into the time that the old one has covered.
  const moved = dueFrom(nextDue < today ? nextDue : today);
  return ledger.operations.loaded(occurrenceId(input.id, moved.nextDue)) ? advancedPast(moved, moved.nextDue) : moved;
}

/** What is already due is posted in the same commit, so that one Undo takes both back. */
export function saveTemplate(input: MovementInput & ScheduleInput): Command {
  return (ledger, device) => {
    const today = todayOn(device);
    const previous = input.id ? requireLive(ledger.templates, input.id) : undefined;
    const { movement, schedule } = checkFields({
      movement: () => checkMovement(input, ledger, device.decimalMark),
      schedule: () => checkSchedule(input, ledger, today),
    });
    const template = { ...movement, ...schedule, autoPost: input.autoPost, ...nextVersion(previous, device) };
    const posted = autoPosts([template], ledger, today);
    return { ...posted, templates: [posted.templates?.[0] ?? template] };
  };
}

export function deleteTemplate(id: string): Command {
  return (ledger, device) => ({ templates: [tombstoneOf(requireLive(ledger.templates, id), device)] });
}
