import { z } from 'zod';
import { done, DONE, id } from '../../http/fields';
import { pageFields, pageOf } from '../../http/paging';
import { route } from '../../http/route';
import { GIVEN_BACK } from '../../records/passes/giveBack';
import { listDayMarks, listSchedule } from './calendar';
import { cancelSessions } from './cancelSessions';
import { listChanges } from './changeProgress';
import { closeFacility, previewClosing } from './closeFacility';
import { createSessions } from './createSessions';
import { editSessions } from './editSessions';
import { addToRoster, removeFromRoster, setAttendance } from './roster';
import {
  attendance,
  changeView,
  closingView,
  dayMarks,
  newSessions,
  savedSessions,
  scheduleOutcome,
  scheduleRange,
  scope,
  sessionDetail,
  sessionEdit,
  staffSessionView,
} from './schemas';
import { readSessionDetail } from './sessionDetail';

export const scheduleRoutes = [
  route({
    method: 'GET',
    path: '/facilities/:facilityId/schedule',
    access: 'staff',
    frontDesk: true,
    summary:
      'Sessions from one day to another, in order. An instructor gets those that they lead or assist at',
    query: scheduleRange.extend(pageFields),
    response: pageOf(staffSessionView),
    handle: ({ context, actor, query }) => listSchedule(context, actor, query),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/schedule/days',
    access: 'staff',
    frontDesk: true,
    summary: 'The number and colours of each day’s sessions',
    query: scheduleRange,
    response: dayMarks,
    handle: ({ context, actor, query }) => listDayMarks(context, actor, query),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/schedule/changes',
    access: 'operator',
    summary: 'The large edits and cancellations that are under way, or that a job finished in the last day',
    response: z.object({ items: z.array(changeView) }),
    handle: async ({ context, actor }) => ({ items: await listChanges(context, actor) }),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sessions',
    access: 'operator',
    summary: 'Create a session, once or weekly until a date',
    body: newSessions,
    response: savedSessions,
    status: 201,
    handle: ({ context, actor, body }) => createSessions(context, actor, body),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/sessions/:sessionId',
    access: 'staff',
    frontDesk: true,
    summary: 'A session and its roster',
    response: sessionDetail,
    handle: ({ context, actor, params }) => readSessionDetail(context, actor, params.sessionId),
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/sessions/:sessionId',
    access: 'operator',
    summary: 'Change a session, or it and the rest of its series',
    body: sessionEdit,
    response: scheduleOutcome,
    movesMoney: true,
    handle: ({ context, actor, params, body }) => editSessions(context, actor, params.sessionId, body),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sessions/:sessionId/cancel',
    access: 'operator',
    summary: 'Cancel a session, or it and the rest of its series, and give its bookings back',
    body: z.object({ scope: scope.optional() }),
    response: scheduleOutcome,
    movesMoney: true,
    handle: ({ context, actor, params, body }) =>
      cancelSessions(context, actor, params.sessionId, body.scope),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/sessions/:sessionId/roster',
    access: 'staff',
    frontDesk: true,
    summary: 'Add a member to a roster, on the pass named or on their best one',
    body: z.object({ memberId: id, membershipId: id.optional() }),
    response: z.object({ bookingId: z.string() }),
    status: 201,
    handle: ({ context, actor, params, body }) => addToRoster(context, actor, params.sessionId, body),
  }),
  route({
    method: 'PUT',
    path: '/facilities/:facilityId/sessions/:sessionId/roster/:bookingId',
    access: 'staff',
    frontDesk: true,
    summary: 'Mark or correct attendance',
    body: z.object({ status: attendance }),
    response: done,
    handle: async ({ context, actor, params, body }) => {
      await setAttendance(context, actor, params, body.status);
      return DONE;
    },
  }),
  route({
    method: 'DELETE',
    path: '/facilities/:facilityId/sessions/:sessionId/roster/:bookingId',
    access: 'staff',
    frontDesk: true,
    summary: 'Take a member off a roster, and give the session back to their pass',
    response: z.object({ givenBack: z.enum(GIVEN_BACK) }),
    movesMoney: true,
    handle: async ({ context, actor, params }) => ({
      givenBack: await removeFromRoster(context, actor, params),
    }),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/close',
    access: 'owner',
    summary: 'What closing the facility would cancel',
    response: closingView,
    handle: ({ context, actor }) => previewClosing(context, actor),
  }),
  route({
    method: 'POST',
    path: '/facilities/:facilityId/close',
    access: 'owner',
    summary: 'Close the facility, and cancel its upcoming sessions',
    response: scheduleOutcome,
    movesMoney: true,
    handle: ({ context, actor }) => closeFacility(context, actor),
  }),
];
