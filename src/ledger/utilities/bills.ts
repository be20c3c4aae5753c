// Posting a bill with its expenses, and deleting one. Each is one change.
import { selectAccountsById } from '../accounts';
import { derivedId, nextVersion, requireLive, revised, tombstoneOf, type Command, type Device } from '../command';
import { checkDay, type Day } from '../days';
import { findOperation, perPage, requireWhole, type Ledger } from '../ledger';
import { MAX_NOTE_LENGTH } from '../limits';
import { amountText } from '../money/money';
import { asTyped, parseDecimal } from '../money/parse';
import { checkMovement, movementInput } from '../movement';
import {
  indexById,
  MAX_BILL_LINES,
  type Meter,
  type Movement,
  type Operation,
  type Premises,
  type Reading,
  type UtilityBill,
} from '../records';
import { attempt, checkFields, refuse } from '../refusal';
import { billedSpans, spansUsing } from './billed';
import { outcomesFor, paymentsFor, type BillPeriod, type Payment } from './charges';
import { readingsOf } from './consumption';
import { metersOf, selectPremises } from './places';

export interface BillInput extends BillPeriod {
  readonly premisesId: string;
  readonly accountId: string;
  readonly categoryId: string;
  /** The day of the expenses. */
  readonly date: Day;
  readonly combined: boolean;
  /** By payment key, as typed: what was paid in the account's currency, where that is not the tariff's. */
  readonly paid: Readonly<Record<string, string>>;
}

const fromBills = perPage((page) => page.live.filter((operation) => operation.utilityBillId));

/** Among the loaded operations. */
export function expensesOf({ operations }: Ledger, billId: string): Operation[] {
  return operations.pages.flatMap(fromBills).filter((operation) => operation.utilityBillId === billId);
}

export function meterNames({ charges }: Payment): string {
  return charges.map(({ meter }) => meter.name).join(', ');
}

function movementFor(payment: Payment, premises: Premises, input: BillInput, ledger: Ledger, device: Device): Movement {
  const { accountId, categoryId } = input;
  const { code } = payment.cost;
  const cost = asTyped(amountText(payment.cost), device.decimalMark);
  const foreign = selectAccountsById(ledger).get(accountId)?.currencyCode !== code;
  const note = [...`${premises.name}: ${meterNames(payment)}`].slice(0, MAX_NOTE_LENGTH).join('');
  const typed = movementInput({ accountId, categoryId, note, originalCurrencyCode: code }, device.decimalMark);
  const amount = foreign ? (input.paid[payment.key] ?? '') : cost;
  return checkMovement({ ...typed, amount, originalAmount: cost }, ledger, device.decimalMark);
}

/**
 * The expense of an earlier, deleted bill may have been restored under the id that this one derives. For the same
 * money it is taken back, so that nothing is paid twice. Otherwise it is the user's own by now, and keeps its id.
 */
function expenseId(ledger: Ledger, key: string, movement: Movement): string {
  const id = derivedId('expense', key);
  const holder = findOperation(ledger, id);
  if (!holder || holder.deleted) return id;
  const sameMoney = (['type', 'accountId', 'amount'] as const).every((field) => holder[field] === movement[field]);
  return sameMoney ? id : expenseId(ledger, id, movement);
}

function billFor(whole: Payment, input: BillInput, ledger: Ledger, device: Device): UtilityBill {
  const lines = whole.charges.flatMap((charge) => charge.lines);
  const total = amountText(whole.cost);
  const figures = [total, ...lines.map((line) => line.consumption)];
  const fits = lines.length <= MAX_BILL_LINES && figures.every((figure) => attempt(() => parseDecimal(figure, '.')));
  if (!fits) refuse('utilities.bill.tooLarge');
  // Two phones that split the same lines differently post different expenses. As two bills, that gets flagged.
  const id = derivedId(
    'bill',
    ...paymentsFor(whole.charges, input.combined)
      .map(({ key }) => key)
      .sort(),
  );
  const version = nextVersion(
    ledger.bills.find((bill) => bill.id === id),
    device,
  );
  const { premisesId, from: periodFrom, to: periodTo } = input;
  const currencyCode = whole.cost.code;
  return { ...version, id, premisesId, periodFrom, periodTo, total, currencyCode, createdAt: version.updatedAt, lines };
}

/** One bill for each currency among the tariffs. What costs nothing is billed without an expense. */
export function postBill(input: BillInput): Command {
  return (ledger, device) => {
    const premises = requireLive(selectPremises(ledger), input.premisesId);
    const { date, ...period } = checkFields({
      from: () => checkDay(input.from),
      to: () => checkDay(input.to),
      date: () => checkDay(input.date),
    });
    const outcomes = outcomesFor(ledger, premises, period);
    for (const each of outcomes) {
      if (each.state === 'blocked') refuse(`utilities.bill.${each.why}`, { name: each.meter.name });
    }
    const bills: UtilityBill[] = [];
    const operations: Operation[] = [];
    for (const whole of paymentsFor(outcomes, true)) {
      const bill = billFor(whole, input, ledger, device);
      bills.push(bill);
      for (const payment of paymentsFor(whole.charges, input.combined)) {
        if (payment.cost.minor.isZero()) continue;
        const movement = movementFor(payment, premises, input, ledger, device);
        const id = expenseId(ledger, `${bill.id}/${payment.key}`, movement);
        const version = nextVersion(findOperation(ledger, id), device);
        operations.push({ ...movement, ...version, id, date, createdAt: version.updatedAt, utilityBillId: bill.id });
      }
    }
    if (bills.length === 0) refuse('utilities.bill.nothing');
    const readings = bills
      .flatMap((bill) => bill.lines)
      .flatMap(({ meterId, fromDate, toDate }) =>
        readingsOf(ledger, meterId).filter((each) => !each.billed && fromDate <= each.date && each.date <= toDate),
      )
      .map((reading) => revised(reading, { billed: true, billedByLine: true }, device));
    return { bills, operations, readings };
  };
}

/** With its expenses. A reading that another bill also uses stays marked. */
export function deleteBill(id: string): Command {
  return (ledger, device) => {
    requireWhole(ledger);
    const bill = tombstoneOf(requireLive(ledger.bills, id), device);
    const after = { ...ledger, bills: [...indexById([...ledger.bills, bill]).values()] };
    const freed = (meter: Meter): Reading[] =>
      readingsOf(ledger, meter.id).filter(
        (reading) =>
          spansUsing(billedSpans(ledger, meter), reading).some((span) => span.billId === id) &&
          spansUsing(billedSpans(after, meter), reading).length === 0,
      );
    return {
      bills: [bill],
      operations: expensesOf(ledger, id).map((expense) => tombstoneOf(expense, device)),
      readings: metersOf(ledger, bill.premisesId)
        .flatMap(freed)
        .map((reading) => revised(reading, { billed: false, billedByLine: undefined }, device)),
    };
  };
}
