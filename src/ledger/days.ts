// Calendar days. A day is `YYYY-MM-DD` text, so it has no time zone and sorts with `<`.
import moment from 'moment';
import { refuse } from './refusal';

export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

const DAY_FORMAT = 'YYYY-MM-DD';

/** The day that the device's calendar shows at an instant. */
export function dayAt(instant: number | Date): Day {
  return moment(instant).format(DAY_FORMAT);
}

/** Local noon, which no daylight-saving change moves to another day: what date pickers and formatters take. */
export function noonOf(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

export function shiftDay(day: Day, count: number, unit: CalendarUnit = 'day'): Day {
  return moment(noonOf(day)).add(count, unit).format(DAY_FORMAT);
}

export function firstDayOf(unit: 'month' | 'year', day: Day): Day {
  return moment(noonOf(day)).startOf(unit).format(DAY_FORMAT);
}

export function lastDayOf(unit: 'month' | 'year', day: Day): Day {
  return moment(noonOf(day)).endOf(unit).format(DAY_FORMAT);
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

/** Whether the text is a real day from 1900 to 2199. Files call this for every row, where moment is too slow. */
export function isDay(text: string): boolean {
  if (!/^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const dayOfMonth = Number(text.slice(8));
  return dayOfMonth <= 28 || noonOf(text).getDate() === dayOfMonth;
}

export function checkDay(text: string): Day {
  return isDay(text) ? text : refuse('problems.badDate');
}
