import { sum } from '@facility/domain/money';
import { groupBy } from '@facility/domain/settlement/inputs';
import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Db } from '../database/database';

const STATUSES = ['attended', 'noShow'] as const;

/** Checks the stored tallies against the bookings, and gives those that are not empty. */
export async function expectTalliesRecount(db: Db, when?: string) {
  const visits = await db
    .selectFrom('bookings')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .select(['sessionId', 'status', 'bookings.memberId', 'visitValue'])
    .where('status', 'in', STATUSES)
    .execute();
  const recount = [...groupBy(visits, ({ sessionId, status }) => `${sessionId} ${status}`)].map(
    ([key, own]) => [
      key,
      own.length,
      sum(own.map(({ visitValue }) => visitValue)),
      own.map(({ memberId }) => memberId).sort(),
    ],
  );
  const { rows } = await sql<Record<string, string>>`select * from "sessionTallies"`.execute(db);
  const stored = rows
    .flatMap((row) =>
      STATUSES.map((status) => [
        `${row.sessionId} ${status}`,
        row[`${status}_count`],
        row[`${status}_value`],
        row[`${status}_memberIds`].split(',').slice(0, -1).sort(),
      ]),
    )
    .filter(([, ...parts]) => parts.join() !== '0,0,');
  expect(stored.sort(), when).toEqual(recount.sort());
  return stored;
}
