export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROWS = 30_000;
export const MAX_COLUMNS = 200;
/** Different pass names, levels or statuses in one file. More than this is a column that holds something else. */
export const MAX_NAMES = 200;
export const MAX_PASSES_EACH = 100;

export const MAX_SESSIONS = 1000;
export const MAX_DAYS = 3660;
/** Other systems write "unlimited" as 9999 or 99999, and count down from there. */
export const UNLIMITED_FROM = 9000;
