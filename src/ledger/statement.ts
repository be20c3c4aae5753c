// An account's statement, newest first. It is worked back from the balance, so its first lines need only the newest pages.
import { weakMapMemoize } from 'reselect';
import { effectOn, type AccountBalance } from './balances';
import { monthOf, type Month } from './days';
import { isLoadedFrom, perPage, type OperationLog } from './ledger';
import { ZERO, type Minor, type Money } from './money/money';
import type { Operation } from './records';

/** Opening + inflow + outflow = closing: the outflow is negative. Transfers and adjustments count. */
export const MONTH_FIGURES = ['opening', 'inflow', 'outflow', 'closing'] as const;

export interface StatementMonth {
  readonly kind: 'month';
  readonly month: Month;
  /** Undefined until the whole month has loaded. */
  readonly figures?: Readonly<Record<(typeof MONTH_FIGURES)[number], Money>>;
}

export interface StatementLine {
  readonly kind: 'line';
  readonly operation: Operation;
  /** Signed from this account's side. */
  readonly effect: Money;
  readonly balanceAfter: Money;
}

export type StatementEntry = StatementMonth | StatementLine;

export interface Statement {
  /** Each month that has operations, followed by its lines. */
  readonly entries: readonly StatementEntry[];
  readonly lineCount: number;
  /** Whether the lines reach back to the opening balance. */
  readonly whole: boolean;
}

/** One account's operations of one month on one page. */
interface Run {
  readonly operations: Operation[];
  inflow: Minor;
  outflow: Minor;
}

const runsOn = perPage(({ live }) =>
  weakMapMemoize((accountId: string): ReadonlyMap<Month, Run> => {
    const runs = new Map<Month, Run>();
    for (const operation of live) {
      if (operation.accountId !== accountId && operation.targetAccountId !== accountId) continue;
      const month = monthOf(operation.date);
      const run = runs.get(month) ?? { operations: [], inflow: ZERO, outflow: ZERO };
      const effect = effectOn(accountId, operation);
      const side = effect.isNegative() ? 'outflow' : 'inflow';
      run[side] = run[side].plus(effect);
      run.operations.push(operation);
      runs.set(month, run);
    }
    return runs;
  }),
);

/** The months of the newest `wanted` operations, each with all its loaded runs, and how many operations those hold. */
function newestMonths(log: OperationLog, accountId: string, wanted: number): [Map<Month, Run[]>, number] {
  const months = new Map<Month, Run[]>();
  let found = 0;
  const isNeeded = (month: Month): boolean => found < wanted || months.has(month);
  for (const page of log.pages) {
    if (!isNeeded(monthOf(page.newest))) break;
    for (const [month, run] of runsOn(page)(accountId)) {
      if (!isNeeded(month)) break;
      if (!months.get(month)?.push(run)) months.set(month, [run]);
      found += run.operations.length;
    }
  }
  return [months, found];
}

/** The newest `wanted` lines, or as many of them as have loaded. */
export function statementOf(log: OperationLog, { account, balance }: AccountBalance, wanted: number): Statement {
  const money = (minor: Minor): Money => ({ minor, code: balance.code });
  const count = log.tallies.get(account.id)?.count ?? 0;
  const [months, found] = newestMonths(log, account.id, Math.min(wanted, count));
  const entries: StatementEntry[] = [];
  let running = balance.minor;
  let lineCount = 0;
  for (const [month, runs] of months) {
    const inflow = runs.reduce((sum, run) => sum.plus(run.inflow), ZERO);
    const outflow = runs.reduce((sum, run) => sum.plus(run.outflow), ZERO);
    const figures = {
      opening: money(running.minus(inflow).minus(outflow)),
      inflow: money(inflow),
      outflow: money(outflow),
      closing: money(running),
    };
    const loaded = found === count || isLoadedFrom(log, `${month}-01`);
    entries.push({ kind: 'month', month, figures: loaded ? figures : undefined });
    for (const run of runs) {
      for (const operation of run.operations.slice(0, wanted - lineCount)) {
        const effect = effectOn(account.id, operation);
        entries.push({ kind: 'line', operation, effect: money(effect), balanceAfter: money(running) });
        running = running.minus(effect);
        lineCount += 1;
      }
    }
  }
  return { entries, lineCount, whole: lineCount === count };
}
