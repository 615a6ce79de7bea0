import { z } from 'zod';
import { DONE, done, id } from '../../http/fields';
import { pageFields, pageOf, slicePage } from '../../http/paging';
import { route } from '../../http/route';
import { getMember } from '../../records/members/repository';
import { deskMembershipView } from '../../records/passes/membershipView';
import { findMemberNames, findMembers } from './findMembers';
import { answerAboutRecord, readSeenRecords, seenRecord } from './ownRecords';
import { readMember, readMemberPasses } from './readMember';
import { addMember, changeMember, mergeIntoMember } from './saveMember';
import {
  memberChanges,
  memberName,
  memberQuery,
  memberRow,
  memberView,
  newMember,
  searchQuery,
} from './schemas';

export const memberRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/members',
    access: 'operator',
    frontDesk: true,
    summary: 'Members, searched, filtered and sorted, and how many match',
    query: memberQuery,
    response: pageOf(memberRow).extend({ total: z.int() }),
    handle: ({ context, actor, query }) => findMembers(context, actor, query),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/member-names',
    access: 'staff',
    frontDesk: true,
    summary: 'Names to choose a member from. Instructors search by name only',
    query: searchQuery,
    response: pageOf(memberName),
    handle: ({ context, actor, query }) => findMemberNames(context, actor, query),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/members',
    access: 'operator',
    frontDesk: true,
    summary: 'Add a member at the desk',
    body: newMember,
    response: memberView,
    status: 201,
    handle: ({ context, actor, body }) => addMember(context, actor, body),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/members/:memberId',
    access: 'operator',
    frontDesk: true,
    summary: 'A member with their next booking, last visit, balance and passes',
    response: memberView,
    handle: ({ context, actor, params }) =>
      readMember(context.database.db, actor.facility, params.memberId, context.clock.now()),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/members/:memberId/memberships',
    access: 'operator',
    frontDesk: true,
    summary: 'A member’s passes: current ones, then unpaid ones, then the rest',
    query: z.object(pageFields),
    response: pageOf(deskMembershipView),
    async handle({ context: { database, clock }, actor: { facility }, params, query }) {
      const { id: memberId } = await getMember(database.db, facility.id, params.memberId);
      return readMemberPasses(database.db, facility, memberId, clock.now(), query);
    },
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/members/:memberId',
    access: 'operator',
    frontDesk: true,
    summary: 'Change a member’s details, contacts, level or weekly availability',
    body: memberChanges,
    response: memberView,
    handle: ({ context, actor, params, body }) => changeMember(context, actor, params.memberId, body),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/members/:memberId/merge',
    access: 'operator',
    summary: 'Take everything of another record, its contacts too, into this one. It cannot be undone',
    body: z.object({ otherId: id }),
    response: memberView,
    handle: ({ context, actor, params, body }) =>
      mergeIntoMember(context, actor, params.memberId, body.otherId),
  }),
  route({
    method: 'GET',
    path: '/me/records',
    access: 'signedIn',
    summary: 'The member records that the user sees: their own, and those that hold one of their contacts',
    query: z.object(pageFields),
    response: pageOf(seenRecord),
    handle: async ({ context, actor, query }) =>
      slicePage(await readSeenRecords(context.database.db, actor.userId), query),
  }),
  route({
    method: 'PUT',
    path: '/me/records/:memberId',
    access: 'signedIn',
    summary: 'Say whether a record is the user. If so, its facility gets their name, phone and availability',
    body: z.object({ isMe: z.boolean() }),
    response: done,
    handle: async ({ context, actor, params, body }) => {
      await answerAboutRecord(context, actor.userId, params.memberId, body.isMe);
      return DONE;
    },
  }),
];
