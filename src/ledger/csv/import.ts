// Works out what a CSV file would add to the ledger, for the user to see, and then adds it as one change.
import { requireRestorable } from '../backup/size';
import { eachLeg } from '../balances';
import type { Command, Device } from '../command';
import { currencyRecords } from '../currencies';
import type { Day } from '../days';
import type { Period } from '../filter/filter';
import { requireWhole, tablesOf, type Ledger } from '../ledger';
import { MAX_OPERATIONS } from '../limits';
import { addTo, type Minor } from '../money/money';
import { mapInSlices, stageOf, type Pace } from '../pace';
import type { Operation, Tables } from '../records';
import { refuse } from '../refusal';
import { checkNote } from '../text';
import { accountFinder, type AccountFinder } from './accountFinder';
import { amountReader, type AmountReader } from './amounts';
import { categoryFinder, type CategoryFinder } from './categoryFinder';
import { readCell, refuseAt, type FileRow } from './columns';
import { dayReader } from './dates';
import type { Answers } from './questions';
import type { CsvFile } from './read';
import { standingsOf, type Candidate } from './repeats';
import { typeReader, type RowType } from './types';

export interface ImportChoices {
  readonly answers: Answers;
  readonly addLookalikes: boolean;
  /** Whether an income in an expense category is a refund, or goes into an income category of the same name. */
  readonly impliesRefunds: boolean;
}

export const FIRST_CHOICES: ImportChoices = { answers: {}, addLookalikes: true, impliesRefunds: true };

export interface ImportPlan {
  /** The ledger that the plan holds for. */
  readonly basis: Ledger;
  readonly choices: ImportChoices;
  readonly change: Pick<Tables, 'operations' | 'accounts' | 'categories'>;
  /** What the new operations add to each account, by its id. */
  readonly effects: ReadonlyMap<string, Minor>;
  readonly period: Period;
  readonly ignoredColumns: readonly string[];
  /** Counts of rows. */
  readonly present: number;
  readonly lookalikes: number;
  readonly impliedRefunds: number;
}

/** The ledger has changed since the plan was made, so it must be made and shown again. */
export class StalePlan extends Error {}

interface Readers {
  readonly dayOf: (row: FileRow) => Day;
  readonly typeOf: (row: FileRow) => RowType;
  readonly amountOf: AmountReader;
  readonly accounts: AccountFinder;
  readonly categories: CategoryFinder;
}

function readRow(row: FileRow, { dayOf, typeOf, amountOf, accounts, categories }: Readers): Candidate {
  const type = typeOf(row);
  const account = accounts.sourceOf(row);
  const accountId = account.id;
  const amount = amountOf(row, 'amount', account.currencyCode);
  const note = readCell(row, 'note', checkNote);
  const date = dayOf(row);
  if (type !== 'transfer') {
    if (row.targetAccount) refuseAt(row.number, 'targetAccount', 'csv.onlyTransfers');
    if (/[^0.,-]/.test(row.targetAmount)) refuseAt(row.number, 'targetAmount', 'csv.onlyTransfers');
    const filing = categories.filingOf(row, type);
    return { date, type: type === 'refund' ? 'income' : type, amount, accountId, note, filing };
  }

  const target = accounts.targetOf(row, account);
  if (target === account) refuseAt(row.number, 'targetAccount', 'problems.sameAccount');
  const code = target.currencyCode;
  const oneCurrency = code === account.currencyCode;
  if (!oneCurrency && !row.targetAmount) refuseAt(row.number, 'targetAmount', 'problems.amountEmpty', { code });
  const targetAmount = row.targetAmount ? amountOf(row, 'targetAmount', code) : amount;
  if (oneCurrency && targetAmount !== amount) refuseAt(row.number, 'targetAmount', 'restore.unequalTransfer');
  return { date, type, amount, accountId, note, filing: { cell: '' }, targetAccountId: target.id, targetAmount };
}

/** It throws `Unanswered` where the file can be read in two ways. */
export async function planImport(
  file: CsvFile,
  { ledger, device, choices }: { ledger: Ledger; device: Device; choices: ImportChoices },
  pace: Pace,
): Promise<ImportPlan> {
  requireWhole(ledger);
  const { answers, addLookalikes, impliesRefunds } = choices;
  const readers: Readers = {
    dayOf: await dayReader(file.rows, answers, stageOf(pace, 0, 0.05)),
    typeOf: await typeReader(file.rows, answers, stageOf(pace, 0.05, 0.1)),
    amountOf: await amountReader(file, answers, stageOf(pace, 0.1, 0.15)),
    accounts: await accountFinder(file, { ledger, device, answers }, stageOf(pace, 0.15, 0.25)),
    categories: categoryFinder(ledger, device, impliesRefunds),
  };
  const candidates = await mapInSlices(file.rows, stageOf(pace, 0.25, 0.5), (row) => readRow(row, readers));
  // Oldest first, so that each day keeps the file's order whichever way the file runs.
  if ((candidates[0]?.date ?? '') > (candidates[candidates.length - 1]?.date ?? '')) candidates.reverse();

  const standings = await standingsOf(candidates, ledger, stageOf(pace, 0.5, 0.7));
  const added = candidates.filter((_, at) => (addLookalikes ? standings[at] !== 'present' : standings[at] === 'new'));
  if (ledger.operations.count + added.length > MAX_OPERATIONS) {
    refuse('problems.tooManyOperations', { max: MAX_OPERATIONS });
  }

  const now = device.now();
  const updatedAt = new Date(now).toISOString();
  const effects = new Map<string, Minor>();
  const operations = await mapInSlices(added, stageOf(pace, 0.7, 0.95), (candidate, at): Operation => {
    const { type, amount, accountId, targetAccountId, targetAmount, date, note, filing } = candidate;
    eachLeg(candidate, (id, minor) => addTo(effects, id, minor));
    return {
      id: device.newId(),
      type,
      amount,
      accountId,
      categoryId: filing.categoryId?.(),
      targetAccountId,
      targetAmount,
      adjustment: filing.adjustment,
      date,
      note,
      createdAt: new Date(now - added.length + at).toISOString(),
      updatedAt,
      deleted: false,
    };
  });
  await requireRestorable(tablesOf(ledger).operations.concat(operations), stageOf(pace, 0.95, 1));
  const days = [...new Set(added.map(({ date }) => date))].sort();
  return {
    basis: ledger,
    choices,
    change: { operations, accounts: readers.accounts.made, categories: readers.categories.made },
    effects,
    period: { from: days[0], to: days[days.length - 1] },
    ignoredColumns: file.ignored,
    present: standings.filter((standing) => standing === 'present').length,
    lookalikes: standings.filter((standing) => standing === 'lookalike').length,
    impliedRefunds: added.filter(({ filing }) => filing.impliedRefund).length,
  };
}

export function applyImport({ basis, change }: ImportPlan): Command {
  return (ledger, device) => {
    const compared = ['operations', 'accounts', 'categories'] as const;
    if (compared.some((table) => ledger[table] !== basis[table])) throw new StalePlan();
    const codes = new Set(change.accounts.map(({ currencyCode }) => currencyCode));
    return { ...change, currencies: [...codes].flatMap((code) => currencyRecords(ledger, code, device)) };
  };
}
