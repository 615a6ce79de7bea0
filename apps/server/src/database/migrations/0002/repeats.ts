import { sql } from 'kysely';
import { hash } from 'node:crypto';
import type { Tx } from '../../database';
import type { Step } from '../statement';

interface Keyed {
  id: string;
  userId: string;
  key: string;
  kind: 'checkout' | 'sale' | 'refund' | 'carryOver';
  memberId: string;
  membershipId: string | null;
  passTypeId: string | null;
  offer: string | null;
  amount: number;
  endsPass: number;
}

const F = 'POST /facilities/:facilityId';

/** Format 1 kept no requests. A failed checkout tells no pass type, but its key is free anyway. */
const KNOWN_FIELDS: Record<Keyed['kind'], (row: Keyed) => object> = {
  checkout: ({ passTypeId, offer }) => ({
    route: 'POST /checkout',
    passTypeId: offer ? (JSON.parse(offer) as { passType: { id: string } }).passType.id : passTypeId,
  }),
  sale: ({ memberId, passTypeId, amount }) => ({ route: `${F}/sales`, memberId, passTypeId, amount }),
  refund: ({ membershipId, amount, endsPass }) => ({
    route: `${F}/memberships/:membershipId/refunds`,
    membershipId,
    amount,
    endsPass: endsPass === 1,
  }),
  carryOver: ({ memberId, passTypeId, amount }) => ({
    route: `${F}/carry-overs`,
    memberId,
    passTypeId,
    originalPrice: amount,
  }),
};

const paymentKeys = sql<Keyed>`
  select payments.id, "createdBy" as "userId", payments."idempotencyKey" as key,
    case when type = 'refund' then 'refund' when "orderHash" is null then 'sale' else 'checkout' end as kind,
    payments."memberId", "membershipId", "passTypeId", offer, amount + coalesce(rest, 0) as amount, "endsPass"
  from payments
  left join memberships on memberships.id = "membershipId"
  left join holds on "paymentId" = payments.id
  left join (select "partOf" as "firstId", sum(amount) as rest from payments where "partOf" is not null group by 1)
    as parts on "firstId" = payments.id
  where payments."idempotencyKey" is not null`;

// A carry-over's key belonged to the facility, so each of its operators gets it.
const carryOverKeys = sql<Keyed>`
  select memberships.id, "userId", "idempotencyKey" as key, 'carryOver' as kind, "memberId", "passTypeId",
    value as amount
  from memberships
  join (select id as "facilityId", "ownerId" as "userId" from facilities
    union select "facilityId", "userId" from managers where "userId" is not null) as operators using ("facilityId")
  where "idempotencyKey" is not null`;

const AT_ONCE = 500;

async function moveKeys(tx: Tx): Promise<void> {
  for (const query of [paymentKeys, carryOverKeys]) {
    const { rows } = await query.execute(tx);
    for (let first = 0; first < rows.length; first += AT_ONCE) {
      const values = rows
        .slice(first, first + AT_ONCE)
        .map(
          (row) =>
            sql`(${sql.join([
              hash('sha256', `${row.userId} ${row.key}`, 'base64url'),
              row.userId,
              JSON.stringify(KNOWN_FIELDS[row.kind](row)),
              JSON.stringify({ result: row.id }),
              row.kind === 'checkout' || row.kind === 'refund' ? row.id : null,
            ])})`,
        );
      await sql`insert into repeats (id, "userId", "knownFields", written, "paymentId")
        values ${sql.join(values)} on conflict do nothing`.execute(tx);
    }
  }
}

export const repeats: Step[] = [
  // No foreign keys: every booking adds a row here, and none is needed to keep another table right.
  `create table repeats (
    id text primary key,
    "userId" text not null,
    "requestHash" text,
    "knownFields" text,
    written text,
    "hasText" integer not null default 0,
    "paymentId" text,
    "expiresAt" bigint
  )`,
  `create index repeats_by_expiry on repeats ("expiresAt") where "expiresAt" is not null`,
  `create index repeats_with_text on repeats ("userId") where "hasText" = 1`,
  moveKeys,
  `drop index memberships_by_key`,
  `alter table memberships drop column "idempotencyKey"`,
  // payments."idempotencyKey" stays, unused: SQLite cannot drop a column that is in a table's constraint.
  `alter table payments drop column "orderHash"`,
];
