import { z } from 'zod';
import { done, DONE, id } from '../../http/fields';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { couponView } from '../../records/loyalty/coupons';
import { listLevels } from '../../records/loyalty/repository';
import { issueCoupon, readCoupons, withdrawCoupon } from './coupons';
import { changeLevel, createLevel, toLevelView } from './levels';
import { adjustMileage, readMileageEntries } from './mileageLedger';
import { levelChanges, levelView, mileageAdjustment, mileageEntryView, newCoupon, newLevel } from './schemas';

export const loyaltyRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/levels',
    access: 'operator',
    frontDesk: true,
    summary: 'Levels by rank, archived ones too',
    response: z.object({ items: z.array(levelView) }),
    handle: async ({ context, actor }) => ({
      items: (await listLevels(context.database.db, actor.facility.id)).map(toLevelView),
    }),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/levels',
    access: 'operator',
    summary: 'Add a level',
    body: newLevel,
    response: levelView,
    status: 201,
    handle: ({ context, actor, body }) => createLevel(context, actor, body),
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/levels/:levelId',
    access: 'operator',
    summary: 'Change, archive or restore a level',
    body: levelChanges,
    response: levelView,
    handle: ({ context, actor, params, body }) => changeLevel(context, actor, params.levelId, body),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/coupons',
    access: 'operator',
    frontDesk: true,
    summary: 'The coupons in force for the levels, or for one member',
    query: z.object({ memberId: id.optional() }),
    response: z.object({ items: z.array(couponView) }),
    handle: async ({ context, actor, query }) => ({
      items: await readCoupons(context, actor, query.memberId),
    }),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/coupons',
    access: 'operator',
    summary: 'Issue a coupon to a member or a level',
    body: newCoupon,
    response: couponView,
    status: 201,
    handle: ({ context, actor, body }) => issueCoupon(context, actor, body),
  }),
  route({
    method: 'DELETE',
    path: '/facilities/:facilityId/coupons/:couponId',
    access: 'operator',
    summary: 'Withdraw a coupon. Past uses of it stand',
    response: done,
    async handle({ context, actor, params }) {
      await withdrawCoupon(context, actor, params.couponId);
      return DONE;
    },
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/members/:memberId/mileage',
    access: 'operator',
    frontDesk: true,
    summary: 'A member’s mileage entries, latest first',
    query: z.object(pageFields),
    response: pageOf(mileageEntryView),
    handle: ({ context, actor, params, query }) => readMileageEntries(context, actor, params.memberId, query),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/members/:memberId/mileage',
    access: 'operator',
    summary: 'Add or take away mileage, with a reason',
    body: mileageAdjustment,
    response: z.object({ mileage: z.int() }),
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => adjustMileage(context, actor, params.memberId, body),
  }),
];
