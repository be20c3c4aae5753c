// Reads a backup or sync file. All of it is checked before any of it is used, and a refusal names its place.
import type { z } from 'zod';
import type { TextKey } from '../../locales/keys';
import { MAX_OPERATIONS } from '../limits';
import { mapInSlices, type Pace } from '../pace';
import { indexById, type TableName } from '../records';
import { onRefusal, Refusal, refuse } from '../refusal';
import { currenciesFromFile } from './currencyFields';
import { fileAmount, linked, linkMovement } from './links';
import { ENVELOPE_SHAPE, SHAPES, type FileRecord } from './shapes';
import { requireParsable } from './size';
import { SCHEMA_VERSION, type Backup } from './write';

/** A file without these is some other file, or has lost its data: restoring it would empty the ledger. */
const REQUIRED_TABLES: readonly TableName[] = ['currencies', 'accounts', 'categories', 'operations'];

function parsed<T>(shape: z.ZodType<T>, value: unknown): T {
  const result = shape.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const text = issue && /^\w+\.\w+$/.test(issue.message) ? (issue.message as TextKey) : 'restore.badValue';
  return refuse(text, undefined, issue?.path.join('.'));
}

function at<T>(place: () => string, check: () => T): T {
  return onRefusal(check, (problems) => {
    throw new Refusal(
      problems.map(({ field, ...rest }) => ({ ...rest, place: [place(), field].filter(Boolean).join('.') })),
    );
  });
}

function openEnvelope(text: string): z.infer<typeof ENVELOPE_SHAPE> {
  const trimmed = text.trim();
  if (!trimmed) refuse('restore.emptyFile');
  if (!trimmed.startsWith('{') || !trimmed.includes('"schemaVersion"')) refuse('restore.notABackup');
  requireParsable(trimmed);
  let file: { schemaVersion?: unknown };
  try {
    file = JSON.parse(trimmed) as typeof file;
  } catch {
    refuse('restore.cutOff');
  }
  const version = file.schemaVersion;
  if (typeof version === 'number' && version > SCHEMA_VERSION) refuse('restore.newerSchema', { version });
  if (version !== SCHEMA_VERSION) refuse(version === undefined ? 'restore.notABackup' : 'restore.badSchema');
  return at(
    () => '',
    () => parsed(ENVELOPE_SHAPE, file),
  );
}

export async function readBackup(text: string, pace: Pace): Promise<Backup> {
  const { exportedAt, tables: file } = openEnvelope(text);

  function table<Name extends TableName, T>(name: Name, finish: (record: FileRecord<Name>) => T): Promise<T[]> {
    const rows: unknown = file[name] ?? (REQUIRED_TABLES.includes(name) ? undefined : []);
    if (!Array.isArray(rows)) refuse('restore.missingTable', { name });
    if (rows.length > MAX_OPERATIONS && rows.filter((row) => !row?.deleted).length > MAX_OPERATIONS) {
      refuse('problems.tooManyOperations', { max: MAX_OPERATIONS });
    }
    const seen = new Set<string>();
    return mapInSlices(rows, pace, (row, position) =>
      at(
        () => `${name}[${position}]`,
        () => {
          const record = parsed(SHAPES[name] as z.ZodType, row) as FileRecord<Name>;
          if (seen.has(record.id)) refuse('restore.repeatedId', { id: record.id });
          seen.add(record.id);
          return finish(record);
        },
      ),
    );
  }

  const asIs = <T>(record: T): T => record;
  /** Keeps a record as it is, once its `field` points to one of `parents`. */
  const under = <Field extends string>(field: Field, parents: readonly { id: string }[]) => {
    const known = indexById(parents);
    return <T extends Record<Field, string>>(record: T): T => linked(known, record[field], field) && record;
  };

  const money = currenciesFromFile(await table('currencies', asIs), {
    reference: await table('reference', asIs),
    rates: await table('rates', asIs),
  });
  const accounts = await table('accounts', (account) => ({
    ...account,
    openingBalance: fileAmount(account.openingBalance, account.currencyCode),
  }));
  const categories = await table('categories', asIs);
  const accountsById = indexById(accounts);
  const categoriesById = indexById(categories);
  const operations = await table('operations', (operation) =>
    Object.assign(operation, linkMovement(operation, accountsById, categoriesById), {
      createdAt: operation.createdAt ?? operation.updatedAt,
    }),
  );
  const templates = await table('templates', (template) =>
    Object.assign(template, linkMovement(template, accountsById, categoriesById)),
  );
  const regions = await table('regions', asIs);
  const tariffs = await table('tariffs', under('regionId', regions));
  const premises = await table('premises', under('regionId', regions));
  const underPremises = under('premisesId', premises);
  const meters = await table('meters', underPremises);
  const readings = await table('readings', under('meterId', meters));
  const bills = await table('bills', (bill) => ({
    ...underPremises(bill),
    total: fileAmount(bill.total, bill.currencyCode),
    lines: bill.lines.map((line) => ({ ...line, amount: fileAmount(line.amount, bill.currencyCode) })),
  }));

  return {
    exportedAt,
    preferences: file.settings,
    tables: {
      ...money,
      accounts,
      categories,
      operations,
      templates,
      regions,
      premises,
      tariffs,
      meters,
      readings,
      bills,
    },
  };
}
