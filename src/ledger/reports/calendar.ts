// The calendar sums that reports do once a row, where moment is too slow.
import type { Day, Month } from '../days';

const DAY_MS = 86_400_000;

function serialOf(month: Month): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
}

function monthAt(serial: number): Month {
  return `${Math.floor(serial / 12)}-${String((serial % 12) + 1).padStart(2, '0')}`;
}

/** Both ends are among them. */
export function monthsBetween(first: Month, last: Month): Month[] {
  const start = serialOf(first);
  return Array.from({ length: serialOf(last) - start + 1 }, (_, at) => monthAt(start + at));
}

export function endOfMonth(month: Month): Day {
  return new Date(Date.parse(`${monthAt(serialOf(month) + 1)}-01`) - DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
