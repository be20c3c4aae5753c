// The days on which a template falls due. They count from its start, so the 31st comes back after a short month.
import { noonOf, shiftDay, type Day } from '../days';
import type { Template } from '../records';

export type Schedule = Pick<Template, 'frequency' | 'startDate' | 'endDate' | 'nextDue'>;
type Rhythm = Pick<Schedule, 'frequency' | 'startDate'>;

const DAY_MS = 86_400_000;
const PERIODS = {
  daily: { unit: 'day', meanDays: 1 },
  weekly: { unit: 'week', meanDays: 7 },
  monthly: { unit: 'month', meanDays: 365.25 / 12 },
  yearly: { unit: 'year', meanDays: 365.25 },
} as const;

function occurrence({ frequency, startDate }: Rhythm, index: number): Day {
  return shiftDay(startDate, index, PERIODS[frequency].unit);
}

/** How many occurrences come before `day`, which is also the index of the first that does not. */
function countBefore(rhythm: Rhythm, day: Day): number {
  const days = (noonOf(day).getTime() - noonOf(rhythm.startDate).getTime()) / DAY_MS;
  let index = Math.max(0, Math.floor(days / PERIODS[rhythm.frequency].meanDays) - 1);
  while (occurrence(rhythm, index) < day) index++;
  return index;
}

/** The first occurrence on `day` or later. */
export function occurrenceFrom(rhythm: Rhythm, day: Day): Day {
  return occurrence(rhythm, countBefore(rhythm, day));
}

/** The occurrences from `nextDue` through `day`, as indexes. A restored `nextDue` may be out of step, and then leads. */
function dueSpan(schedule: Schedule, day: Day): { rhythm: Rhythm; first: number; count: number } {
  const { frequency, nextDue, endDate = day } = schedule;
  const rhythm = occurrenceFrom(schedule, nextDue) === nextDue ? schedule : { frequency, startDate: nextDue };
  const first = countBefore(rhythm, nextDue);
  return { rhythm, first, count: Math.max(0, countBefore(rhythm, shiftDay(endDate < day ? endDate : day, 1)) - first) };
}

export function hasEnded({ nextDue, endDate }: Schedule): boolean {
  return endDate !== undefined && endDate < nextDue;
}

export function isDue(schedule: Schedule, today: Day): boolean {
  return schedule.nextDue <= today && !hasEnded(schedule);
}

export function countDue(schedule: Schedule, today: Day): number {
  return dueSpan(schedule, today).count;
}

export function dueDays(schedule: Schedule, today: Day): Day[] {
  const { rhythm, first, count } = dueSpan(schedule, today);
  return Array.from({ length: count }, (_, at) => occurrence(rhythm, first + at));
}

/** With nothing left due through `day`. This is no edit, so a template keeps its stamp. */
export function advancedPast<T extends Schedule>(schedule: T, day: Day): T {
  const { rhythm, first, count } = dueSpan(schedule, day);
  // Only the start can carry a day of the month through a month that lacks it.
  const { startDate } = rhythm.startDate.slice(8) > '28' ? rhythm : schedule;
  return { ...schedule, startDate, nextDue: occurrence(rhythm, first + count) };
}
