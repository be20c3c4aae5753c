import * as fc from 'fast-check';
import { selectDayRows } from '../dayGroups';
import { shiftDay } from '../days';
import type { Ledger } from '../ledger';
import { amountText } from '../money/money';
import { EVERY_KIND } from '../testing/everyKind';
import { household } from '../testing/household';
import { category, ledgerOf, operation, TODAY } from '../testing/samples';
import { NO_FILTER, UNCATEGORISED, type OperationFilter } from './filter';
import { matchingOperations, selectMatcher } from './matching';
import { isReversed, presetOf, PRESETS } from './periods';
import { selectTotals } from './totals';

const ledger = ledgerOf(EVERY_KIND);
const found = (parts: Partial<OperationFilter>, within = ledger) =>
  matchingOperations(within, { ...NO_FILTER, ...parts }).map(({ id }) => id);

function figures(parts: Partial<OperationFilter>, within = ledger, day?: string) {
  const { count, income, spending, net, missing } = selectTotals(within, { ...NO_FILTER, ...parts }, day)!;
  return { count, income: amountText(income), spending: amountText(spending), net: amountText(net), missing };
}

function inPagesOf(size: number, whole: Ledger, loaded = Infinity): Ledger {
  const all = whole.operations.pages[0].live;
  const pages = Array.from({ length: Math.ceil(all.length / size) }, (_, at) => {
    const live = all.slice(at * size, (at + 1) * size);
    return { live, tombstones: [], newest: live[0].date, oldest: live.at(-1)!.date };
  });
  return {
    ...whole,
    operations: { ...whole.operations, pages: pages.slice(0, loaded), complete: loaded >= pages.length },
  };
}

test.each([
  [{ categoryIds: ['food'] }, ['market', 'coffee']],
  [{ categoryIds: ['cafe', 'salary'] }, ['coffee', 'pay']],
  [{ categoryIds: [UNCATEGORISED] }, ['loose']],
  [{ categoryIds: ['unknown'] }, []],
  [{ accountIds: ['dollars'] }, ['coffee', 'move']],
  [{ accountIds: ['bank'], from: TODAY }, ['move']],
  [{ currencyCodes: ['USD'] }, ['coffee', 'move']],
  [{ from: '2027-03-01', to: '2027-03-08' }, ['pay', 'lamp', 'loose']],
])('the filter %j matches %j', (parts, ids) => expect(found(parts)).toEqual(ids));

test.each([
  ['  CREME ', ['coffee']],
  ['cafe', ['coffee']],
  ['food', ['market', 'coffee']],
  ['dóll', ['coffee', 'move']],
  ['food cash', ['market']],
  ['12,5', ['market']],
  ['-€12.50', ['market']],
  ['۱۲٫۵', ['market']],
  ['12', ['market', 'pay', 'lamp']],
  ['12.00', []],
  ['1,250', ['pay']],
  ['1.250,00', ['pay']],
  ['1 250,00 €', ['pay']],
  ['50', ['move']],
  ['2040', ['market']],
  ['.*', []],
])('searching for "%s" finds %j', (search, ids) => expect(found({ search })).toEqual(ids));

test('a merged category matches as the one it went into, whichever of the two is chosen', () => {
  const merged = ledgerOf({
    ...EVERY_KIND,
    categories: [category('Food'), category('Snacks', { deleted: true, mergedInto: 'food' })],
    operations: [operation('25.00', 'cash', { id: 'late', categoryId: 'snacks' })],
  });
  expect(found({ categoryIds: ['food'] }, merged)).toEqual(['late']);
  expect(found({ categoryIds: ['snacks'] }, merged)).toEqual(['late']);
  expect(found({ search: 'snacks' }, merged)).toEqual([]);
});

test('a refund lowers spending, and transfers and adjustments are in neither total', () => {
  expect(figures({ categoryIds: ['home'], from: '2027-03-01' })).toMatchObject({ spending: '40.00', income: '0.00' });
  expect(figures({})).toEqual({ count: 9, income: '1250.00', spending: '98.50', net: '1151.50', missing: [] });
});

test('a currency without a rate is left out and named', () => {
  expect(figures({}, ledgerOf({ ...EVERY_KIND, rates: [] }), TODAY)).toMatchObject({ net: '-12.50', missing: ['USD'] });
});

test('there is no total until all of its days have loaded', () => {
  const partial = inPagesOf(2, ledger, 2);
  expect(selectTotals(partial, NO_FILTER)).toBeUndefined();
  expect(selectTotals(partial, NO_FILTER, '2027-03-14')).toBeUndefined();
  expect(figures({}, partial, TODAY)).toMatchObject({ count: 3, net: '-21.50' });
  expect(selectDayRows(partial, NO_FILTER, 100).next).toBe('loading');
});

test('rows stop at the limit, with one heading for a day that spans pages', () => {
  const { rows, next } = selectDayRows(inPagesOf(2, ledger), NO_FILTER, 4);
  expect(rows.map((row) => row.id ?? row)).toEqual([TODAY, 'market', 'coffee', 'move', '2027-03-14', 'refund']);
  expect(next).toBe('more');
  expect(selectDayRows(ledger, NO_FILTER, 9).next).toBe('end');
});

test('periods hold at month ends, and crossed ends are noticed', () => {
  expect(PRESETS.lastMonth('2027-03-31')).toEqual({ from: '2027-02-01', to: '2027-02-28' });
  expect(presetOf(PRESETS.today('2027-02-28'), '2027-03-01')).toBe('yesterday');
  expect(isReversed({ from: '2028-01-01', to: TODAY })).toBe(true);
  expect(isReversed({ from: TODAY, to: TODAY })).toBe(false);
});

test('any filter over any paging agrees with a plain scan', () => {
  const tables = household({ operations: 400, days: 30 });
  const whole = ledgerOf(tables);
  const all = whole.operations.pages[0].live;
  const day = fc.option(
    fc.nat(30).map((back) => shiftDay(TODAY, -back)),
    { nil: undefined },
  );
  const some = (values: string[]) => fc.oneof(fc.constant([]), fc.subarray(values));
  const filters = fc.record({
    from: day,
    to: day,
    accountIds: some(tables.accounts.map(({ id }) => id)),
    categoryIds: some(tables.categories.map(({ id }) => id)),
    currencyCodes: some(['EUR', 'USD', 'JPY']),
    search: fc.constantFrom('', 'taxi', 'чай', 'rent', 'usd'),
  });
  const agrees = fc.property(filters, fc.integer({ min: 1, max: 90 }), (filter, size) => {
    const expected = all.filter((each) => {
      const sides = tables.accounts.filter(({ id }) => id === each.accountId || id === each.targetAccountId);
      const named = [...sides, ...tables.categories.filter(({ id }) => id === each.categoryId)];
      const any = (chosen: string[], own: string[]) => chosen.length === 0 || own.some((one) => chosen.includes(one));
      return (
        !(filter.from && each.date < filter.from) &&
        !(filter.to && each.date > filter.to) &&
        any(
          filter.accountIds,
          sides.map(({ id }) => id),
        ) &&
        any(
          filter.currencyCodes,
          sides.map(({ currencyCode }) => currencyCode),
        ) &&
        any(filter.categoryIds, [each.categoryId]) &&
        [each.note, ...named.map(({ name }) => name)].join().toLowerCase().includes(filter.search)
      );
    });
    const paged = inPagesOf(size, whole);
    expect(matchingOperations(paged, filter)).toEqual(expected);
    expect(all.filter(selectMatcher(paged, filter).matches)).toEqual(expected);
    expect(figures(filter, paged)).toEqual(figures({}, ledgerOf({ ...tables, operations: expected })));
  });
  fc.assert(agrees, { seed: 3 });
});
