import type { Database } from './database';

/** The same context, but its first write to succeed goes through `first`. */
export function withFirstWrite<Context extends { database: Database }>(
  context: Context,
  first: Database['write'],
): Context {
  let used = false;
  const write: Database['write'] = (work) => {
    if (used) return context.database.write(work);
    used = true;
    return first(work).catch((error: unknown) => {
      used = false;
      throw error;
    });
  };
  return { ...context, database: { ...context.database, write } };
}
