// Balances at the end of given days. They are worked back from the known ones, so recent days need only the newest pages.
import { createSelector } from 'reselect';
import { eachLeg, selectBalances, type AccountBalance } from './balances';
import { shiftDay, type Day } from './days';
import { isLoadedFrom, perPage, type Ledger, type OperationLog } from './ledger';
import { addTo, ZERO, type Minor, type Money } from './money/money';

/** What some operations add to each account that they touch. */
type Nets = ReadonlyMap<string, Minor>;

export interface DayBalances {
  readonly day: Day;
  /** Every account, archived ones too, in the user's order. */
  readonly balances: readonly AccountBalance[];
}

const DAY_MS = 86_400_000;

export const netsOfPage = perPage(({ live }): Nets => {
  const nets = new Map<string, Minor>();
  for (const operation of live) eachLeg(operation, (id, minor) => addTo(nets, id, minor));
  return nets;
});

/** For each of a page's days, oldest first, the nets of its operations from that day on. */
const netsFromEachDay = perPage(({ live }) => {
  const days: { day: Day; nets: Nets }[] = [];
  const nets = new Map<string, Minor>();
  live.forEach((operation, at) => {
    eachLeg(operation, (id, minor) => addTo(nets, id, minor));
    if (live[at + 1]?.date !== operation.date) days.push({ day: operation.date, nets: new Map(nets) });
  });
  return days.reverse();
});

/** Gives the nets of all operations dated after a day. It only moves back, so ask for the latest day first. */
function walkBack({ pages }: OperationLog): (day: Day) => Nets {
  const passed = new Map<string, Minor>();
  let at = 0;
  return (day) => {
    let page = pages[at];
    while (page && page.oldest > day) {
      netsOfPage(page).forEach((minor, id) => addTo(passed, id, minor));
      page = pages[++at];
    }
    const nets = new Map(passed);
    const part = page && page.newest > day ? netsFromEachDay(page).find((each) => each.day > day) : undefined;
    part?.nets.forEach((minor, id) => addTo(nets, id, minor));
    return nets;
  };
}

function isLoadedAfter(log: OperationLog, day: Day): boolean {
  return isLoadedFrom(log, shiftDay(day, 1));
}

function without(nets: Nets, { account, balance }: AccountBalance): Money {
  return { minor: balance.minor.minus(nets.get(account.id) ?? ZERO), code: balance.code };
}

/** `days` run from the oldest. Undefined until the operations after the first of them have loaded. */
export function balanceHistory(ledger: Ledger, days: readonly Day[]): readonly DayBalances[] | undefined {
  if (days[0] && !isLoadedAfter(ledger.operations, days[0])) return undefined;
  const known = selectBalances(ledger);
  const netsAfter = walkBack(ledger.operations);
  const balancesOn = (day: Day): DayBalances => {
    const nets = netsAfter(day);
    return { day, balances: known.map((each) => ({ account: each.account, balance: without(nets, each) })) };
  };
  return [...days].reverse().map(balancesOn).reverse();
}

/** By account id, the balance at the end of a day, for just the accounts that have operations after it. */
export const selectInterimBalances = createSelector(
  [(ledger: Ledger) => ledger.operations, (ledger: Ledger) => selectBalances(ledger), (_: Ledger, day: Day) => day],
  (log, known, day): ReadonlyMap<string, Money> | undefined => {
    if (!isLoadedAfter(log, day)) return undefined;
    const nets = walkBack(log)(day);
    const touched = known.filter(({ account }) => nets.has(account.id));
    return new Map(touched.map((each) => [each.account.id, without(nets, each)]));
  },
);

/** Every day of a period or, where it has more than `most`, that many evenly spread. Both ends are among them. */
export function spreadDays(from: Day, to: Day, most: number): Day[] {
  const start = Date.parse(from);
  const span = (Date.parse(to) - start) / DAY_MS;
  const count = Math.min(span + 1, most);
  const stride = count > 1 ? span / (count - 1) : 0;
  return Array.from({ length: count }, (_, at) =>
    new Date(start + Math.round(at * stride) * DAY_MS).toISOString().slice(0, 10),
  );
}

/** The date of the oldest operation that has loaded. */
export function oldestDay({ pages }: OperationLog): Day | undefined {
  return pages.findLast(({ live }) => live.length > 0)?.live.at(-1)?.date;
}

/** The date of the newest operation, which may lie ahead. */
export function newestDay({ pages }: OperationLog): Day | undefined {
  return pages.find(({ live }) => live.length > 0)?.live[0]?.date;
}
