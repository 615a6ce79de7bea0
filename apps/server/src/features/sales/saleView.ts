import { isLocked } from '@facility/domain/openMonth';
import { clockTimeAt, dayAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import type { Facility } from '../../records/facilities/facility';
import { getMember } from '../../records/members/repository';
import { listRefundsOf } from '../../records/payments/saleRepository';
import { getInstructor } from '../../records/staff/instructorRepository';
import { getSale, listSaleChanges, listSalesBehindPasses } from './repository';
import type { ListedSale, SaleView } from './schemas';

export async function readSale(db: Db, facility: Facility, paymentId: string): Promise<SaleView> {
  const { timeZone, currency } = facility;
  const sale = await getSale(db, facility.id, paymentId);
  const paidOn = dayAt(sale.paidAt, timeZone);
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
    changes: (await listSaleChanges(db, sale.id)).map((change) => ({
      ...change,
      day: dayAt(change.at, timeZone),
      time: clockTimeAt(change.at, timeZone),
    })),
  };
}

export async function readMemberSales(db: Db, facility: Facility, memberId: string): Promise<ListedSale[]> {
  await getMember(db, facility.id, memberId);
  const sales = await listSalesBehindPasses(db, memberId);
  return sales.map((sale) => ({ ...sale, paidOn: dayAt(sale.paidAt, facility.timeZone) }));
}
