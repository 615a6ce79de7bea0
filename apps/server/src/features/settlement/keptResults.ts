// Debts pass through every open month, and a chart shows twelve. So what an ended month came to is kept in memory,
// under a key made of everything that it follows from. After a change it is not found, and so is never stale.
import { noShowAt } from '@facility/domain/booking';
import { MINUTE } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { spanOfMonth } from '@facility/domain/zones';
import type { KyselyPlugin } from 'kysely';
import { LRUCache } from 'lru-cache';
import { createHash, hash } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';
import { changeMarksBefore, MARKED_TABLES } from '../../database/changeMarks';
import type { Db } from '../../database/database';
import { keptWith } from '../../keptWith';
import { MAX_SESSION_MINUTES } from '../../records/catalog/limits';
import { RECORDS } from '../../records/order';
import type { Books } from './books';

export type KeptResults = LRUCache<string, Buffer>;

export const keptResultsOf = keptWith(
  (): KeptResults =>
    new LRUCache({ max: 10_000, maxSize: 8_000_000, sizeCalculation: ({ length }) => length }),
);

/** These are written only by a lock, which changes the facility, and with it the key. */
const SEALED_TABLES = ['lockedMonths', 'lockedStatements', 'lockedLists'];
const UNMARKED_TABLES = Object.values(RECORDS)
  .flat()
  .filter((table) => ![...MARKED_TABLES, ...SEALED_TABLES].includes(table));
const NAMES_UNMARKED_TABLE = new RegExp(`\\b(${UNMARKED_TABLES.join('|')})\\b`);
const READS_VISIT_VALUE = /select "visitValue" from memberships where id\b/g;

/** Calls `notice` for each query that reads something whose changes leave no mark. */
const noticingUnmarked = (db: Db, notice: () => void): KyselyPlugin => ({
  transformQuery({ node, queryId }) {
    const { sql } = db.getExecutor().compileQuery(node, queryId);
    if (NAMES_UNMARKED_TABLE.test(sql.replace(READS_VISIT_VALUE, ''))) notice();
    return node;
  },
  transformResult: async ({ result }) => result,
});

/** A chart asks for twelve months with the same books. */
const digestOf = keptWith(({ facility, instructors, rules, instructorIds }: Books) =>
  hash('sha256', JSON.stringify([facility, instructors, rules, instructorIds])),
);

/**
 * `calculate`'s result for a month. It may use the books that it is given, and rows dated up to that month's end.
 * Nothing is kept if it reads an unmarked table, or while the passing of time can still turn a booking into a no-show.
 */
export async function recall<Result>(
  books: Books,
  what: string,
  month: Month,
  calculate: (books: Books) => Promise<Result>,
): Promise<Result> {
  const { db, now, kept, facility } = books;
  const { endsAt } = spanOfMonth(month, facility.timeZone);
  if (!kept || now < noShowAt(endsAt + MAX_SESSION_MINUTES * MINUTE)) return calculate(books);

  const key = createHash('sha256')
    .update(JSON.stringify([what, month, digestOf(books)]))
    .update(await changeMarksBefore(db, facility.id, endsAt))
    .digest('base64');
  const found = kept.get(key);
  if (found) return deserialize(found) as Result;

  let canKeep = true;
  const result = await calculate({
    ...books,
    // These months pass by once, and would only push out the one that is being looked at.
    keptRows: undefined,
    db: db.withPlugin(noticingUnmarked(db, () => (canKeep = false))),
  });
  if (canKeep) kept.set(key, serialize(result));
  return result;
}
