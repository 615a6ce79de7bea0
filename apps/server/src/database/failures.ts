const codeOf = (error: unknown): string =>
  error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : '';

export const isUniqueViolation = (error: unknown): boolean =>
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(codeOf(error));

// PostgreSQL's classes 08, 53, 57 and 58 are connection, resources, shutdown and I/O. 25P03 is a stalled transaction.
const OUTAGE_CODE =
  /^(SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)|(08|53|57|58)...$|25P03|E(CONN|PIPE|TIMEDOUT))/;
// `pg` gives these no code.
const OUTAGE_MESSAGE = /^Connection terminated|not queryable|^timeout exceeded when trying to connect/;

/** The database cannot be reached or written, through no fault of the request. */
export const isOutage = (error: unknown): boolean =>
  OUTAGE_CODE.test(codeOf(error)) || (error instanceof Error && OUTAGE_MESSAGE.test(error.message));
