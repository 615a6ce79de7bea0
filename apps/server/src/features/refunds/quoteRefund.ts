import { refundWorkingOf } from '@facility/domain/passes/value';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import { fromJson } from '../../database/tables/columns';
import type { StaffActor } from '../../http/access';
import { readPassSnapshot, usageOf } from '../../records/passChanges/lockPass';
import { listRefundSources } from '../../records/refunds/sources';
import { showCredits } from '../../records/sales/credits';
import { listInstructors } from '../../records/staff/instructorRepository';
import { assertRefundable } from './refundPass';
import type { RefundQuote } from './schemas';

/** The fee is the one in the terms that the pass was sold with. */
export const quoteRefund = (
  { database, clock }: Context,
  { facility }: StaffActor,
  membershipId: string,
): Promise<RefundQuote> =>
  database.snapshot(async (db) => {
    const held = await readPassSnapshot(db, facility, membershipId, clock.now());
    const { pass } = held;
    assertRefundable(pass);
    const instructors = await listInstructors(db, facility.id);
    return {
      ...refundWorkingOf(pass, usageOf(held), fromJson(pass.terms).refundFeePct),
      futureBookings: held.future.length,
      sources: (await listRefundSources(db, pass)).map((source) => ({
        ...source,
        paidOn: dayAt(source.paidAt ?? source.createdAt, facility.timeZone),
        ...showCredits(source, instructors),
      })),
    };
  });
