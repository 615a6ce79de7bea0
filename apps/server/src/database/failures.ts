const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : '';

export const isUniqueViolation = (error: unknown): boolean =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(codeOf(error));

const OUTAGE_CODES = [
  /^SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)/,
  // PostgreSQL's classes for connection, resources, shutdown or a statement out of time, and I/O.
  /^(08|53|57|58)...$/,
  // A stalled transaction, and a lock that was not free in time.
  /^(25P03|55P03)$/,
  /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_|ADDRNOTAVAIL|(HOST|NET)(UNREACH|DOWN))/,
];
// `pg` gives these no code.
const OUTAGE_MESSAGE =
  /^Connection terminated|not queryable|^timeout exceeded when trying to connect|^Query read timeout/;

/** The database cannot be reached or written in time, through no fault of the request. */
export const isOutage = (error: unknown): boolean =>
  OUTAGE_CODES.some((codes) => codes.test(codeOf(error))) ||
  (error instanceof Error && OUTAGE_MESSAGE.test(error.message));
