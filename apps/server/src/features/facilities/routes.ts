import { z } from 'zod';
import { route } from '../../http/route';
import { facilityChanges, newFacility, setupView } from './schemas';
import { changeFacility, createFacility, readSetup } from './setup';
import { listTimeZones, timeZoneView } from './timeZones';

export const facilityRoutes = [
  route({
    method: 'GET',
    path: '/time-zones',
    access: 'signedIn',
    summary: 'The time zones that a facility can be in',
    response: z.object({ items: z.array(timeZoneView) }),
    handle: async ({ context }) => ({ items: listTimeZones(context.clock.now()) }),
  }),
  route({
    method: 'POST',
    path: '/facilities',
    access: 'signedIn',
    summary: 'Create a facility, owned by the caller',
    body: newFacility,
    response: setupView,
    status: 201,
    handle: ({ context, actor, body }) => createFacility(context, actor, body),
  }),
  route({
    method: 'GET',
    path: '/facilities/:facilityId/setup',
    access: 'operator',
    summary: 'A facility’s details and policies',
    response: setupView,
    handle: ({ context, actor }) => readSetup(context.database.db, actor.facility.id),
  }),
  route({
    method: 'PATCH',
    path: '/facilities/:facilityId/setup',
    access: 'operator',
    summary: 'Change details and policies. Passes already sold keep their terms',
    body: facilityChanges,
    response: setupView,
    handle: ({ context, actor, body }) => changeFacility(context, actor, body),
  }),
];
