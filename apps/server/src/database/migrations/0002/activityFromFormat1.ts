// Only what format 1 stored becomes an entry. It did not say who booked or cancelled, so neither do these.
import { sql } from 'kysely';
import type { Tx } from '../../database';
import { inBatches } from '../../expressions';
import type { Statement, Step } from '../statement';

/** Makes JSON text from pairs of a key and an expression. */
type JsonOf = (pairs: string) => string;

const INTO_ACTIVITY = `insert into activity
  (id, "facilityId", kind, details, "subjectId", "memberId", "membershipId", sessions, "userId", "byMember", at)`;

const entries = (select: (json: JsonOf) => string): Statement => ({
  sqlite: [`${INTO_ACTIVITY} ${select((pairs) => `json_object(${pairs})`)}`],
  postgres: [`${INTO_ACTIVITY} ${select((pairs) => `json_build_object(${pairs})::text`)}`],
});

/** SQLite knows no time zones, so each distinct start is worked out here, once. */
async function fillLocalStarts(tx: Tx): Promise<void> {
  const zones = await sql<{ zone: string }>`select distinct "timeZone" as zone from facilities`.execute(tx);
  for (const { zone } of zones.rows) {
    // Swedish is written 2026-09-15 10:00.
    const clock = new Intl.DateTimeFormat('sv-SE', {
      timeZone: zone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const starts = await sql<{ startsAt: number }>`select distinct s."startsAt" from sessions s
      join facilities f on f.id = s."facilityId" where f."timeZone" = ${zone}`.execute(tx);
    for (const batch of inBatches(starts.rows)) {
      const rows = batch.map(({ startsAt }) => sql`(${zone}, ${startsAt}, ${clock.format(startsAt)})`);
      await sql`insert into "localStarts" values ${sql.join(rows)}`.execute(tx);
    }
  }
}

const BOOKINGS = `bookings b
  join memberships p on p.id = b."membershipId"
  join sessions s on s.id = b."sessionId"
  join "classTypes" c on c.id = s."classTypeId"
  join facilities f on f.id = b."facilityId"
  join "localStarts" l on l.zone = f."timeZone" and l."startsAt" = s."startsAt"`;

const CLASS = `'className', c.name, 'day', substr(l.shown, 1, 10), 'time', substr(l.shown, 12, 5),
  'minutes', (s."endsAt" - s."startsAt") / 60000, 'instructorId', s."instructorId"`;

const OF_BOOKING = `b.id, b."memberId", b."membershipId"`;

const IS_COUNTED = `p."totalSessions" is not null`;

/** Format 1 wrote a change once for each statement that it touched. */
const FIRST_COPY = `min(id) over (partition by "facilityId", subject, "subjectId", summary, "userId", at)`;

const sentences: Step[] = [
  // The pass's history takes the sentences of a sale and a refund. The others can hold what staff typed.
  entries(
    (json) => `select c.id, c."facilityId", 'sentence', ${json(`'subject', c.subject, 'text', c.summary`)},
      case when c.subject = 'rule' then coalesce(c."instructorId", c."subjectId") else c."subjectId" end,
      c."memberId",
      case when c.subject <> 'sale' then null
        when c.summary like 'Recorded the sale of %'
          then (select "membershipId" from payments where id = c."subjectId")
        when c.summary like 'Refunded %'
          then (select min("membershipId") from payments where "refundOf" = c."subjectId" and "paidAt" = c.at)
      end,
      0, c."userId",
      case when c.summary like 'Refunded %' and m."userId" = c."userId" then 1 else 0 end, c.at
    from (select changes.*, ${FIRST_COPY} as "firstId" from changes) c
    left join members m on m.id = c."memberId" where c.id = c."firstId"`,
  ),
  `insert into "statementActivity" select distinct "facilityId", month, "instructorId", "firstId"
    from (select changes.*, ${FIRST_COPY} as "firstId" from changes) c where "instructorId" is not null`,
];

const payments: Step[] = [
  entries(
    (json) => `select y.id, y."facilityId",
      case when y.type = 'refund' then 'sale.refunded' when y.method = 'app' then 'sale.paidInApp'
        else 'sale.recorded' end,
      ${json(`'passName', y."passName", 'amount', y.amount, 'currency', f.currency`)},
      coalesce(y."refundOf", y.id), y."memberId", y."membershipId", 0, y."createdBy",
      case when y.type = 'purchase' and y.method = 'app' then 1 else 0 end, y."paidAt"
    from payments y join facilities f on f.id = y."facilityId"
    where y.status = 'paid' and not exists (
      select 1 from changes c where c."subjectId" = coalesce(y."refundOf", y.id) and (
        (y.type = 'purchase' and c.summary like 'Recorded the sale of %')
        or (y.type = 'refund' and c.summary like 'Refunded %' and c.at = y."paidAt")))`,
  ),
];

const passes: Step[] = [
  // A pass that was carried over or transferred began with a balance that is no longer known.
  entries(
    (
      json,
    ) => `select id, "facilityId", 'pass.issued', ${json(`'passName', name, 'origin', origin`)}, id, "memberId", id,
      case when origin in ('app', 'desk') then coalesce("totalSessions", 0) else 0 end, null, 0, "createdAt"
    from memberships`,
  ),
  entries(
    (json) => `select id || '-ended', "facilityId", 'pass.ended', ${json(`'passName', name, 'state', state`)},
      id, "memberId", id, 0, null, 0, "endedAt"
    from memberships where state <> 'active' and "endedAt" is not null`,
  ),
  entries(
    (json) => `select z.id, p."facilityId", 'pass.frozen',
      ${json(`'passName', p.name, 'startsOn', z."startsOn", 'endsOn', z."endsOn"`)},
      p.id, p."memberId", p.id, 0, null, 0, z."createdAt"
    from freezes z join memberships p on p.id = z."membershipId"`,
  ),
];

const bookings: Step[] = [
  `create table "localStarts" (zone text, "startsAt" bigint, shown text, primary key (zone, "startsAt"))`,
  fillLocalStarts,
  entries(
    (json) => `select b.id, b."facilityId", 'booking.madeEarlier', ${json(CLASS)}, ${OF_BOOKING},
      case when ${IS_COUNTED} then -1 else 0 end, null, 0, b."createdAt"
    from ${BOOKINGS}`,
  ),
  entries(
    (json) => `select b.id || '-in', b."facilityId", 'booking.checkedIn',
      ${json(`${CLASS}, 'method', b."checkInMethod"`)}, ${OF_BOOKING}, 0, b."markedBy",
      case when b."checkInMethod" = 'staff' then 0 else 1 end, b."checkInAt"
    from ${BOOKINGS} where b."checkInAt" is not null and b."checkInMethod" is not null`,
  ),
  entries(
    (json) => `select b.id || '-out', b."facilityId", 'booking.cancelled',
      case when a."bookingId" is null then ${json(CLASS)} else ${json(`${CLASS}, 'cause', 'sessionCancelled'`)} end,
      ${OF_BOOKING},
      case when ${IS_COUNTED} and (p."endedAt" is null or p."endedAt" >= b."cancelledAt") then 1 else 0 end,
      null, 0, b."cancelledAt"
    from ${BOOKINGS}
    left join (select distinct "bookingId" from alerts where kind = 'sessionCancelled') a on a."bookingId" = b.id
    where b."cancelledAt" is not null`,
  ),
  entries(
    (json) => `select a.id, b."facilityId", 'booking.sessionChangedEarlier', ${json(CLASS)}, ${OF_BOOKING},
      0, null, 0, a."createdAt"
    from ${BOOKINGS} join alerts a on a."bookingId" = b.id where a.kind = 'sessionMoved'`,
  ),
  `update alerts set "activityId" = case when kind = 'sessionMoved' then id else "bookingId" || '-out' end`,
  `drop table "localStarts"`,
];

export const activityFromFormat1: Step[] = [...sentences, ...payments, ...passes, ...bookings];
