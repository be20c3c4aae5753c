// Small records for tests: give what matters, and the rest is filled in.
import { countInto } from '../balances';
import type { Device } from '../command';
import { referenceRecord } from '../currencies';
import type { Ledger, Tally } from '../ledger';
import { movementInput } from '../movement';
import type { OperationInput } from '../operations';
import { newestFirst } from '../ordering';
import { rateId } from '../rates';
import {
  alive,
  EMPTY_TABLES,
  indexById,
  type Account,
  type Category,
  type Operation,
  type Rate,
  type Tables,
} from '../records';

export const TODAY = '2027-03-15';
export const STAMPS = { updatedAt: '2027-01-01T08:00:00.000Z', deleted: false };

let serial = 0;

/** A clock that starts at local noon of `TODAY` and moves a millisecond each time it is read. */
export function testDevice(overrides: Partial<Device> = {}): Device {
  let now = new Date(`${TODAY}T12:00:00`).getTime();
  return { now: () => now++, newId: () => `id-${++serial}`, decimalMark: '.', ...overrides };
}

/** The id is the name in lower case. Amounts here and below need exactly their currency's decimals. */
export function account(
  name: string,
  currencyCode: string,
  openingBalance: string,
  rest: Partial<Account> = {},
): Account {
  return {
    id: name.toLowerCase(),
    name,
    currencyCode,
    openingBalance,
    color: '#2196F3',
    archived: false,
    sortOrder: serial++,
    ...STAMPS,
    ...rest,
  };
}

export function category(name: string, rest: Partial<Category> = {}): Category {
  return { id: name.toLowerCase(), name, kind: 'expense', color: '#FF9800', sortOrder: serial++, ...STAMPS, ...rest };
}

export function operation(amount: string, accountId: string, rest: Partial<Operation> = {}): Operation {
  const createdAt = new Date(Date.parse('2026-01-01T00:00:00Z') + ++serial).toISOString();
  return {
    id: `op-${serial}`,
    type: 'expense',
    amount,
    accountId,
    date: TODAY,
    note: '',
    createdAt,
    ...STAMPS,
    ...rest,
  };
}

export function rate(currencyCode: string, value: string, rest: Partial<Rate> = {}): Rate {
  const { baseCode = 'EUR', date = '2027-01-01' } = rest;
  return {
    id: rateId(currencyCode, baseCode, date),
    currencyCode,
    baseCode,
    date,
    value,
    inverted: false,
    ...STAMPS,
    ...rest,
  };
}

export function tablesWith(tables: Partial<Tables>, referenceCode = 'EUR'): Tables {
  return { ...EMPTY_TABLES, reference: [referenceRecord(referenceCode, STAMPS.updatedAt)], ...tables };
}

export function typedOperation(fields: Partial<OperationInput>): OperationInput {
  return { ...movementInput({}, '.'), date: TODAY, ...fields };
}

export const unhurried = async () => undefined;

/** A whole ledger in one page, for rules that only read. */
export function ledgerOf(tables: Tables): Ledger {
  const sorted = [...tables.operations].sort(newestFirst);
  const byId = indexById(sorted);
  const tallies = new Map<string, Tally>();
  countInto(tallies, sorted, 1);
  const live = alive(sorted);
  const page = {
    live,
    tombstones: sorted.filter((each) => each.deleted),
    newest: sorted[0]?.date ?? '',
    oldest: sorted.at(-1)?.date ?? '',
  };
  const pages = sorted.length > 0 ? [page] : [];
  return {
    ...tables,
    operations: { pages, complete: true, count: live.length, tallies, loaded: (id) => byId.get(id) },
  };
}
