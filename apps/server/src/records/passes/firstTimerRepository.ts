import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';

/**
 * They have held no pass here and are not paying for one now. One that was voided, or refunded with no
 * booking left on it, does not count: a trial class that was cancelled can be tried again.
 */
export async function isFirstTimer(db: Db, memberId: string | undefined, now: Instant): Promise<boolean> {
  if (!memberId) return true;
  const held = db
    .selectFrom('memberships')
    .select('memberId')
    .where('state', 'not in', ['voided', 'refunded']);
  const booked = db.selectFrom('bookings').select('memberId').where('status', '<>', 'cancelled');
  const paying = db.selectFrom('holds').select('memberId').where('expiresAt', '>', now);
  const trace = await held
    .where('memberId', '=', memberId)
    .unionAll(booked.where('memberId', '=', memberId))
    .unionAll(paying.where('memberId', '=', memberId))
    .limit(1)
    .executeTakeFirst();
  return trace === undefined;
}
