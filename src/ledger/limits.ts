// The stated limits of the product.
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_WHOLE_DIGITS = 15;
export const MAX_DECIMAL_PLACES = 12;
/** A restore of this many needs about 500 MB of memory, and their backup fits the file limit with full-length notes. */
export const MAX_OPERATIONS = 200_000;
export const MAX_FILE_MEGABYTES = 200;
export const MAX_CSV_ROW_KILOBYTES = 64;
/** The accounts, and the categories, that a ledger may have after an import. More means a wrong column. */
export const MAX_IMPORTED_NAMES = 1000;
