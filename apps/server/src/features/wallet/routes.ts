import { found } from '@facility/domain/refusal';
import { z } from 'zod';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { day, id } from '../../http/fields';
import { pageFields, pageOf, slicePage } from '../../http/paging';
import { route } from '../../http/route';
import { entryView, readActivity } from '../../records/activity/entryView';
import { getFacility } from '../../records/facilities/facility';
import { historyEntry, readPassHistory } from '../../records/passChanges/history';
import { findOwnPass } from '../../records/passes/balanceRepository';
import { membershipView, readMemberships } from '../../records/passes/membershipView';
import { getPass } from '../../records/passes/repository';
import { daySlots, narrowing } from '../../records/slots/schemas';
import { benefits, readBenefits } from './benefits';
import { listPassSlots } from './passSlots';

async function getOwnPass(db: Db, userId: string, membershipId: string): Promise<Row<'memberships'>> {
  const { facilityId } = found(await findOwnPass(db, userId, membershipId), 'pass');
  return getPass(db, facilityId, membershipId);
}

const page = z.object(pageFields);

const slotQuery = page.extend({
  ...narrowing,
  from: day.optional().describe('Start on this day, in place of today'),
  bookingId: id.optional().describe('A booking to be changed, whose own time then counts as free'),
});

export const walletRoutes = [
  route({
    method: 'GET',
    path: '/me/memberships',
    access: 'signedIn',
    summary: 'The user’s passes and tickets, current ones first',
    query: page,
    response: pageOf(membershipView),
    handle: async ({ context: { database, clock }, actor: { userId }, query }) =>
      slicePage(await readMemberships(database.db, { userId }, clock.now()), query),
  }),
  route({
    method: 'GET',
    path: '/me/memberships/:membershipId',
    access: 'signedIn',
    summary: 'One of the user’s passes',
    response: membershipView,
    handle: async ({ context: { database, clock }, actor: { userId }, params }) =>
      found((await readMemberships(database.db, { userId, ...params }, clock.now()))[0], 'pass'),
  }),
  route({
    method: 'GET',
    path: '/me/memberships/:membershipId/history',
    access: 'signedIn',
    summary: 'A pass’s usage and payments, latest first',
    query: page,
    response: pageOf(historyEntry),
    async handle({ context: { database, clock }, actor, params, query }) {
      const pass = await getOwnPass(database.db, actor.userId, params.membershipId);
      return slicePage(await readPassHistory(database.db, pass, clock.now()), query);
    },
  }),
  route({
    method: 'GET',
    path: '/me/memberships/:membershipId/activity',
    access: 'signedIn',
    summary: 'Each step of a pass, with who took it and the session taken or returned, latest first',
    query: page,
    response: pageOf(entryView),
    async handle({ context: { database, words }, actor: { userId }, params: { membershipId }, query }) {
      const { memberId, facilityId } = await getOwnPass(database.db, userId, membershipId);
      const facility = await getFacility(database.db, facilityId);
      return readActivity(
        database.db,
        { memberId, membershipId },
        { facility, isStaff: false, words, userId },
        query,
      );
    },
  }),
  route({
    method: 'GET',
    path: '/me/memberships/:membershipId/slots',
    access: 'signedIn',
    summary: 'What a pass can book in the next 14 days, by day',
    query: slotQuery,
    response: pageOf(daySlots),
    async handle({ context: { database, clock }, actor, params, query }) {
      const pass = await getOwnPass(database.db, actor.userId, params.membershipId);
      return listPassSlots(database.db, pass, query, clock.now());
    },
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/memberships/:membershipId/slots',
    access: 'operator',
    frontDesk: true,
    summary: 'What a member’s pass can book in the next 14 days, by day',
    query: slotQuery,
    response: pageOf(daySlots),
    async handle({ context: { database, clock }, actor, params, query }) {
      const pass = await getPass(database.db, actor.facility.id, params.membershipId);
      const { items, nextCursor } = await listPassSlots(database.db, pass, query, clock.now());
      // The desk is not bound by how far ahead members may book.
      return { items: items.map((slots) => ({ ...slots, opensOn: undefined })), nextCursor };
    },
  }),
  route({
    method: 'GET',
    path: '/me/benefits',
    access: 'signedIn',
    summary: 'The user’s level, mileage and coupons at each facility',
    query: page,
    response: pageOf(benefits),
    handle: async ({ context: { database, clock }, actor, query }) =>
      slicePage(await readBenefits(database.db, actor.userId, clock.now()), query),
  }),
];
