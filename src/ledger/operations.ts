// Adding, editing and deleting operations.
import { nextVersion, tombstoneOf, type Command, type Device } from './command';
import { checkDay, type Day } from './days';
import { findOperation, type Ledger } from './ledger';
import { checkMovement, type MovementInput } from './movement';
import type { LedgerRecord, Operation } from './records';
import { checkFields, refuse } from './refusal';

export interface OperationInput extends MovementInput {
  /** The operation to edit; none adds one. */
  readonly id?: string;
  /** The id for an added one, where it is chosen beforehand. */
  readonly newId?: string;
  readonly date: Day;
  readonly adjustment?: boolean;
}

export function newOperation(fields: Omit<Operation, keyof LedgerRecord | 'createdAt'>, device: Device): Operation {
  const version = nextVersion(undefined, device);
  return { ...fields, ...version, createdAt: version.updatedAt };
}

/** The operation or its tombstone. */
export function requireOperation(ledger: Ledger, id: string): Operation {
  return findOperation(ledger, id) ?? refuse('problems.gone');
}

export function saveOperation(input: OperationInput): Command {
  return (ledger, device) => {
    const { movement, date } = checkFields({
      movement: () => checkMovement(input, ledger, device.decimalMark),
      date: () => checkDay(input.date),
    });
    const { adjustment } = input;
    const fields = { ...movement, date, adjustment, categoryId: adjustment ? undefined : movement.categoryId };
    if (!input.id)
      return { operations: [{ ...newOperation(fields, device), ...(input.newId && { id: input.newId }) }] };
    const previous = requireOperation(ledger, input.id);
    return { operations: [{ ...previous, ...fields, ...nextVersion(previous, device) }] };
  };
}

export function deleteOperations(ids: readonly string[]): Command {
  return (ledger, device) => ({ operations: ids.map((id) => tombstoneOf(requireOperation(ledger, id), device)) });
}
