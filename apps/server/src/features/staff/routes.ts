import { MAX_BIO_LENGTH } from '@facility/domain/textLimits';
import { SPORTS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import {
  contactFields,
  country,
  day,
  done,
  DONE,
  id,
  line,
  month,
  text,
  weeklyBlocks,
} from '../../http/fields';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { payRuleTerms, withholding } from '../../records/pay/schemas';
import { addInstructor } from './addInstructor';
import { changeInstructor } from './changeInstructor';
import { discardInstructor } from './discardInstructor';
import {
  instructorView,
  listedInstructorView,
  reachInstructor,
  readInstructors,
  toInstructorView,
} from './instructors';
import { invitationRoutes } from './invitationRoutes';
import { setLastDay } from './lastDay';
import { laterSessionView, readLaterSessions } from './laterSessions';
import { addManager, changeRole, managerView, readManagers, removeManager } from './managers';
import { readSharedTimes, sharedTimesView } from './sharedTimes';

const INSTRUCTORS = '/facilities/:facilityId/instructors';
const MANAGERS = '/facilities/:facilityId/managers';

const instructorFields = z.object({
  name: line(),
  contact: text(254),
  country,
  sports: z.array(z.enum(SPORTS)).max(SPORTS.length),
  bio: text(MAX_BIO_LENGTH),
  availability: weeklyBlocks,
});

export const staffRoutes = [
  ...invitationRoutes,
  route({
    method: 'GET',
    path: INSTRUCTORS,
    access: 'payee',
    frontDesk: true,
    summary: 'Every instructor by name, leavers too. An instructor gets only their own record',
    response: z.object({ items: z.array(listedInstructorView) }),
    handle: async ({ context, actor }) => ({ items: await readInstructors(context, actor) }),
  }),
  route({
    method: 'POST',
    path: INSTRUCTORS,
    access: 'operator',
    summary: 'Add an instructor, with their first pay rules',
    status: 201,
    body: instructorFields
      .extend({
        isYou: z.boolean(),
        hiredOn: day,
        month,
        rules: z.array(payRuleTerms.partial({ startsOn: true })).max(100),
        withholding,
      })
      .partial()
      .extend({ name: line() }),
    response: instructorView,
    handle: ({ context, actor, body }) => addInstructor(context, actor, body),
  }),
  route({
    method: 'GET',
    path: `${INSTRUCTORS}/:instructorId`,
    access: 'payee',
    summary: 'One instructor',
    response: instructorView,
    handle: async ({ context, actor, params }) =>
      toInstructorView(
        context,
        actor,
        await reachInstructor(context.database.db, actor, params.instructorId),
      ),
  }),
  route({
    method: 'PATCH',
    path: `${INSTRUCTORS}/:instructorId`,
    access: 'staff',
    summary: 'Change an instructor. They can change their own bio, sports and availability',
    body: instructorFields.extend({ hiredOn: day.nullable() }).partial(),
    response: instructorView,
    handle: ({ context, actor, params, body }) => changeInstructor(context, actor, params.instructorId, body),
  }),
  route({
    method: 'DELETE',
    path: `${INSTRUCTORS}/:instructorId`,
    access: 'operator',
    summary: 'Delete an instructor who is on no session, sale or statement',
    response: done,
    handle: async ({ context, actor, params }) => {
      await discardInstructor(context, actor, params.instructorId);
      return DONE;
    },
  }),
  route({
    method: 'PUT',
    path: `${INSTRUCTORS}/:instructorId/last-day`,
    access: 'operator',
    summary: 'Set, move or take back an instructor’s last day; with `backOn`, the days away stay unpaid',
    body: z.object({ lastDay: day.nullable(), backOn: day.optional() }),
    response: instructorView,
    handle: ({ context, actor, params, body }) => setLastDay(context, actor, params.instructorId, body),
  }),
  route({
    method: 'GET',
    path: `${INSTRUCTORS}/:instructorId/later-sessions`,
    access: 'operator',
    summary: 'The sessions to reassign, which name the instructor after their last day',
    query: z.object(pageFields),
    response: pageOf(laterSessionView).extend({ total: z.number() }),
    handle: ({ context, actor, params, query }) =>
      readLaterSessions(context, actor, params.instructorId, query),
  }),
  route({
    method: 'GET',
    path: `${INSTRUCTORS}/:instructorId/shared-times`,
    access: 'staff',
    frontDesk: true,
    summary: 'A week of the times at which both an instructor and a member are free',
    query: z.object({ memberId: id, from: day.optional() }),
    response: sharedTimesView,
    handle: ({ context, actor, params, query }) =>
      readSharedTimes(context, actor, params.instructorId, query),
  }),
  route({
    method: 'GET',
    path: MANAGERS,
    access: 'operator',
    summary: 'The managers and the front desk',
    response: z.object({ items: z.array(managerView) }),
    handle: async ({ context, actor }) => ({ items: await readManagers(context, actor) }),
  }),
  route({
    method: 'POST',
    path: MANAGERS,
    access: 'owner',
    summary: 'Add a manager, or with `deskOnly` a front-desk worker, by phone number or e-mail address',
    status: 201,
    body: z.object({ name: line(), ...contactFields, deskOnly: z.boolean().optional() }),
    response: managerView,
    handle: ({ context, actor, body }) => addManager(context, actor, body),
  }),
  route({
    method: 'PATCH',
    path: `${MANAGERS}/:managerId`,
    access: 'owner',
    summary: 'Move someone between manager and front desk, at once',
    body: z.object({ deskOnly: z.boolean() }),
    response: done,
    handle: ({ context, actor, params, body }) =>
      changeRole(context, actor, params.managerId, body.deskOnly).then(() => DONE),
  }),
  route({
    method: 'DELETE',
    path: `${MANAGERS}/:managerId`,
    access: 'owner',
    summary: 'Remove a manager, who loses access at once',
    response: done,
    handle: async ({ context, actor, params }) => {
      await removeManager(context, actor, params.managerId);
      return DONE;
    },
  }),
];
