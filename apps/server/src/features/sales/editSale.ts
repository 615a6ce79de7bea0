import { monthOf } from '@facility/domain/calendar';
import type { Day, Instant } from '@facility/domain/calendar';
import { assertMonthOpen } from '@facility/domain/openMonth';
import { conflict } from '@facility/domain/refusal';
import type { Activity } from '@facility/domain/words/activity';
import { dayAt } from '@facility/domain/zones';
import type { Context } from '../../context';
import type { Tx } from '../../database/database';
import type { StaffActor } from '../../http/access';
import { recordActivity } from '../../records/activity/repository';
import type { NewEntry } from '../../records/activity/repository';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { aboutPayment } from '../../records/payments/paymentEntry';
import type { Sale } from '../../records/payments/saleRepository';
import { getSale } from './repository';
import { readSale } from './saleView';
import type { SaleView } from './schemas';

export interface SaleEdit {
  tx: Tx;
  facility: Facility;
  sale: Sale;
  paidOn: Day;
  now: Instant;
  /** Records it on the statement of the sale's month and credit, and in the pass's history, unless told otherwise. */
  note(what: Activity, differing?: Partial<NewEntry>): Promise<unknown>;
}

/** The lock is exclusive because one sale can stand behind the passes and visits of several people. */
export async function editSale(
  { database, clock }: Context,
  actor: StaffActor,
  paymentId: string,
  edit: (sale: SaleEdit) => Promise<void>,
): Promise<SaleView> {
  await database.write(async (tx) => {
    const facility = await lockFacility(tx, actor.facility.id, 'exclusive');
    const sale = await getSale(tx, facility.id, paymentId);
    if (sale.id !== paymentId) throw conflict('notASale');
    if (sale.status === 'voided') throw conflict('saleVoided');
    const paidOn = dayAt(sale.paidAt, facility.timeZone);
    assertMonthOpen(facility, paidOn);
    const now = clock.now();
    const note: SaleEdit['note'] = (what, differing) =>
      recordActivity(tx, {
        ...aboutPayment(sale),
        what,
        statements: { instructorIds: [sale.instructorId], months: [monthOf(paidOn)] },
        by: actor,
        at: now,
        ...differing,
      });
    await edit({ tx, facility, sale, paidOn, now, note });
  });
  return readSale(database.db, actor.facility, paymentId);
}

export function assertDeskSale(sale: Sale): void {
  if (sale.method === 'app') {
    throw conflict('paidInApp');
  }
}
