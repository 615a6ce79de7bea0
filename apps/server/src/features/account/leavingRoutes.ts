import { z } from 'zod';
import { DONE, done } from '../../http/fields';
import { route } from '../../http/route';
import {
  comeBack,
  holdingsView,
  leaveFacility,
  listMyFacilities,
  myFacility,
  readHoldings,
} from './leaveFacility';

export const leavingRoutes = [
  route({
    method: 'GET',
    path: '/me/facilities',
    access: 'signedIn',
    summary: 'The facilities that have the user as a member, then those that they left',
    response: z.array(myFacility),
    handle: ({ context, actor }) => listMyFacilities(context.database.db, actor.userId),
  }),
  route({
    method: 'GET',
    path: '/me/facilities/:facilityId',
    access: 'signedIn',
    summary: 'The user’s passes, bookings and mileage at a facility, and what leaving would cancel',
    response: holdingsView,
    handle: ({ context, actor, params }) => readHoldings(context, actor.userId, params.facilityId),
  }),
  route({
    method: 'POST',
    path: '/me/facilities/:facilityId/leave',
    access: 'signedIn',
    summary: 'Hide a facility and its messages, and cancel the bookings that can still be cancelled',
    response: z.object({ cancelledBookings: z.int() }),
    handle: ({ context, actor, params }) => leaveFacility(context, actor.userId, params.facilityId),
  }),
  route({
    method: 'POST',
    path: '/me/facilities/:facilityId/come-back',
    access: 'signedIn',
    summary: 'Undo leaving, as buying there again also does. Cancelled bookings stay cancelled',
    response: done,
    handle: async ({ context, actor, params }) => {
      await comeBack(context, actor.userId, params.facilityId);
      return DONE;
    },
  }),
];
