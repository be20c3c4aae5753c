// Which way each row's money goes: by its type or, without one, by its sign.
import { mapInSlices, type Pace } from '../pace';
import type { OperationType } from '../records';
import { isNegative } from './amounts';
import { excerpt, refuseAt, type FileRow } from './columns';
import { answerTo, type Answers } from './questions';

export type RowType = OperationType | 'refund';
type Stated = RowType | 'unstated';

const WORDS = new Map<string, RowType>([
  ['expense', 'expense'],
  ['expenses', 'expense'],
  ['withdrawal', 'expense'],
  ['income', 'income'],
  ['deposit', 'income'],
  ['transfer', 'transfer'],
  ['refund', 'refund'],
]);

function statedType({ number, type, targetAccount }: FileRow): Stated {
  if (!type) return targetAccount ? 'transfer' : 'unstated';
  return WORDS.get(type.toLowerCase()) ?? refuseAt(number, 'type', 'csv.badType', { cell: excerpt(type) });
}

export async function typeReader(
  rows: readonly FileRow[],
  answers: Answers,
  pace: Pace,
): Promise<(row: FileRow) => RowType> {
  // The first row of each type with each sign.
  const negative: Partial<Record<Stated, number>> = {};
  const positive: Partial<Record<Stated, number>> = {};
  await mapInSlices(rows, pace, (row) => {
    const type = statedType(row);
    if (/[1-9]|[^ -~]/.test(row.amount)) (isNegative(row.amount) ? negative : positive)[type] ??= row.number;
  });
  if (negative.income) refuseAt(negative.income, 'amount', 'csv.negativeIncome');
  if (negative.transfer && positive.transfer) {
    refuseAt(Math.max(negative.transfer, positive.transfer), 'amount', 'csv.transferSigns');
  }

  const refundSign =
    negative.expense && positive.expense
      ? answerTo({ about: 'refundSign', row: Math.max(negative.expense, positive.expense) }, answers)
      : 'none';
  const signed = negative.unstated ?? negative.expense;
  const withoutMinus =
    positive.unstated && !signed
      ? answerTo<RowType>({ about: 'direction', row: positive.unstated }, answers)
      : 'income';

  return (row) => {
    const type = statedType(row);
    if (type === 'unstated') return isNegative(row.amount) ? 'expense' : withoutMinus;
    if (type !== 'expense' || refundSign === 'none') return type;
    return isNegative(row.amount) === (refundSign === 'negative') ? 'refund' : type;
  };
}
