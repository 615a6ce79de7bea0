import { pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { findMemberNames, findMembers } from './findMembers';
import { readMember } from './readMember';
import { addMember, changeMember } from './saveMember';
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
    summary: 'Members by name, searched and filtered',
    query: memberQuery,
    response: pageOf(memberRow),
    handle: ({ context, actor, query }) => findMembers(context, actor, query),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/member-names',
    access: 'staff',
    summary: 'Names to choose a member from. Instructors search by name only',
    query: searchQuery,
    response: pageOf(memberName),
    handle: ({ context, actor, query }) => findMemberNames(context, actor, query),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/members',
    access: 'operator',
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
    summary: 'A member with all their passes',
    response: memberView,
    handle: ({ context, actor, params }) =>
      readMember(context.database.db, actor.facility, params.memberId, context.clock.now()),
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/members/:memberId',
    access: 'operator',
    summary: 'Change a member’s details, level or weekly availability, or merge another record into theirs',
    body: memberChanges,
    response: memberView,
    handle: ({ context, actor, params, body }) => changeMember(context, actor, params.memberId, body),
  }),
];
