export const MAX_FILE_BYTES = 10_000_000;
export const MAX_DECOMPRESSED_BYTES = 100_000_000;

/** Applies to the rows of a client list, and to the events and the upcoming occurrences of a calendar. */
export const MAX_IMPORT_ROW_COUNT = 50_000;
