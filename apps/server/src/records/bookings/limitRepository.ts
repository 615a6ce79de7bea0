import type { Instant, Span } from '@facility/domain/calendar';
import { sql } from 'kysely';
import type { Db } from '../../database/database';

/**
 * How many classes the member would have within `day`, with this one. Seats that they are paying for count, and a
 * space is no class: for one the answer is 0.
 */
export async function countClassesWith(
  db: Db,
  memberId: string,
  session: { id: string; classTypeId: string },
  day: Span,
  now: Instant,
): Promise<number> {
  const { rows } = await sql<{ classes: number }>`
    select 1 + (
      select count(*) from sessions s join "classTypes" c on c.id = s."classTypeId"
      where s.id in (
          select "sessionId" from bookings where "memberId" = ${memberId} and "endsAt" > ${day.startsAt}
            and "startsAt" < ${day.endsAt} and status <> 'cancelled'
          union all
          select "sessionId" from holds where "memberId" = ${memberId} and "expiresAt" > ${now})
        and s.id <> ${session.id} and s."cancelledAt" is null and c.kind <> 'space'
        and s."startsAt" >= ${day.startsAt} and s."startsAt" < ${day.endsAt}) as classes
    from "classTypes" where id = ${session.classTypeId} and kind <> 'space'`.execute(db);
  return rows[0]?.classes ?? 0;
}
