import { z } from 'zod';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { renewal } from '../../records/sales/deskOrder';
import { balanceRoutes } from './balanceRoutes';
import { correctSale } from './correctSale';
import { creditSale, stateRenewal } from './creditSale';
import { readMemberSales, readSale } from './saleView';
import { listedSale, newCredit, newSale, reason, saleCorrection, saleView } from './schemas';
import { sellPass } from './sellPass';
import { voidSale } from './voidSale';

export const saleRoutes = [
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sales',
    access: 'operator',
    frontDesk: true,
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
    frontDesk: true,
    summary: 'A sale with its payments, refunds and changes, by the id of any payment or refund',
    response: saleView,
    handle: ({ context, actor, params }) =>
      context.database.snapshot((db) => readSale(db, context.words, actor.facility, params.paymentId)),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/members/:memberId/sales',
    access: 'operator',
    frontDesk: true,
    summary: 'The sales behind a member’s passes',
    query: z.object(pageFields),
    response: pageOf(listedSale),
    handle: ({ context, actor, params, query }) =>
      readMemberSales(context.database.db, actor.facility, params.memberId, query),
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/sales/:paymentId',
    access: 'operator',
    summary: 'Correct a desk sale’s price, amount, date or method',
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
    summary: 'Credit a sale to an instructor, to several in shares, or to nobody',
    body: newCredit,
    response: saleView,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => creditSale(context, actor, params.paymentId, body),
  }),
  route({
    method: 'PUT',
    path: '/facilities/:facilityId/sales/:paymentId/renewal',
    access: 'operator',
    summary: 'Say whether a sale is new or a renewal',
    body: z.object({ renewal }),
    response: saleView,
    movesMoney: true,
    handle: ({ context, actor, params, body }) =>
      stateRenewal(context, actor, params.paymentId, body.renewal),
  }),
  ...balanceRoutes,
];
