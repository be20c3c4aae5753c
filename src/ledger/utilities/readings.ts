// Entering, editing and deleting readings. Each is checked against both of its neighbours by date.
import { requireLive, revised, stampAfter, tombstoneOf, type Command, type Device } from '../command';
import { checkDay, type Day } from '../days';
import type { DecimalText } from '../money/fraction';
import { asTyped, notNegative, parseDecimal, type DecimalMark } from '../money/parse';
import { alive, type Reading } from '../records';
import { checkFields, refuse } from '../refusal';
import { billedSpans, lockingBillId, spansAcross, spansUsing, type Span } from './billed';
import { isBelow, readingId, readingsOf } from './consumption';
import { selectMeters, type UtilityTables } from './places';

/** Values are as typed. The last two are optional, and count only with `replaced`. */
export interface ReadingInput {
  /** The reading to edit; none adds one. */
  readonly id?: string;
  readonly meterId: string;
  readonly date: Day;
  readonly value: string;
  readonly replaced: boolean;
  readonly oldFinalValue: string;
  readonly newStartValue: string;
}

interface Neighbours {
  readonly previous?: Reading;
  readonly next?: Reading;
}

type Values = Pick<Reading, 'value' | 'replaced' | 'oldFinalValue' | 'newStartValue'>;

const NOT_REPLACED = { replaced: false, oldFinalValue: undefined, newStartValue: undefined };

export function neighboursOf(
  tables: UtilityTables,
  { id, meterId, date }: Pick<ReadingInput, 'id' | 'meterId' | 'date'>,
): Neighbours {
  const others = readingsOf(tables, meterId).filter((reading) => reading.id !== id);
  return {
    previous: others.filter((reading) => reading.date < date).at(-1),
    next: others.find((reading) => reading.date > date),
  };
}

function spansOfMeter(tables: UtilityTables, meterId: string): readonly Span[] {
  return billedSpans(tables, requireLive(selectMeters(tables), meterId));
}

function requireUnlocked(tables: UtilityTables, meterId: string, id: string): Reading {
  const reading = requireLive(readingsOf(tables, meterId), id);
  return lockingBillId(spansOfMeter(tables, meterId), reading) ? refuse('utilities.reading.locked') : reading;
}

/** Also of any twin from a file with ids of its own, which would otherwise show in the reading's place. */
function tombstonesOn(tables: UtilityTables, { meterId, date }: Reading, device: Device): Reading[] {
  return alive(tables.readings)
    .filter((reading) => reading.meterId === meterId && reading.date === date)
    .map((reading) => tombstoneOf(reading, device));
}

function checkOrder(values: Values, { previous, next }: Neighbours, mark: DecimalMark): void {
  const { value, replaced, oldFinalValue, newStartValue } = values;
  const limit = (number: DecimalText): { limit: string } => ({ limit: asTyped(number, mark) });
  const floor = previous?.value ?? '0';
  const ceiling = next?.replaced ? next.oldFinalValue : next?.value;
  if (!replaced && isBelow(value, floor)) refuse('utilities.reading.tooLow', limit(floor), 'value');
  if (oldFinalValue && isBelow(oldFinalValue, floor))
    refuse('utilities.reading.finalTooLow', limit(floor), 'oldFinalValue');
  if (newStartValue && isBelow(value, newStartValue))
    refuse('utilities.reading.belowStart', limit(newStartValue), 'value');
  if (ceiling && isBelow(ceiling, value)) refuse('utilities.reading.tooHigh', limit(ceiling), 'value');
}

/** The saved reading is the first of the change's readings. */
export function saveReading(input: ReadingInput): Command {
  return (ledger, device) => {
    const { meterId } = input;
    const spans = spansOfMeter(ledger, meterId);
    const edited = input.id ? requireUnlocked(ledger, meterId, input.id) : undefined;
    const { previous, next } = neighboursOf(ledger, input);
    const replaced = input.replaced && previous !== undefined;
    const around = spansAcross(spans, input.date, input.date);
    const number = (typed: string): DecimalText => notNegative(parseDecimal(typed, device.decimalMark));
    const optional = (typed: string): DecimalText | undefined => (replaced && typed.trim() ? number(typed) : undefined);
    const { date, ...values } = checkFields({
      date: () => {
        const taken = readingsOf(ledger, meterId).some((other) => other.date === input.date && other !== edited);
        if (taken) refuse('utilities.reading.dayTaken');
        if (edited?.replaced && neighboursOf(ledger, edited).next !== next)
          refuse('utilities.reading.replacementMoved');
        return checkDay(input.date);
      },
      value: () => number(input.value),
      replaced: () => (replaced && around.length > 0 ? refuse('utilities.reading.changesBill', {}, 'value') : replaced),
      oldFinalValue: () => optional(input.oldFinalValue),
      newStartValue: () => optional(input.newStartValue),
    });

    // An earlier reading of the same new meter: the replacement moves to it, or its start would count twice.
    const relieved =
      replaced && !edited?.replaced && next?.replaced && !isBelow(next.value, values.value) ? next : undefined;
    values.oldFinalValue ??= relieved?.oldFinalValue;
    values.newStartValue ??= relieved?.newStartValue;
    const following = relieved ? [revised(relieved, NOT_REPLACED, device)] : [];
    checkOrder(values, { previous, next: following[0] ?? next }, device.decimalMark);
    // The bill took the old meter to end at the previous reading, so what this one adds could never be billed.
    if (
      around.length > 0 &&
      next?.replaced &&
      !next.oldFinalValue &&
      previous &&
      isBelow(previous.value, values.value)
    ) {
      refuse('utilities.reading.changesBill', {}, 'value');
    }

    const id = edited?.date === date ? edited.id : readingId(meterId, date);
    const updatedAt = stampAfter(
      ledger.readings.find((stored) => stored.id === id),
      device,
    );
    // Where flags are all that a file has of a bill, a gap in them would let that stretch be billed again.
    const billed = [...around, ...(edited ? spansUsing(spans, edited) : [])].some((span) => !span.billId);
    const vacated = edited && edited.date !== date ? tombstonesOn(ledger, edited, device) : [];
    return {
      readings: [{ id, meterId, date, ...values, billed, updatedAt, deleted: false }, ...following, ...vacated],
    };
  };
}

/** A replacement that the reading recorded passes to the next one. */
export function deleteReading({ id, meterId }: Pick<Reading, 'id' | 'meterId'>): Command {
  return (ledger, device) => {
    const reading = requireUnlocked(ledger, meterId, id);
    const { next } = neighboursOf(ledger, reading);
    const readings = tombstonesOn(ledger, reading, device);
    if (reading.replaced && next) {
      const { newStartValue } = next.replaced ? next : reading;
      readings.push(revised(next, { replaced: true, oldFinalValue: reading.oldFinalValue, newStartValue }, device));
    }
    return { readings };
  };
}
