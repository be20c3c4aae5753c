// The shape of each record in a backup or sync file. Only the specification's fields are required.
import { z } from 'zod';
import { EARLIEST_STAMP } from '../command';
import { isDay } from '../days';
import { isCurrencyCode } from '../money/iso4217';
import {
  CATEGORY_KINDS,
  FREQUENCIES,
  MAX_BILL_LINES,
  METER_UNITS,
  OPERATION_TYPES,
  PREMISES_TYPES,
  UTILITIES,
} from '../records';
import { attempt } from '../refusal';
import { checkName, checkNote } from '../text';
import type { TextKey } from '../../locales/keys';

/** A check's message is the key of its text. */
const says = (error: TextKey): { error: string } => ({ error });

/** Absent or null, both read as undefined. */
function optional<T>(shape: z.ZodType<T>): z.ZodType<T | undefined> {
  return shape.nullish().transform((value) => value ?? undefined);
}

function orElse<T>(shape: z.ZodType<T>, fallback: T): z.ZodType<T> {
  return shape.nullish().transform((value) => value ?? fallback);
}

const CANONICAL_STAMP = /\.\d{3}Z$/;

const id = z.string().regex(/^[!-~]{1,64}$/);
const flag = orElse(z.boolean(), false);
const sortOrder = orElse(z.int(), 0);
const day = z.string().refine(isDay, says('restore.badDay'));
const stamp = z.iso
  .datetime({ offset: true, ...says('restore.badStamp') })
  .transform((text) => (CANONICAL_STAMP.test(text) ? text : new Date(text).toISOString()))
  .refine((text) => isDay(text.slice(0, 10)), says('restore.badStamp'));
const code = z.string().toUpperCase().refine(isCurrencyCode, says('restore.badCurrency'));
const signed = z.string(says('restore.badDecimal')).regex(/^-?\d{1,15}(\.\d{1,12})?$/, says('restore.badDecimal'));
const decimal = signed.regex(/^\d/, says('problems.negative'));
const positive = decimal.regex(/[1-9]/, says('problems.notAboveZero'));
const name = z
  .string()
  .refine((text) => attempt(() => checkName(text)) !== undefined, says('restore.badName'))
  .trim();
const note = z
  .string()
  .trim()
  .refine((text) => attempt(() => checkNote(text)) !== undefined, says('restore.badNote'));
const color = z.string().regex(/^#([0-9a-f]{3}){1,2}$/i, says('restore.badColor'));
const icon = optional(z.string().max(64));

const stamps = { updatedAt: orElse(stamp, EARLIEST_STAMP), deleted: flag };
const record = z.object({ id, ...stamps });

const movement = record.extend({
  type: z.enum(OPERATION_TYPES),
  amount: positive,
  accountId: id,
  categoryId: optional(id),
  targetAccountId: optional(id),
  targetAmount: optional(positive),
  originalAmount: optional(positive),
  originalCurrencyCode: optional(code),
  note: orElse(note, ''),
});

const billLine = z.object({
  id,
  meterId: id,
  fromDate: day,
  toDate: day,
  fromValue: decimal,
  toValue: decimal,
  consumption: decimal,
  unitPrice: decimal,
  standingCharge: decimal,
  amount: decimal,
});

export const SHAPES = {
  reference: record.extend({ id: z.literal('reference'), currencyCode: code }),
  currencies: z
    .object({ code, symbol: z.string().max(16), rateToReference: optional(positive), isReference: flag, ...stamps })
    .transform((currency) => ({ ...currency, id: currency.code })),
  rates: record.extend({ currencyCode: code, baseCode: code, date: day, value: positive, inverted: flag }),
  accounts: record.extend({ name, currencyCode: code, openingBalance: signed, color, icon, archived: flag, sortOrder }),
  categories: record.extend({
    name,
    kind: z.enum(CATEGORY_KINDS),
    parentId: optional(id),
    color,
    icon,
    sortOrder,
    mergedInto: optional(id),
  }),
  operations: movement.extend({
    date: day,
    createdAt: optional(stamp),
    adjustment: optional(z.boolean()),
    templateId: optional(id),
    utilityBillId: optional(id),
  }),
  templates: movement.extend({
    frequency: z.enum(FREQUENCIES),
    startDate: day,
    endDate: optional(day),
    nextDue: day,
    autoPost: flag,
  }),
  regions: record.extend({ name }),
  premises: record.extend({ name, type: z.enum(PREMISES_TYPES), regionId: id }),
  tariffs: record.extend({
    regionId: id,
    utility: z.enum(UTILITIES),
    unitPrice: decimal,
    standingCharge: decimal,
    currencyCode: code,
    validFrom: day,
  }),
  meters: record.extend({ premisesId: id, utility: z.enum(UTILITIES), name, unit: z.enum(METER_UNITS) }),
  readings: record.extend({
    meterId: id,
    date: day,
    value: decimal,
    billed: flag,
    billedByLine: optional(z.boolean()),
    replaced: optional(z.boolean()),
    oldFinalValue: optional(decimal),
    newStartValue: optional(decimal),
  }),
  bills: record.extend({
    premisesId: id,
    periodFrom: day,
    periodTo: day,
    total: decimal,
    currencyCode: code,
    createdAt: stamp,
    lines: orElse(z.array(billLine).max(MAX_BILL_LINES), []),
  }),
};

export type FileRecord<Name extends keyof typeof SHAPES> = z.infer<(typeof SHAPES)[Name]>;

/** The settings that travel in a backup. The password, tokens and sync state belong to the device and never do. */
export const PREFERENCES_SHAPE = z.object({
  theme: orElse(z.enum(['system', 'light', 'dark']), 'system'),
  widgetAccountIds: orElse(z.array(id).max(1000), []),
});

export type Preferences = z.infer<typeof PREFERENCES_SHAPE>;

export const DEFAULT_PREFERENCES: Preferences = { theme: 'system', widgetAccountIds: [] };

export const ENVELOPE_SHAPE = z.object({
  exportedAt: stamp,
  tables: z.looseObject({ settings: orElse(PREFERENCES_SHAPE, DEFAULT_PREFERENCES) }),
});
