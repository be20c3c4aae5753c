// The record of every table. Records are plain JSON and are never changed in place.
import type { Day } from './days';
import type { DecimalText } from './money/fraction';
import type { CurrencyCode } from './money/iso4217';
import type { AmountText } from './money/money';

/** An instant as `Date.toISOString` writes it, so that stamps sort with `<`. */
export type Stamp = string;

export interface LedgerRecord {
  readonly id: string;
  readonly updatedAt: Stamp;
  /** A deleted record stays as a tombstone, so that the deletion reaches other phones. */
  readonly deleted: boolean;
}

/** The one record that says which currency is the reference. */
export interface Reference extends LedgerRecord {
  readonly currencyCode: CurrencyCode;
}

/** A currency that the user keeps. Its id is its code. */
export interface Currency extends LedgerRecord {
  readonly symbol: string;
}

export interface Rate extends LedgerRecord {
  readonly currencyCode: CurrencyCode;
  readonly baseCode: CurrencyCode;
  readonly date: Day;
  /** As typed: 1 currency = `value` base or, when `inverted`, 1 base = `value` currency. */
  readonly value: DecimalText;
  readonly inverted: boolean;
}

export interface Account extends LedgerRecord {
  readonly name: string;
  /** Fixed for the life of the id, so that no amount is ever relabelled, not even by a sync. */
  readonly currencyCode: CurrencyCode;
  readonly openingBalance: AmountText;
  readonly color: string;
  readonly icon?: string;
  readonly archived: boolean;
  readonly sortOrder: number;
}

export const CATEGORY_KINDS = ['expense', 'income'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export interface Category extends LedgerRecord {
  readonly name: string;
  readonly kind: CategoryKind;
  readonly parentId?: string;
  readonly color: string;
  readonly icon?: string;
  readonly sortOrder: number;
  /** On the tombstone of a merged category: where its operations now count. */
  readonly mergedInto?: string;
}

export const OPERATION_TYPES = ['expense', 'income', 'transfer'] as const;
export type OperationType = (typeof OPERATION_TYPES)[number];

/** What an operation and a template have in common. */
export interface Movement {
  readonly type: OperationType;
  /** Above zero, in the account's currency. */
  readonly amount: AmountText;
  readonly accountId: string;
  readonly categoryId?: string;
  /** Every transfer has both, also within one currency. */
  readonly targetAccountId?: string;
  readonly targetAmount?: AmountText;
  /** The price of a purchase made in another currency than the account's. */
  readonly originalAmount?: AmountText;
  readonly originalCurrencyCode?: CurrencyCode;
  readonly note: string;
}

export interface Operation extends LedgerRecord, Movement {
  readonly date: Day;
  readonly createdAt: Stamp;
  /** A correction from reconciling: it moves the balance but is neither income nor expense. */
  readonly adjustment?: boolean;
  readonly templateId?: string;
  readonly utilityBillId?: string;
}

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export interface Template extends LedgerRecord, Movement {
  readonly frequency: Frequency;
  readonly startDate: Day;
  readonly endDate?: Day;
  readonly nextDue: Day;
  readonly autoPost: boolean;
}

export const PREMISES_TYPES = ['flat', 'house', 'garage', 'other'] as const;
export type PremisesType = (typeof PREMISES_TYPES)[number];

export interface Premises extends LedgerRecord {
  readonly name: string;
  readonly type: PremisesType;
  readonly regionId: string;
}

export interface Region extends LedgerRecord {
  readonly name: string;
}

export const UTILITIES = ['electricity', 'water', 'gas'] as const;
export type Utility = (typeof UTILITIES)[number];

export interface Tariff extends LedgerRecord {
  readonly regionId: string;
  readonly utility: Utility;
  readonly unitPrice: DecimalText;
  readonly standingCharge: DecimalText;
  readonly currencyCode: CurrencyCode;
  readonly validFrom: Day;
}

export const METER_UNITS = ['kWh', 'm3'] as const;
export type MeterUnit = (typeof METER_UNITS)[number];

export interface Meter extends LedgerRecord {
  readonly premisesId: string;
  readonly utility: Utility;
  readonly name: string;
  readonly unit: MeterUnit;
}

export interface Reading extends LedgerRecord {
  readonly meterId: string;
  readonly date: Day;
  readonly value: DecimalText;
  /** Kept for the backup format. A sync can leave it stale, so rules ask `billedSpans` instead. */
  readonly billed: boolean;
  /** `billed` was set for a bill's line here, rather than by a file that has no lines. */
  readonly billedByLine?: boolean;
  /** The meter was replaced since the reading before. The two values below may say where each meter stood. */
  readonly replaced?: boolean;
  readonly oldFinalValue?: DecimalText;
  readonly newStartValue?: DecimalText;
}

export const MAX_BILL_LINES = 100;

/** One meter's part of a bill, as it was worked out when the bill was made. */
export interface BillLine {
  readonly id: string;
  readonly meterId: string;
  readonly fromDate: Day;
  readonly toDate: Day;
  readonly fromValue: DecimalText;
  readonly toValue: DecimalText;
  readonly consumption: DecimalText;
  readonly unitPrice: DecimalText;
  readonly standingCharge: DecimalText;
  readonly amount: AmountText;
}

export interface UtilityBill extends LedgerRecord {
  readonly premisesId: string;
  readonly periodFrom: Day;
  readonly periodTo: Day;
  readonly total: AmountText;
  readonly currencyCode: CurrencyCode;
  readonly createdAt: Stamp;
  readonly lines: readonly BillLine[];
}

export interface RecordOf {
  reference: Reference;
  currencies: Currency;
  rates: Rate;
  accounts: Account;
  categories: Category;
  operations: Operation;
  templates: Template;
  regions: Region;
  premises: Premises;
  tariffs: Tariff;
  meters: Meter;
  readings: Reading;
  bills: UtilityBill;
}

export type TableName = keyof RecordOf;

/** A whole ledger as plain lists, tombstones included. */
export type Tables = { readonly [Name in TableName]: readonly RecordOf[Name][] };

export const EMPTY_TABLES: Tables = {
  reference: [],
  currencies: [],
  rates: [],
  accounts: [],
  categories: [],
  operations: [],
  templates: [],
  regions: [],
  premises: [],
  tariffs: [],
  meters: [],
  readings: [],
  bills: [],
};

export const TABLE_NAMES = Object.keys(EMPTY_TABLES) as readonly TableName[];

/** One value for each table. */
export function perTable<T>(make: (name: TableName) => T): Record<TableName, T> {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, make(name)])) as Record<TableName, T>;
}

/** Tables built by code that treats all records alike. `make` must give each table records of its own kind. */
export function tablesFrom(make: (name: TableName) => readonly LedgerRecord[]): Tables {
  return perTable(make) as Tables;
}

export function alive<T extends LedgerRecord>(records: readonly T[]): T[] {
  return records.filter((record) => !record.deleted);
}

export function indexById<T extends { readonly id: string }>(records: readonly T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}
