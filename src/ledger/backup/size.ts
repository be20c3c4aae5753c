// Keeps backups to a size that a phone can restore.
import { MAX_FILE_MEGABYTES, MAX_OPERATIONS } from '../limits';
import { mapInSlices, type Pace } from '../pace';
import type { Operation } from '../records';
import { refuse } from '../refusal';

/** More than an operation takes with every field at its longest. */
const MOST_BYTES_EACH = 2100;

/** The rest of the file is left for the other tables, and for years of operations typed in afterwards. */
const ROOM = 0.8 * MAX_FILE_MEGABYTES * 2 ** 20;

/** Only a note goes beyond ASCII, and a UTF-16 unit takes at most three bytes. */
function mostBytes(operation: Operation): number {
  return JSON.stringify(operation).length + ',\n'.length + 2 * operation.note.replace(/[\0-\x7f]+/g, '').length;
}

/** For what adds operations in bulk. Deleted ones and long notes take room too. */
export async function requireRestorable(operations: readonly Operation[], pace: Pace): Promise<void> {
  if (operations.length * MOST_BYTES_EACH <= ROOM) return;
  let bytes = 0;
  await mapInSlices(operations, pace, (operation) => {
    bytes += mostBytes(operation);
    if (bytes > ROOM) refuse('backup.outgrown', { max: MAX_FILE_MEGABYTES });
  });
}

function occurrences(text: string, pattern: RegExp): number {
  let count = 0;
  while (pattern.test(text)) count += 1;
  return count;
}

/** Parsing takes several times a file's size, so one that plainly holds too much is refused by counting its keys. */
export function requireParsable(text: string): void {
  const movements = occurrences(text, /"accountId"\s*:/g);
  if (movements <= MAX_OPERATIONS) return;
  const deletedOrTemplates = occurrences(text, /"deleted"\s*:\s*true|"frequency"\s*:/g);
  if (movements - deletedOrTemplates > MAX_OPERATIONS) refuse('problems.tooManyOperations', { max: MAX_OPERATIONS });
}

export function checkSize(bytes: number): number {
  return bytes > MAX_FILE_MEGABYTES * 2 ** 20 ? refuse('problems.fileTooLarge', { max: MAX_FILE_MEGABYTES }) : bytes;
}
