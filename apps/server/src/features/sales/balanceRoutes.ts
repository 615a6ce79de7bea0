import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import { pageFields, pageOf, readPage } from '../../http/paging';
import { route } from '../../http/route';
import { takePayment, undoWriteOff, writeOff } from './balance';
import { listOwingSales, sumOwed } from './balanceRepository';
import { correctPayment } from './correctSale';
import { newPayment, newWriteOff, owingSale, paymentCorrection, reason, saleView } from './schemas';
import { voidPayment } from './voidSale';

export const balanceRoutes = [
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sales/:paymentId/payments',
    access: 'operator',
    frontDesk: true,
    summary: 'Take a payment towards a sale’s balance',
    body: newPayment,
    response: saleView,
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => takePayment(context, actor, params.paymentId, body),
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/payments/:paymentId',
    access: 'operator',
    summary: 'Correct one payment of a desk sale, leaving its price',
    body: paymentCorrection,
    response: saleView,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => correctPayment(context, actor, params.paymentId, body),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/payments/:paymentId/void',
    access: 'operator',
    summary: 'Void a later payment of a sale, so that it is owed again',
    body: z.object({ reason }),
    response: saleView,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => voidPayment(context, actor, params.paymentId, body.reason),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sales/:paymentId/write-offs',
    access: 'operator',
    summary: 'Write off some or all of a sale’s balance',
    body: newWriteOff,
    response: saleView,
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => writeOff(context, actor, params.paymentId, body),
  }),
  route({
    method: 'DELETE',
    path: '/facilities/:facilityId/sales/:paymentId/write-offs/:writeOffId',
    access: 'operator',
    summary: 'Undo a write-off, so that it is owed again',
    response: saleView,
    movesMoney: true,
    handle: ({ context, actor, params }) => undoWriteOff(context, actor, params.paymentId, params.writeOffId),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/balances',
    access: 'operator',
    frontDesk: true,
    summary: 'The sales that have a balance today, oldest first',
    query: z.object(pageFields),
    response: pageOf(owingSale),
    handle: ({ context, actor: { facility }, query }) =>
      readPage(query, async (part) =>
        (await listOwingSales(context.database.db, facility.id, part)).map((sale) => ({
          ...sale,
          memberName: sale.memberName,
          soldOn: dayAt(sale.paidAt, facility.timeZone),
        })),
      ),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/balances/total',
    access: 'operator',
    frontDesk: true,
    summary: 'How many sales have a balance today, and what those come to',
    response: z.object({ count: z.int(), owed: z.int() }),
    handle: ({ context, actor }) => sumOwed(context.database.db, actor.facility.id),
  }),
];
