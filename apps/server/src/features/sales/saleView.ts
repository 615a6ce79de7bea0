import { isLocked } from '@facility/domain/openMonth';
import { dayAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { wordEntries } from '../../records/activity/entryView';
import { listActivity } from '../../records/activity/readRepository';
import type { Facility } from '../../records/facilities/facility';
import { getMember } from '../../records/members/repository';
import { listRefundsOf } from '../../records/payments/saleRepository';
import { getInstructor } from '../../records/staff/instructorRepository';
import { getSale, listSalesBehindPasses } from './repository';
import type { ListedSale, SaleView } from './schemas';

export async function readSale(db: Db, facility: Facility, paymentId: string): Promise<SaleView> {
  const { timeZone, currency } = facility;
  const sale = await getSale(db, facility.id, paymentId);
  const paidOn = dayAt(sale.paidAt, timeZone);
  const changes = await wordEntries(db, await listActivity(db, { subjectId: sale.id }), {
    facility,
    isStaff: true,
  });
  return {
    ...sale,
    status: sale.status === 'voided' ? 'voided' : 'paid',
    currency,
    paidOn,
    locked: isLocked(facility, paidOn),
    member: await getMember(db, facility.id, sale.memberId),
    instructor: sale.instructorId ? await getInstructor(db, facility.id, sale.instructorId) : null,
    refunds: (await listRefundsOf(db, sale.id)).map((refund) => ({
      ...refund,
      status: refund.status === 'paid' ? 'paid' : 'pending',
      day: dayAt(refund.paidAt ?? refund.createdAt, timeZone),
    })),
    changes: changes.map((change) => ({ ...change, authorName: change.authorName ?? '' })),
  };
}

export async function readMemberSales(db: Db, facility: Facility, memberId: string): Promise<ListedSale[]> {
  await getMember(db, facility.id, memberId);
  const sales = await listSalesBehindPasses(db, memberId);
  return sales.map((sale) => ({ ...sale, paidOn: dayAt(sale.paidAt, facility.timeZone) }));
}
