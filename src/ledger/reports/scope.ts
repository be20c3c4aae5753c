// What every report is asked, and what every report of money says about its rates.
import type { Day } from '../days';
import type { OperationFilter } from '../filter/filter';
import type { RateBasis } from '../filter/sums';
import type { CurrencyCode } from '../money/iso4217';

export interface Scope {
  readonly filter: OperationFilter;
  readonly basis: RateBasis;
  readonly today: Day;
}

export interface RateUse {
  /** Whether a rate went into any figure. */
  readonly converted: boolean;
  /** The currencies that any figure leaves out for want of a rate. */
  readonly missing: readonly CurrencyCode[];
}

/** Where a report over time ends. It runs past today only as far as its operations do, since the rest is unknown. */
export function lastDayShown({ filter: { to }, today }: Scope, newest: Day): Day {
  const known = newest > today ? newest : today;
  return to && to < known ? to : known;
}
