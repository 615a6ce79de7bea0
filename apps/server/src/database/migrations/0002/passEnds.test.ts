import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isCurrentAt, lastDayAt } from '../../../records/members/groupRepository';
import { restoredStudio, storedBackup } from '../../../testing/storedFormat';

test('on any day, a member from format 1 has the last day that their passes give', async () => {
  const { db } = await restoredStudio(storedBackup());
  const place = { id: '', timeZone: 'Asia/Seoul' };
  const sales = await db.selectFrom('memberships').select('createdAt').orderBy('createdAt').execute();
  const seen = new Set();
  for (const { createdAt: now } of [sales[0], sales.at(-1)]) {
    const fromPasses = sql`(select max("endsOn") from memberships p
      where "memberId" = members.id and ${isCurrentAt(place, now)})`;
    const members = await db
      .selectFrom('members')
      .select([lastDayAt(place, now).as('kept'), fromPasses.as('read')])
      .execute();
    expect(members.filter(({ kept, read }) => kept !== read)).toEqual([]);
    for (const { kept } of members) seen.add(kept === null);
  }
  expect(seen).toEqual(new Set([true, false]));
});
