// Each report's table against a plain scan in native BigInt, which shares no code with it.
import * as fc from 'fast-check';
import { MemoryPhone } from '../../storage/testing/memory';
import { shiftDay } from '../days';
import { selectTotals } from '../filter/totals';
import { anyHousehold } from '../testing/anyHousehold';
import { naiveBalances, seededRandom } from '../testing/household';
import { ledgerOf, rate, tablesWith, TODAY } from '../testing/samples';
import { reportByAccount } from './byAccount';
import { reportByCategory } from './byCategory';
import { reportByMeter } from './byMeter';
import { reportByMonth } from './byMonth';
import { METERED, reading } from './testing/metered';

const TO_THOUSANDTHS = { EUR: 10n, USD: 10n, GBP: 10n, JPY: 1000n, KWD: 1n };

/** Adds refunds, adjustments, children, a merge and dated rates, leaves GBP without a rate, and picks a filter. */
function complicated(plain, seed) {
  const random = seededRandom(seed);
  const day = () => shiftDay(TODAY, 20 - random(random(2) ? 90 : 900));
  const some = (values) => (random(3) ? [] : values.filter(() => random(2)));
  const ids = plain.categories.map(({ id }) => id);
  const links = [{}, { parentId: ids[0] }, { parentId: ids[0] }, { mergedInto: ids[1], deleted: true }];
  const twists = [{ type: 'income' }, { categoryId: undefined }, { categoryId: undefined, adjustment: true }];
  const rateDays = () => [...new Set(Array.from({ length: 1 + random(40) }, day))];
  const tables = {
    ...plain,
    categories: plain.categories.map((each, at) => ({ ...each, ...links[at] })),
    operations: plain.operations.map((each) => (each.type === 'transfer' ? each : { ...each, ...twists[random(20)] })),
    rates: ['USD', 'JPY', 'KWD'].flatMap((code) =>
      rateDays().map((date) => rate(code, `${random(3)}.${1000 + random(9000)}`, { date })),
    ),
  };
  const [from, to] = [day(), day()].sort().map((each) => (random(2) ? each : undefined));
  const accountIds = some(plain.accounts.map(({ id }) => id));
  const filter = {
    from,
    to,
    accountIds,
    categoryIds: some([ids[0], ids[1], ids[5], ids[12]]),
    currencyCodes: some(['EUR', 'JPY']),
    search: random(4) ? '' : 'taxi',
  };
  return { tables, scope: { filter, basis: random(2) ? 'current' : 'daily', today: TODAY } };
}

const allows = (chosen, ...own) => chosen.length === 0 || own.some((one) => chosen.includes(one));

function naiveOf(tables, { filter, basis }) {
  const oldestFirst = [...tables.rates].sort((a, b) => (a.date < b.date ? -1 : 1));
  const cents = (amounts) => {
    let sum = 0n;
    for (const { units, code, date } of amounts) {
      const known = oldestFirst.filter((each) => each.currencyCode === code);
      const used = known.findLast((each) => basis === 'current' || each.date <= date) ?? known[0];
      sum += units * TO_THOUSANDTHS[code] * (code === 'EUR' ? 10000n : BigInt(used?.value.replace('.', '') ?? 0));
    }
    return String((sum + (sum < 0n ? -50000n : 50000n)) / 100000n);
  };
  const find = (id) => tables.categories.find((each) => each.id === id);
  const flows = tables.operations.flatMap((each) => {
    const category = find(find(each.categoryId)?.mergedInto ?? each.categoryId);
    const [own, top] = [category?.id ?? 'uncategorised', category?.parentId ?? category?.id ?? 'uncategorised'];
    const code = tables.accounts.find(({ id }) => id === each.accountId).currencyCode;
    if (each.deleted || each.adjustment || each.type === 'transfer') return [];
    if (each.date < filter.from || each.date > filter.to || !each.note.includes(filter.search)) return [];
    if (!allows(filter.accountIds, each.accountId) || !allows(filter.currencyCodes, code)) return [];
    if (!allows(filter.categoryIds, own, top)) return [];
    const units = BigInt(each.amount.replace('.', '')) * (each.type === 'income' ? 1n : -1n);
    return { own, top, code, date: each.date, units, earned: (category?.kind ?? each.type) === 'income' };
  });
  const costs = flows.filter(({ earned }) => !earned).map((each) => ({ ...each, units: -each.units }));
  return { cents, flows, costs, earnings: flows.filter(({ earned }) => earned) };
}

function onSeededLedgers(check) {
  const property = fc.asyncProperty(anyHousehold, fc.nat(), async (plain, seed) => {
    const { tables, scope } = complicated(plain, seed);
    check({ tables, scope, ledger: (await MemoryPhone.holding(tables)).ledger, ...naiveOf(tables, scope) });
  });
  return fc.assert(property, { seed: 6, numRuns: 60, endOnFailure: true });
}

const digits = ({ minor }) => String(minor);

test('every month, and the total, which is also that of the list', () =>
  onSeededLedgers(({ ledger, scope, cents, flows, costs, earnings }) => {
    const { rows, totals } = reportByMonth(ledger, scope);
    for (const row of [...rows, { month: '', totals }]) {
      const sumOf = (some) => cents(some.filter(({ date }) => date.startsWith(row.month)));
      expect([row.totals.income, row.totals.spending, row.totals.net].map(digits)).toEqual(
        [earnings, costs, flows].map(sumOf),
      );
    }
    const months = rows.map(({ month }) => month);
    expect(flows.filter(({ date }) => !months.includes(date.slice(0, 7)))).toEqual([]);
    expect(months).toEqual(months.map((_, at) => shiftDay(`${months[0]}-01`, at, 'month').slice(0, 7)));
    if (scope.basis === 'current')
      expect({ ...totals, included: [] }).toEqual({ ...selectTotals(ledger, scope.filter), included: [] });
  }));

test('every category and subcategory, largest first', () =>
  onSeededLedgers(({ ledger, scope, cents, costs }) => {
    const { rows, totals } = reportByCategory(ledger, scope);
    const listed = (some) => some.map(({ id, total }) => [id, digits(total)]);
    const rankedBy = (key, some) =>
      [...new Set(some.map((each) => each[key]))]
        .sort()
        .map((id) => [id, cents(some.filter((each) => each[key] === id))])
        .sort((a, b) => b[1] - a[1]);
    expect(listed(rows)).toEqual(rankedBy('top', costs));
    for (const { id, parts } of rows) {
      const family = costs.filter(({ top }) => top === id);
      expect(listed(parts)).toEqual(family.some(({ own }) => own !== id) ? rankedBy('own', family) : []);
    }
    expect(digits(totals.spending)).toBe(cents(costs));
  }));

test('every balance, and their total', () =>
  onSeededLedgers(({ tables, ledger, scope, cents }) => {
    const { days, lines, totals, missing } = reportByAccount(ledger, scope);
    const { accountIds, currencyCodes } = scope.filter;
    const chosen = tables.accounts.filter(
      (each) => allows(accountIds, each.id) && allows(currencyCodes, each.currencyCode),
    );
    const rated = chosen.filter(({ currencyCode }) => currencyCode !== 'GBP');
    expect(missing).toEqual(rated.length < chosen.length ? ['GBP'] : []);
    expect(days.length).toBeGreaterThan(1);
    days.forEach((date, at) => {
      const held = naiveBalances({ ...tables, operations: tables.operations.filter((each) => each.date <= date) });
      const amounts = rated.map(({ id, currencyCode }) => ({ units: BigInt(held[id]), code: currencyCode, date }));
      expect(lines.map(({ balances }) => digits(balances[at]))).toEqual(amounts.map((each) => cents([each])));
      expect(digits(totals[at])).toBe(cents(amounts));
    });
  }));

test('every interval of a meter', () => {
  const steps = fc.array(
    fc.record({ days: fc.integer({ min: 1, max: 60 }), litres: fc.nat(99_999), replaced: fc.boolean() }),
  );
  const property = fc.property(steps, fc.nat(200), fc.nat(300), (some, start, length) => {
    let [date, litres] = [TODAY, 0];
    const readings = some.map((step) => {
      [date, litres] = [shiftDay(date, step.days), (step.replaced ? 0 : litres) + step.litres];
      return reading('water', date, (litres / 1000).toFixed(3), step.replaced);
    });
    const period = { from: shiftDay(TODAY, start), to: shiftDay(TODAY, start + length) };
    const expected = some.slice(1).map((step, at) => ({
      from: readings[at].date,
      to: readings[at + 1].date,
      used: String(step.litres / 1000),
      perDay: String(Math.round(step.litres / step.days) / 1000),
    }));
    const [report] = reportByMeter(ledgerOf(tablesWith({ ...METERED, readings })), period);
    expect(report?.rows ?? []).toEqual(expected.filter(({ to }) => to >= period.from && to <= period.to));
  });
  fc.assert(property, { seed: 6 });
});
