// The total of all accounts over a period that ends today, in the reference currency at current rates.
import { balanceHistory, oldestDay, spreadDays } from './balanceHistory';
import { convert, selectRateBook } from './conversion';
import { shiftDay, type Day } from './days';
import type { Ledger } from './ledger';
import type { CurrencyCode } from './money/iso4217';
import type { Money } from './money/money';

export const TREND_PERIODS = ['week', 'month', 'quarter', 'year', 'all'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

interface TrendPoint {
  readonly day: Day;
  readonly total: Money;
}

export interface Trend {
  readonly points: readonly TrendPoint[];
  readonly first: TrendPoint;
  readonly last: TrendPoint;
  readonly change: Money;
  /** Currencies left out of any of the points. */
  readonly missing: readonly CurrencyCode[];
}

/** Every day of three months, and about as many as a finger can tell apart across a phone. */
const MOST_POINTS = 93;
const LENGTHS = { week: [1, 'week'], month: [1, 'month'], quarter: [3, 'month'], year: [1, 'year'] } as const;

function startOf(ledger: Ledger, period: TrendPeriod, today: Day): Day {
  if (period !== 'all') return shiftDay(today, -LENGTHS[period][0], LENGTHS[period][1]);
  const oldest = oldestDay(ledger.operations) ?? today;
  // The day before the first operation shows the opening balances.
  return shiftDay(oldest < today ? oldest : today, -1);
}

/** Undefined until the period's operations have loaded. */
export function totalTrend(ledger: Ledger, period: TrendPeriod, today: Day): Trend | undefined {
  if (period === 'all' && !ledger.operations.complete) return undefined;
  const book = selectRateBook(ledger);
  const history = balanceHistory(ledger, spreadDays(startOf(ledger, period, today), today, MOST_POINTS)) ?? [];
  const points = history.map(({ day, balances }) => ({
    day,
    ...convert(
      book,
      balances.map(({ balance }) => balance),
    ),
  }));
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return undefined;
  return {
    points,
    first,
    last,
    change: { minor: last.total.minor.minus(first.total.minor), code: book.referenceCode },
    missing: [...new Set(points.flatMap(({ missing }) => missing))].sort(),
  };
}
