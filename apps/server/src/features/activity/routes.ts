import { z } from 'zod';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { entryView, readActivity } from '../../records/activity/entryView';
import { getMember } from '../../records/members/repository';
import { getPass } from '../../records/passes/repository';

const paged = { query: z.object(pageFields), response: pageOf(entryView) };

export const activityRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/members/:memberId/activity',
    access: 'operator',
    frontDesk: true,
    summary: 'What was done to a member’s bookings, passes and sales, and by whom, latest first',
    ...paged,
    async handle({ context: { database, words }, actor: { facility }, params, query }) {
      const { id: memberId } = await getMember(database.db, facility.id, params.memberId);
      return readActivity(database.db, { memberId }, { facility, isStaff: true, words }, query);
    },
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/memberships/:membershipId/activity',
    access: 'operator',
    frontDesk: true,
    summary: 'Each step of a pass, latest first',
    ...paged,
    async handle({ context: { database, words }, actor: { facility }, params, query }) {
      const { id: membershipId, memberId } = await getPass(database.db, facility.id, params.membershipId);
      return readActivity(database.db, { memberId, membershipId }, { facility, isStaff: true, words }, query);
    },
  }),
];
