// Every write to a table that pay or slots are worked out from leaves a new mark on its facility and day (in UTC).
import type { Engine, Statement } from '../statement';

/** The instant that a row is dated, as SQL. `row` is `old` or `new`. */
type Dating = (row: string, engine: Engine) => string;

const atStart: Dating = (row) => `${row}."startsAt"`;
const whenPaid: Dating = (row) => `coalesce(${row}."paidAt", ${row}."createdAt")`;
const midMonth: Dating = (row, engine) =>
  engine === 'sqlite'
    ? `unixepoch(${row}.month || '-15') * 1000`
    : `extract(epoch from (${row}.month || '-15')::date)::bigint * 1000`;
/** Dated before every month. */
const always: Dating = () => '0';
/** The day before that, which pay does not look at. */
const slotsOnly: Dating = () => '-86400000';

const ofSession = (column: string, row: string): string =>
  `(select "${column}" from sessions where id = ${row}."sessionId")`;

const DATINGS = {
  sessions: atStart,
  bookings: atStart,
  payments: whenPaid,
  adjustments: midMonth,
  expenses: midMonth,
  classTypes: always,
  instructors: always,
  payRules: always,
  correctedCommissions: midMonth,
};

/** Those that pay may be worked out from, marked whole. Of `memberships`, only a change of "visitValue" is. */
export const MARKED_TABLES = Object.keys(DATINGS);

const SLOT_DATINGS = {
  facilities: slotsOnly,
  passTypes: slotsOnly,
  plannedSessions: atStart,
  holds: (row: string) => ofSession('startsAt', row),
};

export const MARKED_FOR_SLOTS = [...MARKED_TABLES, ...Object.keys(SLOT_DATINGS)];

function facilityOf(table: string, row: string): string {
  if (table === 'holds') return ofSession('facilityId', row);
  return table === 'facilities' ? `${row}.id` : `${row}."facilityId"`;
}

const ROWS = { insert: ['new'], update: ['new', 'old'], delete: ['old'] };

function markAfter(table: string, name: string, event: string, rows: string[], dating: Dating): Statement {
  const trigger = `"mark_${table}_${name}"`;
  const marks = (engine: Engine): { place: string; when: string }[] => {
    const placeOf = (row: string): string => `${facilityOf(table, row)}, ${dating(row, engine)} / 86400000`;
    return rows.map((row, index) => ({
      place: placeOf(row),
      // A hold may have no session, and most updates leave a row on its day.
      when: `${facilityOf(table, row)} is not null
        ${index === 0 ? '' : `and (${placeOf('old')}) is distinct from (${placeOf('new')})`}`,
    }));
  };
  const onSqlite = marks('sqlite').map(
    ({ place, when }) =>
      `insert into "changeMarks" select ${place}, random() where ${when} on conflict do update set mark = random();`,
  );
  const onPostgres = marks('postgres').map(
    ({ place, when }) => `if ${when} then perform mark_change(${place}); end if;`,
  );
  return {
    sqlite: [`create trigger ${trigger} after ${event} begin ${onSqlite.join(' ')} end`],
    postgres: [
      `create function ${trigger}() returns trigger language plpgsql
        as $$ begin ${onPostgres.join(' ')} return null; end $$`,
      `create trigger ${trigger} after ${event} execute function ${trigger}()`,
    ],
  };
}

export const changeMarks: Statement[] = [
  {
    sqlite: [
      `create table "changeMarks" (
        "facilityId" text not null, day integer not null, mark integer not null, primary key ("facilityId", day)
      ) without rowid`,
    ],
    // Writers must not wait for each other here. So each adds a mark of its own, and clears those that nobody holds.
    postgres: [
      `create table "changeMarks" (
        "facilityId" text collate "C" not null, day integer not null, mark text collate "C" not null,
        primary key ("facilityId", day, mark)
      )`,
      `create function mark_change(facility text, changed bigint) returns void language plpgsql as $$
        declare own text := pg_current_xact_id()::text || ' ' || extract(epoch from now());
        begin
          insert into "changeMarks" values (facility, changed, own) on conflict do nothing;
          if not found then return; end if;
          delete from "changeMarks" where ctid = any (array(
            select ctid from "changeMarks" where "facilityId" = facility and day = changed and mark <> own
            for update skip locked));
        end $$`,
    ],
  },
  ...Object.entries({ ...DATINGS, ...SLOT_DATINGS }).flatMap(([table, dating]) =>
    Object.entries(ROWS).map(([event, rows]) =>
      markAfter(table, event, `${event} on "${table}" for each row`, rows, dating),
    ),
  ),
  markAfter(
    'memberships',
    'value',
    'update of "visitValue" on memberships for each row when (old."visitValue" <> new."visitValue")',
    ['new'],
    always,
  ),
];
