// Version 1 kept only the facts that its rules looked at. The rest come from the rows behind it, which the lock froze.
import type { Month } from '@facility/domain/calendar';
import { groupBy } from '@facility/domain/settlement/inputs';
import type { VisitStatus } from '@facility/domain/settlement/inputs';
import { dayAt, spanOfMonth } from '@facility/domain/zones';
import type { NotNull } from 'kysely';
import type { Db } from '../../../database/database';
import type { RefundInput, SaleInput, SessionInput } from '../../../database/tables/lockedRecord/version2';
import type { Facility } from '../../facilities/facility';
import { creditsOf } from '../../payments/credits';

export async function version1Sessions(
  db: Db,
  { id, timeZone }: Facility,
  month: Month,
  instructorId: string,
): Promise<SessionInput[]> {
  const { startsAt, endsAt } = spanOfMonth(month, timeZone);
  const taught = db
    .selectFrom('sessions')
    .where('sessions.facilityId', '=', id)
    .where('sessions.instructorId', '=', instructorId)
    .where('sessions.startsAt', '>=', startsAt)
    .where('sessions.startsAt', '<', endsAt);
  const sessions = await taught
    .innerJoin('classTypes', 'classTypes.id', 'sessions.classTypeId')
    .select(['sessions.id', 'classTypeId', 'classTypes.kind', 'startsAt', 'endsAt', 'cancelledAt'])
    .orderBy('startsAt')
    .orderBy('sessions.id')
    .execute();
  const visits = await taught
    .innerJoin('bookings', 'bookings.sessionId', 'sessions.id')
    .innerJoin('memberships', 'memberships.id', 'bookings.membershipId')
    .select(['bookings.sessionId', 'bookings.memberId', 'bookings.status', 'visitValue as value'])
    .where('bookings.status', '<>', 'cancelled')
    .$narrowType<{ status: VisitStatus }>()
    .execute();
  const visitsOf = groupBy(visits, (visit) => visit.sessionId);
  return sessions.map(({ cancelledAt, ...session }) => ({
    ...session,
    instructorId,
    assistantIds: [],
    day: dayAt(session.startsAt, timeZone),
    cancelled: cancelledAt !== null,
    visits: visitsOf.get(session.id) ?? [],
  }));
}

export async function version1Payments(
  db: Db,
  { id, timeZone }: Facility,
  month: Month,
): Promise<{ sales: SaleInput[]; refunds: RefundInput[] }> {
  const { startsAt, endsAt } = spanOfMonth(month, timeZone);
  const paid = db.selectFrom('payments').where('status', '=', 'paid');
  const inMonth = paid
    .where('facilityId', '=', id)
    .where('paidAt', '>=', startsAt)
    .where('paidAt', '<', endsAt);
  const read = (payments: typeof paid) =>
    payments
      .select(['id', 'type', 'amount', 'paidAt', 'instructorId', 'shares', 'renewal', 'refundOf'])
      .orderBy('paidAt')
      .orderBy('id')
      .$narrowType<{ paidAt: NotNull }>()
      .execute();
  const rows = await read(inMonth);
  const saleOf = (row: (typeof rows)[number]): SaleInput => ({
    id: row.id,
    day: dayAt(row.paidAt, timeZone),
    amount: row.amount,
    credits: creditsOf(row),
    kind: row.renewal ? 'renewal' : 'new',
  });
  const refunded = await read(paid.where('id', 'in', inMonth.select('refundOf')));
  const saleById = new Map(refunded.map((row) => [row.id, saleOf(row)]));
  return {
    sales: rows.filter(({ type }) => type === 'purchase').map(saleOf),
    refunds: rows
      .filter(({ type }) => type === 'refund')
      .map(({ id, amount, paidAt, refundOf }) => ({
        id,
        amount,
        paidAt,
        day: dayAt(paidAt, timeZone),
        sale: saleById.get(refundOf ?? '') ?? null,
      })),
  };
}
