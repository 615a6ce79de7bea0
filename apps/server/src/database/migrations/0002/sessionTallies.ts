// Each session's attended and no-show bookings, summed, so that a draft need not read them. Triggers keep the sums.
// Reserved bookings are left out, so that booking and cancelling cost nothing more.
import type { Statement } from '../statement';

const STATUSES = ['attended', 'noShow'];

const isTallied = (booking: string): string => `${booking}.status in ('attended', 'noShow')`;
const valueOf = (booking: string): string =>
  `(select "visitValue" from memberships where id = ${booking}."membershipId")`;

// Sums are moved, not counted again: on PostgreSQL a count would miss a check-in that has not committed yet.
const takeOld = STATUSES.map(
  (status) => `update "sessionTallies" set
      "${status}_count" = "${status}_count" - 1,
      "${status}_value" = "${status}_value" - ${valueOf('old')},
      "${status}_memberIds" = replace("${status}_memberIds", old."memberId" || ',', '')
    where "sessionId" = old."sessionId" and old.status = '${status}';`,
);

const addNew = STATUSES.map(
  (
    status,
  ) => `insert into "sessionTallies" ("sessionId", "${status}_count", "${status}_value", "${status}_memberIds")
    select new."sessionId", 1, ${valueOf('new')}, new."memberId" || ',' where new.status = '${status}'
    on conflict ("sessionId") do update set
      "${status}_count" = "sessionTallies"."${status}_count" + 1,
      "${status}_value" = "sessionTallies"."${status}_value" + excluded."${status}_value",
      "${status}_memberIds" = "sessionTallies"."${status}_memberIds" || excluded."${status}_memberIds";`,
);

const VISITS_OF_PASS = `from bookings where "membershipId" = new.id and ${isTallied('bookings')}`;

// A visit value changes only under the facility's exclusive lock, so no booking changes meanwhile.
const revalue = STATUSES.map(
  (status) => `update "sessionTallies" set "${status}_value" = "${status}_value" +
      (new."visitValue" - old."visitValue") * (select count(*) from bookings
        where "sessionId" = "sessionTallies"."sessionId" and status = '${status}' and "membershipId" = new.id)
    where "sessionId" in (select "sessionId" ${VISITS_OF_PASS});`,
);

function trigger(name: string, event: string, when: string, steps: string[]): Statement {
  const head = `create trigger ${name} after ${event} for each row when (${when})`;
  const body = steps.join(' ');
  return {
    sqlite: [`${head} begin ${body} end`],
    postgres: [
      `create function ${name}() returns trigger language plpgsql as $$ begin ${body} return null; end $$`,
      `${head} execute function ${name}()`,
    ],
  };
}

const columnsOf = (status: string): string => `
  "${status}_count" integer not null default 0,
  "${status}_value" bigint not null default 0,
  "${status}_memberIds" text not null default ''`;

const sumsOf = (status: string): string => `
  count(*) filter (where status = '${status}'),
  coalesce(sum(${valueOf('bookings')}) filter (where status = '${status}'), 0),
  coalesce(string_agg("memberId" || ',', '') filter (where status = '${status}'), '')`;

export const sessionTallies: Statement[] = [
  `create table "sessionTallies" (
    "sessionId" text primary key references sessions (id) on delete cascade, ${STATUSES.map(columnsOf).join()}
  )`,
  `create index visits_by_pass on bookings ("membershipId") where status in ('attended', 'noShow')`,
  `insert into "sessionTallies"
    select "sessionId", ${STATUSES.map(sumsOf).join()} from bookings where ${isTallied('bookings')} group by "sessionId"`,
  trigger('tally_added', 'insert on bookings', isTallied('new'), addNew),
  trigger('tally_removed', 'delete on bookings', isTallied('old'), takeOld),
  trigger(
    'tally_changed',
    'update of status, "sessionId", "memberId", "membershipId" on bookings',
    `${isTallied('old')} or ${isTallied('new')}`,
    [...takeOld, ...addNew],
  ),
  trigger(
    'tally_revalued',
    'update of "visitValue" on memberships',
    'old."visitValue" <> new."visitValue"',
    revalue,
  ),
];
