// Reads a file's dates. The order of day and month is one for the whole file, and is never guessed.
import { isDay, type Day } from '../days';
import { latinDigits } from '../money/parse';
import { mapInSlices, type Pace } from '../pace';
import { excerpt, refuseAt, type FileRow } from './columns';
import { answerTo, type Answers, type DayOrder } from './questions';

/** The day that a cell is under each order that fits it. */
type Readings = ReadonlyMap<DayOrder, Day>;

const ORDERS: readonly DayOrder[] = ['dmy', 'mdy', 'ymd'];
const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const MAX_LENGTH = 64;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
const TIME = /(t|,?\s+)\d{1,2}:\d\d(:\d\d([.,]\d+)?)?\s*([ap]m)?\s*(z|utc|gmt)?([+-]\d\d(:?\d\d)?)?$/;

function dayFrom(year: string, month: string, day: string): Day | undefined {
  const century = year.length !== 2 ? '' : year < '69' ? '20' : '19';
  const text = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : undefined;
}

function monthNamed(word: string): string | undefined {
  const at = word.length < 3 ? -1 : MONTHS.findIndex((name) => name.startsWith(word));
  return at < 0 ? undefined : String(at + 1);
}

/** The time of day is dropped, not converted: the day stays the one that is written. */
function partsOf(cell: string): string[] {
  const date = latinDigits(cell).toLowerCase().replace(WEEKDAY, '').replace(TIME, '');
  return date
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(/[-/.,'\s年月日]+/)
    .filter(Boolean);
}

function dayIn(order: DayOrder, [a = '', b = '', c = '']: readonly string[]): Day | undefined {
  const [first, second] = [monthNamed(a), monthNamed(b)];
  if (first) return dayFrom(c, first, b);
  if (a.length === 4) return dayFrom(a, second ?? b, c);
  if (second) return dayFrom(c, second, a);
  return order === 'ymd' ? dayFrom(a, b, c) : order === 'dmy' ? dayFrom(c, b, a) : dayFrom(c, a, b);
}

function readingsOf({ number, date }: FileRow): Readings {
  const parts = date.length > MAX_LENGTH ? [] : partsOf(date);
  const readings = new Map<DayOrder, Day>();
  for (const order of parts.length === 3 ? ORDERS : []) {
    const day = dayIn(order, parts);
    if (day) readings.set(order, day);
  }
  if (readings.size === 0) refuseAt(number, 'date', date ? 'csv.badDate' : 'csv.emptyCell', { cell: excerpt(date) });
  return readings;
}

/** Checks every date, and gives what reads them. */
export async function dayReader(
  rows: readonly FileRow[],
  answers: Answers,
  pace: Pace,
): Promise<(row: FileRow) => Day> {
  const seen = new Map<string, { row: number; days: Readings }>();
  let orders = ORDERS;
  let settledBy = 0;
  await mapInSlices(rows, pace, (row) => {
    if (seen.has(row.date)) return;
    const days = readingsOf(row);
    seen.set(row.date, { row: row.number, days });
    const left = orders.filter((order) => days.has(order));
    if (left.length === 0) refuseAt(row.number, 'date', 'csv.mixedDates', { cell: row.date, other: String(settledBy) });
    if (left.length < orders.length) settledBy = row.number;
    orders = left;
  });

  let [order = 'dmy'] = orders;
  for (const [cell, { row, days }] of seen) {
    const readings = [...days].filter(([each]) => orders.includes(each));
    if (readings.every(([, day]) => day === days.get(order))) continue;
    order = answerTo<DayOrder>({ about: 'dayOrder', row, cell, readings }, answers);
    break;
  }
  return ({ date }) => seen.get(date)?.days.get(order) as Day;
}
