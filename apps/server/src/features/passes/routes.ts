import { found } from '@facility/domain/refusal';
import { z } from 'zod';
import { day } from '../../http/fields';
import { pageFields, pageOf, slicePage } from '../../http/paging';
import { route } from '../../http/route';
import { historyEntry, readPassHistory } from '../../records/passChanges/history';
import { deskMembershipView, readMemberships } from '../../records/passes/membershipView';
import { getPass } from '../../records/passes/repository';
import { adjustPass } from './adjustPass';
import { carryOverPass, voidCarriedOverPass } from './carryOver';
import { changePass } from './changePass';
import { endFreeze, freezePass } from './freezePass';
import { carriedOverPass, passAdjustment, passChange, passChangeResult, passTransfer } from './schemas';
import { transferPass } from './transferPass';

export const passRoutes = [
  route({
    method: 'POST',
    path: '/facilities/:facilityId/carry-overs',
    access: 'operator',
    summary: 'Carry a pass over from an earlier system, with its balance',
    body: carriedOverPass,
    response: deskMembershipView,
    status: 201,
    movesMoney: true,
    handle: ({ context, actor, body }) => carryOverPass(context, actor, body),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/memberships/:membershipId',
    access: 'operator',
    frontDesk: true,
    summary: 'A member’s pass',
    response: deskMembershipView,
    async handle({ context, actor, params: { membershipId } }) {
      const selection = { membershipId, facilityId: actor.facility.id };
      const [pass] = await readMemberships(context.database.db, selection, context.clock.now());
      return found(pass, 'pass');
    },
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/memberships/:membershipId/history',
    access: 'operator',
    frontDesk: true,
    summary: 'A pass’s visits and payments, as its holder sees them',
    query: z.object(pageFields),
    response: pageOf(historyEntry),
    async handle({ context: { database, clock }, actor, params, query }) {
      const pass = await getPass(database.db, actor.facility.id, params.membershipId);
      return slicePage(await readPassHistory(database.db, pass, clock.now()), query);
    },
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/memberships/:membershipId/void',
    access: 'operator',
    summary: 'Void an unused pass that was carried over by mistake',
    response: deskMembershipView,
    movesMoney: true,
    handle: ({ context, actor, params }) => voidCarriedOverPass(context, actor, params.membershipId),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/memberships/:membershipId/freezes',
    access: 'operator',
    frontDesk: true,
    summary: 'Freeze a pass for a range of days',
    body: z.object({ startsOn: day, endsOn: day }),
    response: deskMembershipView,
    handle: ({ context, actor, params, body }) => freezePass(context, actor, params.membershipId, body),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/memberships/:membershipId/freezes/:freezeId/end',
    access: 'operator',
    frontDesk: true,
    summary: 'End a freeze early, or call off one that has not begun',
    response: deskMembershipView,
    handle: ({ context, actor, params }) => endFreeze(context, actor, params.membershipId, params.freezeId),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/memberships/:membershipId/adjustments',
    access: 'operator',
    summary: 'Correct a pass’s first day, or add or take off sessions and days',
    body: passAdjustment,
    response: deskMembershipView,
    handle: ({ context, actor, params, body }) => adjustPass(context, actor, params.membershipId, body),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/memberships/:membershipId/transfer',
    access: 'operator',
    summary: 'Transfer what is left of a pass to another member',
    body: passTransfer,
    response: deskMembershipView,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => transferPass(context, actor, params.membershipId, body),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/memberships/:membershipId/change',
    access: 'operator',
    summary: 'Move a pass’s remaining value to another pass',
    body: passChange,
    response: passChangeResult,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => changePass(context, actor, params.membershipId, body),
  }),
];
