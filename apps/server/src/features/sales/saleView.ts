import { sum } from '@facility/domain/money';
import { isLocked } from '@facility/domain/openMonth';
import type { Words } from '@facility/domain/words/index';
import { dayAt } from '@facility/domain/zones';
import type { Db } from '../../database/database';
import { readPage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { wordEntries } from '../../records/activity/entryView';
import { listActivity } from '../../records/activity/readRepository';
import type { Facility } from '../../records/facilities/facility';
import { getMember } from '../../records/members/repository';
import { getPass } from '../../records/passes/repository';
import { isPaid, listRefundsOf } from '../../records/payments/saleRepository';
import type { Sale } from '../../records/payments/saleRepository';
import { showCredits } from '../../records/sales/credits';
import { listInstructors } from '../../records/staff/instructorRepository';
import { listSalesBehindPasses } from './repository';
import type { ListedSale, SaleView } from './schemas';
import { readWholeSale } from './wholeSale';

function showPayment(facility: Facility, payment: Sale): SaleView['payments'][number] {
  const paidOn = dayAt(payment.paidAt, facility.timeZone);
  return {
    ...payment,
    status: isPaid(payment) ? 'paid' : 'voided',
    paidOn,
    locked: isLocked(facility, paidOn),
  };
}

export async function readSale(
  db: Db,
  words: Words,
  facility: Facility,
  paymentId: string,
): Promise<SaleView> {
  const { timeZone, currency } = facility;
  const { sale, payments, writeOffs, pass, price } = await readWholeSale(db, facility.id, paymentId);
  const { owed, writtenOff } = pass;
  const standing = payments.filter(isPaid);
  const refunds = await listRefundsOf(db, ...payments.map(({ id }) => id));
  const changes = await wordEntries(db, await listActivity(db, { subjectId: sale.id }), {
    facility,
    isStaff: true,
    words,
  });
  return {
    ...sale,
    ...showPayment(facility, sale),
    ...showCredits(sale, await listInstructors(db, facility.id)),
    ...{ currency, price, owed, writtenOff },
    replacedPassName: pass.previousId && (await getPass(db, facility.id, pass.previousId)).name,
    amount: price - owed - writtenOff,
    mileageEarned: sum(standing.map(({ mileageEarned }) => mileageEarned)),
    refundedAmount: sum(standing.map(({ refundedAmount }) => refundedAmount)),
    renewal: sale.renewal === 1,
    renewalStated: sale.renewalStated === 1,
    member: { id: sale.memberId, name: (await getMember(db, facility.id, sale.memberId)).name },
    payments: payments.map((payment) => showPayment(facility, payment)),
    writeOffs: writeOffs.map((writeOff) => ({ ...writeOff, day: dayAt(writeOff.createdAt, timeZone) })),
    refunds: refunds.map((refund) => ({
      ...refund,
      status: refund.status === 'paid' ? 'paid' : 'pending',
      day: dayAt(refund.paidAt ?? refund.createdAt, timeZone),
    })),
    changes: changes.map((change) => ({ ...change, authorName: change.authorName ?? '' })),
  };
}

export async function readMemberSales(
  db: Db,
  facility: Facility,
  memberId: string,
  request: PageRequest,
): Promise<Page<ListedSale>> {
  await getMember(db, facility.id, memberId);
  return readPage(request, async (part) => {
    const sales = await listSalesBehindPasses(db, memberId, part);
    return sales.map((sale) => ({ ...sale, paidOn: dayAt(sale.paidAt, facility.timeZone) }));
  });
}
