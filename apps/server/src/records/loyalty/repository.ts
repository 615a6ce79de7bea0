import type { Day, Instant } from '@facility/domain/calendar';
import { conflict, found } from '@facility/domain/refusal';
import type { Db, Tx } from '../../database/database';
import type { Row } from '../../database/tables';
import type { Member } from '../members/repository';

export type Level = Row<'levels'>;
export type Coupon = Row<'coupons'>;

/** Lowest first, archived ones too. */
export const listLevels = (db: Db, facilityId: string): Promise<Level[]> =>
  db
    .selectFrom('levels')
    .selectAll()
    .where('facilityId', '=', facilityId)
    .orderBy('rank')
    .orderBy('id')
    .execute();

export async function getLevel(db: Db, facilityId: string, levelId: string): Promise<Level> {
  const level = (await listLevels(db, facilityId)).find(({ id }) => id === levelId);
  return found(level, 'level', 'levelId');
}

export async function saveLevel(tx: Tx, level: Level): Promise<void> {
  await tx
    .insertInto('levels')
    .values(level)
    .onConflict((clash) => clash.column('id').doUpdateSet({ ...level, id: undefined }))
    .execute();
}

export async function insertCoupon(tx: Tx, coupon: Coupon): Promise<void> {
  await tx.insertInto('coupons').values(coupon).execute();
}

export const archiveCoupon = (
  db: Db,
  facilityId: string,
  id: string,
  now: Instant,
): Promise<Coupon | undefined> =>
  db
    .updateTable('coupons')
    .set({ archivedAt: now })
    .where('id', '=', id)
    .where('facilityId', '=', facilityId)
    .returningAll()
    .executeTakeFirst();

/** Those still in force for any of the levels, or for the member, with that member's use of each. */
export const listCoupons = (
  db: Db,
  levelIds: string[],
  member: Pick<Member, 'id'> | null,
  today: Day,
): Promise<(Coupon & { usedAt: Instant | null })[]> =>
  db
    .selectFrom('coupons')
    .leftJoin('couponUses', (on) =>
      on.onRef('couponUses.couponId', '=', 'coupons.id').on('couponUses.memberId', '=', member?.id ?? null),
    )
    .selectAll('coupons')
    .select('couponUses.usedAt')
    .where((eb) =>
      eb.or([
        eb('coupons.memberId', '=', member?.id ?? null),
        ...levelIds.map((levelId) => eb('coupons.levelId', '=', levelId)),
      ]),
    )
    .where('coupons.archivedAt', 'is', null)
    .where('coupons.expiresOn', '>=', today)
    .orderBy('coupons.expiresOn')
    .orderBy('coupons.id')
    .execute();

export async function spendCoupon(tx: Tx, use: Row<'couponUses'>): Promise<void> {
  await tx.insertInto('couponUses').values(use).execute();
}

export async function returnCoupon(tx: Tx, paymentId: string): Promise<void> {
  await tx.deleteFrom('couponUses').where('paymentId', '=', paymentId).execute();
}

export async function getLevelInUse(db: Db, facilityId: string, levelId: string): Promise<Level> {
  const level = await getLevel(db, facilityId, levelId);
  if (level.archivedAt !== null) throw conflict({ code: 'levelArchived', name: level.name }, 'levelId');
  return level;
}
