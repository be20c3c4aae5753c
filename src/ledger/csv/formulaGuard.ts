// The leading apostrophe that keeps a spreadsheet from running a user's text as a formula.

/** Text that only looks guarded is guarded too, so that taking one apostrophe off always gives the original. */
export const NEEDS_GUARD = /^(?!-\d+(\.\d+)?$)'*[=+\-@\t\r\uff1d\uff0b\uff0d\uff20]/;

export function unguarded(cell: string): string {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
