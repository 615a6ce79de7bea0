import { z } from 'zod';
import { id } from '../../http/fields';
import { route } from '../../http/route';
import { correctSale } from './correctSale';
import { creditSale } from './creditSale';
import { readMemberSales, readSale } from './saleView';
import { listedSale, newSale, reason, saleCorrection, saleView } from './schemas';
import { sellPass } from './sellPass';
import { voidSale } from './voidSale';

export const saleRoutes = [
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sales',
    access: 'operator',
    summary: 'Sell a pass at the desk',
    body: newSale,
    response: saleView,
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, body }) => sellPass(context, actor, body),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/sales/:paymentId',
    access: 'operator',
    summary: 'A sale with its refunds and changes, by its own id or a refund’s',
    response: saleView,
    handle: ({ context, actor, params }) => readSale(context.database.db, actor.facility, params.paymentId),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/members/:memberId/sales',
    access: 'operator',
    summary: 'The sales behind a member’s passes',
    response: z.object({ items: z.array(listedSale) }),
    handle: async ({ context, actor, params }) => ({
      items: await readMemberSales(context.database.db, actor.facility, params.memberId),
    }),
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/sales/:paymentId',
    access: 'operator',
    summary: 'Correct a desk sale’s amount, date or method',
    body: saleCorrection,
    response: saleView,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => correctSale(context, actor, params.paymentId, body),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sales/:paymentId/void',
    access: 'operator',
    summary: 'Void a desk sale whose pass is unused',
    body: z.object({ reason }),
    response: saleView,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => voidSale(context, actor, params.paymentId, body.reason),
  }),
  route({
    method: 'PUT',
    path: '/facilities/:facilityId/sales/:paymentId/credit',
    access: 'operator',
    summary: 'Credit a sale to an instructor, or to nobody',
    body: z.object({ instructorId: id.nullable() }),
    response: saleView,
    movesMoney: true,
    handle: ({ context, actor, params, body }) =>
      creditSale(context, actor, params.paymentId, body.instructorId),
  }),
];
