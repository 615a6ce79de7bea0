import { bookingStatusAt } from '@facility/domain/booking';
import type { Instant } from '@facility/domain/calendar';
import { BOOKING_STATUSES, CLASS_COLOURS, PAYMENT_METHODS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { day } from '../../http/fields';
import { getFacility } from '../facilities/facility';
import { findSuccessor, listFreezes } from '../passes/repository';
import { localMoment, toLocalMoment } from '../sessions/sessionView';
import { listPassPayments, listVisits } from './historyRepository';

const entry = localMoment.extend({ id: z.string() });

export const historyEntry = z.discriminatedUnion('type', [
  entry.extend({
    type: z.literal('booking'),
    className: z.string(),
    colour: z.enum(CLASS_COLOURS),
    instructorName: z.string().nullable(),
    status: z.enum(BOOKING_STATUSES),
    forfeited: z.boolean(),
  }),
  entry.extend({
    type: z.enum(['purchase', 'refund']),
    /** Negative for a refund. */
    amount: z.int(),
    status: z.enum(['paid', 'pending', 'voided']),
    method: z.enum(PAYMENT_METHODS),
    couponDiscount: z.int(),
    mileageUsed: z.int(),
    mileageEarned: z.int(),
  }),
  entry.extend({
    type: z.enum(['transferIn', 'transferOut', 'changeIn', 'changeOut', 'carriedOver']),
    value: z.int(),
  }),
  entry.extend({ type: z.literal('freeze'), startsOn: day, endsOn: day }),
]);

export type HistoryEntry = z.infer<typeof historyEntry>;

/** A pass's visits, payments, freezes and moves, latest first. */
export async function readPassHistory(
  db: Db,
  pass: Row<'memberships'>,
  now: Instant,
): Promise<HistoryEntry[]> {
  const { timeZone } = await getFacility(db, pass.facilityId);
  const on = (id: string, at: Instant): z.infer<typeof entry> => ({ id, ...toLocalMoment(at, timeZone) });
  const entries: HistoryEntry[] = [];

  if (pass.origin === 'carriedOver')
    entries.push({ ...on(pass.id, pass.createdAt), type: 'carriedOver', value: pass.value });
  if (pass.origin === 'transfer' || pass.origin === 'change') {
    entries.push({ ...on(pass.id, pass.createdAt), type: `${pass.origin}In`, value: pass.movedValue });
  }
  for (const { status, ...payment } of await listPassPayments(db, pass)) {
    if (status === 'failed' || status === 'reversed') continue;
    const amount = payment.type === 'refund' ? -payment.amount : payment.amount;
    const mileageEarned = status === 'voided' ? 0 : payment.mileageEarned;
    const when = on(payment.id, payment.paidAt ?? payment.createdAt);
    entries.push({ ...payment, ...when, status, amount, mileageEarned });
  }
  for (const freeze of await listFreezes(db, [pass.id])) {
    entries.push({ ...freeze, ...on(freeze.id, freeze.createdAt), type: 'freeze' });
  }
  for (const visit of await listVisits(db, pass)) {
    entries.push({
      ...visit,
      ...on(visit.id, visit.startsAt),
      type: 'booking',
      status: bookingStatusAt(visit, now),
      forfeited: visit.forfeited === 1,
    });
  }
  const next = await findSuccessor(db, pass);
  if (next) {
    const type = next.origin === 'transfer' ? 'transferOut' : 'changeOut';
    entries.push({ ...on(next.id, next.createdAt), type, value: next.movedValue });
  }
  return entries.reverse().sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
